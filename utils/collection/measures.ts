import type { Decimal, Notation, Units, WeightUnit } from '@/types/settings';
import type { DimensionDraft, DimensionKey, Specimen } from '@/types/specimen';
import { formatNumber } from '@/utils/numbers/formatNumber';

const MM_PER_UNIT = { mm: 1, cm: 10, in: 25.4 } as const;

export const CARATS_PER_GRAM = 5;

/** Grams take one more, so that any weight in carats can be written in them. */
export const WEIGHT_DECIMALS: Record<WeightUnit, number> = { ct: 4, g: 5 };

export type LengthUnit = keyof typeof MM_PER_UNIT;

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

export function lengthFigure(mm: number, { units, decimal }: Notation, fewest: number = 2): string {
  return units === 'metric'
    ? formatNumber(mm, decimal, fewest, 4)
    : formatNumber(mm / MM_PER_UNIT.in, decimal, 3);
}

export function formatLength(mm: number, notation: Notation): string {
  return `${lengthFigure(mm, notation)} ${UNIT_SYMBOLS[notation.units]}`;
}

export function dimensionDraft(mm: number | null, notation: Notation): DimensionDraft {
  return { text: mm === null ? '' : lengthFigure(mm, notation), exactMm: mm };
}

/** A weight in carats as it is written in this unit. A rough piece weighs "96 g", not "96.00 g". */
export function weightFigure(carat: number, unit: WeightUnit, decimal: Decimal): string {
  return unit === 'ct'
    ? formatNumber(carat, decimal, 2, WEIGHT_DECIMALS.ct)
    : formatNumber(carat / CARATS_PER_GRAM, decimal, 0, WEIGHT_DECIMALS.g);
}

export function formatWeight(carat: number, unit: WeightUnit, decimal: Decimal): string {
  return `${weightFigure(carat, unit, decimal)} ${unit}`;
}

export function otherWeightUnit(unit: WeightUnit): WeightUnit {
  return unit === 'ct' ? 'g' : 'ct';
}

/** "7.1 × 5.2 × 3.9 mm". A dimension that is missing before a given one shows as a dash. */
export function formatSize(
  specimen: Pick<Specimen, DimensionKey>,
  notation: Notation,
): string | null {
  const lengths = DIMENSION_KEYS.map((key) => specimen[key]);
  while (lengths[lengths.length - 1] === null) lengths.pop();
  if (lengths.length === 0) return null;
  const figures = lengths.map((mm) => (mm === null ? '–' : lengthFigure(mm, notation, 0)));
  return `${figures.join(' × ')} ${UNIT_SYMBOLS[notation.units]}`;
}
