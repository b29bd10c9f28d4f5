import type { Notation } from '@/types/settings';
import { readDate } from '@/utils/collection/readDate';
import { provenDecimal } from '@/utils/numbers/writtenNumber';
import type { NumberStyle } from '@/utils/numbers/writtenNumber';
import { memoize } from '@/utils/text/memoize';

import { isDimension, isLength, plainColumn } from './columns';
import type { Column, ColumnStyle, SheetField } from './columns';
import { headerUnit, unitNamed } from './headers';
import type { Table } from './parseTable';
import { readCell } from './readCell';

/** A longer cell is prose, and has no say in how the column is read. */
const LONGEST_VALUE = 200;

/** The one value on which all cells that have a say agree. */
function agreed<Value>(values: (Value | null)[]): Value | null {
  const said = new Set(values.filter((value) => value !== null));
  return said.size === 1 ? [...said][0] : null;
}

/** The unit that a row's "Unit" column gives for this field. */
export function rowUnit(
  cells: readonly string[],
  fields: readonly SheetField[],
  field: SheetField,
): ColumnStyle['unit'] {
  if (!fields.includes('unit')) return null;
  return agreed(
    fields.map((each, at) => (each === 'unit' ? unitNamed(cells[at] ?? '', field) : null)),
  );
}

function settleDates(column: Column, cells: string[]): Column {
  const distinct = [...new Set(cells)].filter((cell) => !/^\d{4}/.test(cell));
  const dates = distinct.map((cell) => readDate(cell, null));
  const order = agreed(dates.map((date) => (date.kind === 'read' ? date.order : null)));
  const unclear = distinct[dates.findIndex(({ kind }) => kind === 'ambiguous')];
  return { ...column, order, open: unclear && !order ? { order: unclear } : {} };
}

function settleMeasures(
  column: Column,
  cells: string[],
  unitless: string[],
  assumed: NumberStyle,
): Column {
  const { header, field } = column;
  const proven = agreed(cells.map(provenDecimal));
  const style = proven ? { decimal: proven, groupsThousands: true } : assumed;
  const leavesOpen = (cell: string, about: string, numbers: NumberStyle): boolean => {
    const read = readCell(cell, field, { ...numbers, unit: null, order: null });
    return read.kind === 'ambiguous' && read.about === about;
  };
  const open: Column['open'] = {};
  const grouped = proven
    ? undefined
    : cells.find((cell) => /[.,]\d{3}/.test(cell) && leavesOpen(cell, 'separator', style));
  if (grouped) open.separator = grouped;

  let unit = headerUnit(header, field);
  const unitOf = memoize((word: string) => unitNamed(word, field));
  const namedIn = (cell: string): ColumnStyle['unit'] =>
    unitOf(/^[^a-wyz"]*\d ?([a-wyz]+|")/i.exec(cell)?.[1] ?? '');
  const isBare = memoize((cell: string) =>
    leavesOpen(cell, 'unit', { decimal: 'dot', groupsThousands: true }),
  );
  // "In" may start a remark, so the reader itself has to judge it.
  const bare = unit
    ? []
    : unitless.filter((cell) => (namedIn(cell) ?? 'in') === 'in' && isBare(cell));
  if (bare.length > 0) {
    // A unit that only a few cells name marks those as the exceptions.
    const named = cells.flatMap((cell) => namedIn(cell) ?? []);
    unit = named.length > bare.length ? agreed(named) : null;
    if (!unit) open.unit = bare[0];
  }
  return { ...column, ...style, unit, open };
}

/** Works out each column's unit, decimal separator and order of day and month, or leaves them open. */
export function settleColumns(
  table: Table,
  fields: readonly SheetField[],
  notation: Notation,
): Column[] {
  // The app's own export pairs its delimiter with its separator. In another comma-separated sheet,
  // 1.250 reads as it would in the form.
  const assumed: NumberStyle = { decimal: null };
  if (table.delimiter === ',' && (fields.includes('id') || notation.decimal === 'dot')) {
    assumed.decimal = 'dot';
  }
  if (table.delimiter === ';' && fields.includes('id')) assumed.decimal = 'comma';

  const columns = fields.map((field, index) => {
    const column = plainColumn(table.headers[index], field);
    const cellsOf = (rows: Table['rows']): string[] =>
      rows.map(({ cells }) => cells[index]).filter((cell) => cell && cell.length <= LONGEST_VALUE);
    if (field === 'acquiredOn') return settleDates(column, cellsOf(table.rows));
    if (field !== 'weight' && !isLength(field)) return column;
    const unitless = table.rows.filter(({ cells }) => !rowUnit(cells, fields, field));
    return settleMeasures(column, cellsOf(table.rows), cellsOf(unitless), assumed);
  });

  // "Length (mm)" speaks for the "Width" beside it.
  const shared = agreed(columns.map(({ field, unit }) => (isDimension(field) ? unit : null)));
  for (const column of columns) {
    if (!shared || column.unit || !isDimension(column.field)) continue;
    column.unit = shared;
    delete column.open.unit;
  }
  return columns;
}
