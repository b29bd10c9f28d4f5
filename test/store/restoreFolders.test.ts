import { image } from '@/test/standIns/memoryPhotos';
import { jpegCondition } from '@/utils/export/jpegCondition';
import { describeRestored } from '@/utils/export/restoreWording';

import { launch } from './support/app';
import { bareSpecimen, exportFile, exportFolder } from './support/records';

const madeIn = (year) =>
  exportFile({
    exportedAt: `${year}-01-01T00:00:00.000Z`,
    specimens: [bareSpecimen(0, { name: `From ${year}`, photos: ['photos/a.jpg'] })],
  }).text;

const OLD = 'loupebook-export-2021-01-01-000000';
const OLD_FOLDER = { [`${OLD}.json`]: madeIn(2021), photos: { 'a.jpg': image('a') } };

describe('a folder with several exports', () => {
  test.each([
    ['loose', { 'loupebook-export-2022-01-01-000000.json': madeIn(2022) }],
    ['renamed', { 'Gems.JSON': madeIn(2022) }],
    [
      'nested by unzipping',
      { Archive: { Gems: { 'a.json': madeIn(2022) } }, __MACOSX: { 'a.json': '' } },
    ],
    ['named in another time zone', { 'loupebook-export-2020-12-31-230000.json': madeIn(2022) }],
  ])('gives the latest by its own date when that is %s', async (_, latest) => {
    const app = await launch();
    const entries = {
      [OLD]: OLD_FOLDER,
      'recipes.json': '{"soup":1}',
      unfinished: { photos: {} },
      ...latest,
    };
    const { found } = await app.inspect({ name: 'Documents', entries });
    expect(found.contents.specimens).toMatchObject([{ name: 'From 2022' }]);
    expect(found.passedOver).toEqual([`${OLD}.json is older.`]);
    expect([...found.photos.keys()]).toEqual(['photos/a.jpg']);
  });

  test('passes over those that cannot be read, and says why', async () => {
    const app = await launch();
    const broken = { 'cut.json': madeIn(2023).slice(0, -9), 'blank.json': '' };
    const { found } = await app.inspect({ name: '', entries: { [OLD]: OLD_FOLDER, ...broken } });
    expect(found.contents.specimens).toMatchObject([{ name: 'From 2021' }]);
    expect(found.passedOver).toEqual([
      'cut.json is cut off or damaged: its JSON is incomplete.',
      'blank.json is empty.',
    ]);
    await expect(app.inspect({ name: '', entries: broken })).rejects.toThrow('cut.json is cut off');
  });
});

describe('a damaged photo', () => {
  const photos = ['photos/a.jpg', 'photos/b.jpg'];
  const folderWith = (a) =>
    exportFolder({ specimens: [bareSpecimen(0, { photos })] }, { 'a.jpg': a, 'b.jpg': image('b') });

  /** A header that holds a thumbnail's end marker, then the scan and the real end. */
  const WHOLE = '\xff\xd8\xff\xe1\x00\x06\xff\xd8\xff\xd9\xff\xda\x00\x02pixels\xff\xd9';
  const CUT_OFF = WHOLE.slice(0, -4);

  test('is told from a whole one wherever it is cut, and data after the end is no damage', () => {
    const condition = (text) => jpegCondition(Buffer.from(text, 'latin1'));
    for (let length = 2; length < WHOLE.length; length += 1) {
      expect(condition(WHOLE.slice(0, length))).toBe('cutOff');
    }
    expect([WHOLE, `${WHOLE}trailer`].map(condition)).toEqual(['whole', 'whole']);
  });

  test.each(['', '%PDF-1.7', CUT_OFF])(
    '%j is reported, and mended by a later folder',
    async (bytes) => {
      const app = await launch();
      expect(describeRestored(await app.restore(folderWith(bytes)))).toMatch(
        /^Restored 1 specimen and 1 photo\. Left out 1 damaged photo of “Stone 0”\./,
      );
      expect(await app.phone.files.list('photos')).toEqual(['photos/b.jpg']);
      expect(describeRestored(await app.restore(folderWith(bytes)))).toMatch(
        /^Nothing was restored/,
      );

      expect(describeRestored(await app.restore(folderWith(WHOLE)))).toBe('Restored 1 photo.');
      expect(app.specimens()[0].photos).toEqual(photos);
    },
  );

  test('that version 1.0 restored is replaced, but only by a whole one', async () => {
    const app = await launch();
    const { stored } = app.phone.files;
    await app.restore(folderWith(WHOLE));
    stored.set(photos[0], CUT_OFF);
    await app.restore(folderWith('junk'));
    expect(stored.get(photos[0])).toBe(CUT_OFF);
    await app.restore(folderWith(WHOLE));
    await app.restore(folderWith(CUT_OFF));
    expect(stored.get(photos[0])).toBe(WHOLE);
  });
});

test('the outcome counts the records that were left out', async () => {
  const app = await launch();
  const file = exportFile({ specimens: [bareSpecimen(1), bareSpecimen(2, { carat: 'heavy' })] });
  expect(describeRestored(await app.restore(file))).toBe(
    'Restored 1 specimen. Left out 1 faulty record.',
  );
});
