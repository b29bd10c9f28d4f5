import * as fc from 'fast-check';
import { unparse } from 'papaparse';

import { specimenSchema } from '@/types/specimen';
import { specimenProblems } from '@/utils/collection/specimenRules';
import { readSheet } from '@/utils/spreadsheet/readSheet';

const DOT = { units: 'metric', decimal: 'dot' } as const;
const COMMA = { units: 'imperial', decimal: 'comma' } as const;

const sheet = (...lines) => readSheet(lines.join('\n'), DOT);
const read = (...lines) => sheet(...lines).specimens;
const fieldsOf = (...lines) => sheet(...lines).columns.map(({ field }) => field);

const CLEAN = [
  ['Cat. No.', 'SPECIES', 'Locality', 'Size', 'Wt', 'Date Acquired', 'Drawer', 'Fluorescent?'],
  [
    'M-1',
    'Fluorite on Quartz',
    'Berbes, Spain',
    '7 x 4.5 x 2 cm',
    '96 g',
    '3 Feb 2019',
    '3',
    'yes',
  ],
  ['M-2', 'Beryl var. Morganite', 'Brazil', '14×9mm', '0.9 kg', 'Oct 8, 2021', 'Safe', ''],
  ['M-3', 'Cubanite, Siderite & Pyrrhotite', '', 'thumbnail (<3 cm)', '>40 g', '2016', '', ''],
];

test('a collector’s sheet fills the fields, and its other cells go to the notes', () => {
  expect(read(unparse(CLEAN))).toMatchObject([
    {
      catalogNumber: 'M-1',
      mineralId: 'fluorite',
      associates: ['Quartz'],
      status: 'identified',
      originNotes: 'Berbes, Spain',
      lengthMm: 70,
      widthMm: 45,
      depthMm: 20,
      carat: 480,
      weightUnit: 'g',
      acquiredOn: '2019-02-03',
      storagePlace: 'Drawer 3',
      notes: 'Fluorescent?: yes',
    },
    {
      mineralId: 'beryl',
      variety: 'Morganite',
      color: 'pink',
      carat: 4500,
      depthMm: null,
      notes: '',
    },
    {
      mineralId: null,
      mineralName: 'Cubanite',
      associates: ['Siderite', 'Pyrrhotite'],
      carat: null,
      lengthMm: null,
      acquiredOn: '2016',
      notes: 'Size: thumbnail (<3 cm)\nWt: >40 g',
    },
  ]);
});

test.each([
  ['a byte order mark', `\uFEFF${unparse(CLEAN, { quotes: true })}`],
  ['semicolons', unparse(CLEAN, { delimiter: ';' })],
  ['a separator hint', `sep=;\r\n${unparse(CLEAN, { delimiter: ';' })}`],
  ['tabs', unparse(CLEAN, { delimiter: '\t' })],
  ['old Mac line ends', unparse(CLEAN, { newline: '\r' })],
  ['a title with commas', `Minerals, 2024, all\n\n${unparse(CLEAN, { delimiter: ';' })}`],
  ['empty rows', unparse([[], CLEAN[0], ['', ' '], ...CLEAN.slice(1), ['', '', '']])],
  ['empty columns', unparse(CLEAN.map((row) => ['', ...row, '']))],
  ['the header again, and a total', unparse([...CLEAN, CLEAN[0], ['Total', '', '', '', '996 g']])],
  ['a total in words', unparse([...CLEAN, ['Total: 3 specimens', '', '', '', '996 g']])],
  ['headings', unparse([CLEAN[0], ['HALIDES'], CLEAN[1], ['Silicates:'], ...CLEAN.slice(2)])],
  ['numbers filled down ahead', unparse([...CLEAN, ['M-4', ''], ['M-5', '']])],
])('a file with %s reads as a clean one', (_, text) => {
  expect(read(text)).toEqual(read(unparse(CLEAN)));
});

test.each([
  ['id,minerals,purchaseDate,weight_g', 'catalogNumber,mineral,acquiredOn,weight'],
  ['#,Specimen Title,Species 1,Species 2', 'catalogNumber,name,mineral,mineral'],
  ['Stone,Carats,Price/ct,Cost,Value', 'mineral,weight,extra,price,extra'],
  ['Name,Mine,Country,Bought from,Crystal size', 'name,originNotes,originNotes,source,extra'],
  ['Mineral/Rock,Locality 1,Mine/Locality', 'mineral,originNotes,originNotes'],
  ['Name,Storage Box #,Source/Dealer,Notes/Comments', 'name,storagePlace,source,notes'],
  ['Name,Length,Width,Height', 'name,lengthMm,widthMm,depthMm'],
  ['Name,Height,Width,Depth,Mindat ID', 'name,lengthMm,widthMm,depthMm,extra'],
])('the headers %s are guessed', (headers, fields) => {
  expect(fieldsOf(headers, headers.replace(/[^,]+/g, '1')).join()).toBe(fields);
});

test('a header with several meanings goes by its cells', () => {
  const headers = 'Type,Location,Status';
  expect(fieldsOf(headers, 'Topaz,Shelf 2,Needs testing')).toEqual([
    'mineral',
    'storagePlace',
    'status',
  ]);
  expect(fieldsOf(headers, 'Cabochon,Brazil,Sold')).toEqual(['stoneForm', 'originNotes', 'extra']);
});

test('a list with no header loses no row', () => {
  expect(read('Quartz,Brazil', 'Topaz,Utah')).toMatchObject([
    { mineralId: 'quartz', notes: 'Column B: Brazil' },
    { mineralId: 'topaz' },
  ]);
});

test('the cells settle separators and dates, whatever the settings', () => {
  const text =
    'Stone;Carat;Length (mm);Width;Bought\nRuby;1,35;7,1;5.2;25.03.2024\nRuby;1,250;6;4;04.05.2024';
  const { specimens, columns } = readSheet(text, DOT);
  expect(specimens).toMatchObject([
    { carat: 1.35, lengthMm: 7.1, widthMm: 5.2 },
    { carat: 1.25, acquiredOn: '2024-05-04' },
  ]);
  expect(columns.flatMap(({ open }) => Object.keys(open))).toEqual([]);
  expect(readSheet(text, COMMA).specimens).toEqual(specimens);
});

test.each([
  ['Weight', ['12', '40', '1.2 kg'], { unit: '12' }],
  ['Size', ['5 x 3', '4 x 2 cm', '9 x 7 mm', '3 cm'], { unit: '5 x 3' }],
  ['Weight (g)', ['1,250', '40'], { separator: '1,250' }],
  ['Acquired', ['03/04/2020', '2019'], { order: '03/04/2020' }],
  ['Acquired', ['03/04/2020', '25/04/2020', '04/25/2020'], { order: '03/04/2020' }],
])('%s with %j is asked about, not guessed', (header, cells, open) => {
  const { columns, specimens } = sheet(`Name\t${header}`, ...cells.map((cell) => `Stone\t${cell}`));
  expect(columns[1].open).toEqual(open);
  expect(specimens[0]).toMatchObject({
    carat: null,
    lengthMm: null,
    acquiredOn: '',
    notes: `${header}: ${cells[0]}`,
  });
});

test('a unit comes from the cell, then its row, then its header or the rest of its column', () => {
  const carats = (...lines) => read(...lines).map(({ carat }) => carat);
  expect(carats('Name,Weight (g),Unit', 'A,2 ct,', 'B,2,ct', 'C,2,')).toEqual([2, 2, 10]);
  expect(carats('Name,Weight', ',(g)', 'A,2')).toEqual([10]);
  expect(carats('Name,Weight', 'A,2 g', 'B,3 g', 'C,4')).toEqual([10, 15, 20]);
});

test.each([
  ['Saphire', { mineralId: null, mineralName: 'Saphire' }],
  ['autunite', { mineralId: null, mineralName: 'Autunite' }],
  ['garnet', { mineralId: null, mineralName: 'Garnet' }],
  ['Red garnet on matrix', { mineralId: null, mineralName: 'Garnet', color: 'red' }],
  ['Jade', { mineralId: null, mineralName: 'Jade' }],
  ['Ruby?', { mineralId: 'corundum', name: 'Ruby?', status: 'needs_testing' }],
  ['Pumpkin calcite', { mineralId: 'calcite', name: 'Pumpkin calcite' }],
  ['unknown', { mineralName: null, status: 'unknown', notes: 'Mineral: unknown' }],
])('the mineral "%s" gives %j', (cell, expected) => {
  expect(read('No,Mineral', `1,${cell}`)[0]).toMatchObject(expected);
});

test('a variety, a growth method and associates can stand in columns of their own', () => {
  expect(
    read(
      'Species,Variety,Synthetic,Associates',
      'Garnet,Tsavorite,no,"graphite, pyrite"',
      'Corundum,Ruby,yes,',
      'Calcite,Sand spike,,',
      'Topaz,Ruby,,',
      'Diamond,Simulant,,',
    ),
  ).toMatchObject([
    { mineralId: 'grossular', variety: 'Tsavorite', associates: ['Graphite', 'Pyrite'] },
    { mineralId: 'synthetic-corundum', variety: 'Synthetic ruby' },
    { mineralId: 'calcite', variety: 'Sand spike' },
    { mineralId: 'topaz', variety: null, notes: 'Variety: Ruby' },
    { mineralId: null, mineralName: 'Diamond', variety: 'Simulant' },
  ]);
});

test('a name gives its minerals only where it is about minerals', () => {
  expect(
    read('Name', 'Agate slice with old label', 'Pebble from the beach', 'Ajoite in quartz'),
  ).toMatchObject([
    { mineralId: 'chalcedony', variety: 'Agate', associates: [] },
    { name: 'Pebble from the beach', mineralName: null, status: 'unknown' },
    { mineralId: null, mineralName: 'Ajoite', associates: ['Quartz'] },
  ]);
});

test('a name narrows a group to its member, and to nothing else', () => {
  const specimens = read('Name,Mineral', 'Oval tsavorite,Garnet', 'Looks ruby,Garnet');
  expect(specimens.map(({ mineralName }) => mineralName)).toEqual(['Grossular garnet', 'Garnet']);
});

test('a cell that the form would refuse goes to the notes', () => {
  expect(read('Name,Carat,Size', 'A,0,20000 mm')[0]).toMatchObject({
    carat: null,
    lengthMm: null,
    notes: 'Carat: 0\nSize: 20000 mm',
  });
});

test('a missing or repeated number gets the next of the series', () => {
  expect(read('No.,Name', 'JM-600,A', 'JM-600,B', ',C')).toMatchObject([
    { catalogNumber: 'JM-600' },
    { catalogNumber: 'JM-601', notes: 'No.: JM-600' },
    { catalogNumber: 'JM-602' },
  ]);
});

test('a row that no notes could hold is named, not cut short', () => {
  const { specimens, refused } = sheet('Name,Notes', '', `A,${'x'.repeat(10_001)}`, 'B,');
  expect(specimens).toMatchObject([{ name: 'B' }]);
  expect(refused).toEqual([{ number: 3, reason: expect.stringContaining('notes are too long') }]);
});

test('an inch mark is text, and a quotation that swallows rows is refused', () => {
  expect(read('Name\tSize', '"Star" quartz\t2"', 'Topaz\t1"')).toMatchObject([
    { lengthMm: 50.8 },
    { lengthMm: 25.4 },
  ]);
  expect(() => read('Name,Notes', 'A,"open', 'B,x')).toThrow('Row 2 has a quotation mark');
});

test('whatever the cells hold, each row is a valid record and loses no text', () => {
  const cell = fc.oneof(
    fc.string(),
    fc.constantFrom('1,250', '3 x 4', '0 g', 'ruby?', '1/2/2020', 'a\nb'),
  );
  const headers = [
    'No',
    'Mineral',
    'Variety',
    'Weight',
    'Size',
    'Acquired',
    'Name',
    'Dealer',
    'Lustre',
  ];
  fc.assert(
    fc.property(
      fc.array(fc.array(cell, { minLength: 8, maxLength: 8 }), { maxLength: 4 }),
      (rows) => {
        const specimens = read(unparse([headers, ...rows.map((row, at) => [at + 1, ...row])]));
        expect(specimens).toHaveLength(rows.length);
        specimens.forEach((specimen, at) => {
          expect(specimenSchema.parse(specimen)).toEqual(specimen);
          expect(specimenProblems(specimen)).toEqual({});
          const kept = [specimen.name, specimen.source, specimen.notes];
          rows[at]
            .slice(5)
            .forEach((text, place) => expect(kept[place]).toContain(text.trim().replace(/^'/, '')));
        });
      },
    ),
    { seed: 14 },
  );
});
