import * as fc from 'fast-check';

import { deleteSpecimen } from '@/store/actions/specimenActions';
import { clearStored } from '@/store/actions/storageActions';
import { image } from '@/test/standIns/memoryPhotos';
import { unpackCandidates } from '@/utils/sessions/snapshot';

import { launch } from './support/app';
import {
  bareExport,
  bareSession,
  bareSpecimen,
  exportFile,
  exportFolder,
  fileOf,
} from './support/records';

const SPECIMEN = bareSpecimen(0, {
  name: 'Améthyste 紫 💎 \uFFFD',
  notes: 'a\nb',
  mineralId: 'quartz',
});
const SESSION = bareSession(0, { specimenId: SPECIMEN.id });
const BARE = bareExport({ specimens: [SPECIMEN], sessions: [SESSION] });
const TEXT = JSON.stringify(BARE);

const reverseKeys = (_key, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
const escaped = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

async function relaunchAfter(picked) {
  const app = await launch();
  await app.restore(picked);
  return launch(app.phone);
}

test.each([
  ['as written', TEXT],
  ['indented', `${JSON.stringify(BARE, null, '\t')}\n`],
  ['with CRLF', JSON.stringify(BARE, null, 2).replaceAll('\n', '\r\n')],
  ['with a byte order mark', `\uFEFF${TEXT}`],
  ['with its keys in another order', JSON.stringify(BARE, reverseKeys)],
  ['with \\u escapes', TEXT.replace(/[^ -~]/g, escaped)],
  ['with unknown fields', TEXT.replaceAll('"id":', '"insured":12,"id":')],
  ['with a time zone', TEXT.replaceAll('T00:00:00.000Z', 'T05:30:00+05:30')],
])('the base format is read %s', async (_, text) => {
  const app = await relaunchAfter(fileOf(text));
  const { results, ...head } = SESSION;
  expect(app.specimens()).toMatchObject([
    { ...SPECIMEN, catalogNumber: '0001', mineralName: 'Quartz' },
  ]);
  expect(app.sessions()).toMatchObject([{ ...head, topTitle: 'Quartz', topMatchPct: 100 }]);
  expect(unpackCandidates(app.sessions()[0].snapshot)).toMatchObject(results);
});

test('any text and any unknown field come through, wherever the chunks are cut', async () => {
  const app = await launch();
  const notes = fc.string({ unit: fc.constantFrom(...'"\\{}[],: \né紫💎') });
  const extra = fc.jsonValue({ maxDepth: 3 });
  await fc.assert(
    fc.asyncProperty(
      notes,
      extra,
      fc.integer({ min: 1, max: 90 }),
      fc.nat(2),
      async (notes, extra, chunkSize, indent) => {
        const specimens = [bareSpecimen(0, { notes, extra }), bareSpecimen(1)];
        const text = JSON.stringify(bareExport({ extra, specimens }), null, indent);
        const { found } = await app.inspect({ ...fileOf(text), chunkSize });
        expect(found.contents.specimens).toMatchObject(JSON.parse(text).specimens);
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});

test('a mineral that the library lacks is named after its id', async () => {
  const app = await relaunchAfter(fileOf(TEXT.replaceAll('quartz', 'moon_rock')));
  expect(app.specimens()[0].mineralName).toBe('Moon rock');
  expect(app.sessions()[0].topTitle).toBe('Moon rock');
});

test.each([
  ['Red', 'red'],
  ['teal', null],
])('a session with the color %s is kept', async (color, read) => {
  const app = await relaunchAfter(exportFile({ sessions: [bareSession(0, { color })] }));
  expect(app.sessions()).toMatchObject([{ color: read }]);
});

test('a photo given as a file URI is taken from the export’s own folder', async () => {
  const specimens = [bareSpecimen(0, { photos: ['file:///old/phone/Documents/photos/a.jpg'] })];
  const app = await relaunchAfter(exportFolder({ specimens }, { 'a.jpg': image('a') }));
  expect(app.specimens()[0].photos).toEqual(['photos/a.jpg']);
  expect(app.phone.files.stored.get('photos/a.jpg')).toBe(image('a'));
});

test.each([
  'https://example.invalid/photos/secret.jpg',
  '//example.invalid/photos/secret.jpg',
  'content://media/photos/secret.jpg',
  'data:image/jpeg;base64,secret',
  'file:///documents/secret.jpg',
  'file:///documents/photos/../secret.jpg',
  '/photos/secret.jpg',
  'secret.jpg',
  '../secret.jpg',
  'photos/../secret.jpg',
  'photos/..\\secret.jpg',
  'photos/%2e%2e%2fsecret.jpg',
])('the photo entry %s is never read, stored or deleted', async (entry) => {
  const app = await launch();
  const { files } = app.phone;
  files.stored.set('secret.jpg', image('private'));
  const touches = ['read', 'save', 'locate', 'remove', 'release'].map((name) =>
    jest.spyOn(files, name),
  );
  const specimens = [bareSpecimen(0, { photos: [entry] })];
  const offered = { 'secret.jpg': image('a'), [entry.replace('photos/', '')]: image('b') };

  const { counts } = await app.restore(exportFolder({ specimens }, offered));
  expect(counts).toMatchObject({ specimens: 1, photos: 0, missingPhotos: 1 });
  expect(app.specimens()[0].photos).toEqual([]);
  await app.exportAll();
  await app.dispatch(deleteSpecimen(specimens[0].id));
  await app.dispatch(clearStored('all'));
  expect(String(touches.map(({ mock }) => mock.calls))).not.toContain('secret');
});
