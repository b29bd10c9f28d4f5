import type { GemColor, Mineral } from '@/types/mineral';
import { OBSERVATIONS, valuesOf } from '@/types/observations';
import type { ObservationKey } from '@/types/observations';
import { aggregateShare, NOTHING, testResults } from '@/utils/library/testResults';

/** The chance of a value that the material does not show, and of one beside a value that it does. */
const MISTAKEN = 0.015;
const NEAR_MISS = 0.05;

/** The chance of a color that is possible but not typical, and of one that is not listed. */
const UNUSUAL_COLOR = 0.05;
const UNLISTED_COLOR = 0.002;

/** The chance that a sign in a list is noticed, by how often the material has it. */
const NOTICED = { usually: 0.7, sometimes: 0.2, never: 0.002 };

/** The chance that an aggregate's one edge is entered as isotropic, if it is given a character. */
const AGGREGATE_AS_ISOTROPIC = 0.3;

/** Each result is half as usual as the one before it. */
function placeChance(place: number, count: number): number {
  return (1 << (count - place - 1)) / ((1 << count) - 1);
}

/** Typical colors are listed most characteristic first, and each is less likely than the last. */
function colorChance(color: string, { colors, typicalColors = colors }: Mineral): number {
  const place = typicalColors.indexOf(color as GemColor);
  if (place < 0) return colors.includes(color as GemColor) ? UNUSUAL_COLOR : UNLISTED_COLOR;
  return 1 / (place + 2);
}

function isNear(key: ObservationKey, value: string, results: readonly string[]): boolean {
  const values: readonly string[] = valuesOf(key);
  const step = values.indexOf(value);
  const hasNeighbour = results.includes(values[step - 1]) || results.includes(values[step + 1]);
  return hasNeighbour && OBSERVATIONS[key].isScale === true;
}

function valueChance(key: ObservationKey, value: string, results?: readonly string[]): number {
  const values: readonly string[] = valuesOf(key);
  if (!results) return OBSERVATIONS[key].usualChances?.[values.indexOf(value)] ?? 1 / values.length;
  const place = results.indexOf(value);
  if (place >= 0) return Math.max(NEAR_MISS, placeChance(place, results.length));
  return isNear(key, value, results) ? NEAR_MISS : MISTAKEN;
}

function listChance(
  key: ObservationKey,
  seen: readonly string[],
  results: readonly string[],
): number {
  let chance = 1;
  for (const sign of valuesOf(key)) {
    const place = results.indexOf(sign);
    const often = place < results.indexOf(NOTHING) ? NOTICED.usually : NOTICED.sometimes;
    const noticed = place < 0 ? NOTICED.never : often;
    chance *= seen.includes(sign) ? noticed : 1 - noticed;
  }
  return chance;
}

/** The colors that a stone may be, as far as they bear on this test. */
function colorsAtIssue(
  key: ObservationKey,
  mineral: Mineral,
  color: GemColor | null,
): readonly (GemColor | null)[] {
  return color === null && mineral.shows && key in mineral.shows ? mineral.typicalColors : [color];
}

/** The chance that a test on this material is seen to show this. It is never 0: eyes err. */
export function observationChance(
  key: ObservationKey,
  seen: readonly string[],
  mineral: Mineral,
  color: GemColor | null,
): number {
  if (key === 'color') return colorChance(seen[0], mineral);
  const colors = colorsAtIssue(key, mineral, color);
  let sum = 0;
  for (const each of colors) {
    const results = testResults(key, mineral, each);
    sum += OBSERVATIONS[key].isList
      ? listChance(key, seen, results ?? [])
      : valueChance(key, seen[0], results);
  }
  const asOneEdge =
    seen[0] === 'isotropic' ? aggregateShare(mineral, color) * AGGREGATE_AS_ISOTROPIC : 0;
  return Math.max(sum / colors.length, asOneEdge);
}

/** All that the material shows in a test, in this color or else in its typical ones. Null without data. */
export function expectedResults(
  key: ObservationKey,
  mineral: Mineral,
  color: GemColor | null,
): string[] | null {
  const lists = colorsAtIssue(key, mineral, color).map((each) => testResults(key, mineral, each));
  return lists.every((list) => list !== undefined) ? [...new Set(lists.flat())] : null;
}

/** False when the material shows neither this nor anything that is easily taken for it. */
export function allowsObservation(
  key: ObservationKey,
  seen: readonly string[],
  mineral: Mineral,
  color: GemColor | null,
): boolean {
  const results = expectedResults(key, mineral, color);
  if (!results || (seen[0] === 'isotropic' && aggregateShare(mineral, color) > 0)) return true;
  return seen.every((value) => results.includes(value) || isNear(key, value, results));
}
