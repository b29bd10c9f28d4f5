import { MAX_RESTORE_MB } from '@/constants/files';
import { SESSION_TEXT_LIMITS, TEXT_LIMITS } from '@/constants/limits';
import { readable } from '@/test/standIns/memoryFiles';
import { readExport } from '@/utils/export/readExport';
import { RestoreRefusal } from '@/utils/export/RestoreRefusal';

import { contentsOf, launch } from './support/app';
import { bareSession, bareSpecimen, exportFile, fileOf } from './support/records';

const SOUND = exportFile({ specimens: [bareSpecimen(0, { name: 'Paraíba' })] });

const savedAs = (text, encoding) => ({ name: 'export.json', bytes: Buffer.from(text, encoding) });

test.each([
  ['an empty file', fileOf(' \n'), /is empty/],
  ['a cut-off file', fileOf(SOUND.text.slice(0, -20)), /cut off/],
  ['a file that is not JSON', fileOf('name,carat\nRuby,2.15'), /not JSON/],
  ['a file in UTF-16', savedAs(`\uFEFF${SOUND.text}`, 'utf16le'), /not UTF-8/],
  ['a file in UTF-16 without its mark', savedAs(exportFile().text, 'utf16le'), /not UTF-8/],
  ['a file in Windows-1252', savedAs(SOUND.text, 'latin1'), /not UTF-8/],
  ['two exports in one file', fileOf(SOUND.text + SOUND.text), /damaged/],
  ['a trailing comma', fileOf(SOUND.text.replace(/}$/, ',}')), /JSON has an error/],
  ['an empty object', fileOf('{}'), /not a Loupebook export/],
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

test.each([
  ['another app’s list', '{"recipes":[', '{"name":"Soup"},', /not a Loupebook export/],
  ['another app’s map', '{', '"key":1,', /not a Loupebook export/],
  ['empty records', '{"appSchema":1,"specimens":[', '{},', /most of its records/],
  ['one text', '{"appSchema":1,"specimens":[{"notes":"', 'x', /one record/],
  ['a newer format', '{"appSchema":2,"specimens":[', '{},', /newer version/],
])('188 MB of %s is refused within its first 3 MB', async (_, head, filler, message) => {
  const chunk = Buffer.from(filler.repeat(100_000 / filler.length));
  let read = 0;
  async function* chunks() {
    yield Buffer.from(head);
    for (; read < 188e6; read += chunk.length) yield chunk;
  }
  const file = { size: async () => 188e6, chunks };
  await expect(readExport(file, {})).rejects.toThrow(message);
  expect(read).toBeLessThan(3e6);
});

test('a file is refused as cut off wherever it ends early', async () => {
  const whole = Buffer.from(SOUND.text);
  for (let length = 1; length < whole.length; length += 1) {
    const file = readable('', () => ({ bytes: whole.subarray(0, length) }));
    await expect(readExport(file, {})).rejects.toThrow('cut off');
  }
});

test('each record that breaks its form’s rules is named in plain words, and the rest restored', async () => {
  const single = (value) => ({ mode: 'single', value, min: null, max: null });
  const file = exportFile({
    specimens: [
      bareSpecimen(0),
      bareSpecimen(1, { carat: '2.15', catalogNumber: 'MOG-17' }),
      bareSpecimen(2, { carat: 1e9 }),
      bareSpecimen(3, { lengthMm: -1 }),
      bareSpecimen(4, { originNotes: 'x'.repeat(TEXT_LIMITS.originNotes + 1) }),
      bareSpecimen(5, { name: '', status: 'identified' }),
      bareSpecimen(6, { status: undefined }),
      bareSpecimen(7, { scan: 'x'.repeat(500_000) }),
      bareSpecimen(0),
      null,
    ],
    sessions: [
      bareSession(0),
      bareSession(1, { createdAt: 'yesterday', label: 'Ring' }),
      bareSession(2, { ri: single(1762) }),
      bareSession(3, { ri: null }),
      bareSession(4, { sg: single(3.521) }),
      bareSession(5, { note: 'x'.repeat(SESSION_TEXT_LIMITS.note + 1) }),
      bareSession(6, { results: [{ mineralId: 'quartz', matchPct: 101, riDistance: 0 }] }),
    ],
  });
  const app = await launch();
  const { rejected } = (await app.inspect(file)).found.contents;
  expect(rejected.map((line) => line.replace(/\d+ \w+ 20\d\d, \d\d:\d\d/, 'its date'))).toEqual([
    'Specimen 2, “Stone 1”, number MOG-17: Carat must be a number.',
    expect.stringMatching(/^Specimen 3, “Stone 2”: Carat must be at most/),
    'Specimen 4, “Stone 3”: Length must be greater than 0.',
    expect.stringMatching(/^Specimen 5, “Stone 4”: Origin notes – Use up to/),
    expect.stringMatching(/^Specimen 6: Add a name or a mineral/),
    'Specimen 7, “Stone 6”: Status is missing.',
    'Specimen 8, “Stone 7”: It is too large to store.',
    'Specimen 9, “Stone 0”: An earlier record has the same id.',
    'Specimen 10: It is not a record.',
    'Session 2, “Ring”: Created date is not a date.',
    'Session 3, its date: RI must be between 1.30 and 3.00.',
    'Session 4, its date: It has no readings.',
    'Session 5, its date: SG takes up to 2 decimals.',
    expect.stringMatching(/^Session 6, its date: Note – Use up to/),
    'Session 7, its date: Results cannot be read.',
  ]);
  expect((await app.restore(file)).counts).toMatchObject({ specimens: 1, sessions: 1 });
});
