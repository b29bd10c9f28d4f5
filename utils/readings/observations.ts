import { OBSERVATION_KEYS, OBSERVATIONS } from '@/types/observations';
import type { ObservationKey, Observations } from '@/types/observations';
import type { Readings } from '@/types/reading';
import { NOTHING } from '@/utils/library/testResults';
import { capitalize, listOf } from '@/utils/text/wording';

/** The part of the readings, or of the form, that is seen rather than measured. */
export type Observed = Pick<Readings, 'color' | 'opticCharacter' | 'observations'>;

export const NOTHING_SEEN = 'None seen';

/** What a test showed, or null when it was not made. A list is empty when it showed nothing. */
export function seenIn(observed: Observed, key: ObservationKey): readonly string[] | null {
  const seen =
    key === 'color' || key === 'opticCharacter' ? observed[key] : observed.observations?.[key];
  return typeof seen === 'string' ? [seen] : (seen ?? null);
}

/** The tests that were made, with what each showed. */
export function observationsOf(
  observed: Observed,
): { key: ObservationKey; seen: readonly string[] }[] {
  return OBSERVATION_KEYS.flatMap((key) => {
    const seen = seenIn(observed, key);
    return seen ? [{ key, seen }] : [];
  });
}

/** Leaves out what is not set, and gives undefined when nothing is. */
function changeObservations(
  { observations }: Observed,
  changes: Partial<Record<keyof Observations, unknown>>,
): Observations | undefined {
  const entries = Object.entries({ ...observations, ...changes }).filter(([, value]) => value);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

export function withSeen<T extends Observed>(
  observed: T,
  key: ObservationKey,
  seen: readonly string[] | null,
): T {
  const value = OBSERVATIONS[key].isList ? seen : (seen?.[0] ?? null);
  return key === 'color' || key === 'opticCharacter'
    ? { ...observed, [key]: value }
    : { ...observed, observations: changeObservations(observed, { [key]: value }) };
}

export function withMounted<T extends Observed>(observed: T, isMounted: boolean | undefined): T {
  return { ...observed, observations: changeObservations(observed, { isMounted }) };
}

/** "Double", or "Bubbles, curved lines". */
export function describeSeen(key: ObservationKey, seen: readonly string[]): string {
  const words = seen.map((value) => OBSERVATIONS[key].values[value].toLowerCase());
  return capitalize(words.join(', ')) || NOTHING_SEEN;
}

/** A material's results, most usual first: "Single or anomalous", "Sometimes star", "None". */
export function describeResults(key: ObservationKey, results: readonly string[]): string {
  const { values } = OBSERVATIONS[key];
  const either = (some: readonly string[]): string =>
    listOf(
      some.map((value) => values[value].toLowerCase()),
      'or',
    );
  const nothing = NOTHING in values ? -1 : results.indexOf(NOTHING);
  if (nothing < 0) return capitalize(either(results));
  const [usual, rest] = [either(results.slice(0, nothing)), either(results.slice(nothing + 1))];
  return capitalize([usual, rest && `sometimes ${rest}`].filter(Boolean).join('; ') || NOTHING);
}
