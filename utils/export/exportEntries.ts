import { MAX_RESTORE_MB } from '@/constants/files';
import type { OnProgress } from '@/types/progress';
import type { ReadableFile } from '@/types/services';
import { createPacer } from '@/utils/storage/pacing';
import type { PagedKind } from '@/utils/storage/pageSizes';

import { createRecordParser } from './exportedRecords';
import { JsonReader } from './JsonReader';
import { FileRefusal } from './RestoreRefusal';

/** In characters: for one record, and for all that a file holds besides its records. */
const MAX_VALUE_LENGTH = 2_000_000;
const MAX_FIELDS = 100;

/** One record of a list, or one of the file's own fields. A list's field comes with an empty list. */
export type ExportEntry =
  | { list: PagedKind; value: unknown; length: number }
  | { list: null; field: string; value: unknown };

const isList = (field: string): field is PagedKind => field === 'specimens' || field === 'sessions';

/** Reads an export in the order of its text. Throws a `FileRefusal` as soon as it cannot be one. */
export async function* exportEntries(
  file: ReadableFile,
  onProgress?: OnProgress,
): AsyncGenerator<ExportEntry> {
  const total = await file.size();
  if (total > MAX_RESTORE_MB * 1e6) throw new FileRefusal('tooLarge');
  const chunks = file.chunks();
  const json = new JsonReader(chunks, createRecordParser());
  const pace = createPacer();
  let room = MAX_VALUE_LENGTH;
  let fieldCount = 0;
  let done = 0;

  try {
    if (!(await json.skip('{'))) {
      const first = await json.peek();
      throw new FileRefusal(first ? (first === '[' ? 'foreign' : 'notJson') : 'empty');
    }
    if (await json.skip('}')) throw new FileRefusal('foreign');
    // UTF-16 without its mark.
    if (await json.skip('\0')) throw new FileRefusal('notUtf8');
    do {
      fieldCount += 1;
      if (fieldCount > MAX_FIELDS) throw new FileRefusal('foreign');
      const { value: field } = await json.value(room, 'foreign');
      await json.expect(':');
      if (typeof field !== 'string') throw new FileRefusal('notJson');

      if (isList(field) && (await json.skip('['))) {
        yield { list: null, field, value: [] };
        if (await json.skip(']')) continue;
        do {
          yield { list: field, ...(await json.value(MAX_VALUE_LENGTH, 'hugeRecord')) };
          if (done === json.bytesRead) continue;
          done = json.bytesRead;
          onProgress?.({ done, total, isPercent: true });
          await pace();
        } while (await json.skip(','));
        await json.expect(']');
      } else {
        const { value, length } = await json.value(room, 'foreign');
        room -= length;
        yield { list: null, field, value };
      }
    } while (await json.skip(','));
    await json.expect('}');
    await json.expect('');
  } finally {
    await chunks.return?.();
  }
}
