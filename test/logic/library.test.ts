import { z } from 'zod/v3';

import { LIBRARY_VERSION, MINERALS, PROPER_NAMES } from '@/constants/library';
import { CRYSTAL_SYSTEMS, GEM_COLORS, OPTIC_CHARACTERS } from '@/constants/vocabulary';
import { valuesOf } from '@/types/observations';
import { varietiesOf } from '@/utils/library/varieties';
import { candidateTitle } from '@/utils/library/titles';
import { mineralSpan } from '@/utils/readings/spans';

import { libraryRow } from './builders';

const COMMONNESS = ['common', 'occasional', 'rare', 'exotic'];

const text = z.string().min(1);
const ri = z.number().min(1.3).max(3.3).multipleOf(0.001);
const birefringence = z.number().min(0).max(0.7).multipleOf(0.001);
const sg = z.number().min(0.8).max(20).multipleOf(0.01);
const colors = z.array(z.enum(GEM_COLORS)).nonempty();
const flag = z.literal(true).optional();
const resultsOf = (key, ...more) =>
  z.record(z.enum(['any', ...GEM_COLORS]), z.array(z.enum([...valuesOf(key), ...more])).nonempty());

const rowSchema = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
  name: text,
  variety: text.nullable(),
  riMin: ri,
  riMax: ri,
  birefringenceMin: birefringence,
  birefringenceMax: birefringence,
  sgMin: sg,
  sgMax: sg,
  opticCharacter: z.enum(OPTIC_CHARACTERS),
  opticSign: z.enum(['positive', 'negative', 'either']).nullable(),
  crystalSystem: z.enum(CRYSTAL_SYSTEMS),
  hardness: z.number().min(1).max(10),
  colors,
  typicalColors: colors,
  colorVarieties: z.record(z.enum(GEM_COLORS), text),
  possibleVarieties: z.record(z.enum(GEM_COLORS), text).optional(),
  otherNames: z.array(text).nonempty().optional(),
  isSynthetic: z.boolean(),
  syntheticOf: text.nullable(),
  commonness: z.enum(COMMONNESS),
  isAggregate: z.boolean(),
  isGlass: z.boolean(),
  isStaple: flag,
  isAssembled: flag,
  isRiUnmeasurable: flag,
  shows: z.strictObject({
    transparency: resultsOf('transparency'),
    phenomenon: resultsOf('phenomenon', 'none'),
    polariscope: resultsOf('polariscope').optional(),
    pleochroism: resultsOf('pleochroism').optional(),
    loupe: resultsOf('loupe', 'none').optional(),
    longWave: resultsOf('longWave').optional(),
    shortWave: resultsOf('shortWave').optional(),
  }),
  notes: text,
});

const OPTICS_OF_SYSTEM = {
  cubic: 'isotropic',
  amorphous: 'isotropic',
  tetragonal: 'uniaxial',
  hexagonal: 'uniaxial',
  trigonal: 'uniaxial',
  orthorhombic: 'biaxial',
  monoclinic: 'biaxial',
  triclinic: 'biaxial',
};

const SYNTHETICS_WITH_OWN_RANGES = [
  'synthetic-beryl-hydrothermal',
  'synthetic-emerald-flux',
  'synthetic-spinel',
];

const spansOf = (row) => ['ri', 'birefringence', 'sg'].map((key) => mineralSpan(row, key));
const isIsotropic = (row) => row.opticCharacter === 'isotropic';
const hasOneIndex = (row) => isIsotropic(row) || row.isRiUnmeasurable === true;
const namesOf = (row) => [row.name, ...varietiesOf(row), ...(row.otherNames ?? [])];
const listsOf = (row, key) => Object.values(row.shows[key] ?? {});
const hasNoRepeats = (items) => new Set(items).size === items.length;
const breaking = (holds, rows = MINERALS) => rows.filter((row) => !holds(row)).map(({ id }) => id);

test('there are at least 250 materials, 25 of them man-made, under a version', () => {
  expect(MINERALS.length).toBeGreaterThanOrEqual(250);
  expect(MINERALS.filter(({ isSynthetic }) => isSynthetic).length).toBeGreaterThanOrEqual(25);
  expect(LIBRARY_VERSION).toMatch(/\d/);
});

test('every row fits the schema', () => {
  const problems = MINERALS.flatMap((row) =>
    (rowSchema.safeParse(row).error?.issues ?? []).map(
      ({ path, message }) => `${row.id} ${path}: ${message}`,
    ),
  );
  expect(problems).toEqual([]);
});

test.each(['id', 'name'])('no %s is used twice', (field) => {
  expect(breaking((row) => MINERALS.find((other) => other[field] === row[field]) === row)).toEqual(
    [],
  );
});

test.each(
  Object.entries({
    'ranges run from low to high': (row) => spansOf(row).every(({ low, high }) => low <= high),
    'optic character agrees with the crystal system': (row) =>
      row.opticCharacter === OPTICS_OF_SYSTEM[row.crystalSystem],
    'birefringence is zero exactly when isotropic or not measurable': (row) =>
      hasOneIndex(row) ? row.birefringenceMax === 0 : row.birefringenceMin > 0,
    'the optic sign is absent exactly when isotropic or not measurable': (row) =>
      hasOneIndex(row) === (row.opticSign === null),
    'birefringence fits within the RI span': (row) => {
      const [indices, apart] = spansOf(row);
      return apart.high <= indices.high - indices.low;
    },
    'no color or name is listed twice': (row) =>
      [row.colors, row.typicalColors, namesOf(row)].every(hasNoRepeats),
    'typical colors are listed colors': (row) =>
      row.typicalColors.every((color) => row.colors.includes(color)),
    'a color variety joins a listed color to a listed variety': (row) =>
      Object.entries({ ...row.colorVarieties, ...row.possibleVarieties }).every(
        ([color, variety]) => row.colors.includes(color) && varietiesOf(row).includes(variety),
      ),
    'a color defines a variety or suggests one, never both': (row) =>
      Object.keys(row.possibleVarieties ?? {}).every((color) => !row.colorVarieties[color]),
    'a staple is common': (row) => !row.isStaple || row.commonness === 'common',
    'an assembled stone is man-made and has no twin': (row) =>
      !row.isAssembled || (row.isSynthetic && row.syntheticOf === null),
    'an RI that is not measurable is stored as over the limit, for an opaque material': (row) =>
      !row.isRiUnmeasurable ||
      (row.riMin === 1.81 && row.riMax === 3 && `${listsOf(row, 'transparency')}` === 'opaque'),
    'results are for listed colors, and none is listed twice': (row) =>
      Object.values(row.shows)
        .flatMap(Object.entries)
        .every(([color, list]) => ['any', ...row.colors].includes(color) && hasNoRepeats(list)),
    'every color has a transparency and a phenomenon': (row) =>
      row.shows.transparency.any && row.shows.phenomenon.any,
    'no pleochroism is listed where physics rules it out': (row) =>
      !row.shows.pleochroism || !(isIsotropic(row) || row.shows.pleochroism.colorless),
    'the usual polariscope result agrees with the usual habit': (row) =>
      !row.shows.polariscope || (row.shows.polariscope.any[0] === 'aggregate') === row.isAggregate,
    'a loupe list marks where the usual signs end, and leaves doubling to physics': (row) =>
      listsOf(row, 'loupe').every((list) => list.includes('none') && !list.includes('doubling')),
    'a join is shown by exactly the assembled stones': (row) =>
      listsOf(row, 'loupe').flat().includes('join') === (row.isAssembled === true),
    'glass is man-made and isotropic': (row) =>
      !row.isGlass || (row.isSynthetic && isIsotropic(row)),
    'notes suggest no destructive test': (row) =>
      !/scratch test|hardness test|streak test|hot[- ](point|needle|pin)|\bacid|acetone|fizz|effervesc/i.test(
        row.notes,
      ),
    'notes hold no decimal number, which would ignore the setting': (row) =>
      !/\d[.,]\d/.test(row.notes),
  }),
)('%s', (_, holds) => {
  expect(breaking(holds)).toEqual([]);
});

describe('a synthetic with a natural twin', () => {
  const synthetics = MINERALS.filter(({ syntheticOf }) => syntheticOf);

  test('points at a natural row of the same crystal system', () => {
    const hasTwin = (row) => {
      const twin = libraryRow(row.syntheticOf);
      return (
        row.isSynthetic && twin?.isSynthetic === false && twin.crystalSystem === row.crystalSystem
      );
    };
    expect(breaking(hasTwin, synthetics)).toEqual([]);
  });

  test('has its exact ranges and commonness, unless readings can separate the two', () => {
    const profile = (row) => JSON.stringify([spansOf(row), row.commonness, row.isStaple]);
    const differing = breaking(
      (row) => profile(row) === profile(libraryRow(row.syntheticOf)),
      synthetics,
    );
    expect(differing.sort()).toEqual(SYNTHETICS_WITH_OWN_RANGES);
  });

  test('is never more common than it', () => {
    const rarity = (row) => (row.isStaple ? -1 : COMMONNESS.indexOf(row.commonness));
    const isNoCommoner = (row) => rarity(row) >= rarity(libraryRow(row.syntheticOf));
    expect(breaking(isNoCommoner, synthetics)).toEqual([]);
  });
});

describe('the garnets are a continuous series', () => {
  const END_MEMBERS = {
    pyrope: { ri: 1.714, sg: 3.58 },
    almandine: { ri: 1.83, sg: 4.32 },
    spessartine: { ri: 1.8, sg: 4.19 },
    grossular: { ri: 1.734, sg: 3.59 },
    andradite: { ri: 1.887, sg: 3.86 },
  };
  const garnets = MINERALS.filter(({ otherNames }) => otherNames?.includes('Garnet'));
  const asRead = (index) => Math.min(index, 1.81);
  const hasRow = (stone) =>
    garnets.some(
      (row) =>
        asRead(row.riMin) <= asRead(stone.ri) &&
        asRead(stone.ri) <= row.riMax &&
        row.sgMin <= stone.sg &&
        stone.sg <= row.sgMax,
    );

  // Gem pyrope is never pure, so its series start some way along.
  test.each([
    ['pyrope', 'almandine', 15],
    ['pyrope', 'spessartine', 15],
    ['almandine', 'spessartine', 0],
    ['grossular', 'andradite', 0],
  ])('every mixture of %s and %s fits a row in RI and SG together', (from, to, start) => {
    const mix = (key, percent) =>
      (END_MEMBERS[from][key] * (100 - percent) + END_MEMBERS[to][key] * percent) / 100;
    const stones = Array.from({ length: 100 - start }, (_, step) => ({
      ri: mix('ri', start + step),
      sg: mix('sg', start + step),
    }));
    expect(stones.filter((stone) => !hasRow(stone))).toEqual([]);
  });
});

describe('proper names', () => {
  test('each begins a name in the library', () => {
    const names = MINERALS.flatMap(namesOf);
    expect(PROPER_NAMES.filter((start) => !names.some((name) => name.startsWith(start)))).toEqual(
      [],
    );
  });

  test.each([
    ['Fluorite', 'Blue John', 'Fluorite, Blue John'],
    ['Chalcedony', 'Blue lace agate', 'Chalcedony, blue lace agate'],
    ['Pearl', 'South Sea pearl', 'Pearl, South Sea'],
    ['Corundum', 'Ceylon sapphire', 'Corundum, Ceylon sapphire'],
    ['Pleonaste', 'Ceylonite', 'Pleonaste, ceylonite'],
  ])('%s as %s is titled %s', (name, variety, title) => {
    expect(candidateTitle({ name, variety })).toBe(title);
  });
});
