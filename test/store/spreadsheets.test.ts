import * as fc from 'fast-check';
import { parse, unparse } from 'papaparse';

import { MINERALS } from '@/constants/library';
import { GEM_COLORS } from '@/constants/vocabulary';
import { applyImport, previewImport, shareSheet, undoImport } from '@/store/actions/sheetActions';
import { changeSettings } from '@/store/actions/storageActions';
import { specimensSaved } from '@/store/events';
import { selectNextCatalogNumber } from '@/store/selectors';
import { image } from '@/test/standIns/memoryPhotos';
import { specimenSchema } from '@/types/specimen';
import { varietiesOf } from '@/utils/library/varieties';
import { guessFields } from '@/utils/spreadsheet/guessFields';
import { parseTable } from '@/utils/spreadsheet/parseTable';

import { launch } from './support/app';
import { bareSpecimen } from './support/records';

const SHEET = 'No,Mineral,Weight,Drawer,Lustre\nM-1,Fluorite,96 g,3,glassy\nM-2,Corundum,,4,\n';

const RUBY = {
  catalogNumber: '0007',
  name: '=1+1',
  mineralId: 'corundum',
  mineralName: 'Corundum',
  variety: 'Ruby',
  status: 'identified',
  carat: 1.255,
  lengthMm: 6.47,
  storagePlace: '3-4',
  acquiredOn: '2019-02-03',
  price: '240.50',
  notes: '- chipped\n@ girdle',
};

async function appWith(records, settings = {}) {
  const app = await launch();
  await app.dispatch(changeSettings(settings));
  app.dispatch(
    specimensSaved(
      records.map((fields, at) =>
        specimenSchema.parse(bareSpecimen(at, { catalogNumber: `N${at}`, ...fields })),
      ),
    ),
  );
  return app;
}

async function planOf(app, text, known = 'update') {
  const table = parseTable(text);
  const choices = { fields: guessFields(table), answers: {}, known };
  return (await app.dispatch(previewImport(table, choices))).plan;
}

async function importText(app, text, known = 'update') {
  await app.dispatch(applyImport(await planOf(app, text, known)));
}

async function exported(app) {
  await app.dispatch(shareSheet(app.specimens()));
  return app.phone.exchange.shared.at(-1).text;
}

const rowsOf = (text) =>
  parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
const edited = (text, ...edits) =>
  unparse(rowsOf(text).map((row, at) => ({ ...row, ...edits[at] })));
const numbered = (app, number) => app.specimens().find((each) => each.catalogNumber === number);

test('an import is stored, goes on with its series, and doubles nothing the second time', async () => {
  const app = await launch();
  await importText(app, SHEET);
  expect((await launch(app.phone)).specimens()).toMatchObject([
    { catalogNumber: 'M-2' },
    { carat: 480 },
  ]);
  expect(selectNextCatalogNumber(app.getState())).toBe('M-3');
  expect(await planOf(app, SHEET)).toMatchObject({ added: [], differing: [], unchangedCount: 2 });
});

test('rows with no number, or the same one, are known again after an edit in the app', async () => {
  const app = await launch();
  const text = 'No,Name\n,Quartz\n,Quartz\n5,Topaz\n5,Opal';
  await importText(app, text);
  for (const each of app.specimens()) await app.edit(each, { storagePlace: 'Safe' });
  expect(await planOf(app, text)).toMatchObject({ added: [], unchangedCount: 4 });
  expect((await planOf(app, `${text}\n,Quartz`)).added).toHaveLength(1);
});

test('an update keeps photos, added notes and all that the sheet lacks; a skip keeps everything', async () => {
  const app = await launch();
  await importText(app, SHEET);
  await app.edit(numbered(app, 'M-1'), { source: 'A show', notes: 'Lustre: glassy\nMine' }, [
    image('a'),
  ]);
  await app.edit(numbered(app, 'M-2'), { carat: '2', variety: 'Ruby' });
  const before = app.specimens();
  const text = SHEET.replace('96 g,3,glassy', '97 g,5,dull');

  await importText(app, text, 'skip');
  expect(app.specimens()).toEqual(before);
  await importText(app, text);
  expect(before[1].photos).toHaveLength(1);
  expect(app.specimens()).toEqual([
    before[0],
    {
      ...before[1],
      carat: 485,
      storagePlace: 'Drawer 5',
      notes: 'Lustre: dull\nMine',
      updatedAt: expect.any(String),
    },
  ]);
});

test('undo takes back additions and updates, and frees the numbers', async () => {
  const app = await appWith([{ catalogNumber: 'M-1', carat: 3 }]);
  const [before] = app.specimens();
  await importText(app, SHEET);
  expect(await app.dispatch(undoImport())).toEqual({ keptCount: 0, isStored: true });
  expect((await launch(app.phone)).specimens()).toEqual([
    { ...before, updatedAt: expect.any(String) },
  ]);
  expect(selectNextCatalogNumber(app.getState())).toBe('M-2');
});

test('undo leaves a specimen that was edited or tested since', async () => {
  const app = await launch();
  await importText(app, `${SHEET}M-3,Topaz`);
  await app.edit(numbered(app, 'M-1'), {}, [image('a')]);
  await app.addSession('1.762', { specimenId: numbered(app, 'M-2').id });
  expect(await app.dispatch(undoImport())).toMatchObject({ keptCount: 2 });
  expect(app.specimens().map(({ catalogNumber }) => catalogNumber)).toEqual(['M-2', 'M-1']);
});

test.each([
  ['dot', ',', '1.255', '1.762'],
  ['comma', ';', '1,255', '1,762'],
])(
  'under the %s setting an export suits Excel, and text stays text',
  async (decimal, delimiter, carat, ri) => {
    const app = await appWith([RUBY]);
    await app.addSession('1.762', { specimenId: app.specimens()[0].id });
    await app.dispatch(changeSettings({ decimal: decimal as 'dot' }));
    const text = await exported(app);
    expect(text.startsWith(`\uFEFFCatalog number${delimiter}Name${delimiter}`)).toBe(true);
    expect(rowsOf(text)).toMatchObject([
      {
        Name: "'=1+1",
        Notes: "'- chipped\n@ girdle",
        'Kept in': "'3-4",
        'Weight (ct)': carat,
        'Latest RI': ri,
      },
    ]);
    expect(await planOf(app, text)).toMatchObject({ added: [], differing: [] });

    const other = await launch();
    await importText(other, text);
    expect(other.specimens()).toMatchObject([
      { ...RUBY, notes: `${RUBY.notes}\nLatest RI: ${ri}` },
    ]);
    expect(await planOf(other, text)).toMatchObject({ added: [], differing: [] });
  },
);

test.each(['2/3/2019', '03.02.2019', '03-Feb-19'])(
  'a spreadsheet that drops zeros and writes %s has edited nothing',
  async (date) => {
    const app = await appWith([RUBY]);
    const text = edited(await exported(app), {
      'Catalog number': '7',
      Acquired: date,
      Price: '240.5',
    });
    expect(await planOf(app, text)).toMatchObject({ added: [], differing: [], unchangedCount: 1 });
  },
);

test('edits in an exported sheet apply, an emptied cell and a new number included', async () => {
  const app = await appWith([RUBY]);
  const [before] = app.specimens();
  const edits = {
    'Catalog number': 'R-1',
    Mineral: 'spinel',
    Variety: '',
    'Weight (ct)': '1.3',
    Notes: '',
  };
  await importText(app, edited(await exported(app), edits));
  expect(app.specimens()).toEqual([
    {
      ...before,
      catalogNumber: 'R-1',
      mineralId: 'spinel',
      mineralName: 'Spinel',
      variety: null,
      carat: 1.3,
      notes: '',
      updatedAt: expect.any(String),
    },
  ]);
});

test('a copied row is a new specimen; numbers can be swapped but not shared', async () => {
  const app = await appWith([{}, {}]);
  const text = await exported(app);
  const [row] = rowsOf(text);
  const copied = unparse([{ ...row, 'Catalog number': 'N9' }, row]);
  expect(await planOf(app, copied)).toMatchObject({
    added: [{ catalogNumber: 'N9' }],
    differing: [],
  });
  const [toFirst, toSecond] = ['N0', 'N1'].map((number) => ({ 'Catalog number': number }));
  expect((await planOf(app, edited(text, toFirst, toSecond))).updated).toHaveLength(2);
  expect(await planOf(app, edited(text, toFirst))).toMatchObject({
    updated: [],
    refused: [{ number: 2, reason: 'The number N0 is already used' }],
  });
});

test('every mineral and variety of the library arrives as itself in another collection', async () => {
  const identities = MINERALS.flatMap((mineral) =>
    [null, ...varietiesOf(mineral)].map((variety) => ({
      mineralId: mineral.id,
      mineralName: mineral.name,
      variety,
      name: '',
      notes: '',
    })),
  );
  const app = await appWith(identities);
  const { added } = await planOf(await launch(), await exported(app));
  const lineOf = ({ mineralId, variety, name, notes }) => [mineralId, variety, name, notes].join();
  expect(added.map(lineOf)).toEqual(app.specimens().map(lineOf));
});

test('importing an export changes nothing, whatever the specimens hold', async () => {
  const text = fc.oneof(
    fc.string({ maxLength: 30 }),
    fc.constantFrom(
      "'=x",
      '007',
      '1E5',
      '-',
      'Total',
      'a\r\nb',
      'é;"',
      'ruby on quartz',
      'unknown',
    ),
  );
  const name = text.filter((each) => each.trim() !== '');
  const size = fc.option(fc.integer({ min: 1, max: 1e9 }).map((each) => each / 1e5));
  const record = fc.record({
    name: text,
    notes: text,
    storagePlace: text,
    price: text,
    mineralName: fc.option(name),
    variety: fc.option(name),
    associates: fc.array(name, { maxLength: 2 }),
    color: fc.option(fc.constantFrom(...GEM_COLORS)),
    stoneForm: fc.constantFrom(null, 'faceted', 'cabochon', 'carving', 'crystal'),
    carat: size,
    weightUnit: fc.constantFrom('ct', 'g'),
    widthMm: size,
    acquiredOn: fc.constantFrom('', '1987', '2019-02', '2019-02-03'),
    authenticityConfirmed: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(record, { minLength: 1, maxLength: 8 }),
      fc.constantFrom('dot', 'comma'),
      async (records, decimal) => {
        const app = await appWith(records, { decimal });
        const plan = await planOf(app, await exported(app));
        expect(plan.updated.map(({ after }) => after)).toEqual(
          plan.updated.map(({ before }) => before),
        );
        expect(plan.unchangedCount).toBe(records.length);
      },
    ),
    { seed: 14, numRuns: 60 },
  );
});

test('a row that shares only its number with a specimen can be kept beside it, once', async () => {
  const app = await appWith([{ ...RUBY, catalogNumber: 'M-1' }]);
  const [ruby] = app.specimens();
  await importText(app, SHEET, 'add');
  expect(numbered(app, 'M-1')).toBe(ruby);
  expect(numbered(app, 'M-3')).toMatchObject({
    mineralId: 'fluorite',
    notes: 'Lustre: glassy\nNo: M-1',
  });
  expect(await planOf(app, SHEET, 'add')).toMatchObject({ added: [], unchangedCount: 2 });

  const edit = edited(await exported(app), { Name: 'Renamed' });
  expect(await planOf(app, edit, 'add')).toMatchObject({ added: [], mayBeOthers: false });
});

test('a mineral that came from a name follows it, and one that was set apart from it stays', async () => {
  const app = await appWith([{ ...RUBY, name: 'Red spinel' }]);
  await importText(app, 'No,Name\n1,Rhodocrosite\n2,Amethyst');
  await importText(app, 'No,Name\n1,Rhodochrosite\n2,Quartz\n7,Oval spinel');
  expect(['1', '2', '0007'].map((number) => numbered(app, number))).toMatchObject([
    { mineralId: 'rhodochrosite' },
    { mineralId: 'quartz', variety: null },
    { name: 'Oval spinel', mineralId: 'corundum' },
  ]);
});
