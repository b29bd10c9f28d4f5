import * as fc from 'fast-check';

import { spreadSize } from '@/utils/collection/checkMeasures';
import { formatLength, formatSize, formatWeight } from '@/utils/collection/measures';

import { IMPERIAL, METRIC, SEEDED, written } from './builders';

test('measures are shown in the chosen unit and separator', () => {
  expect(formatLength(25.4, IMPERIAL)).toBe('1.000 in');
  expect(formatLength(25.4, { ...METRIC, decimal: 'comma' })).toBe('25,40 mm');
  expect(formatWeight(2.15, 'ct', 'comma')).toBe('2,15 ct');
  expect(formatWeight(2.15, 'g', 'dot')).toBe('0.43 g');
  expect(formatWeight(480, 'g', 'dot')).toBe('96 g');
  expect(formatSize({ lengthMm: 70, widthMm: 4.5, depthMm: null }, METRIC)).toBe('70 × 4.5 mm');
  expect(formatSize({ lengthMm: 7, widthMm: null, depthMm: 3 }, METRIC)).toBe('7 × – × 3 mm');
});

describe('dimensions from a lab report', () => {
  const spread = (text, notation) => {
    const fields = spreadSize(text, 'widthMm', notation);
    return fields && Object.values(fields).map(({ exactMm }) => exactMm);
  };

  test.each([
    ['6.47 - 6.50 x 4.01 mm', METRIC, [6.47, 6.5, 4.01]],
    ['7mm X 5mm X 3mm', IMPERIAL, [7, 5, 3]],
    ['1.1 x 0.7 x 0.3 cm', METRIC, [11, 7, 3]],
    ['1 x 0.5 x 0.1', IMPERIAL, [25.4, 12.7, 2.54]],
  ])('reads "%s"', (text, notation, lengths) => {
    expect(spread(text, notation)).toEqual(lengths);
  });

  test.each(['7.00', '7 x 5 cm with stand', '7 x 5 x 3 x 2', '1,250 x 5 x 3', '7..1 x 5 x 3'])(
    'refuses "%s"',
    (text) => {
      expect(spread(text, METRIC)).toBeNull();
    },
  );

  test('millimetres stay exact with either separator, in either unit setting', () => {
    const reports = fc.record({
      counts: fc.array(fc.integer({ min: 1, max: 99_999 }), { minLength: 3, maxLength: 3 }),
      mark: fc.constantFrom(' × ', 'x', ' X ', '*'),
      decimal: fc.constantFrom('dot', 'comma'),
      notation: fc.constantFrom(METRIC, IMPERIAL),
    });
    fc.assert(
      fc.property(reports, ({ counts, mark, decimal, notation }) => {
        const text = `${counts.map((count) => written(count, 2, decimal)).join(mark)} mm`;
        expect(spread(text, notation)).toEqual(counts.map((count) => count / 100));
      }),
      SEEDED,
    );
  });
});
