import { saveRun } from '@/store/actions/runActions';
import { deleteSession } from '@/store/actions/sessionActions';
import { deleteSpecimen } from '@/store/actions/specimenActions';
import { changeSettings, clearStored, retryStorage } from '@/store/actions/storageActions';
import { selectSpecimen } from '@/store/selectors';
import { ANDROID_LIMITS } from '@/test/standIns/memoryStorage';

import { launch } from './support/app';

test('a failed write keeps the record in memory, and the error until Retry succeeds', async () => {
  const app = await launch();
  app.phone.storage.failWrites = true;
  expect(await app.dispatch(saveRun(app.identify()))).toBe(false);
  expect(await app.dispatch(retryStorage())).toBe(false);
  expect(app.sessions()).toHaveLength(1);
  expect(app.getState().storage.hasWriteFailed).toBe(true);

  app.phone.storage.failWrites = false;
  expect(await app.dispatch(retryStorage())).toBe(true);
  expect(app.getState().storage.hasWriteFailed).toBe(false);
  expect((await launch(app.phone)).sessions()).toEqual(app.sessions());
});

test('a write that succeeds on another key does not clear the error', async () => {
  const app = await launch();
  app.phone.storage.failWrites = (key) => key.includes('sessions');
  await app.addSession();
  await app.dispatch(changeSettings({ showHints: false }));
  expect(app.getState().storage.hasWriteFailed).toBe(true);
});

test('a write that landed and then rejected is repeated, since reading back proves nothing', async () => {
  const app = await launch();
  const { storage } = app.phone;
  jest.spyOn(storage, 'set').mockImplementationOnce(async (key, value) => {
    storage.values.set(key, value);
    throw new Error('Only the cache has it');
  });
  expect(await app.dispatch(saveRun(app.identify()))).toBe(false);

  storage.writes = [];
  expect(await app.dispatch(retryStorage())).toBe(true);
  expect(storage.writes).toEqual(['loupebook:sessions:0']);
});

test('a session deleted after a write that landed and rejected stays deleted', async () => {
  const app = await launch();
  const { storage } = app.phone;
  const kept = await app.addSession();
  jest.spyOn(storage, 'set').mockImplementationOnce(async (key, value) => {
    storage.values.set(key, value);
    throw new Error('Rejected late');
  });
  await app.dispatch(deleteSession((await app.addSession()).id));
  expect((await launch(app.phone)).sessions()).toEqual([kept]);
});

test('a save waits for the write before it', async () => {
  const app = await launch();
  let finish;
  const set = jest
    .spyOn(app.phone.storage, 'set')
    .mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  const saves = [];
  for (const ri of ['1.544', '1.762']) {
    saves.push(app.dispatch(saveRun(app.identify(ri))));
    await new Promise(setImmediate);
  }
  expect(set).toHaveBeenCalledTimes(1);

  finish();
  expect(await Promise.all(saves)).toEqual([true, true]);
  expect((await launch(app.phone)).sessions()).toHaveLength(2);
});

test('a link left dangling by an interrupted delete reads and exports as no link', async () => {
  const first = await launch();
  const { id } = await first.add();
  await first.addSession('1.762', { specimenId: id });
  first.phone.storage.failWrites = (key) => key.includes('sessions');
  await first.dispatch(deleteSpecimen(id));

  const app = await launch(first.phone);
  expect(selectSpecimen(app.getState(), app.sessions()[0].specimenId)).toBeUndefined();
  const { file } = await app.exportAll();
  expect(JSON.parse(file.text).sessions[0].specimenId).toBeNull();
});

test('clearing the history of a full store makes room for the save that failed', async () => {
  const app = await launch();
  const { storage } = app.phone;
  await app.addSession('1.544');
  await app.addSession('1.762');
  storage.limits = { ...ANDROID_LIMITS, total: storage.totalBytes() };
  const specimen = await app.add({ name: 'One too many' });
  expect(app.getState().storage.hasWriteFailed).toBe(true);

  expect(await app.dispatch(clearStored('history'))).toBe(true);
  expect((await launch(app.phone)).specimens()).toEqual([specimen]);
});
