import type { Decimal, Notation, WeightUnit } from '@/types/settings';
import type { DimensionDraft, DimensionKey, SpecimenDraft, SpecimenForm } from '@/types/specimen';
import { swapSeparators } from '@/utils/numbers/formatNumber';
import { mayMarkThousands, parseDecimal } from '@/utils/numbers/parseDecimal';

import {
  CARATS_PER_GRAM,
  DIMENSION_KEYS,
  dimensionDraft,
  lengthFigure,
  toMillimetres,
  weightFigure,
  UNIT_SYMBOLS,
  WEIGHT_DECIMALS,
} from './measures';
import { readSize } from './readSize';
import { readWeight } from './readWeight';

/** The form's weight and dimensions. A bare number is read strictly, one with a unit as written. */

const LENGTH_DECIMALS = 4;

export interface FormProblem {
  message: string;
  /** The text that a one-tap fix puts in the field. */
  fix?: string;
  /** A second fix, where the text has two meanings. */
  otherFix?: string;
}

export interface Checked<Value> {
  value: Value | null;
  problem?: FormProblem;
}

function refuse(message: string, fix?: string): Checked<number> {
  return { value: null, problem: { message, fix } };
}

function refuseAmbiguous(text: string, decimal: Decimal): Checked<number> {
  return refuse(
    `“${text.trim()}” is ambiguous. Use a ${decimal} for decimals and no thousands separator`,
  );
}

export function leftOver(rest: string): string {
  return `Leave out “${rest}”, or put it in the notes`;
}

function isBareNumber(text: string): boolean {
  return /^[\d\s.,]*$/.test(text);
}

function checkNumber(text: string, decimal: Decimal, maxDecimals: number): Checked<number> {
  const parsed = parseDecimal(text, decimal);
  if (parsed.kind === 'blank') return { value: null };
  if (parsed.kind === 'invalid') return refuse(parsed.message);
  if (parsed.decimals > maxDecimals) return refuse(`Use up to ${maxDecimals} decimals`);
  if (parsed.kind === 'number') return { value: parsed.value };
  return mayMarkThousands(parsed)
    ? refuseAmbiguous(text, decimal)
    : refuse(parsed.message, swapSeparators(text.trim()));
}

/** The weight in carats. */
export function checkWeight(text: string, unit: WeightUnit, decimal: Decimal): Checked<number> {
  if (isBareNumber(text)) {
    const typed = checkNumber(text, decimal, WEIGHT_DECIMALS[unit]);
    if (typed.value === null || unit === 'ct') return typed;
    return { value: Number((typed.value * CARATS_PER_GRAM).toPrecision(12)) };
  }
  const read = readWeight(text, { unit, decimal });
  if (read.kind === 'ambiguous') return refuseAmbiguous(text, decimal);
  if (read.kind !== 'read') return refuse('Use one number, alone or with ct, g, kg, oz or lb');
  return read.rest ? refuse(leftOver(read.rest)) : { value: read.carat };
}

/** One dimension in millimetres. */
export function checkDimension(
  { text, exactMm }: DimensionDraft,
  notation: Notation,
): Checked<number> {
  const { units, decimal } = notation;
  const unit = UNIT_SYMBOLS[units];
  if (isBareNumber(text)) {
    const typed = checkNumber(text, decimal, LENGTH_DECIMALS);
    if (typed.value === null) return typed;
    // 6.47 mm shows as 0.255 in, which would convert back to 6.477 mm.
    const shown =
      exactMm === null ? null : Number(lengthFigure(exactMm, { units, decimal: 'dot' }));
    return { value: typed.value === shown ? exactMm : toMillimetres(typed.value, unit) };
  }
  const read = readSize(text, { unit, decimal });
  if (read.kind === 'ambiguous') return refuseAmbiguous(text, decimal);
  if (read.kind === 'read' && read.rest) return refuse(leftOver(read.rest));
  if (read.kind === 'read' && read.mm.length === 1) return { value: read.mm[0] };
  return refuse('Use one number, alone or with mm, cm or in');
}

/** The fields that a written size fills: its own for `5.1mm`, from the length on for `7x5mm`. */
export function spreadSize(
  text: string,
  field: DimensionKey,
  notation: Notation,
): Partial<Pick<SpecimenForm, DimensionKey>> | null {
  if (isBareNumber(text)) return null;
  const read = readSize(text, { unit: UNIT_SYMBOLS[notation.units], decimal: notation.decimal });
  if (read.kind !== 'read' || read.rest) return null;
  const keys = read.mm.length === 1 ? [field] : DIMENSION_KEYS;
  return Object.fromEntries(
    read.mm.map((mm, index) => [keys[index], dimensionDraft(mm, notation)]),
  );
}

type TypedWeight = Pick<SpecimenForm, 'carat' | 'weightUnit'>;

/** The figure and the unit that a written weight such as `1.2 kg` puts in the form. */
export function splitWeight(text: string, decimal: Decimal): TypedWeight | null {
  const read = readWeight(text, { unit: null, decimal });
  if (read.kind !== 'read' || read.rest) return null;
  return { carat: weightFigure(read.carat, read.weightUnit, decimal), weightUnit: read.weightUnit };
}

/** A figure just typed is meant in the new unit. The weight that the form opened with is converted. */
export function switchWeightUnit(
  { form, initial, notation }: SpecimenDraft,
  weightUnit: WeightUnit,
): TypedWeight {
  const [now, before] = [form, initial].map(
    (each) => checkWeight(each.carat, each.weightUnit, notation.decimal).value,
  );
  const isStored = now !== null && now === before;
  return {
    carat: isStored ? weightFigure(now, weightUnit, notation.decimal) : form.carat,
    weightUnit,
  };
}
