import * as fc from 'fast-check';

import { recoverSpecimens } from '@/store/actions/restoreActions';
import { deleteSession } from '@/store/actions/sessionActions';
import { deleteSpecimen } from '@/store/actions/specimenActions';
import { retryStorage, shareSetAside } from '@/store/actions/storageActions';
import { backupChanged } from '@/store/slices/backupSlice';
import { createMemoryServices } from '@/test/standIns/memoryServices';
import { parseRecords } from '@/utils/storage/envelope';

import { launch } from './support/app';
import { bareSession, bareSpecimen, exportFile, times } from './support/records';

const PAGE = 'loupebook:specimens:0';
const CUT_OFF = '{"version":1,"records":[{"name":"Grandmother’s ri';

function phoneHolding(key, text) {
  const phone = createMemoryServices();
  phone.storage.values.set(key, text);
  return phone;
}

describe.each(['settings', 'backup', 'catalog', 'draft', 'specimens:0', 'sessions:0'])(
  '%s',
  (key) => {
    test.each([CUT_OFF, '', 'null', '[]', '{"version":1}', '{"version":1,"records":[null]}'])(
      'holding “%s” is set aside, and the app opens',
      async (text) => {
        const app = await launch(phoneHolding(`loupebook:${key}`, text));
        expect(app.getState().storage).toMatchObject({
          isOpen: true,
          setAside: 1,
          hasWriteFailed: false,
        });
        expect(app.getState().backup.isDamageNew).toBe(true);
        expect(app.phone.storage.values.get('loupebook:set-aside:0')).toBe(text);
      },
    );
  },
);

test('the damaged key is not rewritten until its text is safe', async () => {
  const phone = phoneHolding(PAGE, CUT_OFF);
  phone.storage.failWrites = (key) => key.includes('set-aside');
  const app = await launch(phone);
  await app.add({ name: 'Spinel' });
  expect(phone.storage.values.get(PAGE)).toBe(CUT_OFF);

  phone.storage.failWrites = false;
  await app.dispatch(retryStorage());
  expect(phone.storage.values.get('loupebook:set-aside:0')).toBe(CUT_OFF);
  expect(phone.storage.values.get(PAGE)).toContain('Spinel');
});

test('one bad record does not cost its neighbours', async () => {
  const { phone, add } = await launch();
  const sound = await add({ carat: '1' });
  await add({ carat: '2' });
  const { values } = phone.storage;
  values.set(PAGE, values.get(PAGE).replace('"carat":2', '"carat":"two"'));

  expect((await launch(phone)).specimens()).toEqual([sound]);
  expect(values.get('loupebook:set-aside:0')).toContain('"carat":"two"');
});

async function sharedBy(app) {
  await app.dispatch(shareSetAside());
  return JSON.parse(app.phone.exchange.shared.at(-1).text).damagedValues;
}

test('damaged texts and their notice are kept across launches, the notice until it is dismissed', async () => {
  const { phone } = await launch(phoneHolding(PAGE, CUT_OFF));
  phone.storage.values.set(PAGE, 'again');
  await launch(phone);

  const app = await launch(phone);
  expect(app.getState().backup.isDamageNew).toBe(true);
  app.dispatch(backupChanged({ isDamageNew: false }));
  await app.idle();

  const next = await launch(phone);
  expect(next.getState().backup.isDamageNew).toBe(false);
  expect(await sharedBy(next)).toEqual([CUT_OFF, 'again']);
});

describe('a full page', () => {
  let first;
  let values;

  beforeEach(async () => {
    first = await launch();
    const specimens = times(9, (i) => bareSpecimen(i, { notes: 'As "{"id":"x"}", \\ ] or {' }));
    await first.restore(exportFile({ specimens, sessions: times(9, bareSession) }));
    await first.rest();
    values = first.phone.storage.values;
  });

  test.each(['specimens', 'sessions'])(
    'of %s that loses its last character loses no record',
    async (kind) => {
      const key = `loupebook:${kind}:0`;
      values.set(key, values.get(key).slice(0, -1));
      await launch(first.phone);
      const app = await launch(first.phone);
      expect(app[kind]()).toEqual(first[kind]());
      expect(app.getState().backup.isDamageNew).toBe(true);
    },
  );

  test('loses no more than the record in which a character is spoiled', () => {
    const text = values.get(PAGE);
    const spoiled = fc.tuple(
      fc.nat(text.length - 1),
      fc.constantFrom('', '"', '{', '}', ']', '\\', '\0'),
    );
    fc.assert(
      fc.property(spoiled, ([at, junk]) => {
        const { records } = parseRecords(
          'specimens',
          text.slice(0, at) + junk + text.slice(at + 1),
        );
        expect(records.length).toBeGreaterThanOrEqual(8);
        expect(records.length).toBeLessThanOrEqual(9);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('that is cut in half comes back whole, and what is then deleted is not shared', async () => {
    const text = values.get(PAGE);
    values.set(PAGE, text.slice(0, text.indexOf('"Stone 4"') + 20));
    const app = await launch(first.phone);
    expect([app.specimens().length, app.getState().storage.missing]).toEqual([4, 5]);
    expect(String(await sharedBy(app)).match(/Stone \d/g)).toEqual(['Stone 4']);

    await app.dispatch(recoverSpecimens());
    expect(app.specimens()).toEqual(first.specimens());
    await app.dispatch(deleteSpecimen('specimen-4'));
    expect([...values.values()].join()).not.toContain('Stone 4');
  });

  test('that version 1.0 set aside cut off is offered back, but for what is deleted', async () => {
    const phone = phoneHolding('loupebook:set-aside:0', values.get(PAGE).slice(0, -1));
    const app = await launch(phone);
    await app.dispatch(recoverSpecimens());
    expect(app.specimens()).toEqual(first.specimens());

    await app.dispatch(deleteSpecimen('specimen-4'));
    await app.rest();
    const next = await launch(phone);
    expect(next.getState().storage.missing).toBe(0);
    expect(String(await sharedBy(next))).not.toContain('Stone 4');
  });

  test('that version 1.0 set aside over one bad record shares only that record', async () => {
    const text = values.get(PAGE).replace('"carat":1.25', '"carat":"two"');
    const app = await launch(phoneHolding('loupebook:set-aside:0', text));
    expect(app.getState().storage.missing).toBe(0);
    expect(String(await sharedBy(app)).match(/Stone \d/g)).toEqual(['Stone 8']);
  });

  test('keeps no spare version of a session that is deleted', async () => {
    const [session] = first.sessions();
    const spare = { ...session, note: 'Earlier', updatedAt: '2001-01-01T00:00:00.000Z' };
    values.set('loupebook:sessions:1', JSON.stringify({ version: 1, records: [spare] }));
    const app = await launch(first.phone);
    expect(String(await sharedBy(app))).toContain('Earlier');
    await app.dispatch(deleteSession(session.id));
    expect(await sharedBy(await launch(app.phone))).toEqual([]);
  });
});
