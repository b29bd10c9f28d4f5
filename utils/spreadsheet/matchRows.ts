import type { Specimen } from '@/types/specimen';
import { catalogKey } from '@/utils/collection/catalogNumbers';
import type { SpecimenSeed } from '@/utils/collection/specimenForm';
import { groupBy } from '@/utils/text/groupBy';
import { hashText } from '@/utils/text/hashText';

import type { SheetRow } from './readRow';
import { SPECIMEN_COLUMNS } from './writeSheet';

export interface MatchedRow {
  row: SheetRow;
  /** The specimen that the row stands for, if the collection has it. */
  stored: Specimen | null;
  /** The id that it gets if it is new. */
  id: string;
}

/** An id made from the cells lets a row with no number be known again, whatever was edited since. */
function withIds(rows: readonly SheetRow[]): MatchedRow[] {
  const repeats = new Map<string, number>();
  return rows.map((row) => {
    const text = row.cells.filter(Boolean).join('\t');
    const key = `${hashText(text).toString(36)}-${hashText(text, 0x5bd1e995).toString(36)}`;
    const repeat = (repeats.get(key) ?? 0) + 1;
    repeats.set(key, repeat);
    return { row, stored: null, id: `row-${key}-${repeat}` };
  });
}

const numberOf = ({ catalogNumber }: SpecimenSeed): string => catalogKey(catalogNumber);

const contentOf = (specimen: SpecimenSeed): string =>
  SPECIMEN_COLUMNS.slice(1)
    .map(({ textOf }) => textOf(specimen, 'dot'))
    .join('\t');

/** What a row and its specimen have in common, the surest first. An empty key matches nothing. */
const KEYS: [ofRow: (matched: MatchedRow) => string, ofStored: (stored: Specimen) => string][] = [
  // Of a row and its copy under a new number, the original is the one that kept the number.
  [
    ({ row: { specimen } }) => specimen.id && `${specimen.id} ${numberOf(specimen)}`,
    (stored) => `${stored.id} ${numberOf(stored)}`,
  ],
  [({ row }) => row.specimen.id, ({ id }) => id],
  [({ id }) => id, ({ id }) => id],
  [({ row }) => numberOf(row.specimen), numberOf],
  [({ row: { specimen } }) => (specimen.catalogNumber ? '' : contentOf(specimen)), contentOf],
];

/** Pairs rows with the specimens that they stand for, each specimen at most once. */
export function matchRows(rows: readonly SheetRow[], specimens: readonly Specimen[]): MatchedRow[] {
  const matched = withIds(rows);
  const free = new Set(specimens);
  for (const [ofRow, ofStored] of KEYS) {
    if (free.size === 0) break;
    let byKey: Map<string, Specimen[]> | undefined;
    for (const each of matched) {
      const key = each.stored ? '' : ofRow(each);
      if (!key) continue;
      byKey ??= groupBy([...free], (stored) => [ofStored(stored)]);
      each.stored = byKey.get(key)?.pop() ?? null;
      if (each.stored) free.delete(each.stored);
    }
  }

  const ids = new Set(specimens.map(({ id }) => id));
  for (const each of matched) {
    while (!each.stored && ids.has(each.id)) each.id += 'b';
  }
  return matched;
}
