import { z } from 'zod/v3';

import { LIBRARY_VERSION, MINERALS } from '@/constants/library';
import { CRYSTAL_SYSTEMS, GEM_COLORS, OPTIC_CHARACTERS } from '@/constants/vocabulary';
import { varietiesOf } from '@/utils/collection/identity';
import { mineralSpan } from '@/utils/readings/spans';

import { libraryRow } from './builders';

const text = z.string().min(1);
const ri = z.number().min(1.3).max(3.3).multipleOf(0.001);
const birefringence = z.number().min(0).max(0.7).multipleOf(0.001);
const sg = z.number().min(0.8).max(9).multipleOf(0.01);
const colors = z.array(z.enum(GEM_COLORS)).nonempty();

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
  isSynthetic: z.boolean(),
  syntheticOf: text.nullable(),
  commonness: z.enum(['common', 'occasional', 'rare', 'exotic']),
  isAggregate: z.boolean(),
  isGlass: z.boolean(),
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
    'birefringence is zero exactly when isotropic': (row) =>
      isIsotropic(row) ? row.birefringenceMax === 0 : row.birefringenceMin > 0,
    'the optic sign is absent exactly when isotropic': (row) =>
      isIsotropic(row) === (row.opticSign === null),
    'birefringence fits within the RI span': (row) => {
      const [indices, apart] = spansOf(row);
      return apart.high <= indices.high - indices.low;
    },
    'no color or variety is listed twice': (row) =>
      [row.colors, row.typicalColors, varietiesOf(row)].every(hasNoRepeats),
    'typical colors are listed colors': (row) =>
      row.typicalColors.every((color) => row.colors.includes(color)),
    'a color variety joins a listed color to a listed variety': (row) =>
      Object.entries(row.colorVarieties).every(
        ([color, variety]) => row.colors.includes(color) && varietiesOf(row).includes(variety),
      ),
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
    const profile = (row) => JSON.stringify([spansOf(row), row.commonness]);
    const differing = breaking(
      (row) => profile(row) === profile(libraryRow(row.syntheticOf)),
      synthetics,
    );
    expect(differing.sort()).toEqual(SYNTHETICS_WITH_OWN_RANGES);
  });
});
