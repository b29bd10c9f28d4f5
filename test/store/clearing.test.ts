import { startSpecimen } from '@/store/actions/specimenActions';
import { changeSettings, clearStored, retryStorage } from '@/store/actions/storageActions';
import { image } from '@/test/standIns/memoryPhotos';

import { contentsOf, launch } from './support/app';

let phone;

beforeEach(async () => {
  const app = await launch();
  phone = app.phone;
  await app.dispatch(changeSettings({ units: 'imperial' }));
  await app.add({}, [image('saved')]);
  await app.addSession();
  await app.dispatch(startSpecimen());
  await app.pick([image('in the form')]);
  await app.rest();
});

test('Clear All History removes the sessions and nothing else', async () => {
  const expected = contentsOf(phone);
  delete expected.values['loupebook:sessions:0'];
  const app = await launch(phone);
  expect(await app.dispatch(clearStored('history'))).toBe(true);
  expect(app.sessions()).toEqual([]);
  expect(contentsOf(phone)).toEqual(expected);
});

test('Clear all data leaves only the settings, whatever state a value is in', async () => {
  phone.storage.values.set('loupebook:sessions:1', 'garbage');
  phone.storage.values.set('loupebook:sessions:2', '{"version":2}');
  phone.storage.failReads = (key) => key.endsWith('specimens:0');
  const app = await launch(phone);

  expect(await app.dispatch(clearStored('all'))).toBe(true);
  expect([...phone.storage.values.keys()]).toEqual(['loupebook:settings']);
  expect([phone.files.stored.size, phone.files.cacheClears]).toEqual([0, 1]);
  expect(phone.files.texts.size).toBe(0);
  expect(app.getState()).toMatchObject({
    settings: { units: 'imperial' },
    draft: null,
    storage: { unread: 0, newer: 0, setAside: 0, lossMark: null },
    backup: { isDamageNew: false },
  });
});

test('a clear that cannot read the storage fails and removes nothing', async () => {
  const before = contentsOf(phone);
  phone.storage.failReads = true;
  expect(await (await launch(phone)).dispatch(clearStored('all'))).toBe(false);
  expect(contentsOf(phone)).toEqual(before);
});

test('a clear that cannot remove the safety copy fails and removes no record', async () => {
  const before = contentsOf(phone);
  phone.files.failRemoves = true;
  expect(await (await launch(phone)).dispatch(clearStored('all'))).toBe(false);
  expect(contentsOf(phone)).toEqual(before);
});

test('a clear that leaves photos behind fails, and Retry finishes it', async () => {
  const app = await launch(phone);
  phone.files.texts.clear();
  phone.files.failRemoves = true;
  expect(await app.dispatch(clearStored('all'))).toBe(false);

  phone.files.failRemoves = false;
  expect(await app.dispatch(retryStorage())).toBe(true);
  expect([phone.files.stored.size, phone.files.cacheClears]).toEqual([0, 1]);
});

test('Clear all data needs no room on the disk, and takes photos that no record names', async () => {
  phone.files.stored.set('photos/stray.jpg', image('stray'));
  phone.files.failSaves = true;
  expect(await (await launch(phone)).dispatch(clearStored('all'))).toBe(true);
  expect([phone.files.stored.size, phone.files.texts.size]).toEqual([0, 0]);
  expect((await launch(phone)).getState().storage.lossMark).toBeNull();
});
