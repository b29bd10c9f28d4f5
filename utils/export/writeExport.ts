import { CHUNK_BYTES } from '@/constants/files';
import type { OnProgress } from '@/types/progress';
import type { Session } from '@/types/session';
import type { Settings } from '@/types/settings';
import type { Specimen } from '@/types/specimen';
import type { NumberRange } from '@/types/storage';
import { unpackCandidates } from '@/utils/sessions/snapshot';
import { createPacer } from '@/utils/storage/pacing';

export const APP_SCHEMA = 1;

export const EXPORT_PREFIX = 'loupebook-export-';

/** All that an export holds. */
export interface Logbook {
  settings: Settings;
  /** The last plain number given, for a reader that does not know `retiredNumbers`. */
  lastCatalogNumber: number;
  retiredNumbers: NumberRange[];
  specimens: readonly Specimen[];
  sessions: readonly Session[];
}

/** The export's JSON, a piece at a time. */
export async function* writeExport(
  { specimens, sessions, ...head }: Logbook,
  exportedAt: string,
  onProgress?: OnProgress,
): AsyncGenerator<string> {
  const specimenIds = new Set<string | null>(specimens.map(({ id }) => id));
  const total = specimens.length + sessions.length;
  const pace = createPacer();
  let done = 0;

  async function* writeList<T>(
    records: readonly T[],
    exported: (record: T) => unknown,
  ): AsyncGenerator<string> {
    let text = '';
    for (const [index, record] of records.entries()) {
      text += (index > 0 ? ',' : '') + JSON.stringify(exported(record));
      done += 1;
      if (text.length < CHUNK_BYTES) continue;
      yield text;
      text = '';
      onProgress?.({ done, total, isPercent: true });
      await pace();
    }
    yield text;
  }

  yield `${JSON.stringify({ exportedAt, appSchema: APP_SCHEMA, ...head }).slice(0, -1)},"specimens":[`;
  yield* writeList(specimens, (specimen) => specimen);
  yield '],"sessions":[';
  yield* writeList(sessions, (session) => ({
    ...session,
    specimenId: specimenIds.has(session.specimenId) ? session.specimenId : null,
    snapshot: undefined,
    results: unpackCandidates(session.snapshot),
  }));
  yield ']}';
}
