import type { Specimen } from '@/types/specimen';
import type { ImportChange, KnownChoice, SpecimenUpdate } from '@/types/spreadsheet';
import type { NumberRange } from '@/types/storage';
import { catalogKey, continueSeries } from '@/utils/collection/catalogNumbers';
import { specimenProblems } from '@/utils/collection/specimenRules';
import { groupBy } from '@/utils/text/groupBy';

import { applyRow } from './applyRow';
import type { Column } from './columns';
import { matchRows } from './matchRows';
import type { MatchedRow } from './matchRows';
import { noteLine } from './readRow';
import type { NotedCell, SheetRow } from './readRow';

export interface Collection {
  specimens: readonly Specimen[];
  retired: readonly NumberRange[];
}

export interface RefusedRow {
  number: number;
  reason: string;
}

export interface ImportPlan extends ImportChange {
  /** The rows that differ from their specimens, whether or not those are to be updated. */
  differing: SpecimenUpdate[];
  /** Some of those share only a number with their specimen, and may be other stones. */
  mayBeOthers: boolean;
  unchangedCount: number;
  /** How many new rows have a number that is already taken, and so get another. */
  renumberedCount: number;
  /** The cells that this import adds to notes. */
  noted: NotedCell[];
  refused: RefusedRow[];
}

interface RowUpdate extends SpecimenUpdate {
  row: SheetRow;
}

const numberOf = ({ catalogNumber }: { catalogNumber: string }): string =>
  catalogKey(catalogNumber);

function problemOf(specimen: Parameters<typeof specimenProblems>[0]): string | undefined {
  const { notes, ...others } = specimenProblems(specimen);
  return notes ? `Its notes are too long. ${notes}` : Object.values(others)[0];
}

/** The updates that would give a specimen another's number. Two may swap theirs. */
function clashing(updates: readonly RowUpdate[], specimens: readonly Specimen[]): RowUpdate[] {
  const moved = updates.filter(({ before, after }) => before.catalogNumber !== after.catalogNumber);
  if (moved.length === 0) return [];
  const afterOf = new Map(moved.map(({ before, after }) => [before, after]));
  const holders = groupBy(specimens, (each) => [numberOf(afterOf.get(each) ?? each)]);
  const wanting = groupBy(moved, ({ after }) => [numberOf(after)]);
  const clashes = new Set(moved.filter(({ after }) => holders.get(numberOf(after))?.length !== 1));
  // A specimen that keeps its number after all blocks the one that wanted it.
  for (const { before } of clashes)
    wanting.get(numberOf(before))?.forEach((each) => clashes.add(each));
  return [...clashes];
}

/** What importing the rows would do to the collection. It changes nothing itself. */
export function planImport(
  rows: readonly SheetRow[],
  columns: readonly Column[],
  { specimens, retired }: Collection,
  { known, now }: { known: KnownChoice; now: string },
): ImportPlan {
  const refused: RefusedRow[] = [];
  const fresh: MatchedRow[] = [];
  const edits = new Set<RowUpdate>();
  let unchangedCount = 0;
  let mayBeOthers = false;
  for (const matched of matchRows(rows, specimens)) {
    const { row, stored } = matched;
    const after = stored && applyRow(stored, row, columns);
    const reason = after && after !== stored && problemOf(after);
    if (!stored || !after) fresh.push(matched);
    else if (after === stored) unchangedCount += 1;
    else if (reason) refused.push({ number: row.number, reason });
    else {
      edits.add({ row, before: stored, after: { ...after, updatedAt: now } });
      const mayBeOther = stored.id !== matched.id && stored.id !== row.specimen.id;
      mayBeOthers ||= mayBeOther;
      if (mayBeOther && known === 'add') fresh.push(matched);
    }
  }
  for (const edit of clashing([...edits], specimens)) {
    edits.delete(edit);
    refused.push({
      number: edit.row.number,
      reason: `The number ${edit.after.catalogNumber} is already used`,
    });
  }

  const updated = known === 'update' ? [...edits] : [];
  const afterOf = new Map(updated.map(({ before, after }) => [before, after]));
  const standing = specimens.map((each) => afterOf.get(each) ?? each);
  const taken = new Set(fresh.length > 0 ? standing.map(numberOf) : []);
  const header = columns.find(({ field }) => field === 'catalogNumber')?.header ?? '';
  const noted: NotedCell[] = [];
  const added: Specimen[] = [];
  let renumberedCount = 0;
  const start = Date.parse(now) - fresh.length;

  fresh.forEach(({ row, id }, at) => {
    // A millisecond apart, so that the last row is the newest.
    const createdAt = new Date(start + at + 1).toISOString();
    const specimen = { ...row.specimen, id, createdAt, updatedAt: now };
    const key = numberOf(specimen);
    const isTaken = key !== '' && taken.has(key);
    if (isTaken)
      specimen.notes =
        `${specimen.notes}\n${noteLine({ header, text: specimen.catalogNumber })}`.trim();
    if (isTaken || !key) specimen.catalogNumber = '';

    const reason = problemOf(specimen);
    if (reason) return void refused.push({ number: row.number, reason });
    taken.add(key);
    added.push(specimen);
    renumberedCount += Number(isTaken);
    noted.push(...row.noted);
  });
  for (const { row, before, after } of updated) {
    const isAdded = (line: string): boolean =>
      after.notes.includes(line) && !before.notes.includes(line);
    noted.push(...row.noted.filter((cell) => isAdded(noteLine(cell))));
  }

  let nextNumber: (() => string) | undefined;
  for (const specimen of added) {
    specimen.catalogNumber ||= (nextNumber ??= continueSeries(
      [...added].reverse().concat(standing),
      retired,
    ))();
  }
  return {
    added,
    updated: updated.map(({ before, after }) => ({ before, after })),
    differing: [...edits],
    mayBeOthers,
    unchangedCount,
    renumberedCount,
    noted,
    refused: refused.sort((a, b) => a.number - b.number),
  };
}
