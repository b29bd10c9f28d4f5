import type { EntryField, ParamEntry, ParamKey, RangeSource, Span } from '@/types/reading';
import type { Decimal } from '@/types/settings';

import { formatThousandths } from './formatReading';

export const BLANK_PARAM: ParamEntry = { mode: 'single', value: '', min: '', max: '' };

export function singleEntry(key: ParamKey, thousandths: number, decimal: Decimal): ParamEntry {
  return { ...BLANK_PARAM, value: formatThousandths(key, thousandths, decimal) };
}

export function rangeEntry(
  key: ParamKey,
  span: Span,
  decimal: Decimal,
  source?: RangeSource,
): ParamEntry {
  const [min, max] = [span.low, span.high].map((edge) => formatThousandths(key, edge, decimal));
  return { mode: 'range', value: '', min, max, source };
}

/** What a module shows, as "1.544" or "1.544–1.553". Empty when it is blank. */
export function entryText({ mode, value, min, max }: ParamEntry): string {
  return (mode === 'single' ? [value] : [min, max])
    .map((text) => text.trim())
    .filter(Boolean)
    .join('–');
}

/**
 * Flips Single and Range. The value and the min are one reading, so it moves across. A max is
 * kept out of sight only until that reading is edited.
 */
export function toggleMode(entry: ParamEntry): ParamEntry {
  return entry.mode === 'single'
    ? { mode: 'range', value: '', min: entry.value, max: entry.max }
    : { mode: 'single', value: entry.min, min: '', max: entry.min && entry.max };
}

/** The mode stays as the user chose it, since the next stone is read the same way. */
export function clearEntry({ mode, source }: ParamEntry): ParamEntry {
  return source ? BLANK_PARAM : { ...BLANK_PARAM, mode };
}

export function typeInto(entry: ParamEntry, field: EntryField, text: string): ParamEntry {
  if (field === 'value') return { ...BLANK_PARAM, value: text };
  return { mode: 'range', value: '', min: entry.min, max: entry.max, [field]: text };
}
