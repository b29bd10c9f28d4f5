import { findCandidates } from '@/utils/matching/candidates';
import { chooseNextStep, distinctSpecies, expectedOutcome } from '@/utils/matching/nextTest';

import { libraryRow, OVER_THE_LIMIT, range, readings } from './builders';

function leadingIds(given) {
  const candidates = findCandidates(readings(given), 0);
  return candidates
    .filter(({ matchPct }) => matchPct === candidates[0].matchPct)
    .map(({ mineralId }) => mineralId);
}

const advise = (given, ids = leadingIds(given)) =>
  chooseNextStep(readings(given), ids.map(libraryRow));

test.each([
  ['corundum or garnet', 'opticCharacter', { ri: 1.762, sg: 4 }],
  ['amethyst or iolite', 'opticCharacter', { ri: range(1.544, 1.553), color: 'purple' }],
  ['tsavorite or chrysoberyl', 'opticCharacter', { ri: 1.74, color: 'green' }],
  [
    'peridot or what lies between its edges',
    'birefringence',
    { ri: range(1.654, 1.69), color: 'green' },
  ],
  ['diamond or a simulant', 'sg', { ri: OVER_THE_LIMIT, color: 'colorless' }],
  ['amber or chalcedony', 'sg', { ri: range(1.53, 1.55, 'spot'), color: 'yellow' }],
  ['diamond or topaz', 'ri', { sg: 3.52, color: 'colorless' }],
  ['a purple stone that was only weighed', 'ri', { sg: 2.65, color: 'purple' }],
])('for %s the next test is %s', (_, next, given) => {
  expect(advise(given)).toEqual({ kind: 'test', test: next });
});

test.each([
  ['corundum', 'synthetic-corundum', 1.765],
  ['beryl', 'synthetic-beryl-hydrothermal', 1.575],
])('no bench test settles %s against %s', (natural, synthetic, ri) => {
  expect(advise({ ri }, [natural, synthetic])).toEqual({ kind: 'origin' });
});

test.each([
  ['a spot reading', { ri: range(1.63, 1.65, 'spot') }, ['tourmaline', 'apatite']],
  ['a stone over the limit', { ri: OVER_THE_LIMIT }, ['zircon', 'scheelite']],
  ['a typed RI over the limit', { ri: 1.93 }, ['zircon', 'scheelite']],
])('birefringence is not asked of %s', (_, given, ids) => {
  const rest = { sg: 3.15, opticCharacter: 'uniaxial', color: 'yellow' };
  expect(advise({ ...given, ...rest }, ids)).toEqual({ kind: 'none' });
});

test('a lone leader needs no advice', () => {
  expect(advise({ sg: 5.8 }, ['cubic-zirconia'])).toEqual({ kind: 'none' });
});

test('a twin is not listed a second time', () => {
  const leaders = ['corundum', 'synthetic-corundum', 'almandine'].map(libraryRow);
  expect(distinctSpecies(leaders).map(({ id }) => id)).toEqual(['corundum', 'almandine']);
});

test.each([
  ['diamond', 'ri', 'Over the limit'],
  ['quartz', 'ri', '1,544–1,553'],
  ['corundum', 'opticCharacter', 'Uniaxial'],
  ['jadeite', 'birefringence', 'Aggregate: leave blank'],
  ['peridot', 'color', 'Green'],
])('%s would show %s "%s"', (id, next, outcome) => {
  expect(expectedOutcome(next, libraryRow(id), 'comma')).toBe(outcome);
});
