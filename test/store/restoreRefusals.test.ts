import { MAX_RESTORE_MB, TEXT_LIMITS } from '@/constants/limits';
import { RestoreRefusal } from '@/utils/export/RestoreRefusal';

import { contentsOf, launch } from './support/app';
import { bareSession, bareSpecimen, exportFile, fileOf } from './support/records';

const SOUND = exportFile({ specimens: [bareSpecimen(0)] });

test.each([
  ['an empty file', fileOf(' \n'), /is empty/],
  ['a cut-off file', fileOf(SOUND.text.slice(0, -20)), /cut off/],
  ['a file that is not JSON', fileOf('name,carat\nRuby,2.15'), /not JSON/],
  ['a file in UTF-16', fileOf(Buffer.from(`\uFEFF${SOUND.text}`, 'utf16le').toString()), /UTF-8/],
  ['another app’s JSON', fileOf('{"recipes":[]}'), /not a Loupebook export/],
  ['a JSON list', fileOf('[]'), /not a Loupebook export/],
  ['JSON null', fileOf('null'), /not a Loupebook export/],
  ['a file without sessions', exportFile({ sessions: undefined }), /not a Loupebook export/],
  ['a newer appSchema', fileOf('{"appSchema":2}'), /newer version/],
  ['a file past the size limit', { ...SOUND, size: MAX_RESTORE_MB * 1e6 + 1 }, /limit is \d+ MB/],
  [
    'a folder without JSON',
    { name: 'Camera', entries: { photos: {}, '._a.json': '' } },
    /holds no/,
  ],
])('%s is refused by its cause, with nothing changed', async (_, picked, message) => {
  const app = await launch();
  await app.add();
  const before = contentsOf(app.phone);
  const refusal = await app.inspect(picked).catch((error) => error);
  expect(refusal).toBeInstanceOf(RestoreRefusal);
  expect(refusal.message).toMatch(message);
  await app.idle();
  expect(contentsOf(app.phone)).toEqual(before);
});

test('each bad record is named, and the sound ones are restored', async () => {
  const file = exportFile({
    specimens: [
      bareSpecimen(0),
      bareSpecimen(1, { carat: -1 }),
      bareSpecimen(2, { notes: 'x'.repeat(TEXT_LIMITS.notes + 1) }),
      null,
    ],
    sessions: [bareSession(0, { createdAt: 'yesterday' }), bareSession(1)],
  });
  const app = await launch();
  const { rejected } = (await app.inspect(file)).found.contents;
  expect(rejected.map((line) => line.split(':')[0])).toEqual([
    'specimen 2, carat',
    'specimen 3, notes',
    'specimen 4, record',
    'session 1, createdAt',
  ]);
  expect((await app.restore(file)).counts).toMatchObject({ specimens: 1, sessions: 1 });
});
