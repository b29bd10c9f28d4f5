import * as fc from 'fast-check';

import { MINERALS } from '@/constants/library';
import { GEM_COLORS, OPTIC_CHARACTERS } from '@/constants/vocabulary';
import { likelihoodScorer } from '@/utils/matching/likelihood';
import { rankMinerals } from '@/utils/matching/rankMinerals';

import { fixtureMineral, OVER_THE_LIMIT, range, readings, SEEDED } from './builders';
import { exactMatchPct } from './oracle';

test.each([
  [{ ri: 1.543, sg: 2.65 }, [98]],
  [{ ri: 1.53 }, [30]],
  [{ ri: 1.529 }, []],
  [{ ri: range(1.5, 1.544) }, [100]],
  [{ birefringence: 0.004 }, [50]],
  [{ sg: 2.7 }, [60]],
  [{ ri: 1.55, color: 'red' }, [67]],
  [{ ri: 2, color: 'purple', opticCharacter: 'uniaxial' }, [50]],
  [{}, []],
])('quartz at %j is listed with %j', (given, percentages) => {
  const results = rankMinerals(readings(given), [fixtureMineral('quartz')]);
  expect(results.map(({ matchPct }) => matchPct)).toEqual(percentages);
});

const ends = (min, max, scale) =>
  fc
    .tuple(fc.integer({ min, max }), fc.nat(20))
    .map(([low, width]) => [low / scale, (low + width) / scale]);

const [RI, BIREFRINGENCE, SG] = [ends(1500, 1700, 1000), ends(0, 30, 1000), ends(250, 340, 100)];
const SOURCES = fc.constantFrom(undefined, 'spot', 'weights', 'widened');

const inputs = (pairs) =>
  fc.oneof(
    fc.constant(null),
    pairs.map(([value]) => value),
    fc.tuple(pairs, SOURCES).map(([[min, max], source]) => range(min, max, source)),
  );

const anyReadings = fc
  .record({
    ri: fc.option(inputs(RI), { nil: OVER_THE_LIMIT }),
    birefringence: inputs(BIREFRINGENCE),
    sg: inputs(SG),
    color: fc.option(fc.constantFrom(...GEM_COLORS), { freq: 2 }),
    opticCharacter: fc.constantFrom(null, ...OPTIC_CHARACTERS),
  })
  .map(readings)
  .filter(({ ri, birefringence, sg }) => Boolean(ri || birefringence || sg));

const anyConstants = fc
  .tuple(RI, BIREFRINGENCE, SG, fc.constantFrom(...OPTIC_CHARACTERS), fc.subarray([...GEM_COLORS]))
  .map(
    ([
      [riMin, riMax],
      [birefringenceMin, birefringenceMax],
      [sgMin, sgMax],
      opticCharacter,
      colors,
    ]) => ({
      riMin,
      riMax,
      birefringenceMin,
      birefringenceMax,
      sgMin,
      sgMax,
      opticCharacter,
      colors,
    }),
  );

const anyFixtures = fc
  .array(anyConstants, { maxLength: 60, size: 'max' })
  .map((rows) => rows.map((fields, index) => fixtureMineral(`m${index}`, fields)));

describe.each([
  ['fixture minerals', anyFixtures, 100],
  ['the library', fc.constant(MINERALS), 30],
])('on %s', (_, libraries, numRuns) => {
  test('the results are the best 25 at 30% or more by exact arithmetic, highest first', () => {
    fc.assert(
      fc.property(anyReadings, libraries, (given, minerals) => {
        const exact = new Map(minerals.map((each) => [each.id, exactMatchPct(given, each)]));
        const best = [...exact.values()]
          .filter((pct) => pct >= 30)
          .sort((a, b) => b - a)
          .slice(0, 25);

        const results = rankMinerals(given, minerals);
        const ids = new Set(results.map(({ mineralId }) => mineralId));
        expect(results.map(({ matchPct }) => matchPct)).toEqual(best);
        expect([...ids].map((id) => exact.get(id))).toEqual(best);
      }),
      { ...SEEDED, numRuns },
    );
  });

  test('the order of the rows does not change the results', () => {
    fc.assert(
      fc.property(anyReadings, libraries, (given, minerals) => {
        expect(rankMinerals(given, [...minerals].reverse())).toEqual(rankMinerals(given, minerals));
      }),
      { ...SEEDED, numRuns },
    );
  });

  test('every likelihood is finite and above zero', () => {
    fc.assert(
      fc.property(anyReadings, libraries, (given, minerals) => {
        const odds = minerals.map(likelihoodScorer(given));
        expect(odds.filter((each) => !(each > 0 && each < Infinity))).toEqual([]);
      }),
      { ...SEEDED, numRuns },
    );
  });
});
