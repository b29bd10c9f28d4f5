import type { Decimal } from '@/types/settings';

export const SEPARATORS: Record<Decimal, string> = { dot: '.', comma: ',' };

/** Rewrites the numbers in the app's own text, which are written with a dot. */
export function localize(text: string, decimal: Decimal): string {
  return decimal === 'dot' ? text : text.replace(/(\d)\.(?=\d)/g, '$1,');
}

/** Writes at least `fewest` decimals, and up to `most` where the value has them. */
export function formatNumber(
  value: number,
  decimal: Decimal,
  fewest: number,
  most: number = fewest,
): string {
  const [whole, fraction = ''] = value.toFixed(most).split('.');
  const digits = fraction.replace(/0+$/, '').padEnd(fewest, '0');
  return digits ? whole + SEPARATORS[decimal] + digits : whole;
}

/** Rewrites typed text for the other setting. Both marks swap, so a refused entry stays refused. */
export function swapSeparators(text: string): string {
  return text.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
}

/** A total for reading, not for typing back: "12,345.50", or under the comma setting "12.345,50". */
export function formatGrouped(
  value: number,
  decimal: Decimal,
  fewest = 0,
  most: number = fewest,
): string {
  const mark = swapSeparators(SEPARATORS[decimal]);
  return formatNumber(value, decimal, fewest, most).replace(/^\d+/, (whole) =>
    whole.replace(/\B(?=(?:\d{3})+$)/g, mark),
  );
}
