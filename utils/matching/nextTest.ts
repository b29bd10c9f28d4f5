import { REFRACTOMETER_LIMIT } from '@/constants/readings';
import type { Mineral } from '@/types/mineral';
import { OBSERVATIONS, valuesOf } from '@/types/observations';
import type { ObservationKey, TestNeed } from '@/types/observations';
import type { InputKey, ParamKey, Readings, Span } from '@/types/reading';
import { NOTHING, testResults } from '@/utils/library/testResults';
import { isEntered, isMeasured } from '@/utils/readings/inputs';
import { inputSpan, isOverLimit, mineralSpan } from '@/utils/readings/spans';

import { pointAt, readingDensity, sumOf, widthOf } from './density';
import type { Weighed } from './likelihood';
import { observationChance } from './observationChance';

/** SG takes a while and a stone of some size. Color can be dyed, and few benches have short wave. */
const PRACTICALITY: Partial<Record<InputKey, number>> = { sg: 0.8, color: 0.7, shortWave: 0.8 };

/** A test that settles less than this share of the doubt is not worth suggesting. */
const USEFUL_SHARE = 0.05;

/** The places in a material's range at which a reading is tried. */
const SAMPLE_POINTS = [0.2, 0.5, 0.8];

/** What this stone allows, going by what was entered and otherwise by its likeliest material. */
function allowances(readings: Readings, likeliest: Mineral): Record<TestNeed, boolean> {
  const { ri, birefringence, color, opticCharacter, observations } = readings;
  const transparency =
    observations?.transparency ?? testResults('transparency', likeliest, color)?.[0];
  const isReadable =
    ri !== null && ri.source !== 'spot' && inputSpan(ri).high <= REFRACTOMETER_LIMIT;
  return {
    light: transparency !== 'opaque',
    twoRays:
      ri?.mode === 'range' ||
      (birefringence !== null && inputSpan(birefringence).high > 0) ||
      (opticCharacter ?? 'isotropic') !== 'isotropic' ||
      observations?.polariscope === 'double',
    hue: color !== 'colorless' && color !== 'white',
    edges: isReadable && !likeliest.isAggregate && observations?.polariscope !== 'aggregate',
  };
}

function canBeMade(key: InputKey, readings: Readings, likeliest: Mineral): boolean {
  const has = allowances(readings, likeliest);
  if (key === 'ri') return !likeliest.isRiUnmeasurable;
  if (key === 'sg') return !readings.observations?.isMounted;
  if (key === 'birefringence') return has.edges && readings.opticCharacter !== 'isotropic';
  const { values, isList, needs = [] } = OBSERVATIONS[key];
  // There is no chip for a phenomenon, or a sign, that is not there.
  const [usual] = testResults(key, likeliest, readings.color) ?? valuesOf(key);
  return (isList || usual in values) && needs.every((need) => has[need]);
}

/** For each material, the relative chance of each outcome that a reading could have. */
function readingOutcomes(key: ParamKey, minerals: readonly Mineral[]): number[][] {
  const spans = minerals.map((mineral): Span =>
    key === 'ri' && isOverLimit(mineral) ? pointAt(REFRACTOMETER_LIMIT) : mineralSpan(mineral, key),
  );
  const points = spans.flatMap((span) =>
    SAMPLE_POINTS.map((at) => pointAt(span.low + at * widthOf(span))),
  );
  return spans.map((span) => points.map((point) => readingDensity(key, point, span)));
}

/** The chance of each answer that can be entered. They fall short of 1 where nothing may be seen. */
function answerChances(key: ObservationKey, mineral: Mineral, { color }: Readings): number[] {
  const { isList, values } = OBSERVATIONS[key];
  const answers: string[][] = valuesOf(key).map((value) => [value]);
  if (isList) answers.push([]);
  const chances = answers.map((seen) => observationChance(key, seen, mineral, color));
  const mayShowNothing = !isList && !(NOTHING in values);
  return scaled(chances, Math.max(sumOf(chances), mayShowNothing ? 1 : 0));
}

const scaled = (values: readonly number[], total: number = sumOf(values)): number[] =>
  values.map((value) => value / total);

const entropyOf = (odds: readonly number[]): number =>
  -sumOf(scaled(odds).map((share) => (share > 0 ? share * Math.log2(share) : 0)));

/** The share of the doubt between the groups that a test is expected to remove. */
function doubtRemoved(key: InputKey, groups: readonly Weighed[][], readings: Readings): number {
  const minerals = groups.flat().map(({ mineral }) => mineral);
  const chances = isMeasured(key)
    ? readingOutcomes(key, minerals).map((each) => scaled(each))
    : minerals.map((mineral) => answerChances(key, mineral, readings));
  const groupOdds = (chanceOf: (row: number) => number): number[] => {
    let row = 0;
    return groups.map((group) => group.reduce((sum, { odds }) => sum + odds * chanceOf(row++), 0));
  };

  const before = groupOdds(() => 1);
  const doubt = entropyOf(before);
  const gains = chances[0].map((_, outcome) => {
    const after = groupOdds((row) => chances[row][outcome]);
    return sumOf(after) * (doubt - entropyOf(after));
  });
  return sumOf(gains) / sumOf(before) / doubt;
}

/** The one among `tests` that best tells these groups of materials apart, given likeliest first. */
export function chooseNextTest(
  readings: Readings,
  groups: readonly Weighed[][],
  tests: readonly InputKey[],
): InputKey | null {
  if (groups.length < 2) return null;
  const [best] = tests
    .filter((key) => !isEntered(readings, key) && canBeMade(key, readings, groups[0][0].mineral))
    .map((key) => ({ key, worth: doubtRemoved(key, groups, readings) * (PRACTICALITY[key] ?? 1) }))
    .sort((a, b) => b.worth - a.worth);
  return best?.worth >= USEFUL_SHARE ? best.key : null;
}
