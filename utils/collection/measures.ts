import type { Decimal, Notation, Units } from '@/types/settings';
import type { DimensionDraft, DimensionKey } from '@/types/specimen';
import { formatNumber } from '@/utils/numbers/formatNumber';
import { mayMarkThousands, parseDecimal } from '@/utils/numbers/parseDecimal';

const MM_PER_UNIT = { mm: 1, cm: 10, in: 25.4 } as const;
const GRAMS_PER_CARAT = 0.2;

type LengthUnit = keyof typeof MM_PER_UNIT;

export const UNIT_SYMBOLS: Record<Units, LengthUnit> = { metric: 'mm', imperial: 'in' };

export const DIMENSION_KEYS: readonly DimensionKey[] = ['lengthMm', 'widthMm', 'depthMm'];

export const DIMENSION_LABELS: Record<DimensionKey, string> = {
  lengthMm: 'Length',
  widthMm: 'Width',
  depthMm: 'Depth',
};

/** Twelve digits drop the float noise of the product and keep all that was typed. */
export function toMillimetres(length: number, unit: LengthUnit): number {
  return Number((length * MM_PER_UNIT[unit]).toPrecision(12));
}

function lengthFigure(mm: number, { units, decimal }: Notation): string {
  return units === 'metric'
    ? formatNumber(mm, decimal, 2, 4)
    : formatNumber(mm / MM_PER_UNIT.in, decimal, 3);
}

export function formatLength(mm: number, notation: Notation): string {
  return `${lengthFigure(mm, notation)} ${UNIT_SYMBOLS[notation.units]}`;
}

export function dimensionDraft(mm: number | null, notation: Notation): DimensionDraft {
  return { text: mm === null ? '' : lengthFigure(mm, notation), exactMm: mm };
}

export function formatCarat(carat: number, decimal: Decimal): string {
  return `${formatNumber(carat, decimal, 2, 4)} ct`;
}

export function formatGrams(carat: number, decimal: Decimal): string {
  return `${formatNumber(carat * GRAMS_PER_CARAT, decimal, 2, 5)} g`;
}

const REPORT_LINE =
  /^([\d.,]+)\s*(?:mm\s*)?[x×*–-]\s*([\d.,]+)\s*(?:mm\s*)?[x×*]\s*([\d.,]+)\s*(mm|cm|in)?\.?$/;

/**
 * Reads three dimensions as a lab report writes them: `12.04 × 8.88 × 7.53 mm`, or for a round
 * stone `6.47 - 6.50 x 4.01 mm`. A report keeps its own separator, so either is taken unless it
 * could mark thousands. A line without a unit is in the current one.
 */
export function parseReportDimensions(text: string, notation: Notation): number[] | null {
  const match = REPORT_LINE.exec(text.trim().toLowerCase());
  if (!match) return null;
  const unit = (match[4] as LengthUnit | undefined) ?? UNIT_SYMBOLS[notation.units];
  const lengths = match.slice(1, 4).flatMap((part) => {
    const parsed = parseDecimal(part, notation.decimal);
    const isClear =
      parsed.kind === 'number' || (parsed.kind === 'otherSeparator' && !mayMarkThousands(parsed));
    return isClear ? [toMillimetres(parsed.value, unit)] : [];
  });
  return lengths.length === 3 ? lengths : null;
}
