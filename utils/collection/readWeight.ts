import type { WeightUnit } from '@/types/settings';
import { WRITTEN_NUMBER, writtenValue } from '@/utils/numbers/writtenNumber';
import type { NumberStyle } from '@/utils/numbers/writtenNumber';

import { CARATS_PER_GRAM, WEIGHT_DECIMALS } from './measures';
import { isRemark, readTidied, restOf, splitLeadIn, takeUnit, UNREADABLE } from './writtenText';
import type { Read } from './writtenText';

const GRAMS_PER_UNIT = { ct: 0.2, g: 1, kg: 1000, mg: 0.001, oz: 28.349523125, lb: 453.59237 };

export type WrittenWeightUnit = keyof typeof GRAMS_PER_UNIT;

const SPELLINGS: Record<WrittenWeightUnit, RegExp> = {
  ct: /^ ?(?:carats?|cr?ts?|ctw|tcw)\b/i,
  g: /^ ?(?:gram(?:me?)?s?|gr?m?s?)\b/i,
  kg: /^ ?(?:kilo(?:gram(?:me?)?)?s?|kgs?)\b/i,
  mg: /^ ?(?:milligrams?|mg)\b/i,
  oz: /^ ?(?:ounces?|ozs?)\b(?!\.? ?\(?t(?:roy)?\b)/i,
  lb: /^ ?(?:pounds?|lbs?)(?![a-z])/i,
};

const NUMBER = new RegExp(`^(?:${WRITTEN_NUMBER})`);

export interface WeightStyle extends NumberStyle {
  /** The unit of a number that names none. */
  unit: WrittenWeightUnit | null;
}

export interface Weight {
  carat: number;
  /** The unit to show it in: grams, unless it was written in carats. */
  weightUnit: WeightUnit;
}

/** The unit that a word such as "grams" or "cts" names. */
export function weightUnitNamed(word: string): WrittenWeightUnit | null {
  const [unit, after] = takeUnit(word, SPELLINGS);
  return after ? null : unit;
}

/** Ounces and pounds are kept to the milligram, not to the nine decimals of their definition. */
function toCarats(weight: number, unit: WrittenWeightUnit): number {
  const grams = weight * GRAMS_PER_UNIT[unit];
  return (unit === 'oz' || unit === 'lb' ? Number(grams.toFixed(3)) : grams) * CARATS_PER_GRAM;
}

/** Reads `9.74ct`, `1,2 kg`, `1 lb 4 oz` or `64 (with stand)`. `>40 g` and `10-12 g` are no weights. */
export function readWeight(text: string, style: WeightStyle): Read<Weight> {
  return readTidied<Weight>(text, (line) => {
    const [leadIn, measurement] = splitLeadIn(line);
    const figure = NUMBER.exec(measurement)?.[0];
    if (!figure) return UNREADABLE;
    const [named, after] = takeUnit(measurement.slice(figure.length), SPELLINGS);
    const hasOunces = named === 'lb' && /^[., ]*[\d.,]+ ?o[zu]/i.test(after);
    const ounces = hasOunces ? readWeight(restOf('', after), style) : null;
    if (ounces && ounces.kind !== 'read') return ounces;
    if (!ounces && !isRemark(after, named !== null)) return UNREADABLE;

    const value = writtenValue(figure, style);
    if (value === 'ambiguous') return { kind: 'ambiguous', about: 'separator' };
    if (Number.isNaN(value)) return UNREADABLE;
    const unit = named ?? style.unit;
    if (!unit) return { kind: 'ambiguous', about: 'unit' };
    return {
      kind: 'read',
      carat: Number((toCarats(value, unit) + (ounces?.carat ?? 0)).toFixed(WEIGHT_DECIMALS.ct)),
      weightUnit: unit === 'ct' ? 'ct' : 'g',
      rest: restOf(leadIn, ounces?.rest ?? after),
    };
  });
}
