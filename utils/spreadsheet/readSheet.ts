import type { Notation } from '@/types/settings';
import type { Specimen } from '@/types/specimen';

import type { Column } from './columns';
import { guessFields } from './guessFields';
import { parseTable } from './parseTable';
import { planImport } from './planImport';
import type { RefusedRow } from './planImport';
import { rowReader } from './readRow';
import { settleColumns } from './settleColumns';

export interface Sheet {
  /** Each with its field, and with what would have to be asked about it. */
  columns: Column[];
  specimens: Specimen[];
  refused: RefusedRow[];
}

/**
 * The specimens that a CSV or TSV text gives with the guessed columns, as an empty collection would
 * take them at `now`. A cell whose reading would have to be asked stays in the notes. Throws a
 * `SheetRefusal`.
 */
export function readSheet(
  text: string,
  notation: Notation,
  now: string = '2000-01-01T00:00:00.000Z',
): Sheet {
  const table = parseTable(text);
  const columns = settleColumns(table, guessFields(table), notation);
  const rows = table.rows.map(rowReader(columns));
  const { added, refused } = planImport(
    rows,
    columns,
    { specimens: [], retired: [] },
    { known: 'skip', now },
  );
  return { columns, specimens: added, refused };
}
