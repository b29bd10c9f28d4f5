import * as fc from 'fast-check';

import { inventoryDocument } from '@/utils/print/inventoryDocument';
import { labelsDocument } from '@/utils/print/labelsDocument';
import { recordDocument } from '@/utils/print/recordDocument';
import { specimenWords } from '@/utils/print/specimenWords';
import { sessionRecord, stoneRecord } from '@/utils/print/stoneRecord';

import { METRIC, SEEDED, specimen } from './builders';
import { CONTEXT, RUBY, RUBY_READINGS, sessionOn } from './printFixtures';

const TAG = /<[^>]*>/g;

/** What a reader sees, with a bar between one element's text and the next. */
const textOf = (html) =>
  html
    .slice(html.indexOf('<body>'))
    .replace(/(\s*<[^>]*>\s*)+/g, '|')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

const record = (stone, sessions, context = CONTEXT) =>
  recordDocument(stoneRecord(stone, sessions, context.notation), 'AAAA', context);
const inventory = (specimens, collectionSize = specimens.length) =>
  inventoryDocument({ specimens, collectionSize, thumbnails: new Map() }, CONTEXT);
const findingFor = (stone, ...sessions) => stoneRecord(stone, sessions, METRIC).finding;

const TESTED = sessionOn(2, { ...RUBY_READINGS, polariscope: 'double' });

const documentsOf = (stone) => [
  record(stone, [TESTED]),
  inventory([stone]),
  labelsDocument([stone], CONTEXT),
];

describe('a record', () => {
  test.each([
    'Printed 30 Mar 2026',
    'No. 0007|Oval ruby|Corundum, ruby',
    'Carat|2.15 ct|Length|8.10 mm',
    'Firm verdict|Tested 2 Mar 2026',
    'Corundum, ruby|Natural or synthetic.',
    'Refractive Index|1.762–1.770',
    'Polariscope|Double',
    'This is not a laboratory report.',
  ])('says “%s”', (words) => {
    expect(textOf(record(RUBY, [TESTED]))).toContain(words);
  });

  test('follows the units and the decimal sign', () => {
    const notation = { units: 'imperial', decimal: 'comma' };
    const text = textOf(record(RUBY, [TESTED], { ...CONTEXT, notation }));
    expect(text).toContain('2,15 ct|Length|0,319 in');
    expect(text).not.toMatch(/\d\.\d/);
  });

  test('is the same whatever the private fields hold', () => {
    const secrets = (...keys) => Object.fromEntries(keys.map((key) => [key, `secret ${key}`]));
    const stone = {
      ...RUBY,
      ...secrets('price', 'source', 'storagePlace', 'notes', 'originNotes', 'id'),
      acquiredOn: '1987',
      authenticityConfirmed: true,
    };
    const session = { ...TESTED, ...secrets('label', 'note') };
    expect(record(stone, [session])).toBe(record(RUBY, [TESTED]));
    expect(record(null, [session])).toBe(record(null, [TESTED]));
  });

  test('dates the readings that had no part in its verdict', () => {
    const sessions = [sessionOn(9, { ri: 1.765 }), sessionOn(5, { sg: 3.99 }), TESTED];
    const { readings, finding } = stoneRecord(RUBY, sessions, METRIC);
    expect(readings).toEqual([
      { label: 'Refractive Index', value: '1.765' },
      { label: 'Birefringence', value: '0.008', earlierOn: '2 Mar 2026' },
      { label: 'Specific Gravity', value: '3.99', earlierOn: '5 Mar 2026' },
    ]);
    expect(finding).toEqual(findingFor(RUBY, sessions[0]));
    expect(record(RUBY, sessions)).toMatch(/5 Mar 2026\*.*\* From an earlier test/s);
    expect(record(RUBY, [TESTED])).not.toContain('earlier test');
  });

  test('says when the catalog’s mineral is not the verdict’s', () => {
    const caveatsOf = (mineralId, mineralName) =>
      findingFor({ ...RUBY, mineralId, mineralName }, TESTED).caveats;
    expect(caveatsOf('corundum', 'Corundum')).toEqual([]);
    expect(caveatsOf(null, null)).toEqual([]);
    expect(caveatsOf('spinel', 'Spinel')).toEqual([
      'The catalog says “Spinel”, which this test did not establish.',
    ]);
    expect(caveatsOf(null, 'Cubanite')).toEqual([
      'The catalog says “Cubanite”, which the readings were not compared with.',
    ]);
  });

  test('keeps the tester’s choice apart from the verdict', () => {
    const given = { ri: 1.74 };
    expect(findingFor(null, sessionOn(2, given, { chosenId: 'spinel' }))).toEqual({
      ...findingFor(null, sessionOn(2, given)),
      caveats: ['The tester chose “Spinel”. That is their own call, not Loupebook’s verdict.'],
    });
  });

  test('makes no verdict of a version 1.0 session’s first match, or of its choice', () => {
    const old = { ...TESTED, verdict: null };
    const words = { standing: 'No verdict recorded', headline: 'First match: Corundum, ruby' };
    expect(findingFor(null, old)).toMatchObject({ ...words, caveats: [] });
    expect(findingFor(null, { ...old, topMineralId: 'spinel', topTitle: 'Spinel' })).toMatchObject({
      ...words,
      caveats: [expect.stringContaining('The tester chose “Spinel”')],
    });
  });

  test('names nothing when nothing fits, or nothing was tested', () => {
    expect(findingFor(RUBY, sessionOn(2, { ri: 2.9, sg: 1.1 }))).toMatchObject({
      standing: 'No verdict',
      headline: 'Nothing fits all the readings',
      references: [],
      caveats: [expect.stringContaining('did not establish')],
    });
    expect(textOf(record(RUBY, []))).toContain('No verdict|No test is recorded');
  });

  test('of one session owns up to a later one', () => {
    const sessions = [sessionOn(9, RUBY_READINGS), TESTED];
    expect(
      sessions.map((each) => sessionRecord(each, RUBY, sessions, METRIC).finding.caveats),
    ).toEqual([[], ['The stone was tested again on 9 Mar 2026. That test is not on this record.']]);
  });
});

test('an inventory totals what it lists, and says what the total leaves out', () => {
  const rough = specimen({ carat: 480, weightUnit: 'g', status: 'unknown' });
  expect(textOf(inventory([RUBY, rough, { ...rough, carat: null }], 40))).toContain(
    '3 of 40|Unknown: 2 · Identified: 1|Total weight|2.15 ct + 96 g|1 not weighed',
  );
});

test('a label has the number, name, locality, size and weight, and owns up to a doubt', () => {
  expect(textOf(labelsDocument([{ ...RUBY, status: 'needs_testing' }], CONTEXT))).toBe(
    '|0007|Needs Testing|Oval ruby|Corundum, ruby|Montepuez, Mozambique|8.1 × 6.2 × 4.52 mm|2.15 ct|',
  );
});

test.each([
  ['Ratnapura\nFrom Perera, $300', 'Ratnapura'],
  ['\nRogerley Mine,\r\nWeardale\r\nA gift', 'Rogerley Mine, Weardale'],
  ['💎'.repeat(201), `${'💎'.repeat(200)}…`],
])('the locality is the first line of the origin notes (%#)', (originNotes, locality) => {
  expect(specimenWords({ ...RUBY, originNotes }, METRIC).locality).toBe(locality);
});

test.each([
  ['Ratnapura, Sri Lanka. Bought from the cutter.', '', 'Ratnapura, Sri Lanka'],
  ['Mogok, U Tin, March 2019', '', 'Mogok'],
  ['Mogok, Myanmar, 2019', 'U Tin', 'Mogok, Myanmar'],
  ['Muzo, Colombia (Andes Gems, $300)', '', 'Muzo, Colombia'],
  ['Brazil, a gift from Ana', '', 'Brazil'],
  ['Tucson show 2019', '', ''],
  ...[
    '1900 level, No. 2 Mine, Smith Co., Tennessee',
    'Mt. Malosa (Zomba), Malawi',
    'Show Low, Mineral County',
  ].map((place) => [place, '', place]),
])('"%s" puts no seller, price or date on a label', (originNotes, source, locality) => {
  expect(specimenWords({ ...RUBY, originNotes, source }, METRIC).locality).toBe(locality);
});

test('no document holds a price, a source or notes, or refers to anything outside itself', () => {
  for (const html of documentsOf({ ...RUBY, price: 'secret', source: 'secret', notes: 'secret' })) {
    expect(html).not.toMatch(/secret|href=|@import|<script|(src="|url\()(?!data:)/);
  }
});

test('whatever the user types stays text, and reads as it was typed', () => {
  const pieces = ['<', '>', '&', '"', "'", '&amp;', '&#60;', '</title>', '</style>', '<!--', '$&'];
  const typed = fc
    .array(fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: 'binary', maxLength: 3 })))
    .map((parts) => `a${parts.join('')}z`);
  const filledWith = (text) => {
    const texts = { name: text, catalogNumber: text, originNotes: text, storagePlace: text };
    const stone = { ...RUBY, ...texts, mineralId: null, mineralName: text, associates: [text] };
    const verdict = { ...TESTED.verdict, titles: [text], detail: text };
    const session = { ...TESTED, verdict, isChosen: true, topTitle: text, libraryVersion: text };
    return [...documentsOf(stone), record(null, [session])];
  };
  const tagsOf = (html) => html.match(TAG).map((tag) => tag.replace(/ class="[a-z ]*"/, ''));
  const plain = filledWith('az').map(tagsOf);
  fc.assert(
    fc.property(typed, (text) => {
      const documents = filledWith(text);
      expect(documents.map(tagsOf)).toEqual(plain);
      for (const html of documents) expect(textOf(html)).toContain(`|${text}|`);
    }),
    SEEDED,
  );
});
