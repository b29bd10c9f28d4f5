import type { z } from 'zod/v3';

import { sessionSchema } from '@/types/session';
import type { Session } from '@/types/session';
import { settingsSchema } from '@/types/settings';
import type { Settings } from '@/types/settings';
import { draftSchema, specimenSchema } from '@/types/specimen';
import type { Specimen, SpecimenDraft } from '@/types/specimen';
import { backupSchema, catalogSchema, pageHintsSchema } from '@/types/storage';
import type { Backup, Catalog, PageHints } from '@/types/storage';

export interface StoredRecords {
  settings: Settings;
  backup: Backup;
  catalog: Catalog;
  hints: PageHints;
  specimens: Specimen;
  sessions: Session;
  draft: SpecimenDraft;
}

export type RecordKind = keyof StoredRecords;

const SCHEMAS: { [K in RecordKind]: z.ZodType<StoredRecords[K], z.ZodTypeDef, unknown> } = {
  settings: settingsSchema,
  backup: backupSchema,
  catalog: catalogSchema,
  hints: pageHintsSchema,
  specimens: specimenSchema,
  sessions: sessionSchema,
  draft: draftSchema,
};

export function checkRecord<K extends RecordKind>(
  kind: K,
  value: unknown,
): StoredRecords[K] | undefined {
  return SCHEMAS[kind].safeParse(value).data;
}
