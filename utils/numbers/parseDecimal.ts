import type { Decimal } from '@/types/settings';

import { SEPARATORS } from './formatNumber';

export interface TypedNumber {
  value: number;
  /** Counted on the text, so `4.00` has two. */
  decimals: number;
}

type ParsedDecimal =
  | { kind: 'blank' }
  | ({ kind: 'number' } & TypedNumber)
  | ({ kind: 'otherSeparator'; message: string } & TypedNumber)
  | { kind: 'invalid'; message: string };

const NUMBER = /^(?=[.,]?\d)(\d*)(?:([.,])(\d*))?$/;

/** The one parser of typed numbers: digits and one separator, with no sign or exponent. */
export function parseDecimal(text: string, decimal: Decimal): ParsedDecimal {
  const trimmed = text.trim();
  if (!trimmed) return { kind: 'blank' };

  const match = NUMBER.exec(trimmed);
  if (!match) return { kind: 'invalid', message: `Use only digits and one decimal ${decimal}` };

  const [, whole, separator = SEPARATORS[decimal], fraction = ''] = match;
  const typed = { value: Number(`${whole}.${fraction}`), decimals: fraction.length };
  return separator === SEPARATORS[decimal]
    ? { kind: 'number', ...typed }
    : { kind: 'otherSeparator', message: `The decimal separator is set to ${decimal}`, ...typed };
}

/** Written with the other separator, `1,250` is either 1.25 or 1250. */
export function mayMarkThousands({ value, decimals }: TypedNumber): boolean {
  return decimals === 3 && value >= 1 && value < 1000;
}
