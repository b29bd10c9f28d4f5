import { saveRun } from '@/store/actions/runActions';
import { startSpecimen } from '@/store/actions/specimenActions';
import { changeSettings, retryStorage } from '@/store/actions/storageActions';
import { draftEdited } from '@/store/slices/draftSlice';
import { image } from '@/test/standIns/memoryPhotos';
import { createMemoryServices } from '@/test/standIns/memoryServices';

import { contentsOf, launch } from './support/app';
import { bareSession, exportFile, times } from './support/records';

const KEYS = ['settings', 'catalog', 'draft', 'specimens:0', 'sessions:0'].map(
  (key) => `loupebook:${key}`,
);

async function changeEverything(app) {
  await app.dispatch(changeSettings({ showHints: !app.getState().settings.showHints }));
  await app.add({}, [image('stone')]);
  await app.addSession();
}

/** Launches with some keys unreadable. The fault has passed by the next Retry or launch. */
async function launchWithout(phone, keys) {
  phone.storage.failReads = (key) => new RegExp(`${keys}$`).test(key);
  const app = await launch(phone);
  phone.storage.failReads = false;
  return app;
}

test.each(KEYS)('%s is never written while unread, and Retry brings it back', async (key) => {
  const first = await launch();
  await changeEverything(first);
  await first.dispatch(startSpecimen());
  await first.idle();
  first.phone.storage.writes = [];

  const app = await launchWithout(first.phone, key);
  await changeEverything(app);
  expect(app.getState().storage.unread).toBe(1);
  expect(app.phone.storage.writes).not.toContain(key);

  expect(await app.dispatch(retryStorage())).toBe(true);
  expect(app.getState().storage.unread).toBe(0);
  const next = await launch(app.phone);
  expect([next.specimens().length, next.sessions().length]).toEqual([2, 2]);
});

test.each(KEYS)('%s is left untouched when a newer format wrote it', async (key) => {
  const phone = createMemoryServices();
  const text = '{"version":2,"rows":{}}';
  phone.storage.values.set(key, text);
  const app = await launch(phone);
  await changeEverything(app);
  await app.dispatch(retryStorage());
  expect(app.getState().storage).toMatchObject({ newer: 1, setAside: 0 });
  expect(phone.storage.values.get(key)).toBe(text);
});

test('with nothing readable the app opens, changes nothing and claims no save', async () => {
  const first = await launch();
  await changeEverything(first);
  const before = contentsOf(first.phone);

  const app = await launchWithout(first.phone, '.*');
  expect(app.getState().storage.isOpen).toBe(true);
  expect(await app.dispatch(saveRun(app.identify()))).toBe(false);
  expect(contentsOf(app.phone)).toEqual(before);

  expect(await app.dispatch(retryStorage())).toBe(true);
  expect((await launch(app.phone)).sessions()).toHaveLength(2);
});

test.each([
  ['[0-6]', true],
  ['[0-7]', false],
])(
  'with empty pages %s unread, a save is claimed only if it will be found',
  async (pages, fits) => {
    const app = await launchWithout(createMemoryServices(), `sessions:${pages}`);
    expect(await app.dispatch(saveRun(app.identify()))).toBe(fits);
    expect((await launch(app.phone)).sessions()).toHaveLength(fits ? 1 : 0);
  },
);

describe('a specimen restored while its page was unread', () => {
  test('is there once afterwards', async () => {
    const { phone, add, exportAll } = await launch();
    const specimen = await add({}, [image('stone')]);
    const { folder } = await exportAll();
    await (await launchWithout(phone, 'specimens:0')).restore(folder);

    const app = await launch(phone);
    expect(app.specimens()).toEqual([specimen]);
    expect(app.getState().storage.setAside).toBe(0);
  });

  test('and then edited does not destroy the edit that was out of sight', async () => {
    const { phone, add, edit, exportAll } = await launch();
    const specimen = await add();
    const { file } = await exportAll();
    const { photos } = await edit(specimen, { notes: 'Hidden edit' }, [image('inclusion')]);
    const blind = await launchWithout(phone, 'specimens:0');
    await blind.restore(file);
    await blind.edit(specimen, { name: 'Later edit' });

    const app = await launch(phone);
    expect(app.specimens()).toHaveLength(1);
    expect(app.getState().storage.setAside).toBe(1);
    const stored = [...phone.storage.values.values()].join();
    expect(stored).toContain('Hidden edit');
    expect(stored).toContain('Later edit');
    expect(phone.files.stored.has(photos[0])).toBe(true);
  });
});

test('a form that Retry finds while another is open is set aside', async () => {
  const first = await launch();
  await first.dispatch(startSpecimen());
  first.dispatch(draftEdited({ name: 'Earlier form' }));
  await first.idle();

  const app = await launchWithout(first.phone, 'draft');
  await app.dispatch(startSpecimen({ name: 'Open form' }));
  await app.dispatch(retryStorage());
  expect(app.getState().draft.form.name).toBe('Open form');
  expect(app.phone.storage.values.get('loupebook:set-aside:0')).toContain('Earlier form');
});

test('a key that rejects once and then reads null stays unread, with its photos', async () => {
  const first = await launch();
  const specimen = await first.add({}, [image('stone')]);
  const { storage, files } = first.phone;
  const page = storage.values.get('loupebook:specimens:0');
  storage.losesUnreadKeys = true;

  const app = await launchWithout(first.phone, 'specimens:0');
  storage.writes = [];
  await app.dispatch(retryStorage());
  const added = await app.add();
  expect(app.getState().storage).toMatchObject({ unread: 1, needsRestart: true });
  expect(storage.writes).not.toContain('loupebook:specimens:0');
  expect(files.stored.has(specimen.photos[0])).toBe(true);

  storage.values.set('loupebook:specimens:0', page);
  expect((await launch(app.phone)).specimens()).toEqual(expect.arrayContaining([added, specimen]));
});

test('a page behind seven unread keys is still found when the page before them goes missing', async () => {
  const app = await launchWithout(createMemoryServices(), 'sessions:[1-7]');
  await app.restore(exportFile({ sessions: times(23, bareSession) }));
  app.phone.storage.values.delete('loupebook:sessions:0');
  expect((await launch(app.phone)).sessions()).toHaveLength(3);
});
