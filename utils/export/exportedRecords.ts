import { z } from 'zod/v3';

import { MAX_RESULTS } from '@/constants/limits';
import { PHOTO_FOLDER } from '@/constants/photos';
import { sessionSchema } from '@/types/session';
import type { Candidate, Session } from '@/types/session';
import { specimenSchema } from '@/types/specimen';
import type { Specimen } from '@/types/specimen';
import { mineralNameOf } from '@/utils/library/titles';
import { describeResult } from '@/utils/matching/candidates';
import { sessionOutcome } from '@/utils/sessions/sessionOfRun';
import { packCandidates, unpackCandidates } from '@/utils/sessions/snapshot';
import { parseJson } from '@/utils/storage/jsonText';

import { createResultsPacker, isDescribed, isResult } from './resultRows';
import type { ExportedResult } from './resultRows';

/** The records' own schemas, widened to what the base `appSchema: 1` format allows. */

/** The base format gives a photo as a file URI. Only its name in the photos folder is used. */
const ABOVE_PHOTO_FOLDER = new RegExp(`^file://.*/(?=${PHOTO_FOLDER}/[^/]+$)`);

/** Its photo entries are as the file has them, and are not yet known to be safe paths. */
export const exportedSpecimen = specimenSchema
  .extend({ photos: z.array(z.string()) })
  .transform((each): Specimen =>
    Object.assign(each, {
      catalogNumber: each.catalogNumber.trim(),
      mineralName: each.mineralName ?? (each.mineralId && mineralNameOf(each.mineralId)),
      photos: each.photos.map((entry) => entry.replace(ABOVE_PHOTO_FOLDER, '')),
    }),
  );

/** Results that were checked and packed straight from their text. */
class PackedResults {
  constructor(readonly snapshot: string) {}
}

const RESULTS_FIELD = ',"results":';

/** Makes a `parseJson` for a file's records that is quicker on sessions as the app writes them. */
export function createRecordParser(): (text: string) => unknown {
  const pack = createResultsPacker();
  return (text) => {
    const at = text.endsWith('}]}') ? text.indexOf(RESULTS_FIELD) : -1;
    const snapshot = at > 1 && pack(text.slice(at + RESULTS_FIELD.length, -1));
    const fields = snapshot && parseJson(`${text.slice(0, at)}}`);
    return fields
      ? Object.assign(fields, { results: new PackedResults(snapshot) })
      : parseJson(text);
  };
}

const lowerCased = (value: unknown): unknown =>
  typeof value === 'string' ? value.toLowerCase() : value;

export const exportedSession = sessionSchema
  .omit({ snapshot: true })
  .partial({ updatedAt: true, topTitle: true, topMatchPct: true })
  .extend({
    // The base format allows any color, and one that the app lacks should not cost the session.
    color: z.preprocess(lowerCased, sessionSchema.shape.color.catch(null)),
    results: z.custom<PackedResults | ExportedResult[]>(
      (rows) =>
        rows instanceof PackedResults ||
        (Array.isArray(rows) && rows.length <= MAX_RESULTS && rows.every(isResult)),
    ),
  })
  .transform(({ results, ...head }): Session => {
    const describe = (each: ExportedResult): Candidate =>
      isDescribed(each) ? each : { ...describeResult(each, head.color), ...each };
    const snapshot =
      results instanceof PackedResults ? results.snapshot : packCandidates(results.map(describe));
    const { topTitle = null, topMatchPct = null } =
      head.topTitle === undefined
        ? sessionOutcome(unpackCandidates(snapshot), head.topMineralId)
        : head;
    const updatedAt = head.updatedAt ?? head.createdAt;
    return Object.assign(head, { updatedAt, snapshot, topTitle, topMatchPct });
  });
