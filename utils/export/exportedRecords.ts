import { z } from 'zod/v3';

import { MAX_MINERAL_NAME, MAX_RESULTS } from '@/constants/limits';
import { PHOTO_FOLDER } from '@/constants/photos';
import { sessionSchema } from '@/types/session';
import type { Candidate, ResultItem, Session } from '@/types/session';
import { specimenSchema } from '@/types/specimen';
import type { Specimen } from '@/types/specimen';
import { mineralNameOf } from '@/utils/library/titles';
import { describeResult } from '@/utils/matching/candidates';
import { sessionOutcome } from '@/utils/sessions/sessionOfRun';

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

type ExportedResult = ResultItem & Partial<Candidate>;

const KINDS: readonly unknown[] = ['synthetic', 'imitation', 'assembled'];

const isName = (value: unknown): boolean =>
  typeof value === 'string' && value.length > 0 && value.length <= MAX_MINERAL_NAME;

/** Not a zod object, which takes seconds over the quarter of a million rows of a large export. */
function isResult(value: unknown): value is ExportedResult {
  const { mineralId, matchPct, riDistance, name, variety, kind, figures } = Object(value);
  return (
    isName(mineralId) &&
    Number.isInteger(matchPct) &&
    matchPct >= 0 &&
    matchPct <= 100 &&
    Number.isFinite(riDistance) &&
    (name === undefined || isName(name)) &&
    (variety == null || isName(variety)) &&
    (kind == null || KINDS.includes(kind)) &&
    (figures == null ||
      [figures.riMin, figures.riMax, figures.sgMin, figures.sgMax].every(Number.isFinite))
  );
}

const isDescribed = (result: ExportedResult): result is Candidate =>
  'name' in result && 'variety' in result && 'kind' in result && 'figures' in result;

const lowerCased = (value: unknown): unknown =>
  typeof value === 'string' ? value.toLowerCase() : value;

export const exportedSession = sessionSchema
  .omit({ snapshot: true })
  .partial({ updatedAt: true, topTitle: true, topMatchPct: true })
  .extend({
    // The base format allows any color, and one that the app lacks should not cost the session.
    color: z.preprocess(lowerCased, sessionSchema.shape.color.catch(null)),
    results: z.custom<ExportedResult[]>(
      (rows) => Array.isArray(rows) && rows.length <= MAX_RESULTS && rows.every(isResult),
    ),
  })
  .transform(({ results, ...head }): Session => {
    const candidates = results.map((each) =>
      isDescribed(each) ? each : { ...describeResult(each, head.color), ...each },
    );
    const outcome = sessionOutcome(candidates, head.topMineralId);
    return Object.assign(head, {
      updatedAt: head.updatedAt ?? head.createdAt,
      snapshot: outcome.snapshot,
      topTitle: head.topTitle === undefined ? outcome.topTitle : head.topTitle,
      topMatchPct: head.topMatchPct === undefined ? outcome.topMatchPct : head.topMatchPct,
    });
  });
