import * as fc from 'fast-check';

import { checkIdentifyForm, checkParam } from '@/utils/readings/checkParam';
import { BLANK_IDENTIFY, formFromReadings } from '@/utils/readings/identifyForm';

import { range, readings, SEEDED, single, typed, typedRange, written } from './builders';

describe('one-tap fixes', () => {
  test.each([
    ['ri', '1,544', 'Use 1.544', single(1.544)],
    ['ri', '1544', 'Use 1.544', single(1.544)],
    ['sg', '3.338', 'Use 3.34', single(3.34)],
    ['sg', '1.005', 'Use 1.01', single(1.01)],
    ['ri', '1.762–1.770', 'Use 1.762–1.770', range(1.762, 1.77)],
    ['ri', '1.762-1.770', 'Use 1.762–1.770', range(1.762, 1.77)],
    ['ri', '1.762 to 1.770', 'Use 1.762–1.770', range(1.762, 1.77)],
    ['ri', '1.770-1.762', 'Use 1.762–1.770', range(1.762, 1.77)],
  ])('%s "%s" is refused, with "%s"', (key, text, label, input) => {
    const check = checkParam(key, typed(text), 'dot');
    expect(check).toMatchObject({ status: 'invalid', fix: { label } });
    expect(checkParam(key, check.fix.entry, 'dot').input).toEqual(input);
  });

  test('a dot under the comma setting is offered as a comma', () => {
    expect(checkParam('ri', typed('1.544'), 'comma').fix.label).toBe('Use 1,544');
  });

  test('min above max offers a swap', () => {
    const { message, fix } = checkParam('ri', typedRange('1.70', '1.60'), 'dot');
    expect(message).toBe('Min must not exceed max');
    expect(fix).toEqual({ label: 'Swap', entry: typedRange('1.60', '1.70') });
  });

  test.each([
    ['ri', '3.5'],
    ['ri', '-1.544'],
    ['birefringence', '009'],
  ])('%s "%s" has no obvious meaning, so no fix', (key, text) => {
    expect(checkParam(key, typed(text), 'dot')).toMatchObject({
      status: 'invalid',
      fix: undefined,
    });
  });

  test('every fix that is offered gives a valid reading', () => {
    const texts = fc.stringMatching(/^[0-3][.,]?\d{0,5}(-[0-3][.,]?\d{0,4})?$/);
    const keys = fc.constantFrom('ri', 'birefringence', 'sg');
    fc.assert(
      fc.property(keys, texts, fc.constantFrom('dot', 'comma'), (key, text, decimal) => {
        const { fix } = checkParam(key, typed(text), decimal);
        fc.pre(fix !== undefined);
        expect(checkParam(key, fix.entry, decimal).status).toBe('valid');
      }),
      SEEDED,
    );
  });
});

describe('limits', () => {
  test.each([
    ['ri', 3, 1300, 3000],
    ['birefringence', 3, 0, 300],
    ['sg', 2, 80, 800],
  ])(
    '%s takes every value within its limits to %i decimals, and no other',
    (key, places, low, high) => {
      const counts = Array.from({ length: high + 100 }, (_, count) => count);
      const isValid = (text) => checkParam(key, typed(text), 'dot').status === 'valid';
      expect(counts.filter((count) => isValid(written(count, places)))).toEqual(
        counts.slice(low, high + 1),
      );
      expect(isValid(`${written(high, places)}0`)).toBe(false);
    },
  );

  test('the error follows the decimal setting', () => {
    expect(checkParam('ri', typed('3,5'), 'comma').message).toBe(
      'RI must be between 1,30 and 3,00',
    );
  });

  test('zero birefringence is a reading and blank is not', () => {
    expect(checkParam('birefringence', typed('0'), 'dot').input).toEqual(single(0));
    expect(checkParam('birefringence', typed(''), 'dot')).toEqual({ status: 'blank' });
  });
});

describe('when errors show', () => {
  test('never on the way to a valid value', () => {
    const entries = fc.oneof(
      fc.integer({ min: 1300, max: 3000 }).map((count) => ['ri', written(count, 3)]),
      fc.integer({ min: 80, max: 800 }).map((count) => ['sg', written(count, 2)]),
      fc.nat(300).map((count) => ['birefringence', written(count, 3).slice(1)]),
    );
    fc.assert(
      fc.property(entries, fc.nat(5), ([key, text], length) => {
        const { status, quietWhile } = checkParam(key, typed(text.slice(0, length)), 'dot');
        expect(status !== 'invalid' || quietWhile.includes('value')).toBe(true);
      }),
      SEEDED,
    );
  });

  test.each(['1.2', '4', 'x'])('at once for an RI of "%s", which cannot become valid', (text) => {
    expect(checkParam('ri', typed(text), 'dot').quietWhile).toEqual([]);
  });

  test('not while a max may still grow past the min', () => {
    expect(checkParam('ri', typedRange('1.762', '1.7'), 'dot').quietWhile).toEqual(['max']);
    expect(checkParam('ri', typedRange('1.762', '1.6'), 'dot').quietWhile).toEqual([]);
  });
});

describe('the whole form', () => {
  const check = (fields) => checkIdentifyForm({ ...BLANK_IDENTIFY, ...fields }, 'dot');

  test.each([
    ['an invalid value', typed('40')],
    ['a half-filled range', typedRange('3.9', '')],
  ])('%s is left out and named, beside a valid reading', (_, sg) => {
    expect(check({ ri: typed('1.762'), sg })).toEqual({
      readings: readings({ ri: 1.762 }),
      unused: ['sg'],
      canIdentify: true,
    });
  });

  test('color and optic character alone are not enough', () => {
    expect(check({ color: 'red', opticCharacter: 'uniaxial' }).canIdentify).toBe(false);
  });

  test('stored readings come back through the form unchanged', () => {
    const stored = readings({ ri: range(1.65, 1.67, 'spot'), birefringence: 0, color: 'green' });
    const entry = formFromReadings(stored, 'comma');
    expect(checkIdentifyForm(entry, 'comma').readings).toEqual(stored);
  });
});
