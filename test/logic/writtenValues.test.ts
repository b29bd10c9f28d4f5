import * as fc from 'fast-check';

import { formatDate, readDate } from '@/utils/collection/readDate';
import { readSize } from '@/utils/collection/readSize';
import { readWeight } from '@/utils/collection/readWeight';
import { provenDecimal } from '@/utils/numbers/writtenNumber';

import { SEEDED, written } from './builders';

const UNKNOWN = { unit: null, decimal: null };

describe('weights', () => {
  test.each([
    ['22 g', 110, 'g', ''],
    ['9.74ct', 9.74, 'ct', ''],
    ['1,35 Cts.', 1.35, 'ct', ''],
    ['.5 carats', 0.5, 'ct', ''],
    ['3/4 ct', 0.75, 'ct', ''],
    ['1.2 kg', 6000, 'g', ''],
    ['12gr', 60, 'g', ''],
    ['1,250.5 grams', 6252.5, 'g', ''],
    ['1.250,5 g', 6252.5, 'g', ''],
    ['1\u00a0250 g', 6250, 'g', ''],
    ['2 oz', 283.495, 'g', ''],
    ['1 lb 4 oz', 2834.95, 'g', ''],
    ['approx. 22 g', 110, 'g', 'approx.'],
    ['22 g (110 ct)', 110, 'g', '(110 ct)'],
    ['64 g, with stand', 320, 'g', 'with stand'],
  ])('"%s" is %s ct', (text, carat, weightUnit, rest) => {
    expect(readWeight(text, UNKNOWN)).toEqual({ kind: 'read', carat, weightUnit, rest });
  });

  test.each([
    '>40 g',
    'over 40 g',
    '40+ g',
    '40 g+',
    '10-12 g',
    '10 g to 12 g',
    '2 x 0.5 ct',
    '1 ct, 2 ct',
    '22 grains',
    '2 oz troy',
    '3 pcs',
    '1.2.3 g',
    '-1',
    '1e3',
    'n/a',
  ])('"%s" is no weight', (text) => {
    expect(readWeight(text, { unit: 'g', decimal: 'dot' }).kind).toBe('unreadable');
  });

  test('a bare number takes the unit that it is given, and asks for one otherwise', () => {
    expect(readWeight('64 (with stand)', { ...UNKNOWN, unit: 'g' })).toMatchObject({
      carat: 320,
      rest: '(with stand)',
    });
    expect(readWeight('64', UNKNOWN)).toEqual({ kind: 'ambiguous', about: 'unit' });
  });

  test.each([
    [{ decimal: null }, { about: 'separator' }],
    [{ decimal: 'dot' }, { about: 'separator' }],
    [{ decimal: 'dot', groupsThousands: true }, { carat: 1250 }],
    [{ decimal: 'comma' }, { carat: 1.25 }],
  ])('"1,250 ct" in the style %j gives %j', (style, result) => {
    expect(readWeight('1,250 ct', { unit: null, ...style })).toMatchObject(result);
  });

  test('only a number with one meaning proves its separator', () => {
    expect(['4,5 cm', '0.250', '1.250.000', '1,250 g', '12'].map(provenDecimal)).toEqual([
      'comma',
      'dot',
      'comma',
      null,
      null,
    ]);
  });

  test('any weight in hundredths of a gram is read exactly, with either separator', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 2e6 }),
        fc.constantFrom('dot', 'comma'),
        (count, decimal) => {
          expect(readWeight(`${written(count, 2, decimal)} g`, UNKNOWN).carat).toBe(count / 20);
        },
      ),
      SEEDED,
    );
  });
});

describe('sizes', () => {
  test.each([
    ['5.1mm', [5.1], ''],
    ['7.1x5.0mm', [7.1, 5], ''],
    ['7mmx5mm', [7, 5], ''],
    ['5 cm x 3 cm x 8 mm', [50, 30, 8], ''],
    ['5cm x 3', [50, 30], ''],
    ['4,5 by 3 cm.', [45, 30], ''],
    ['Ø4.28x2.87mm', [4.28, 4.28, 2.87], ''],
    ['8 mm round', [8, 8], ''],
    ['6.47 – 6.50 × 4.01 mm', [6.47, 6.5, 4.01], ''],
    ['2" x 1 1/2"', [50.8, 38.1], ''],
    ['1½ inches', [38.1], ''],
    ['1-1/2 x 3/4 in', [38.1, 19.05], ''],
    ['L 5 x W 3 x H 2 cm', [50, 30, 20], ''],
    ['7 x 4.5 x 2 cm - cabinet', [70, 45, 20], 'cabinet'],
    ['Small cabinet (7 x 5 cm)', [70, 50], 'Small cabinet'],
    ['Oval, ca.7x5mm', [7, 5], 'Oval, ca.'],
    ['3 cm - thumbnail', [30], 'thumbnail'],
    ['~4 cm tall', [40], '~ tall'],
  ])('"%s" is %j mm', (text, mm, rest) => {
    expect(readSize(text, UNKNOWN)).toEqual({ kind: 'read', mm, rest });
  });

  test.each([
    '<3 cm',
    'thumbnail (<3 cm)',
    'up to 3 cm',
    'crystals to 5 mm',
    '3-5 cm',
    '7-7.5 mm',
    '3-5 x 2 cm',
    '7 x 5 x 3 x 2',
    '7 x',
    '5 x 3 in matrix',
    '2 ft',
    'W 3 x L 5 cm',
  ])('"%s" is no size', (text) => {
    expect(readSize(text, { unit: 'cm', decimal: 'dot' }).kind).toBe('unreadable');
  });

  test('bare numbers take the unit that they are given, and ask for one otherwise', () => {
    expect(readSize('9*3*3', { ...UNKNOWN, unit: 'cm' }).mm).toEqual([90, 30, 30]);
    expect(readSize('9*3*3', UNKNOWN)).toEqual({ kind: 'ambiguous', about: 'unit' });
  });
});

describe('dates', () => {
  test.each([
    ['2016', '2016', null, ''],
    ['3 Feb 2019', '2019-02-03', null, ''],
    ['3rd of February, 2019', '2019-02-03', null, ''],
    ['Friday, Oct. 8, 2021', '2021-10-08', null, ''],
    ['3-Feb-19', '2019-02-03', null, ''],
    ['Feb-98', '1998-02', null, ''],
    ['sept 2020', '2020-09', null, ''],
    ['03/2020', '2020-03', null, ''],
    ['2020/3/4', '2020-03-04', null, ''],
    ['20200304', '2020-03-04', null, ''],
    ['2021-10-08T23:30:00.000Z', '2021-10-08', null, ''],
    ['2021-10-08 23:30:00+02:00', '2021-10-08', null, ''],
    ['25.03.2024', '2024-03-25', 'dayFirst', ''],
    ['3/25/24 1:05 PM', '2024-03-25', 'monthFirst', ''],
    ['4/4/2020', '2020-04-04', null, ''],
    ['Tucson 2019', '2019', null, 'Tucson'],
    ['May 2019 (gift)', '2019-05', null, '(gift)'],
  ])('"%s" is %s', (text, date, order, rest) => {
    expect(readDate(text, null)).toEqual({ kind: 'read', date, order, rest });
  });

  test.each([
    'before 1990',
    '<1990',
    '1980s',
    '2015-2016',
    '30 Feb 2019',
    '13/13/2020',
    '43500',
    '3 Feb',
    '0/0/2020',
    '0000-00-00',
  ])('"%s" is no date', (text) => {
    expect(readDate(text, 'dayFirst').kind).toBe('unreadable');
  });

  test('day against month is never guessed', () => {
    expect(readDate('03/04/2020', null)).toEqual({ kind: 'ambiguous', about: 'order' });
    expect(readDate('03/04/2020', 'dayFirst').date).toBe('2020-04-03');
    expect(readDate('03/04/2020', 'monthFirst').date).toBe('2020-03-04');
  });

  test('a date reads back as it is shown and as it is stored', () => {
    const days = fc.date({
      min: new Date('1700-01-01'),
      max: new Date('2099-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(days, fc.constantFrom(4, 7, 10), (day, length) => {
        const date = day.toISOString().slice(0, length);
        expect(readDate(formatDate(date), null)).toMatchObject({ date, rest: '' });
        expect(readDate(date, null)).toMatchObject({ date, rest: '' });
      }),
      SEEDED,
    );
  });
});

test('no text makes a reader throw or give a number that is none', () => {
  const pieces = fc.constantFrom(...'0159.,/x-½Ø" (', 'mm', 'g', 'lb', 'oz', 'May', '2019');
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 9 }), (parts) => {
      const text = parts.join('');
      const { carat = 0 } = readWeight(text, { unit: 'g', decimal: 'dot' });
      const { mm = [] } = readSize(text, { unit: 'mm', decimal: 'dot' });
      expect([carat, ...mm].every(Number.isFinite)).toBe(true);
      expect(readDate(text, 'dayFirst').date ?? '2019').toMatch(/^\d{4}(-\d\d){0,2}$/);
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});
