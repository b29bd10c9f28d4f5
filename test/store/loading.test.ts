import { saveRun } from '@/store/actions/runActions';
import { deleteSession, linkSession } from '@/store/actions/sessionActions';
import { changeSettings } from '@/store/actions/storageActions';
import { createMemoryServices } from '@/test/standIns/memoryServices';

import { launch, start } from './support/app';
import { bareSession, bareSpecimen, exportFile, times } from './support/records';

test('the decimal setting starts from the region, and a stored one wins', async () => {
  const phone = createMemoryServices();
  phone.device.regionDecimal = 'comma';
  const app = await launch(phone);
  expect(app.getState().settings.decimal).toBe('comma');

  const chosen = { units: 'imperial', decimal: 'dot', showHints: false, autoSave: true };
  await app.dispatch(changeSettings(chosen));
  expect((await launch(phone)).getState().settings).toEqual(chosen);
});

test('the app opens before History is read, and writes nothing until it is', async () => {
  const { phone, addSession } = await launch();
  await addSession();
  let finishReading;
  const slowRead = new Promise((resolve) => (finishReading = resolve));
  jest.spyOn(phone.storage, 'get').mockImplementation(async (key) => {
    if (key.includes('sessions')) await slowRead;
    return phone.storage.values.get(key) ?? null;
  });
  phone.storage.writes = [];

  const app = start(phone);
  const saved = app.dispatch(saveRun(app.identify('1.544')));
  await new Promise(setImmediate);
  expect(app.getState().storage.isOpen).toBe(true);
  expect(phone.storage.writes).toEqual([]);

  finishReading();
  expect(await saved).toBe(true);
  expect((await launch(phone)).sessions()).toHaveLength(2);
});

test('a launch rewrites nothing', async () => {
  const { phone, add, addSession } = await launch();
  await add();
  await addSession();
  phone.storage.writes = [];
  await launch(phone);
  expect(phone.storage.writes).toEqual([]);
});

test('fields of a later version survive a rewrite of their page, an edit, an export and a restore', async () => {
  const first = await launch();
  await first.restore(
    exportFile({ specimens: times(2, bareSpecimen), sessions: [bareSession(0)] }),
  );
  const later = { appraisal: { by: 'x'.repeat(2000) } };
  for (const key of ['loupebook:specimens:0', 'loupebook:sessions:0']) {
    const { values } = first.phone.storage;
    const records = JSON.parse(values.get(key)).records.map((each) => ({ ...each, ...later }));
    values.set(key, JSON.stringify({ version: 1, records }));
  }

  const app = await launch(first.phone);
  await app.edit(app.specimens()[0], { name: 'Edited' });
  await app.dispatch(linkSession(app.sessions()[0], 'specimen-0'));
  const other = await launch();
  await other.restore((await app.exportAll()).file);
  for (const { phone } of [app, other]) {
    const next = await launch(phone);
    expect(next.specimens()).toMatchObject([{ name: 'Edited', ...later }, later]);
    expect(next.sessions()).toMatchObject([{ specimenId: 'specimen-0', ...later }]);
  }
});

describe('a store of many pages', () => {
  let first;
  let storage;

  beforeEach(async () => {
    first = await launch();
    storage = first.phone.storage;
    const records = { specimens: times(300, bareSpecimen), sessions: times(500, bareSession) };
    await first.restore(exportFile(records));
    await first.addSession();
  });

  test('shows its newest records first, and one deleted then stays deleted', async () => {
    let finishReading;
    const slowRead = new Promise((resolve) => (finishReading = resolve));
    jest.spyOn(storage, 'get').mockImplementation(async (key) => {
      if (key.endsWith('specimens:5')) await slowRead;
      return storage.values.get(key) ?? null;
    });
    const app = start(first.phone);
    const loading = app.idle();
    await new Promise(setImmediate);
    for (const kind of ['specimens', 'sessions']) {
      expect(app.getState()[kind].isLoaded).toBe(false);
      expect(app[kind]().slice(0, 12)).toEqual(first[kind]().slice(0, 12));
    }

    const deleted = app.dispatch(deleteSession(app.sessions()[0].id));
    finishReading();
    await Promise.all([loading, deleted]);
    expect(app.specimens()).toEqual(first.specimens());
    expect((await launch(app.phone)).sessions()).toEqual(first.sessions().slice(1));
  });

  test.each([
    'junk',
    '{"version":1,"records":[{"specimens":{"pageCount":3,"newestPages":[1,900]},"sessions":{"pageCount":90,"newestPages":[80]}}]}',
  ])('opens whole and without a word when its hints are %s', async (hints) => {
    storage.values.set('loupebook:hints', hints);
    const app = await launch(first.phone);
    expect([app.specimens(), app.sessions()]).toEqual([first.specimens(), first.sessions()]);
    expect(app.getState().storage).toEqual(first.getState().storage);
  });

  test('is read past a long run of missing keys', async () => {
    times(16, (page) => storage.values.delete(`loupebook:sessions:${page}`));
    await launch(first.phone);
    expect((await launch(first.phone)).sessions()).toHaveLength(501 - 16 * 20);
  });
});
