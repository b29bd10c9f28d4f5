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
