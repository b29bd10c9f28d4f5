import { z } from 'zod/v3';

import { MAX_RESULTS, TEXT_LIMITS } from '@/constants/limits';
import { PHOTO_FOLDER } from '@/constants/photos';
import { moment, shortName } from '@/types/fields';
import { sessionSchema } from '@/types/session';
import type { Session } from '@/types/session';
import { settingsSchema } from '@/types/settings';
import type { Settings } from '@/types/settings';
import { specimenSchema } from '@/types/specimen';
import type { Specimen } from '@/types/specimen';
import { mineralNameOf } from '@/utils/library/titles';
import { describeResult } from '@/utils/matching/candidates';
import { sessionOutcome } from '@/utils/sessions/sessionOfRun';

import { RestoreRefusal } from './RestoreRefusal';
import { APP_SCHEMA } from './writeExport';

export interface ExportContents {
  exportedAt: string | null;
  settings: Settings | null;
  lastCatalogNumber: number;
  /** Their photo entries are as the file has them, and are not yet known to be safe paths. */
  specimens: Specimen[];
  sessions: Session[];
  /** What is wrong with each record that cannot be restored. */
  rejected: string[];
}

/** The base format gives a photo as a file URI. Only its name in the photos folder is used. */
const ABOVE_PHOTO_FOLDER = new RegExp(`^file://.*/(?=${PHOTO_FOLDER}/[^/]+$)`);

const specimen = specimenSchema
  .extend({
    catalogNumber: z.string().trim().max(TEXT_LIMITS.catalogNumber).default(''),
    name: z.string().max(TEXT_LIMITS.name),
    storagePlace: z.string().max(TEXT_LIMITS.storagePlace).default(''),
    originNotes: z.string().max(TEXT_LIMITS.originNotes),
    notes: z.string().max(TEXT_LIMITS.notes),
    photos: z.array(z.string().transform((entry) => entry.replace(ABOVE_PHOTO_FOLDER, ''))),
  })
  .transform((each): Specimen => ({
    ...each,
    mineralName: each.mineralName ?? (each.mineralId && mineralNameOf(each.mineralId)),
  }));

const figure = z.number().finite();

const result = z.object({
  mineralId: shortName,
  matchPct: z.number().int().min(0).max(100),
  riDistance: figure,
  name: shortName.optional(),
  variety: shortName.nullable().optional(),
  kind: z.enum(['synthetic', 'imitation', 'assembled']).nullable().optional(),
  figures: z.object({ riMin: figure, riMax: figure, sgMin: figure, sgMax: figure }).nullish(),
});

const lowerCased = (value: unknown): unknown =>
  typeof value === 'string' ? value.toLowerCase() : value;

const session = sessionSchema
  .omit({ snapshot: true, topTitle: true, topMatchPct: true })
  .extend({
    updatedAt: moment.optional(),
    // The base format allows any color, and one that the app lacks should not cost the session.
    color: z.preprocess(lowerCased, sessionSchema.shape.color.catch(null)),
    widenings: sessionSchema.shape.widenings.default(0),
    results: z.array(result).max(MAX_RESULTS),
  })
  .transform(({ results, ...head }): Session => {
    const candidates = results.map((each) => ({ ...describeResult(each, head.color), ...each }));
    const updatedAt = head.updatedAt ?? head.createdAt;
    return { ...head, updatedAt, ...sessionOutcome(candidates, head.topMineralId) };
  });

/** Far above any catalog, and far below where adding one stops changing a number. */
const MAX_SEQUENCE = 1e12;

const file = z.object({
  appSchema: z.literal(APP_SCHEMA),
  exportedAt: moment.nullable().catch(null),
  settings: settingsSchema.nullable().catch(null),
  lastCatalogNumber: z.number().int().nonnegative().max(MAX_SEQUENCE).catch(0),
  specimens: z.array(z.unknown()),
  sessions: z.array(z.unknown()),
});

function parseJson(text: string): unknown {
  if (!text) throw new RestoreRefusal('This file is empty.');
  try {
    return JSON.parse(text);
  } catch {
    throw new RestoreRefusal(
      text.startsWith('{')
        ? 'This file is cut off or damaged: its JSON is incomplete.'
        : 'This file is not a Loupebook export: it is not JSON in UTF-8.',
    );
  }
}

/** Reads an export file, or throws a `RestoreRefusal` that names what is wrong with it. */
export function readExport(text: string): ExportContents {
  const json = parseJson(text.trim());
  const { appSchema } = Object(json) as { appSchema?: unknown };
  if (typeof appSchema === 'number' && appSchema > APP_SCHEMA) {
    throw new RestoreRefusal(
      'This export is from a newer version of Loupebook. Update the app first.',
    );
  }
  const { data } = file.safeParse(json);
  if (!data) throw new RestoreRefusal('This file is not a Loupebook export.');

  const rejected: string[] = [];
  const readAll = <T>(
    noun: string,
    schema: z.ZodType<T, z.ZodTypeDef, unknown>,
    values: unknown[],
  ): T[] =>
    values.flatMap((value, index) => {
      const read = schema.safeParse(value);
      if (read.success) return [read.data];
      const [{ path, message }] = read.error.issues;
      rejected.push(`${noun} ${index + 1}, ${path.join(' ') || 'record'}: ${message}`);
      return [];
    });

  const specimens = readAll('specimen', specimen, data.specimens);
  return { ...data, specimens, sessions: readAll('session', session, data.sessions), rejected };
}
