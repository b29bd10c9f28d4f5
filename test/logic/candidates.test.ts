import { candidateTitle } from '@/utils/library/titles';
import { describeResult, findCandidates, sortCandidates } from '@/utils/matching/candidates';
import { rankMinerals } from '@/utils/matching/rankMinerals';

import { fixtureMineral, range, readings } from './builders';

const row = (mineralId, color = null) =>
  describeResult({ mineralId, matchPct: 100, riDistance: 0 }, color);

test.each([
  [{ ri: 1.544 }, 0.0045],
  [{ ri: range(1.55, 1.56) }, 0.0065],
  [{ sg: 2.65 }, 0],
])('the RI distance of quartz from %j is %d', (given, distance) => {
  expect(rankMinerals(readings(given), [fixtureMineral('quartz')])[0].riDistance).toBe(distance);
});

test.each([
  ['match', ['Zircon', 'Hawk’s-eye', 'Haüyne']],
  ['name', ['Haüyne', 'Hawk’s-eye', 'Zircon']],
  ['ri', ['Hawk’s-eye', 'Zircon', 'Haüyne']],
])('sorting by %s rearranges the same rows, with ties in order of match', (order, names) => {
  const ranked = Object.freeze([
    { name: 'Zircon', matchPct: 100, riDistance: 0.02 },
    { name: 'Hawk’s-eye', matchPct: 90, riDistance: 0.01 },
    { name: 'Haüyne', matchPct: 80, riDistance: 0.02 },
  ]);
  expect(sortCandidates(ranked, order).map(({ name }) => name)).toEqual(names);
});

test('a color names the variety', () => {
  const [first] = findCandidates(readings({ ri: 1.762, sg: 4, color: 'red' }), 0);
  expect(candidateTitle(first)).toBe('Corundum, ruby');
  expect(candidateTitle(row('corundum'))).toBe('Corundum');
});

test.each([
  ['corundum', null],
  ['synthetic-corundum', 'synthetic'],
  ['cubic-zirconia', 'imitation'],
  ['yag', 'imitation'],
  ['glass', 'imitation'],
  ['plastic', 'imitation'],
])('%s is marked %s', (id, kind) => {
  expect(row(id).kind).toBe(kind);
});

test('an id that the library lacks still gives a readable row', () => {
  expect(row('lost-stone')).toMatchObject({ name: 'Lost stone', figures: null });
});

test.each([
  ['Spinel', 'Red spinel', 'Spinel, red'],
  ['Synthetic spinel (flux)', 'Flux-grown synthetic blue spinel', 'Synthetic spinel (flux), blue'],
  ['Tourmaline', 'Paraíba tourmaline', 'Tourmaline, Paraíba'],
  ['Cubic zirconia', 'CZ', 'Cubic zirconia, CZ'],
])('%s as %s is titled %s', (name, variety, title) => {
  expect(candidateTitle({ name, variety })).toBe(title);
});
