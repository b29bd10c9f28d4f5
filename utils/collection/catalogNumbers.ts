import type { NumberRange } from '@/types/storage';
import { compareText, foldText } from '@/utils/text/foldText';

interface Numbered {
  catalogNumber: string;
}

/** A number as a place in a series: `JM-0600` is place 600, four digits wide, after `JM-`. */
interface SeriesNumber {
  prefix: string;
  place: number;
  width: number;
}

const PLAIN_WIDTH = 4;

/** A number this far from the others, such as a lab report's, is outside their series. */
const LEAP = 1_000_000;

/** A letter after the digits marks a piece of one find: `17b` is at place 17. */
const SERIES_NUMBER = /^(.*\D)?(\d{1,12})[a-z]?$/i;

const withoutSign = (catalogNumber: string): string => catalogNumber.trim().replace(/^#\s*/, '');

/** The form in which numbers are compared: `0007`, `#7` and ` 7 ` are the same number. */
export function catalogKey(catalogNumber: string): string {
  return foldText(withoutSign(catalogNumber)).replace(/^0+(?=\d+$)/, '');
}

function inSeries(specimens: readonly Numbered[]): SeriesNumber[] {
  const numbers: SeriesNumber[] = [];
  for (const { catalogNumber } of specimens) {
    const match = SERIES_NUMBER.exec(withoutSign(catalogNumber));
    if (match) numbers.push({ prefix: match[1] ?? '', place: +match[2], width: match[2].length });
  }
  return numbers;
}

function compareSeries(a: { prefix: string }, b: { prefix: string }): number {
  return a.prefix === b.prefix ? 0 : compareText(foldText(a.prefix), foldText(b.prefix));
}

/** The newest number that a series can go on from, or else the last retired one. */
function findLead(numbers: SeriesNumber[], retired: readonly NumberRange[]): SeriesNumber {
  const lead = numbers.find(
    ({ place }, index) => place < LEAP || numbers[index + 1]?.place === place - 1,
  );
  if (lead) return lead;
  const { prefix, to } = retired.findLast((range) => range.to < LEAP) ?? { prefix: '', to: 0 };
  return prefix ? { prefix, place: to, width: 0 } : { prefix, place: 0, width: PLAIN_WIDTH };
}

/**
 * Gives the next free number at each call, in the series of the newest specimen: after `JM-600`
 * come `JM-601` and `JM-602`. The specimens are listed newest first.
 */
export function continueSeries(
  specimens: readonly Numbered[],
  retired: readonly NumberRange[],
): () => string {
  const numbers = inSeries(specimens);
  const lead = findLead(numbers, retired);
  const series = numbers.filter((each) => compareSeries(each, lead) === 0);
  const highest = series.reduce(
    (top, each) => (each.place > top.place && each.place - lead.place < LEAP ? each : top),
    lead,
  );
  const taken = new Set(series.map((each) => each.place));
  const ranges = retired.filter((range) => compareSeries(range, lead) === 0);

  let { place } = highest;
  return () => {
    for (;;) {
      place += 1;
      const range = ranges.find(({ from, to }) => from <= place && place <= to);
      if (range) place = range.to;
      else if (!taken.has(place)) return lead.prefix + String(place).padStart(highest.width, '0');
    }
  };
}

/** The same numbers in as few ranges as hold them. */
export function joinRanges(ranges: readonly NumberRange[]): NumberRange[] {
  const joined: NumberRange[] = [];
  for (const range of [...ranges].sort((a, b) => compareSeries(a, b) || a.from - b.from)) {
    const last = joined.at(-1);
    if (last && compareSeries(last, range) === 0 && range.from <= last.to + 1) {
      last.to = Math.max(last.to, range.to);
    } else joined.push({ ...range });
  }
  return joined;
}

/** The numbers of these specimens. One that is in no series would never be given anyway. */
export function rangesOf(specimens: readonly Numbered[]): NumberRange[] {
  return inSeries(specimens).map(({ prefix, place }) => ({ prefix, from: place, to: place }));
}

/** The numbers of its series that come before this one. */
export function rangesBefore(catalogNumber: string): NumberRange[] {
  return inSeries([{ catalogNumber }])
    .filter(({ place }) => place > 1)
    .map(({ prefix, place }) => ({ prefix, from: Math.max(1, place - LEAP), to: place - 1 }));
}
