import { z } from 'zod/v3';

import { moment } from '@/types/fields';
import type { OnProgress } from '@/types/progress';
import type { ReadableFile } from '@/types/services';
import type { Session } from '@/types/session';
import { settingsSchema } from '@/types/settings';
import type { Notation, Settings } from '@/types/settings';
import type { Specimen } from '@/types/specimen';
import { lastNumberSchema, numberRangeSchema } from '@/types/storage';
import type { NumberRange } from '@/types/storage';
import type { PagedKind } from '@/utils/storage/pageSizes';
import { checkRecord } from '@/utils/storage/storedRecords';
import type { StoredRecords } from '@/utils/storage/storedRecords';

import { checkExported, nameExported } from './checkExported';
import { exportEntries } from './exportEntries';
import { FileRefusal } from './RestoreRefusal';
import { APP_SCHEMA } from './writeExport';

export interface ExportContents {
  exportedAt: string | null;
  settings: Settings | null;
  retiredNumbers: NumberRange[];
  specimens: Specimen[];
  sessions: Session[];
  /** Each record that cannot be restored, with what is wrong. */
  rejected: string[];
}

export const NO_CONTENTS: ExportContents = {
  exportedAt: null,
  settings: null,
  retiredNumbers: [],
  specimens: [],
  sessions: [],
  rejected: [],
};

/** Reading stops once the bad records outnumber the sound ones by this many. */
const MAX_SURPLUS_OF_BAD = 1000;

const headSchema = z.object({
  appSchema: z.literal(APP_SCHEMA).or(z.literal(String(APP_SCHEMA))),
  exportedAt: moment.nullable().catch(null),
  settings: settingsSchema.strip().nullable().catch(null),
  lastCatalogNumber: lastNumberSchema.catch([]),
  retiredNumbers: z.array(numberRangeSchema).nullable().catch(null),
  specimens: z.array(z.never()),
  sessions: z.array(z.never()),
});

/** Reads an export file, or throws a `FileRefusal`. The notation only words the messages. */
export async function readExport(
  file: ReadableFile,
  notation: Notation,
  onProgress?: OnProgress,
): Promise<ExportContents> {
  const fields = new Map<string, unknown>();
  const sound: { [K in PagedKind]: Map<string, StoredRecords[K]> } = {
    specimens: new Map(),
    sessions: new Map(),
  };
  const places = { specimens: 0, sessions: 0 };
  const rejected: string[] = [];

  function take<K extends PagedKind>(kind: K, entry: { value: unknown; length: number }): void {
    places[kind] += 1;
    const read = checkExported(kind, entry, notation);
    if (typeof read !== 'string' && !sound[kind].has(read.id)) {
      sound[kind].set(read.id, read);
      return;
    }
    const problem = typeof read === 'string' ? read : 'An earlier record has the same id';
    rejected.push(`${nameExported(kind, places[kind], entry.value)}: ${problem}.`);
    if (rejected.length > sound.specimens.size + sound.sessions.size + MAX_SURPLUS_OF_BAD) {
      throw new FileRefusal('unsound');
    }
  }

  for await (const entry of exportEntries(file, onProgress)) {
    if (entry.list) take(entry.list, entry);
    else if (entry.field === 'appSchema' && Number(entry.value) > APP_SCHEMA) {
      throw new FileRefusal('newer');
    } else fields.set(entry.field, entry.value);
  }

  const head = headSchema.safeParse(Object.fromEntries(fields)).data;
  if (!head) throw new FileRefusal('foreign');
  return {
    exportedAt: head.exportedAt,
    settings: head.settings,
    retiredNumbers: head.retiredNumbers ?? head.lastCatalogNumber,
    specimens: [...sound.specimens.values()],
    sessions: [...sound.sessions.values()],
    rejected,
  };
}

/** Reads only as far as the export's date, which the app writes first. */
export async function readExportedAt(file: ReadableFile): Promise<string | null> {
  for await (const entry of exportEntries(file)) {
    if (!entry.list && entry.field === 'exportedAt') {
      return headSchema.shape.exportedAt.parse(entry.value);
    }
  }
  return null;
}

/** Reads the app's own copy as it would a stored page: by the schema alone, and as far as it goes. */
export async function readSafetyCopy(file: ReadableFile): Promise<ExportContents> {
  const contents: ExportContents = { ...NO_CONTENTS, specimens: [] };
  try {
    for await (const entry of exportEntries(file)) {
      const specimen = entry.list === 'specimens' && checkRecord(entry.list, entry.value);
      if (specimen) contents.specimens.push(specimen);
      else if (!entry.list && entry.field === 'retiredNumbers') {
        contents.retiredNumbers = headSchema.shape.retiredNumbers.parse(entry.value) ?? [];
      }
    }
  } catch (error) {
    if (!(error instanceof FileRefusal)) throw error;
  }
  return contents;
}
