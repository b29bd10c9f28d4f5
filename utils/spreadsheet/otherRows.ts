import { HEADER_RULES, headerKey } from './headers';

type Cells = readonly string[];

const TOTAL =
  /^(sub|grand)?[ -]?totals?( (weight|carats|value|cost|price|paid|spent|specimens|stones|pieces))?( ?[:=(].*)?$/i;

const AMOUNT = /^\D{0,4}\d[\d.,\s]*\D{0,4}$/;

/** Near enough to check a sum, with either decimal separator. */
function amountOf(cell: string = ''): number {
  const figure = cell.replace(/[.,\s](?=\d{3}\b)/g, '').replace(',', '.');
  return AMOUNT.test(cell) ? parseFloat(figure.replace(/^[^\d.]+/, '')) : 0;
}

/** The cell of a row that has no other. */
function loneCell(cells: Cells, at: number): string {
  return cells.every((cell, index) => index === at || !cell) ? cells[at] : '';
}

/** Whether a row has only figures, and one of them adds up its column. */
function isSum(cells: Cells, above: readonly Cells[]): boolean {
  if (!cells.every((cell) => !cell || AMOUNT.test(cell))) return false;
  return cells.some((cell, at) => {
    const parts = above.map((row) => amountOf(row[at])).filter(Boolean);
    const sum = parts.reduce((total, part) => total + part, 0);
    return parts.length > 1 && Math.abs(sum - amountOf(cell)) < 0.005;
  });
}

/**
 * Which rows under the header are no specimens: the header again, a heading in the column of
 * numbers, a total, and numbers that were filled down ahead of their specimens.
 */
export function findOtherRows(header: Cells, rows: readonly Cells[]): boolean[] {
  const numberAt = header
    .map(headerKey)
    .findIndex((key) =>
      HEADER_RULES.usual.some(([field, rule]) => field === 'catalogNumber' && rule.test(key)),
    );
  const lone = rows.map((cells) => loneCell(cells, numberAt));
  const isOther = rows.map(
    (cells, at) =>
      TOTAL.test(cells.find(Boolean) ?? '') ||
      /^\D{4,}$/.test(lone[at]) ||
      (header.length > 0 && header.every((cell, index) => cell === cells[index])),
  );

  const last = rows.length - 1;
  const leadAt = numberAt < 0 ? header.findIndex(Boolean) : numberAt;
  if (last > 0 && leadAt >= 0 && !rows[last][leadAt]) {
    const above = rows.filter((_, at) => at < last && !isOther[at]);
    isOther[last] ||= isSum(rows[last], above);
  }
  const end = rows.findLastIndex((_, at) => !isOther[at] && !lone[at]) + 1;
  const unusedCount = lone.slice(end).filter(Boolean).length;
  return end > 0 && unusedCount > 1 ? isOther.fill(true, end) : isOther;
}
