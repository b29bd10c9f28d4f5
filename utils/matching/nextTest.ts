import { REFRACTOMETER_LIMIT } from '@/constants/readings';
import type { Mineral } from '@/types/mineral';
import type { ParamKey, Readings } from '@/types/reading';
import type { Decimal } from '@/types/settings';
import { formatSpan } from '@/utils/readings/formatReading';
import { gapBetween, inputSpan, mineralSpan } from '@/utils/readings/spans';
import { capitalize } from '@/utils/text/wording';

import { likelihoodScorer } from './likelihood';
import { speciesOf } from '@/utils/library/species';

export type TestKey = Exclude<keyof Readings, 'observations'>;

type NextStep =
  | { kind: 'test'; test: TestKey }
  /** Only natural against synthetic is left. */
  | { kind: 'origin' }
  /** Nothing that the form takes tells the leaders apart. */
  | { kind: 'none' };

/** In the order that wins a draw: instruments first, the quickest of them first. */
const TESTS: readonly TestKey[] = ['ri', 'opticCharacter', 'birefringence', 'sg', 'color'];

/** Two ranges must be this many thousandths apart for a bench instrument to part them surely. */
const RESOLUTION: Record<ParamKey, number> = { ri: 3, birefringence: 2, sg: 30 };

/** SG needs a loose stone of some size. Color can be dyed and is judged by eye. */
const PRACTICALITY: Record<TestKey, number> = {
  ri: 1,
  opticCharacter: 1,
  birefringence: 1,
  sg: 0.8,
  color: 0.5,
};

/** An aggregate shows one blurred edge and stays bright in the polariscope, but not always. */
const AGGREGATE_SPLIT = 0.5;
/** A test that parts no pair at least this often is not worth suggesting. */
const USEFUL_CHANCE = 0.3;

const isOverLimit = (mineral: Mineral): boolean =>
  mineralSpan(mineral, 'ri').low >= REFRACTOMETER_LIMIT;

const losesAnEdge = (mineral: Mineral): boolean =>
  mineralSpan(mineral, 'ri').low + mineralSpan(mineral, 'birefringence').low >= REFRACTOMETER_LIMIT;

function rangeSplit(key: ParamKey, a: Mineral, b: Mineral): number {
  const [first, second] = [mineralSpan(a, key), mineralSpan(b, key)];
  const blur = RESOLUTION[key];
  if (gapBetween(first, second) >= blur) return 1;
  const shared = Math.min(first.high, second.high) - Math.max(first.low, second.low) + blur;
  const inShared =
    shared / (first.high - first.low + blur) + shared / (second.high - second.low + blur);
  return 1 - inShared / 2;
}

/** The chance, from 0 to 1, that a test tells two materials apart. */
function splitChance(test: TestKey, a: Mineral, b: Mineral): number {
  if (test === 'color') {
    const telling = (own: Mineral, other: Mineral): number =>
      own.typicalColors.filter((color) => !other.colors.includes(color)).length /
      own.typicalColors.length;
    return speciesOf(a) === speciesOf(b) ? 0 : (telling(a, b) + telling(b, a)) / 2;
  }
  if (test === 'sg') return rangeSplit(test, a, b);
  if (test === 'ri') {
    if (isOverLimit(a) && isOverLimit(b)) return 0;
    // The refractometer shows birefringence and optic character in the same sitting.
    const optics = [splitChance('birefringence', a, b), splitChance('opticCharacter', a, b)];
    return Math.max(rangeSplit(test, a, b), ...optics);
  }
  if (test === 'birefringence' && (losesAnEdge(a) || losesAnEdge(b))) return 0;
  if (a.isAggregate || b.isAggregate) return a.isAggregate === b.isAggregate ? 0 : AGGREGATE_SPLIT;
  if (test === 'birefringence') return rangeSplit(test, a, b);
  return a.opticCharacter === b.opticCharacter ? 0 : 1;
}

/** How much a test settles. Parting two likely candidates counts for more than two unlikely ones. */
function worthOf(test: TestKey, leaders: readonly Mineral[], odds: readonly number[]): number {
  let worth = 0;
  leaders.forEach((later, place) => {
    leaders.slice(0, place).forEach((earlier, earlierPlace) => {
      const chance = splitChance(test, earlier, later);
      if (chance >= USEFUL_CHANCE) worth += chance * odds[place] * odds[earlierPlace];
    });
  });
  return worth * PRACTICALITY[test];
}

/** What to do about the candidates that share the lead, given likeliest first. */
export function chooseNextStep(readings: Readings, leaders: readonly Mineral[]): NextStep {
  const species = distinctSpecies(leaders);
  if (species.length === 1 && leaders.length > 1) return { kind: 'origin' };

  const { ri, opticCharacter } = readings;
  // Birefringence is read from two shadow edges, which these stones do not show.
  const hasNoEdges =
    opticCharacter === 'isotropic' ||
    (ri && (ri.source === 'spot' || inputSpan(ri).high > REFRACTOMETER_LIMIT));
  const odds = species.map(likelihoodScorer(readings));
  const [best] = TESTS.filter(
    (test) => !readings[test] && !(test === 'birefringence' && hasNoEdges),
  )
    .filter((test) =>
      species.some((rival) => splitChance(test, species[0], rival) >= USEFUL_CHANCE),
    )
    .map((test) => ({ test, worth: worthOf(test, species, odds) }))
    .sort((a, b) => b.worth - a.worth);

  return best?.worth ? { kind: 'test', test: best.test } : { kind: 'none' };
}

/** The likeliest leader of each species, since a twin would only repeat its line. */
export function distinctSpecies(leaders: readonly Mineral[]): Mineral[] {
  const species = leaders.map(speciesOf);
  return leaders.filter((_, index) => species.indexOf(species[index]) === index);
}

/** What a material would show in a test. */
export function expectedOutcome(test: TestKey, mineral: Mineral, decimal: Decimal): string {
  if (test === 'color') return capitalize(mineral.typicalColors.slice(0, 3).join(', '));
  if (test === 'ri' && isOverLimit(mineral)) return 'Over the limit';
  if (test !== 'ri' && test !== 'sg' && mineral.isAggregate) return 'Aggregate: leave blank';
  if (test === 'opticCharacter') return capitalize(mineral.opticCharacter);
  return formatSpan(test, mineralSpan(mineral, test), decimal);
}
