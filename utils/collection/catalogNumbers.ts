import { foldText } from '@/utils/text/foldText';

/** The form in which numbers are compared: `0007`, `7` and ` 7 ` are the same number. */
export function catalogKey(catalogNumber: string): string {
  return foldText(catalogNumber.trim()).replace(/^0+(?=\d+$)/, '');
}

export function formatCatalogNumber(place: number): string {
  return String(place).padStart(4, '0');
}

/**
 * The highest place in the sequence once this number is in use. A number with letters is outside
 * the sequence, and so is a leap of a million or more, such as a lab report's number.
 */
export function advanceSequence(lastPlace: number, catalogNumber: string): number {
  const place = /^\d+$/.test(catalogNumber) ? Number(catalogNumber) : 0;
  return place > lastPlace && place - lastPlace < 1_000_000 ? place : lastPlace;
}
