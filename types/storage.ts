import { z } from 'zod/v3';

import { moment, record } from './fields';

/** What the app remembers about exports. */
export const backupSchema = record({
  /** `to` is all that is known of where it went: the share sheet does not report a cancel. */
  lastExport: record({ at: moment, to: z.enum(['sheet', 'folder']).nullable() })
    .nullable()
    .default(null),
  /** The last export's photos are still to be saved. */
  arePhotosDue: z.boolean().default(false),
  reminderDismissedAt: moment.nullable().default(null),
});

export type Backup = z.infer<typeof backupSchema>;

/** Far above any catalog, and far below where adding one stops changing a number. */
export const placeSchema = z.number().int().nonnegative().max(1e12);

/** Consecutive catalog numbers of one series: JM-598 to JM-600. */
export const numberRangeSchema = z.object({
  prefix: z.string(),
  from: placeSchema,
  to: placeSchema,
});

export type NumberRange = z.infer<typeof numberRangeSchema>;

/** How many stored values are in each state that the user must be told about. */
export interface StorageFaults {
  unread: number;
  newer: number;
  setAside: number;
}

/** A specimen or a session. */
export interface DatedRecord {
  id: string;
  createdAt: string;
  updatedAt: string;
}
