import { CHUNK_BYTES } from '@/constants/files';
import type { OnProgress } from '@/types/progress';
import type { Session } from '@/types/session';
import type { Settings } from '@/types/settings';
import type { Specimen } from '@/types/specimen';
import type { NumberRange } from '@/types/storage';
import { createPacer } from '@/utils/storage/pacing';

import { createResultsWriter } from './resultRows';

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

/** An object's JSON without its closing brace. */
const leftOpen = (fields: object): string => JSON.stringify(fields).slice(0, -1);

/** The export's JSON, a piece at a time. Each record has a line of its own. */
export async function* writeExport(
  { specimens, sessions, ...head }: Logbook,
  exportedAt: string,
  onProgress?: OnProgress,
): AsyncGenerator<string> {
  const specimenIds = new Set<string | null>(specimens.map(({ id }) => id));
  const total = specimens.length + sessions.length;
  const pace = createPacer();
  const writeResults = createResultsWriter();
  let done = 0;

  function writeSession(session: Session): string {
    const specimenId = specimenIds.has(session.specimenId) ? session.specimenId : null;
    const fields = { ...session, specimenId, snapshot: undefined };
    return `${leftOpen(fields)},"results":${writeResults(session.snapshot)}}`;
  }

  async function* writeList<T>(
    records: readonly T[],
    write: (record: T) => string,
  ): AsyncGenerator<string> {
    let text = '';
    for (const [index, record] of records.entries()) {
      text += (index > 0 ? ',\n' : '\n') + write(record);
      done += 1;
      if (text.length < CHUNK_BYTES) continue;
      yield text;
      text = '';
      onProgress?.({ done, total, isPercent: true });
      await pace();
    }
    yield text;
  }

  yield `${leftOpen({ exportedAt, appSchema: APP_SCHEMA, ...head })},"specimens":[`;
  yield* writeList(specimens, (specimen) => JSON.stringify(specimen));
  yield '],"sessions":[';
  yield* writeList(sessions, writeSession);
  yield ']}';
}
