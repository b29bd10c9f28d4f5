import type { Specimen } from '@/types/specimen';
import { readDate } from '@/utils/collection/readDate';

import type { Column } from './columns';
import type { Table } from './parseTable';

/**
 * Settles the dates of an export that a spreadsheet program has respelled: their order is the one
 * in which they still are the dates that the specimens have.
 */
export function withKnownDateOrder(
  columns: Column[],
  { rows }: Table,
  specimenOf: (id: string) => Specimen | undefined,
): Column[] {
  const idAt = columns.findIndex(({ field }) => field === 'id');
  return columns.map((column, at) => {
    if (idAt < 0 || !column.open.order) return column;
    const unclear = rows.filter(
      ({ cells }) => readDate(cells[at] ?? '', null).kind === 'ambiguous',
    );
    const orders = (['dayFirst', 'monthFirst'] as const).filter((order) =>
      unclear.some(({ cells }) => {
        const read = readDate(cells[at], order);
        return read.kind === 'read' && read.date === specimenOf(cells[idAt])?.acquiredOn;
      }),
    );
    return orders.length === 1 ? { ...column, order: orders[0], open: {} } : column;
  });
}
