import type { Decimal } from '@/types/settings';

import { SEPARATORS } from './formatNumber';

/** Numbers as they stand on labels, in reports and in spreadsheets, whoever wrote them. */

/** What is known of the writer's habits. Only a number such as `1,250` needs it. */
export interface NumberStyle {
  /** The writer's decimal separator. */
  decimal: Decimal | null;
  /** Whether the other separator may be taken to mark thousands. */
  groupsThousands?: boolean;
}

const FRACTION_SIGNS: Record<string, string> = { '¼': '1/4', '½': '1/2', '¾': '3/4', '⅛': '1/8' };

/** The source of a pattern for one number: `4.5`, `,5`, `1,250.5`, `1 250`, `1 1/2` or `1½`. */
export const WRITTEN_NUMBER = [
  /(?:\d+[ -])?\d{1,2}\/(?:16|32|[2348])(?![.,]?\d)/,
  /(?:\d+ ?)?[¼½¾⅛]/,
  /\d{1,3}(?:[ '’]\d{3})+(?:[.,]\d+)?(?!\d)/,
  /[.,]?\d+(?:[.,]\d+)*/,
]
  .map(({ source }) => source)
  .join('|');

const DECIMAL_OR_THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}$/;

const SPELLINGS: Record<Decimal, RegExp> = {
  dot: /^(?:\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.\d+)?$/,
  comma: /^(?:\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d+)?$/,
};

function decimalsThatFit(digits: string): Decimal[] {
  return (['dot', 'comma'] as const).filter((decimal) => SPELLINGS[decimal].test(digits));
}

/** The value of a match of `WRITTEN_NUMBER`; NaN when it is no number, as `1.2.3` is not. */
export function writtenValue(text: string, style: NumberStyle): number | 'ambiguous' {
  const spelled = text.replace(/ ?([¼½¾⅛])/, (_, sign: string) => ` ${FRACTION_SIGNS[sign]}`);
  const fraction = /^(?:(\d*)[ -])?(\d+)\/(\d+)$/.exec(spelled);
  if (fraction) {
    const [whole, above, below] = fraction.slice(1).map((part) => Number(part ?? 0));
    return above < below ? whole + above / below : NaN;
  }

  const digits = text.replace(/[ '’]/g, '');
  let [decimal] = decimalsThatFit(digits);
  const mark = DECIMAL_OR_THOUSANDS.exec(digits)?.[1];
  if (mark) {
    if (!style.decimal) return 'ambiguous';
    if (mark !== SEPARATORS[style.decimal] && !style.groupsThousands) return 'ambiguous';
    decimal = style.decimal;
  }
  if (!decimal) return NaN;
  const parts = digits.split(SEPARATORS[decimal]);
  return Number(parts.map((part) => part.replace(/\D/g, '')).join('.'));
}

/** The decimal separator that a text's numbers prove: `4,5 cm` does, `1,250 g` does not. */
export function provenDecimal(text: string): Decimal | null {
  const fits = (text.match(/\d+(?:[.,]\d+)+/g) ?? []).map(decimalsThatFit);
  return fits.find(({ length }) => length === 1)?.[0] ?? null;
}
