import type { Commonness, Mineral } from '@/types/mineral';
import type { InputKey, Readings } from '@/types/reading';
import { isMeasured } from '@/utils/readings/inputs';
import { observationsOf } from '@/utils/readings/observations';
import { measurementsOf } from '@/utils/readings/spans';
import { compareText } from '@/utils/text/foldText';

import { measurementDensity, showsOptics } from './measurementDensity';
import { observationChance } from './observationChance';

/** How often a material reaches the bench, beside a common one. */
const PRIORS: Record<Commonness, number> = {
  common: 1,
  occasional: 0.25,
  rare: 0.05,
  exotic: 0.01,
};
export const STAPLE_PRIOR = 2;

/**
 * To pass its natural twin, a synthetic must be this many times likelier, and one piece of evidence
 * must suit it this many times better by itself.
 */
const CLEAR_LEAD = 2.5;
const TELLING_READINGS = 1.5;
const TELLING_SIGN = 6;

type Scorer = (mineral: Mineral) => number;

interface Evidence {
  key: InputKey;
  chanceOf: Scorer;
}

export interface Weighed {
  mineral: Mineral;
  /** Only the ratio between two materials' odds means anything. */
  odds: number;
  /** The odds that it is ordered by, which hold a synthetic behind its twin until evidence tells. */
  standing: number;
}

function evidenceOf(readings: Readings): Evidence[] {
  // SG is the quickest to weigh and rules out the most, and RI is the slowest.
  const evidence = measurementsOf(readings)
    .reverse()
    .map((each): Evidence => ({
      key: each.key,
      chanceOf: (mineral) => measurementDensity(each, mineral, readings),
    }));
  for (const { key, seen } of observationsOf(readings)) {
    evidence.push({
      key,
      chanceOf: (mineral) => observationChance(key, seen, mineral, readings.color),
    });
  }
  return evidence;
}

/**
 * Makes the function that gives a material's odds of being the stone. It never alters Match %.
 * Evidence only lowers the odds, so the weighing stops once they are below `least`.
 */
export function likelihoodScorer(readings: Readings): (mineral: Mineral, least?: number) => number {
  const evidence = evidenceOf(readings);
  const hasOptics = readings.opticCharacter || readings.birefringence;
  return (mineral, least = 0) => {
    let odds = mineral.isStaple ? STAPLE_PRIOR : (PRIORS[mineral.commonness] ?? 1);
    if (hasOptics) odds *= showsOptics(mineral, readings);
    for (let at = 0; at < evidence.length && odds >= least; at += 1)
      odds *= evidence[at].chanceOf(mineral);
    return odds;
  };
}

/** Narrower ranges, fewer colors and cleaner stones must not make a natural stone look lab-grown. */
export function weighMinerals(readings: Readings, minerals: readonly Mineral[]): Weighed[] {
  const oddsOf = likelihoodScorer(readings);
  const signs = evidenceOf(readings).filter(({ key }) => key !== 'color');
  return minerals.map((mineral) => {
    const odds = oddsOf(mineral);
    const twin = mineral.syntheticOf && minerals.find(({ id }) => id === mineral.syntheticOf);
    if (!twin) return { mineral, odds, standing: odds };
    const twinOdds = oddsOf(twin);
    // Figures that the natural can show too tell only for a synthetic that is as common.
    const byReadings = mineral.commonness === twin.commonness ? TELLING_READINGS : TELLING_SIGN;
    const isTold = signs.some(
      ({ key, chanceOf }) =>
        chanceOf(mineral) >= (isMeasured(key) ? byReadings : TELLING_SIGN) * chanceOf(twin),
    );
    const passes = isTold && odds >= CLEAR_LEAD * twinOdds;
    return { mineral, odds, standing: passes ? odds : Math.min(odds, twinOdds) };
  });
}

/** The likeliest first; then natural before synthetic; then by name. */
export function likeliestFirst(a: Weighed, b: Weighed): number {
  return (
    b.standing - a.standing ||
    Number(a.mineral.isSynthetic) - Number(b.mineral.isSynthetic) ||
    compareText(a.mineral.name, b.mineral.name)
  );
}
