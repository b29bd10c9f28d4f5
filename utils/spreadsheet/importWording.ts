import type { Decimal } from '@/types/settings';
import type { ImportChange, SpecimenUpdate } from '@/types/spreadsheet';
import { countOf, dotted, listOf } from '@/utils/text/wording';

import { FIELD_LABELS } from './columns';
import type { Column } from './columns';
import type { Table } from './parseTable';
import type { ImportPlan } from './planImport';
import { ORDER_LABELS } from './questions';
import type { NotedCell } from './readRow';
import { SPECIMEN_COLUMNS } from './writeSheet';

const MOST_EXAMPLES = 4;

function examples(items: readonly string[]): string {
  const more = items.length - MOST_EXAMPLES;
  return listOf(more > 1 ? [...items.slice(0, MOST_EXAMPLES), `${more} more`] : items);
}

/** One line of at most 60 characters. */
export function shortened(text: string): string {
  const line = text.slice(0, 200).replace(/\s+/g, ' ');
  return line.length > 60 ? `${line.slice(0, 59).trimEnd()}…` : line;
}

/** "Weight · g" */
export function destinationOf({ field, unit, order }: Column): string {
  return dotted([
    field === 'extra' ? 'To notes' : FIELD_LABELS[field],
    unit,
    order && ORDER_LABELS[order].toLowerCase(),
  ]);
}

export function confirmLabel({ added, updated }: ImportChange): string {
  if (updated.length === 0) {
    return added.length > 0 ? `Import ${countOf(added.length, 'specimen')}` : 'Nothing to import';
  }
  return added.length > 0
    ? `Import ${added.length} and update ${updated.length}`
    : `Update ${countOf(updated.length, 'specimen')}`;
}

export function describeImported({ added, updated }: ImportChange): string {
  if (added.length === 0) return `Updated ${countOf(updated.length, 'specimen')}`;
  const also = updated.length > 0 ? ` and updated ${updated.length}` : '';
  return `Imported ${countOf(added.length, 'specimen')}${also}`;
}

export function describeUndone(keptCount: number): string {
  return keptCount === 0
    ? 'Import undone'
    : `Import undone, except for ${countOf(keptCount, 'specimen')} that you have edited or tested since`;
}

/** "Kept in: Drawer 3 → Safe", for each field that changes. */
export function describeUpdate({ before, after }: SpecimenUpdate, decimal: Decimal): string[] {
  return SPECIMEN_COLUMNS.flatMap(({ header, textOf }) => {
    const sides = [before, after].map((each) => textOf(each, decimal).split('\n'));
    const [was, is] = sides.map((lines, at) =>
      lines.filter((line) => !sides[1 - at].includes(line)).join(' '),
    );
    return was === is
      ? []
      : `${header}: ${shortened(was) || 'empty'} → ${shortened(is) || 'empty'}`;
  });
}

const NOTED_BECAUSE: Record<NotedCell['reason'], string> = {
  noField: 'with no field to fill will go to the notes',
  unreadable: 'could not be read, and will go to the notes',
  saysMore: 'with words beside the value will also be kept in the notes',
};

/** What the import does besides filling fields. */
export function remarksOn(table: Table, plan: ImportPlan): string[] {
  const noted = Object.entries(NOTED_BECAUSE).map(([reason, text]) => {
    const cells = plan.noted.filter((cell) => cell.reason === reason);
    const headers = [...new Set(cells.map(({ header }) => header))].map(
      (each) => `“${shortened(each)}”`,
    );
    return (
      cells.length > 0 && `${countOf(cells.length, 'cell')} ${text}, under ${examples(headers)}.`
    );
  });
  const typed = [
    ...new Set(plan.added.flatMap((each) => (each.mineralId ? [] : (each.mineralName ?? [])))),
  ];
  const others = table.otherRows.map(({ cells }) => `“${shortened(cells.find(Boolean) ?? '')}”`);

  return [
    ...noted,
    typed.length > 0 &&
      `${countOf(typed.length, 'name')} that the library cannot place will stay as typed: ${examples(typed)}.`,
    plan.renumberedCount > 0 &&
      `${countOf(plan.renumberedCount, 'row')} with a repeated catalog number will get the next free one, and keep the old one in the notes.`,
    others.length > 0 &&
      `${countOf(others.length, 'row')} with no specimen, such as a title or a total, will be left out: ${examples(others)}.`,
  ].filter((remark) => remark !== false);
}

export function describeRefused({ refused }: ImportPlan): string {
  const reasons = refused
    .slice(0, MOST_EXAMPLES)
    .map(({ number, reason }) => `Row ${number}: ${reason}.`);
  return [`${countOf(refused.length, 'row')} cannot be imported.`, ...reasons].join('\n');
}
