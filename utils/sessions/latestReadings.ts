import type { Readings } from '@/types/reading';
import { INPUT_KEYS, isEntered, NO_READINGS, withInput } from '@/utils/readings/inputs';
import { withMounted } from '@/utils/readings/observations';

type Taken = Readings & { isRerun?: boolean };

/** Sessions given newest first, by when their readings were taken: a re-run's are old ones. */
export function latestTakenFirst<T extends Taken>(sessions: readonly T[]): T[] {
  return [
    ...sessions.filter(({ isRerun }) => !isRerun),
    ...sessions.filter(({ isRerun }) => isRerun),
  ];
}

/** The latest value of each input among a stone's sessions, given newest first. Null for none. */
export function latestReadings(newestFirst: readonly Taken[]): Readings | null {
  const sessions = latestTakenFirst(newestFirst);
  if (sessions.length === 0) return null;
  const merged = INPUT_KEYS.reduce((readings, key) => {
    const latest = sessions.find((session) => isEntered(session, key));
    return latest ? withInput(readings, latest, key) : readings;
  }, NO_READINGS);
  // A stone can leave its setting, so only its last session says whether it is in one.
  return withMounted(merged, sessions[0].observations?.isMounted);
}
