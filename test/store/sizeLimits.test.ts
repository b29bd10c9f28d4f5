import { MAX_RESTORE_MB } from '@/constants/files';
import { MAX_ASSOCIATES, MAX_RESULTS, SESSION_TEXT_LIMITS, TEXT_LIMITS } from '@/constants/limits';
import { deleteSession, linkSession } from '@/store/actions/sessionActions';
import { editSpecimen } from '@/store/actions/specimenActions';
import { clearStored } from '@/store/actions/storageActions';
import { draftEdited } from '@/store/slices/draftSlice';
import { createMemoryServices } from '@/test/standIns/memoryServices';
import { ANDROID_LIMITS } from '@/test/standIns/memoryStorage';
import { findCandidates } from '@/utils/matching/candidates';

import { launch } from './support/app';
import { bareSession, bareSpecimen, exportFile, times } from './support/records';

const MB = 1_000_000;

function launchOnAndroid() {
  const phone = createMemoryServices();
  phone.storage.limits = ANDROID_LIMITS;
  return launch(phone);
}

const largestValue = ({ storage }) =>
  Math.max(...[...storage.values.keys()].map((key) => storage.bytesOf(key)));

const texts = (make, limits = TEXT_LIMITS) =>
  Object.fromEntries(Object.entries(limits).map(([key, limit]) => [key, make(limit)]));

test.each([
  ['three-byte characters', '翠'],
  ['characters that JSON escapes', '\u0001'],
])('no value passes 1 MB with every text at its limit in %s', async (_, letter) => {
  const atLimit = (limit) => letter.repeat(limit);
  const label = '翠'.repeat(80);
  const labels = { mineralId: label, variety: label };
  const results = times(MAX_RESULTS, () => ({
    ...labels,
    name: label,
    matchPct: 100,
    riDistance: 1 / 3,
  }));
  const full = {
    ...labels,
    mineralName: atLimit(80),
    associates: times(MAX_ASSOCIATES, () => atLimit(80)),
    ...texts(atLimit),
  };
  const session = { results, topMineralId: label, ...texts(atLimit, SESSION_TEXT_LIMITS) };
  const app = await launchOnAndroid();
  const { counts, isStored } = await app.restore(
    exportFile({
      specimens: times(50, (index) => bareSpecimen(index, full)),
      sessions: times(100, (index) => bareSession(index, session)),
    }),
  );
  expect({ ...counts, isStored }).toMatchObject({ specimens: 50, sessions: 100, isStored: true });
  expect(largestValue(app.phone)).toBeLessThan(MB);
});

test('a huge paste into every field leaves a draft that can be read back', async () => {
  const app = await launchOnAndroid();
  app.dispatch(editSpecimen(await app.add(texts((limit) => '\u0001'.repeat(limit)))));
  const paste = '\u0001'.repeat(MB);
  const lengthMm = { text: paste, exactMm: null };
  app.dispatch(draftEdited({ ...texts(() => paste), carat: paste, lengthMm }));
  await app.idle();

  expect(largestValue(app.phone)).toBeLessThan(MB);
  const { draft } = (await launch(app.phone)).getState();
  expect(draft.form.notes.length).toBeGreaterThan(TEXT_LIMITS.notes);
});

test('a text past its limit is not saved', async () => {
  const app = await launch();
  await app.add({ notes: 'x'.repeat(TEXT_LIMITS.notes + 1) });
  expect(app.specimens()).toEqual([]);
});

test('every value is longer than the 1,024 characters under which iOS replaces it unsafely', async () => {
  const phone = createMemoryServices();
  const set = jest.spyOn(phone.storage, 'set');
  const app = await launch(phone);
  await app.add();
  await app.addSession('2.990');
  expect(new Set(set.mock.calls.map(([key]) => key)).size).toBe(4);
  expect(Math.min(...set.mock.calls.map(([, value]) => value.length))).toBeGreaterThan(1024);
});

describe('5,000 specimens with 10,000 full sessions', () => {
  let app;

  beforeAll(async () => {
    const results = findCandidates(bareSession(0), 0);
    if (results.length !== MAX_RESULTS) throw new Error('The sessions are not full');
    const notes = 'Silk and a healed feather under the table. '.repeat(12);
    app = await launchOnAndroid();
    await app.restore(
      exportFile({
        specimens: times(5000, (i) => bareSpecimen(i, { notes, mineralId: 'corundum' })),
        sessions: times(10_000, (i) =>
          bareSession(i, { results, specimenId: `specimen-${i >> 1}` }),
        ),
      }),
    );
  });

  test('fit on Android, and survive export, Clear all data and restore', async () => {
    const before = (await launch(app.phone)).getState();
    expect([before.specimens.list.length, before.sessions.list.length]).toEqual([5000, 10_000]);
    expect(largestValue(app.phone)).toBeLessThan(MB);
    expect(app.phone.storage.totalBytes()).toBeLessThan(ANDROID_LIMITS.total / 4);

    const { file } = await app.exportAll();
    expect(Buffer.byteLength(file.text)).toBeLessThan(
      // So the export of a store that is full to Android's cap is within the limit too.
      MAX_RESTORE_MB * MB * (app.phone.storage.totalBytes() / ANDROID_LIMITS.total),
    );
    await app.dispatch(clearStored('all'));
    expect([...app.phone.storage.values.keys()]).toEqual([]);
    await app.restore(file);
    expect((await launch(app.phone)).getState()).toEqual({ ...before, backup: expect.anything() });
  });

  test.each([
    ['adding a specimen', () => app.add()],
    ['editing a specimen', () => app.edit(app.specimens()[2500], { name: 'Renamed' })],
    ['saving a session', () => app.addSession()],
    ['unlinking a session', () => app.dispatch(linkSession(app.sessions()[7000], null))],
    ['deleting a session', () => app.dispatch(deleteSession(app.sessions()[3000].id))],
  ])('%s rewrites one page', async (_, change) => {
    app.phone.storage.writes = [];
    await change();
    expect(app.phone.storage.writes.filter((key) => /:\d+$/.test(key))).toHaveLength(1);
  });
});
