import { deleteSpecimen, duplicateSpecimen } from '@/store/actions/specimenActions';
import { image } from '@/test/standIns/memoryPhotos';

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
  await app.add({ catalogNumber: ' 1 ' });
  expect(numbers(app)).toEqual(['0001']);
});

test('a typed number moves the sequence on, and a blank one takes the next', async () => {
  const app = await launch();
  for (const catalogNumber of ['40', 'GIA-77', '2141438167', '']) await app.add({ catalogNumber });
  expect(numbers(app)).toEqual(['0041', '2141438167', '40', 'GIA-77']);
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

test('a restore keeps free numbers and renumbers those that clash', async () => {
  const app = await launch();
  await app.add();
  const specimens = ['1', '0002', 'A7', 'a7'].map((catalogNumber, i) =>
    bareSpecimen(i, { catalogNumber }),
  );
  const { counts } = await app.restore(exportFile({ specimens }));
  await app.add();
  expect(counts.renumbered).toBe(2);
  expect(numbers(app)).toEqual(['0001', '0002', '0003', '0004', '0005', 'A7']);
});

test('an absurd sequence in a file is ignored', async () => {
  const app = await launch();
  const lastCatalogNumber = Number.MAX_SAFE_INTEGER;
  await app.restore(exportFile({ lastCatalogNumber, specimens: times(3, bareSpecimen) }));
  expect(numbers(app)).toEqual(['0001', '0002', '0003']);
});
