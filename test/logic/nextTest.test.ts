import { MINERALS } from '@/constants/library';
import { assess } from '@/utils/matching/assess';

import { OVER_THE_LIMIT, range, readings, spot } from './builders';

/** Every test that is suggested, in turn, to a user who skips them all. */
function suggestions(given, skipped = []) {
  const { nextTest } = assess(readings(given), MINERALS, skipped);
  return nextTest ? suggestions(given, [...skipped, nextTest]) : skipped;
}

test.each([
  ['corundum or garnet', 'opticCharacter', { ri: 1.762 }],
  ['diamond or a simulant', 'sg', { ri: OVER_THE_LIMIT, color: 'colorless' }],
  ['diamond or topaz', 'ri', { sg: 3.52, color: 'colorless' }],
  [
    'jade or a crystal, in a ring',
    'polariscope',
    { ri: spot(1.66), color: 'green', isMounted: true },
  ],
  ['a ruby that may be synthetic', 'loupe', { ri: range(1.762, 1.77), color: 'red' }],
])('for %s the next test is %s', (_, next, given) => {
  expect(suggestions(given)[0]).toBe(next);
});

test.each([
  ['a mounted stone', ['sg'], { ri: OVER_THE_LIMIT, isMounted: true }],
  ['a cabochon', ['birefringence', 'opticCharacter', 'opticSign'], { ri: spot(1.64) }],
  ['a stone over the limit', ['birefringence', 'opticCharacter', 'opticSign'], { ri: 1.93 }],
  ['an opaque stone', ['polariscope', 'pleochroism'], { ri: spot(1.6), transparency: 'opaque' }],
  ['a colorless stone', ['pleochroism'], { ri: 1.62, color: 'colorless' }],
  ['a stone with one edge read', ['opticSign'], { ri: 1.762, color: 'red' }],
  ['a plain brilliant', ['phenomenon'], { ri: OVER_THE_LIMIT, color: 'colorless' }],
  ['an ore', ['ri', 'polariscope'], { sg: 7.5 }],
])('%s is never asked for %j', (_, tests, given) => {
  const suggested = suggestions(given);
  expect(suggested.length).toBeGreaterThan(0);
  expect(suggested.filter((key) => tests.includes(key))).toEqual([]);
});

test('a firm verdict on a stone with no twin asks for nothing', () => {
  expect(suggestions({ ri: range(1.619, 1.627), sg: 3.53 })).toEqual([]);
});
