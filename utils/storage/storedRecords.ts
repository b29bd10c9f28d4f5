import { z } from 'zod/v3';

import type { Session } from '@/types/session';
import type { Settings } from '@/types/settings';
import type { Specimen, SpecimenDraft } from '@/types/specimen';

import {
  factsShape,
  notationShape,
  sessionHeadShape,
  settingsShape,
  specimenShape,
} from './schemas';

export interface StoredRecords {
  settings: Settings;
  /** The last place given in the sequence of catalog numbers. */
  catalog: number;
  specimens: Specimen;
  sessions: Session;
  draft: SpecimenDraft;
}

export type RecordKind = keyof StoredRecords;

const session = sessionHeadShape.extend({
  snapshot: z.string(),
  topTitle: z.string().nullable(),
  topMatchPct: z.number().nullable(),
});

const dimension = z.object({ text: z.string(), exactMm: z.number().nullable() });

const form = factsShape.extend({
  carat: z.string(),
  lengthMm: dimension,
  widthMm: dimension,
  depthMm: dimension,
});

const SCHEMAS: { [K in RecordKind]: z.ZodType<StoredRecords[K], z.ZodTypeDef, unknown> } = {
  settings: settingsShape,
  catalog: z.number().int().nonnegative(),
  specimens: specimenShape,
  sessions: session,
  draft: z.object({ form, initial: form, notation: notationShape, session: session.nullable() }),
};

export function checkRecord<K extends RecordKind>(
  kind: K,
  value: unknown,
): StoredRecords[K] | undefined {
  return SCHEMAS[kind].safeParse(value).data;
}
