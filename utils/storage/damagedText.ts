import { endOfValue, parseJson } from './jsonText';
import { checkRecord } from './storedRecords';
import type { RecordKind, StoredRecords } from './storedRecords';

const RECORD_ID = /"id":"([^"]*)/;
const BARE_ENVELOPE = /^\{"version":\d+,"records":[\s,[\]}]*$/;

/** Cuts a stored value, however damaged, into its whole objects and the text between them. */
function splitAtObjects(text: string): string[] {
  const pieces: string[] = [];
  let cut = 0;
  for (let start = text.indexOf('{"', 1); start !== -1;) {
    pieces.push(text.slice(cut, start));
    const end = endOfValue(text, start);
    const object = end !== -1 && parseJson(text.slice(start, end));
    const isWhole = !!object && !('records' in Object(object));
    if (isWhole) pieces.push(text.slice(start, end));
    cut = isWhole ? end : start;
    start = text.indexOf('{"', Math.max(cut, start + 1));
  }
  return [...pieces, text.slice(cut)];
}

/** The sound records in a damaged value, and the text that is left without them. */
export function salvageRecords<K extends RecordKind>(
  kind: K,
  text: string,
): { records: StoredRecords[K][]; rest: string } {
  const records: StoredRecords[K][] = [];
  let rest = '';
  for (const piece of splitAtObjects(text)) {
    const record = RECORD_ID.test(piece) ? checkRecord(kind, parseJson(piece)) : undefined;
    if (record) records.push(record);
    else rest += piece;
  }
  return { records, rest };
}

/** The text without what it holds of these records. Null when nothing else is in it. */
export function withoutRecords(text: string, ids: ReadonlySet<string>): string | null {
  const rest = splitAtObjects(text)
    .filter((piece) => !ids.has(RECORD_ID.exec(piece)?.[1] ?? ''))
    .join('');
  return rest !== text && BARE_ENVELOPE.test(rest) ? null : rest;
}

/**
 * Version 1.0 set a damaged page aside whole. Where its JSON still parsed, its sound records were
 * kept, and may have been deleted since. Where it did not, they were lost, and can be recovered.
 */
export function lostSpecimensIn(text: string): StoredRecords['specimens'][] {
  return parseJson(text) === undefined ? salvageRecords('specimens', text).records : [];
}

/** The text without the sound records that version 1.0 kept from it. */
export function withoutKeptRecords(text: string): string {
  if (parseJson(text) === undefined) return text;
  const { rest } = salvageRecords('sessions', salvageRecords('specimens', text).rest);
  return BARE_ENVELOPE.test(rest) ? text : rest;
}
