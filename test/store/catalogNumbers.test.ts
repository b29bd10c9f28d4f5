import * as fc from 'fast-check';

import { deleteSpecimen, duplicateSpecimen } from '@/store/actions/specimenActions';
import { specimensDeleted } from '@/store/events';
import { image } from '@/test/standIns/memoryPhotos';
import {
  catalogKey,
  continueSeries,
  joinRanges,
  rangesOf,
} from '@/utils/collection/catalogNumbers';
import { describeOffer } from '@/utils/export/restoreWording';

import { launch } from './support/app';
import { bareSpecimen, exportFile, times } from './support/records';

const numbers = (app) =>
  app
    .specimens()
    .map(({ catalogNumber }) => catalogNumber)
    .sort();

test('a deleted specimen’s number is not given again, here or on a restored phone', async () => {
  const app = await launch();
  await app.add();
  await app.dispatch(deleteSpecimen((await app.add()).id));
  const other = await launch();
  await other.restore((await app.exportAll()).file);

  for (const next of [await launch(app.phone), other]) {
    await next.add();
    expect(numbers(next)).toEqual(['0001', '0003']);
  }
});

test('a specimen is not stored before its number is used up', async () => {
  const app = await launch();
  app.phone.storage.failWrites = (key) => key.endsWith('catalog');
  await app.add();
  expect(app.getState().storage.hasWriteFailed).toBe(true);
  expect((await launch(app.phone)).specimens()).toEqual([]);
});

test.each(['specimens:0', 'catalog'])('the sequence goes on while %s is unread', async (unread) => {
  const { phone, add } = await launch();
  await add();
  phone.storage.failReads = (key) => key.endsWith(unread);
  expect((await (await launch(phone)).add()).catalogNumber).toBe('0002');
});

test('a number in use is refused, however it is padded', async () => {
  const app = await launch();
  await app.add();
  for (const catalogNumber of [' 1 ', '#0001']) await app.add({ catalogNumber });
  expect(numbers(app)).toEqual(['0001']);
});

test.each([
  [['40'], '41'],
  [['0001', 'JM-600'], 'JM-601'],
  [['JM-600', 'jm-12'], 'jm-601'],
  [['2024-017'], '2024-018'],
  [['A099'], 'A100'],
  [['17a', '17b'], '18'],
  [['#0007'], '0008'],
  [['0040', '2141438167', 'Heirloom'], '0041'],
  [['20240017', '20240018'], '20240019'],
])('after %j comes %s, also on a restored phone', async (typed, expected) => {
  const app = await launch();
  const specimens = typed.map((catalogNumber, i) => bareSpecimen(i, { catalogNumber }));
  await app.restore(exportFile({ specimens }));
  const other = await launch();
  await other.restore((await app.exportAll()).file);
  for (const next of [await launch(app.phone), other]) {
    expect((await next.add({ catalogNumber: '' })).catalogNumber).toBe(expected);
  }
});

test.each([
  ['corrected', (app, slip) => app.edit(slip, { catalogNumber: '0002' }), '0003'],
  ['deleted', (app, slip) => app.dispatch(deleteSpecimen(slip.id)), '0002'],
])('a mistyped number that is %s does not move the sequence', async (_, mend, expected) => {
  const app = await launch();
  await app.add();
  await mend(app, await app.add({ catalogNumber: '90009' }));
  expect((await (await launch(app.phone)).add()).catalogNumber).toBe(expected);
});

test('a series goes on after its only specimen is deleted, unless that undoes its adding', async () => {
  const app = await launch();
  await app.dispatch(deleteSpecimen((await app.add({ catalogNumber: 'JM-600' })).id));
  const { id, catalogNumber } = await app.add();
  expect(catalogNumber).toBe('JM-601');
  app.dispatch(specimensDeleted(new Set([id]), { freesNumbers: true }));
  expect((await app.add()).catalogNumber).toBe('JM-601');
});

test('the last number of version 1.0 is honored, stored or exported', async () => {
  const [stored, restored] = [await launch(), await launch()];
  stored.phone.storage.values.set('loupebook:catalog', '{"version":1,"records":[57]}');
  await restored.restore(exportFile({ lastCatalogNumber: 57 }));
  for (const { phone } of [stored, restored]) {
    expect((await (await launch(phone)).add()).catalogNumber).toBe('0058');
  }
});

test('no number that is in use or retired is given', () => {
  const numbered = fc
    .tuple(fc.constantFrom('', '#', '00', 'M-', 'm-', 'B'), fc.nat(12))
    .map((parts) => ({ catalogNumber: parts.join('') }));
  fc.assert(
    fc.property(fc.array(numbered), fc.array(numbered), (live, deleted) => {
      const used = [...live, ...deleted].map(({ catalogNumber }) => catalogKey(catalogNumber));
      const given = times(5, continueSeries(live, joinRanges(rangesOf(deleted)))).map(catalogKey);
      expect(new Set([...used, ...given]).size).toBe(new Set(used).size + 5);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a duplicate has a new number, no photos and no confirmed authenticity', async () => {
  const app = await launch();
  const original = await app.add({ name: 'Parcel', authenticityConfirmed: true }, [image('top')]);
  await app.dispatch(duplicateSpecimen(original));
  expect(await app.submit()).toMatchObject({
    name: 'Parcel',
    catalogNumber: '0002',
    photos: [],
    authenticityConfirmed: false,
  });
  expect(app.specimens()).toContainEqual(original);
});

test('a restore renumbers a clash within its series, lists it, and keeps the old number', async () => {
  const app = await launch();
  for (const catalogNumber of ['MOG-17', '0001']) await app.add({ catalogNumber });
  const specimens = ['#1', '0002', 'mog-17', 'Heirloom', 'heirloom'].map((catalogNumber, i) =>
    bareSpecimen(i, { catalogNumber }),
  );
  const { found, plan } = await app.inspect(exportFile({ specimens }));
  expect(describeOffer(found, plan, 'it').at(-1).items).toEqual([
    '“Stone 0” from #1 to 0003',
    '“Stone 2” from mog-17 to mog-18',
    expect.stringMatching(/^“Stone 4” from heirloom to (0004|MOG-19)$/),
  ]);
  await app.restore(exportFile({ specimens }));
  expect((await launch(app.phone)).specimens()).toContainEqual(
    expect.objectContaining({ catalogNumber: 'mog-18', formerNumbers: ['mog-17'] }),
  );
});

test('an absurd sequence in a file is ignored', async () => {
  const app = await launch();
  const lastCatalogNumber = Number.MAX_SAFE_INTEGER;
  await app.restore(exportFile({ lastCatalogNumber, specimens: times(3, bareSpecimen) }));
  expect(numbers(app)).toEqual(['0001', '0002', '0003']);
});
