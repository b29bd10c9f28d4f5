import type { Session } from '@/types/session';
import type { Settings } from '@/types/settings';
import type { Specimen } from '@/types/specimen';
import { unpackCandidates } from '@/utils/sessions/snapshot';

export const APP_SCHEMA = 1;

export const EXPORT_PREFIX = 'loupebook-export-';

/** All that an export holds. */
export interface Logbook {
  settings: Settings;
  lastCatalogNumber: number;
  specimens: readonly Specimen[];
  sessions: readonly Session[];
}

export function writeExport(logbook: Logbook, exportedAt: string): string {
  const specimenIds = new Set<string | null>(logbook.specimens.map(({ id }) => id));
  // Each session is unpacked as it is written, so that they are never all unpacked at once.
  const sessions = logbook.sessions.map(({ snapshot, topTitle, topMatchPct, ...head }) => ({
    toJSON: () => ({
      ...head,
      specimenId: specimenIds.has(head.specimenId) ? head.specimenId : null,
      results: unpackCandidates(snapshot),
    }),
  }));
  return JSON.stringify({ exportedAt, appSchema: APP_SCHEMA, ...logbook, sessions });
}
