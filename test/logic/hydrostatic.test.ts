import * as fc from 'fast-check';

import { sgFromWeights } from '@/utils/readings/hydrostatic';

import { SEEDED, written } from './builders';

const weigh = (air, water, precision = 0.01) =>
  sgFromWeights({ air, water, precision, unit: 'ct' }, 'dot');

test('0.50 in air and 0.375 in water at ±0.01 is 3.51–4.67 around 4.00', () => {
  expect(weigh('0.50', '0.375')).toEqual({
    status: 'valid',
    weights: { air: 0.5, water: 0.375, precision: 0.01, unit: 'ct' },
    centre: 4000,
    span: { low: 3510, high: 4670 },
  });
});

test('a stone too small for the scale runs to the input limit', () => {
  expect(weigh('0.08', '0.06').span).toEqual({ low: 2250, high: 8000 });
});

test('one weight is not yet an error', () => {
  expect(weigh('0.50', '')).toEqual({ status: 'incomplete' });
});

test.each([
  ['0', '0', 'air', /greater than 0/],
  ['1', '1', 'water', /less than weight in air/],
  ['1', '1.2', 'water', /less than weight in air/],
  ['1', '0.95', 'water', /above 8\.0/],
  ['1,5', '1', 'air', /separator/],
  ['9'.repeat(20), '1', 'air', /too large/],
])('%s in air and %s in water is refused', (air, water, field, message) => {
  expect(weigh(air, water)).toMatchObject({
    status: 'invalid',
    field,
    message: expect.stringMatching(message),
  });
});

test('the range is the narrowest in hundredths that holds every SG the scale allows', () => {
  const stones = fc.record({
    loss: fc.integer({ min: 50, max: 50_000 }),
    tenths: fc.integer({ min: 15, max: 79 }),
    error: fc.constantFrom(1, 5, 10),
  });
  fc.assert(
    fc.property(stones, ({ loss, tenths, error }) => {
      const air = Math.floor((loss * tenths) / 10);
      const water = air - loss;
      const hundredths = [air - error, air + error].flatMap((inAir) =>
        [water - error, water + error].map((inWater) => (100 * inAir) / (inAir - inWater)),
      );
      expect(weigh(written(air, 3), written(water, 3), error / 1000).span).toEqual({
        low: 10 * Math.floor(Math.min(...hundredths)),
        high: Math.min(8000, 10 * Math.ceil(Math.max(...hundredths))),
      });
    }),
    SEEDED,
  );
});
