import type {
  EntryField,
  IdentifyForm,
  ParamEntry,
  ParamKey,
  RangeSource,
  Readings,
  Span,
} from '@/types/reading';
import type { Decimal } from '@/types/settings';

import { formatThousandths } from './formatReading';
import { measurementsOf } from './spans';

export const BLANK_PARAM: ParamEntry = { mode: 'single', value: '', min: '', max: '' };

export const BLANK_IDENTIFY: IdentifyForm = {
  ri: BLANK_PARAM,
  birefringence: BLANK_PARAM,
  sg: BLANK_PARAM,
  color: null,
  opticCharacter: null,
  specimenId: null,
};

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

/**
 * Flips Single and Range. The value and the min are one reading, so it moves across. A max is
 * kept out of sight only until that reading is edited, and a helper's range is not kept at all.
 */
export function toggleMode(entry: ParamEntry): ParamEntry {
  if (entry.source) return BLANK_PARAM;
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

export function formFromReadings(
  readings: Readings,
  specimenId: string | null,
  decimal: Decimal,
): IdentifyForm {
  const { color, opticCharacter } = readings;
  const entry = { ...BLANK_IDENTIFY, color, opticCharacter, specimenId };
  for (const { key, input, span } of measurementsOf(readings)) {
    entry[key] =
      input.mode === 'single'
        ? singleEntry(key, span.low, decimal)
        : rangeEntry(key, span, decimal, input.source);
  }
  return entry;
}
