/** A leading apostrophe keeps a spreadsheet from taking text for something else. */

const FORMULA = /^'*[=+\-@]/;

/** What a spreadsheet would turn into a date, a time or another number: 3-4, 12.10, 1E5, MAR-1. */
const VALUE =
  /^'*(\d+([-/.,:e]\d+)+|0\d+|\d{12,}|(\d+[- ])?(jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)[- ]?\d*)$/i;

export function guardFormula(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

export function guardText(text: string): string {
  return VALUE.test(text) ? `'${text}` : guardFormula(text);
}

export function unguardText(cell: string): string {
  return cell.startsWith("'") && (FORMULA.test(cell) || VALUE.test(cell)) ? cell.slice(1) : cell;
}
