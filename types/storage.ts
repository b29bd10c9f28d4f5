import { z } from 'zod/v3';

import { moment, record } from './fields';

/** What the app remembers about exports, and about the notices that wait to be dismissed. */
export const backupSchema = record({
  /** `to` is all that is known of where it went: the share sheet does not report a cancel. */
  lastExport: record({ at: moment, to: z.enum(['sheet', 'folder']).nullable() })
    .nullable()
    .default(null),
  /** The last export's photos are still to be saved. */
  arePhotosDue: z.boolean().default(false),
  reminderDismissedAt: moment.nullable().default(null),
  /** Something was set aside, and the user has not dismissed the notice. */
  isDamageNew: z.boolean().default(false),
  /** The `lossMark` of the last loss whose notice was dismissed. */
  dismissedLoss: z.string().nullable().default(null),
});

export type Backup = z.infer<typeof backupSchema>;

/** Far above any catalog, and far below where adding one stops changing a number. */
const placeSchema = z.number().int().nonnegative().max(1e12);

/** Consecutive catalog numbers of one series: JM-598 to JM-600. */
export const numberRangeSchema = z.object({
  prefix: z.string(),
  from: placeSchema,
  to: placeSchema,
});

export type NumberRange = z.infer<typeof numberRangeSchema>;

/** Version 1.0 kept only the last plain number that it gave, and never gave a lower one again. */
export const lastNumberSchema = placeSchema.transform((to): NumberRange[] =>
  to > 0 ? [{ prefix: '', from: 1, to }] : [],
);

export const catalogSchema = z.union([
  record({
    retired: z.array(numberRangeSchema),
    /** The current series so far, for a launch that cannot read every specimen. */
    given: z.array(numberRangeSchema),
  }),
  lastNumberSchema.transform((retired) => ({ retired, given: retired })),
]);

export type Catalog = z.infer<typeof catalogSchema>;

const pageHintSchema = z.object({
  pageCount: z.number().int().max(100_000),
  newestPages: z.array(z.number()),
});

/** Where to look first at launch, and how far at least. A hint may be wrong or missing. */
export const pageHintsSchema = z.object({ specimens: pageHintSchema, sessions: pageHintSchema });

export type PageHint = z.infer<typeof pageHintSchema>;

export type PageHints = z.infer<typeof pageHintsSchema>;

/** What the files show that the storage has lost. */
export interface Losses {
  /** Specimens that can be recovered. */
  missing: number;
  /** Photos that were found beside an empty collection. */
  strayPhotos: number;
  /** Tells one loss from another. Null when there is none. */
  lossMark: string | null;
}

/** How many stored values are in each state that the user must be told about. */
export interface StorageFaults {
  unread: number;
  /** Retry cannot read some of the unread ones. */
  needsRestart: boolean;
  newer: number;
  setAside: number;
}

/** A specimen or a session. */
export interface DatedRecord {
  id: string;
  createdAt: string;
  updatedAt: string;
}
