import { readTidied, restOf, UNREADABLE } from './writtenText';
import type { Read } from './writtenText';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface WrittenDate {
  /** `2019`, `2019-02` or `2019-02-03`. */
  date: string;
  /** The order that this text proves, as `25.03.2024` does. */
  order: DateOrder | null;
}

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const PARTS: Record<string, string> = {
  Y: '(\\d{4})',
  y: "['’]?(\\d{4}|\\d{2})",
  M: '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)',
  m: '(\\d{1,2})',
  d: '(\\d{1,2})(?!\\d)(?:st|nd|rd|th)?(?: of)?',
  '/': '(?:[/-]|\\. ?)',
  ' ': '[ ,./-]{0,2}',
};

const WEEKDAY = '(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?,? )?';
const TIME =
  '(?:(?:T|,? )\\d{1,2}:\\d{2}[\\d:.]*(?: ?[ap]m)?(?: ?(?:Z|UTC|GMT))?(?: ?[+-][\\d:]{2,5})?)?';

/** The layout whose day and month may stand either way round. */
const EITHER_ORDER = 'd/m/y';

/** The ways of writing a date, the fullest first. `M-y` is a spreadsheet's "Feb-19". */
const LAYOUTS = [
  'Y/m/d',
  EITHER_ORDER,
  'Y M d',
  'd M y',
  'M d y',
  'M Y',
  'M-y',
  'Y M',
  'Y/m',
  'm/Y',
  'Y',
];

const patterns = new Map<string, RegExp>();

function patternOf(layout: string): RegExp {
  let pattern = patterns.get(layout);
  if (!pattern) {
    const date = layout.replace(/./g, (part) => PARTS[part] ?? part);
    pattern = new RegExp(`^(|\\D*?[^a-z\\d])${WEEKDAY}${date}${TIME}(?![a-z])(\\D*)$`, 'i');
    patterns.set(layout, pattern);
  }
  return pattern;
}

const BOUND = /[<>≤≥+]|\b(?:before|after|pre|post|since|until|prior|earlier|later)\b/i;

/** A year of two digits is the latest such year that is not in the future. */
function fullYear(digits: string): number {
  if (digits.length === 4) return Number(digits);
  const year = 2000 + Number(digits);
  return year > new Date().getFullYear() ? year - 100 : year;
}

function monthNumber(text: string): number {
  const name = text.slice(0, 3).toLowerCase();
  return MONTHS.findIndex((month) => month.toLowerCase() === name) + 1 || Number(text);
}

/** True for a year, a month or a day of the calendar, in the form in which it is stored. */
export function isStoredDate(date: string): boolean {
  if (!/^(?:1[6-9]|20)\d\d(?:-\d\d){0,2}$/.test(date)) return false;
  const [year, month = 1, day = 1] = date.split('-').map(Number);
  // A day or a month that does not exist runs over into another month.
  return new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1;
}

function storedDate(year: string, month?: string, day?: string): string | null {
  const parts = [fullYear(year), month && monthNumber(month), day];
  const date = parts
    .flatMap((part) => (part === undefined ? [] : String(part).padStart(2, '0')))
    .join('-');
  return isStoredDate(date) ? date : null;
}

/**
 * Reads `2016`, `Oct 8, 2021`, `25.03.2024`, `Tucson 2019` or an ISO timestamp, whose day is taken
 * as written. `order` settles `03/04/2020`. "Before 1990" and "1980s" are no dates.
 */
export function readDate(text: string, order: DateOrder | null): Read<WrittenDate> {
  return readTidied<WrittenDate>(text, (tidied) => {
    if (BOUND.test(tidied.replace(/\+[\d:]+$/, ''))) return UNREADABLE;
    const line = tidied.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
    for (const layout of LAYOUTS) {
      const match = patternOf(layout).exec(line);
      if (!match) continue;
      const letters = layout.toLowerCase().replace(/[^ymd]/g, '');
      const [year = '', month, day] = [...'ymd'].map((letter) =>
        letters.includes(letter) ? match[letters.indexOf(letter) + 2] : undefined,
      );
      const rest = restOf(match[1], match[match.length - 1]);
      const date = storedDate(year, month, day);
      const swapped = layout === EITHER_ORDER ? storedDate(year, day, month) : date;

      if (date && swapped) {
        if (date !== swapped && !order) return { kind: 'ambiguous', about: 'order' };
        return { kind: 'read', date: order === 'monthFirst' ? swapped : date, order: null, rest };
      }
      if (date) return { kind: 'read', date, order: 'dayFirst', rest };
      return swapped ? { kind: 'read', date: swapped, order: 'monthFirst', rest } : UNREADABLE;
    }
    return UNREADABLE;
  });
}

/** "2019", "Feb 2019" or "3 Feb 2019". Text that is no stored date is left as it is. */
export function formatDate(date: string): string {
  if (!isStoredDate(date)) return date;
  const [year, month, day] = date.split('-').map(Number);
  return [day, MONTHS[month - 1], year].filter(Boolean).join(' ');
}
