import { parse } from 'papaparse';

import { resolveName } from '@/utils/reference/readName';

import { isKnownHeader, isRowOfUnits } from './headers';
import { findOtherRows } from './otherRows';
import { SHEET_LIMITS, SheetRefusal } from './sheetFile';
import { unguardText } from './textGuard';

export interface TableRow {
  /** Its number in a spreadsheet program. */
  number: number;
  cells: string[];
}

export interface Table {
  delimiter: string;
  headers: string[];
  rows: TableRow[];
  /** Rows with text that are no specimens: titles, headings, totals and unused numbers. */
  otherRows: TableRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];

/** The header is looked for among this many filled rows. */
const TOP_ROWS = 20;

/** A line drawn with dashes is as empty as a blank one. */
const FILLED = /[^\s_=*~`–—-]/;

const filledCount = ({ cells }: TableRow): number => cells.filter(Boolean).length;

/** Up to `most` rows that hold anything, and the number of the first with a broken quotation. */
function splitRows(
  text: string,
  delimiter: string,
  most: number,
  quoteChar: string = '"',
): { rows: TableRow[]; brokenAt?: number } {
  const rows: TableRow[] = [];
  let number = 0;
  let brokenAt: number | undefined;
  parse<string[]>(text, {
    delimiter,
    quoteChar,
    newline: '\n',
    step({ data, errors }, parser) {
      number += 1;
      if (errors.length > 0) brokenAt ??= number;
      const cells = data.map((cell) => unguardText(cell.trim()));
      if (cells.some((cell) => FILLED.test(cell)) && rows.push({ number, cells }) === most)
        parser.abort();
    },
  });
  return { rows, brokenAt };
}

/** How many of a row's cells are known headers. A row with a number in it is data. */
function headerScore({ cells }: TableRow): number {
  const sample = cells.slice(0, SHEET_LIMITS.columns);
  return sample.filter(isKnownHeader).length - sample.filter((cell) => /^\d/.test(cell)).length;
}

/** The delimiter that gives the most known headers, or else the most rows of one width. */
function findDelimiter(text: string): string {
  const present = DELIMITERS.filter((each) => text.includes(each));
  if (present.length < 2) return present[0] ?? ',';
  const tried = present.map((delimiter) => {
    const { rows } = splitRows(text, delimiter, TOP_ROWS);
    const split = rows.filter(({ cells }) => cells.length > 1);
    const alike = split.map(
      (row) =>
        split.filter(({ cells }) => cells.length === row.cells.length).length +
        row.cells.length / 1000,
    );
    return {
      delimiter,
      headers: Math.max(1, ...split.map(headerScore)),
      rows: Math.max(0, ...alike),
    };
  });
  return tried.sort((a, b) => b.headers - a.headers || b.rows - a.rows)[0].delimiter;
}

/** Where the table starts, under any title, and whether it starts with a header. */
function findStart(top: TableRow[]): { at: number; hasHeader: boolean } {
  const scores = top.map(headerScore);
  const best = Math.max(...scores);
  if (best >= 2) return { at: scores.indexOf(best), hasHeader: true };

  const widest = Math.max(...top.map(filledCount));
  const wide = top.findIndex((row) => filledCount(row) > widest / 2);
  const at =
    widest <= 2 && scores[wide] < 1 && best === 1 && scores.indexOf(1) < 3
      ? scores.indexOf(1)
      : wide;
  const isData =
    scores[at] < 1 &&
    top[at].cells
      .slice(0, SHEET_LIMITS.columns)
      .some((cell) => /^\d/.test(cell) || resolveName(cell));
  return { at, hasHeader: !isData };
}

/** A, B, … Z, AA, as a spreadsheet program names its columns. */
function columnLetters(index: number): string {
  return (
    (index < 26 ? '' : columnLetters(Math.floor(index / 26) - 1)) +
    String.fromCharCode(65 + (index % 26))
  );
}

function headerOf(cell: string, unit: string, index: number): string {
  const header = cell.replace(/\s+/g, ' ').replace(/ ?:$/, '') || `Column ${columnLetters(index)}`;
  const [word] = unit.match(/[a-z]+/i) ?? [];
  return word && !header.includes('(') ? `${header} (${word})` : header;
}

function allRows(text: string, delimiter: string): TableRow[] {
  const most = SHEET_LIMITS.rows + 2 * TOP_ROWS;
  const { rows, brokenAt } = splitRows(text, delimiter, most);
  if (!brokenAt) return rows;
  // Tab-separated files are also written with no quoting at all.
  if (delimiter === '\t') return splitRows(text, delimiter, most, '\0').rows;
  throw new SheetRefusal(
    `Row ${brokenAt} has a quotation mark (") that does not close its cell, so the rows after it would be misread. Mend that cell, or save the sheet again as “CSV UTF-8”.`,
  );
}

/** Finds the table in the text of a CSV or TSV file. Throws a `SheetRefusal`. */
export function parseTable(fileText: string): Table {
  const text = fileText.replace(/^\uFEFF?("?sep=."?(?=[\r\n]))?/i, '').replace(/\r\n?/g, '\n');
  if (/^\s*(\[\s*)?\{\s*"|^\s*<[?!a-z]/i.test(text)) {
    throw new SheetRefusal(
      'This file is not a spreadsheet. A JSON export is restored in Settings.',
    );
  }
  const delimiter = findDelimiter(text.slice(0, 50_000));
  const found = allRows(text, delimiter);
  if (found.length === 0) return { delimiter, headers: [], rows: [], otherRows: [] };

  const { at, hasHeader } = findStart(found.slice(0, TOP_ROWS));
  const header = hasHeader ? found[at].cells : [];
  const body = found.slice(at + Number(hasHeader));
  const units = (isRowOfUnits(body[0]?.cells ?? []) && body.shift()?.cells) || [];
  const width = found
    .slice(at)
    .reduce((most, { cells }) => Math.max(most, cells.findLastIndex(Boolean) + 1), 0);
  for (const [size, what] of [
    [body.length, 'rows'],
    [width, 'columns'],
  ] as const) {
    if (size <= SHEET_LIMITS[what]) continue;
    throw new SheetRefusal(
      `This sheet is over the limit of ${SHEET_LIMITS[what].toLocaleString('en')} ${what}. Split it, and import the parts in turn.`,
    );
  }

  const isOther = findOtherRows(
    header,
    body.map(({ cells }) => cells),
  );
  return {
    delimiter,
    headers: Array.from({ length: width }, (_, index) =>
      headerOf(header[index] ?? '', units[index] ?? '', index),
    ),
    rows: body.filter((_, index) => !isOther[index]),
    otherRows: [...found.slice(0, at), ...body.filter((_, index) => isOther[index])],
  };
}

/** The first filled cells of a column. */
export function sampleCells({ rows }: Table, index: number, most: number): string[] {
  const samples: string[] = [];
  for (const { cells } of rows) {
    if (cells[index] && samples.push(cells[index]) === most) break;
  }
  return samples;
}
