import { PARAM_RULES } from '@/constants/readings';
import type { EntryField, ParamEntry, ParamKey } from '@/types/reading';
import type { Decimal } from '@/types/settings';
import { formatNumber } from '@/utils/numbers/formatNumber';
import { parseDecimal } from '@/utils/numbers/parseDecimal';

import { typeInto } from './entries';
import { toThousandths } from './spans';

export interface EntryFix {
  label: string;
  entry: ParamEntry;
}

interface Guess {
  value: number;
  text: string;
}

const RANGE_MARK = /[-‐‑–—−~]|to/i;

/** Digits that can only be a value without its separator. `009` could be 0.09 or 0.009. */
const WITHOUT_SEPARATOR: Record<ParamKey, RegExp> = {
  ri: /^\d{3,4}$/,
  birefringence: /^0\d{3}$/,
  sg: /^\d{3}$/,
};

function guessValue(key: ParamKey, typed: string, decimal: Decimal): Guess | null {
  const rule = PARAM_RULES[key];
  const text = typed.trim();
  const separated = WITHOUT_SEPARATOR[key].test(text) ? `${text[0]}.${text.slice(1)}` : text;
  const parsed = parseDecimal(separated, decimal);
  if (!('value' in parsed)) return null;

  // Shifting the point in the text keeps a half exact: 1.005 × 100 is not 100.5.
  const value = Math.round(Number(`${parsed.value}e${rule.decimals}`)) / 10 ** rule.decimals;
  const isAllowed = toThousandths(value) >= rule.low && toThousandths(value) <= rule.high;
  const decimals = Math.min(parsed.decimals, rule.decimals);
  return isAllowed ? { value, text: formatNumber(value, decimal, decimals) } : null;
}

/** The fix for a whole range in one field, whichever end was written first. */
export function suggestRange(key: ParamKey, text: string, decimal: Decimal): EntryFix | undefined {
  const ends = text.split(RANGE_MARK, 3);
  if (ends.length !== 2) return undefined;
  const [a, b] = ends.map((end) => guessValue(key, end, decimal));
  if (!a || !b) return undefined;
  const [min, max] = a.value <= b.value ? [a.text, b.text] : [b.text, a.text];
  return { label: `Use ${min}–${max}`, entry: { mode: 'range', value: '', min, max } };
}

/** The fix for a refused value that has one obvious meaning. */
export function suggestValue(
  key: ParamKey,
  entry: ParamEntry,
  field: EntryField,
  decimal: Decimal,
): EntryFix | undefined {
  const guess = guessValue(key, entry[field], decimal);
  if (!guess) return undefined;
  return { label: `Use ${guess.text}`, entry: typeInto(entry, field, guess.text) };
}
