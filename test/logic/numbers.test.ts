import * as fc from 'fast-check';

import { formatNumber, localize, swapSeparators } from '@/utils/numbers/formatNumber';
import { parseDecimal } from '@/utils/numbers/parseDecimal';

import { SEEDED, written } from './builders';

test.each([
  [' 1.544 ', 1.544, 3],
  ['.009', 0.009, 3],
  ['4.', 4, 0],
  ['4.00', 4, 2],
  ['0', 0, 0],
])('accepts "%s"', (text, value, decimals) => {
  expect(parseDecimal(text, 'dot')).toEqual({ kind: 'number', value, decimals });
});

test.each(['1e3', '-1', '+1', '0x10', 'Infinity', '.', '1.2.3', '1 2', '1,250.5'])(
  'refuses "%s"',
  (text) => {
    expect(parseDecimal(text, 'dot').kind).toBe('invalid');
  },
);

test('spaces alone are blank, not zero', () => {
  expect(parseDecimal('  ', 'dot')).toEqual({ kind: 'blank' });
});

test('any number is read and written back exactly, and refused with the other separator', () => {
  const settings = fc.constantFrom(['dot', 'comma'], ['comma', 'dot']);
  fc.assert(
    fc.property(
      fc.nat(1e9),
      fc.integer({ min: 1, max: 4 }),
      settings,
      (count, places, [own, other]) => {
        const text = written(count, places, own);
        const value = count / 10 ** places;
        expect(parseDecimal(text, own)).toEqual({ kind: 'number', value, decimals: places });
        expect(formatNumber(value, own, places)).toBe(text);
        expect(parseDecimal(text, other).kind).toBe('otherSeparator');
      },
    ),
    SEEDED,
  );
});

test('a draft means the same after the decimal setting changes', () => {
  const drafts = fc.string({ unit: fc.constantFrom(...'0159., -e'), maxLength: 6 });
  fc.assert(
    fc.property(drafts, (text) => {
      const before = parseDecimal(text, 'dot');
      const after = parseDecimal(swapSeparators(text), 'comma');
      expect([after.kind, after.value]).toEqual([before.kind, before.value]);
      expect(after.value).not.toBeNaN();
    }),
    SEEDED,
  );
});

test('the comma setting rewrites numbers in text, but not full stops', () => {
  expect(localize('Typically 1.40–2.70. Try 2.', 'comma')).toBe('Typically 1,40–2,70. Try 2.');
});
