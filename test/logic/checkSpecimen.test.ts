import * as fc from 'fast-check';

import { checkWeight } from '@/utils/collection/checkMeasures';
import { checkSpecimen, findNumberHolder } from '@/utils/collection/checkSpecimen';
import { formOf } from '@/utils/collection/specimenForm';

import { IMPERIAL, METRIC, SEEDED, specimen, written } from './builders';

const check = (fields, notation = METRIC, holder) =>
  checkSpecimen({ ...formOf(specimen(), notation), ...fields }, notation, holder);

describe('carat', () => {
  test.each(['0', '0.00', '100000.01', '-1', '1e3', '0.00001'])('"%s" is refused', (carat) => {
    expect(Object.keys(check({ carat }).problems)).toEqual(['carat']);
  });

  test('any weight up to 100,000 is read exactly', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1e8 }),
        fc.constantFrom('dot', 'comma'),
        (count, decimal) => {
          expect(checkWeight(written(count, 3, decimal), 'ct', decimal)).toEqual({
            value: count / 1000,
          });
        },
      ),
      { ...SEEDED, examples: [[1e8, 'dot']] },
    );
  });

  test.each([
    ['1,250', 'dot'],
    ['1.250', 'comma'],
  ])('"%s" under the %s setting is ambiguous and gets no fix', (text, decimal) => {
    expect(checkWeight(text, 'ct', decimal).problem).toEqual({
      message: expect.stringMatching(/ambiguous.*thousands/),
    });
  });

  test.each([
    ['2,15', '2.15'],
    ['0,250', '0.250'],
  ])('"%s" can only mean %s', (text, fix) => {
    expect(checkWeight(text, 'ct', 'dot')).toMatchObject({ value: null, problem: { fix } });
  });
});

describe('dimensions', () => {
  test('only a field typed in inches is converted back', () => {
    const form = formOf(specimen({ lengthMm: 7, widthMm: 7 }), IMPERIAL);
    expect(form.lengthMm.text).toBe('0.276');
    const edited = { ...form, widthMm: { text: '0.276', exactMm: null } };
    expect(check(edited, IMPERIAL).specimen).toMatchObject({
      lengthMm: 7,
      widthMm: 7.0104,
      depthMm: null,
    });
  });

  test.each([
    ['0', 'Depth must be greater than 0'],
    ['10001', 'Depth must be at most 10000.00 mm'],
  ])('a depth of %s is refused', (text, message) => {
    expect(check({ depthMm: { text, exactMm: null } }).problems).toEqual({ depthMm: { message } });
  });
});

test.each([
  [{ status: 'unknown' }, []],
  [{ status: 'needs_testing' }, []],
  [{ status: 'identified', name: '  ' }, ['status']],
  [{ status: 'identified', name: 'Ring stone' }, []],
  [{ status: 'identified', mineralId: 'quartz' }, []],
  [{ status: 'identified', mineralName: 'Cubanite' }, []],
  [{ associates: Array(21).fill('Quartz') }, ['associates']],
  [{ acquiredOn: 'long ago' }, ['acquiredOn']],
  [{ acquiredOn: 'Tucson 2019' }, ['acquiredOn']],
  [{ carat: '64 g (with stand)' }, ['carat']],
  [{ carat: '20000', weightUnit: 'g' }, []],
  [{ carat: '20.1 kg' }, ['carat']],
])('%j has the problems %j', (fields, keys) => {
  expect(Object.keys(check(fields).problems)).toEqual(keys);
});

test('text is trimmed, and refused rather than cut when too long', () => {
  expect(check({ name: ' Ruby ' }).specimen.name).toBe('Ruby');
  expect(check({ name: 'x'.repeat(201) }).problems.name.message).toMatch(/200.*201/);
});

test('a catalog number belongs to one specimen, however it is padded', () => {
  const holder = specimen({ id: 'a', name: 'Ring stone', catalogNumber: '0007' });
  const all = [holder, specimen({ id: 'b' })];
  expect(findNumberHolder(all, 'c', ' 7 ')).toBe(holder);
  expect(findNumberHolder(all, 'a', '7')).toBeUndefined();
  expect(findNumberHolder(all, 'c', '')).toBeUndefined();
  expect(check({}, METRIC, holder).problems.catalogNumber.message).toContain('Ring stone');
});

test('text that still names its units is read as it would be on leaving the field', () => {
  const typed = {
    carat: '1.2 kg',
    widthMm: { text: 'Ø4.28x2.87mm', exactMm: null },
    acquiredOn: ' Oct 8, 2021',
  };
  expect(check(typed, IMPERIAL)).toEqual({
    specimen: specimen({
      carat: 6000,
      weightUnit: 'g',
      lengthMm: 4.28,
      widthMm: 4.28,
      depthMm: 2.87,
      acquiredOn: '2021-10-08',
    }),
    problems: {},
  });
});

test.each([
  ['.255', 6.47],
  ['0.2550', 6.47],
  ['0.256', 6.5024],
])('retyping 6.47 mm as %s in stores %s mm', (text, mm) => {
  expect(check({ lengthMm: { text, exactMm: 6.47 } }, IMPERIAL).specimen.lengthMm).toBe(mm);
});

test('opening a specimen and saving it changes no figure', () => {
  const figure = (max) => fc.integer({ min: 1, max: max * 1e4 }).map((count) => count / 1e4);
  const stones = fc.record({
    carat: figure(100_000),
    weightUnit: fc.constantFrom('ct', 'g'),
    lengthMm: figure(10_000),
  });
  const notations = fc.record({
    units: fc.constantFrom('metric', 'imperial'),
    decimal: fc.constantFrom('dot', 'comma'),
  });
  fc.assert(
    fc.property(stones.map(specimen), notations, (stone, notation) => {
      expect(checkSpecimen(formOf(stone, notation), notation)).toEqual({
        specimen: stone,
        problems: {},
      });
    }),
    SEEDED,
  );
});
