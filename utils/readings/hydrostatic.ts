import { PARAM_RULES } from '@/constants/readings';
import type { Span, WeighingEntry, Weights } from '@/types/reading';
import type { Decimal } from '@/types/settings';
import { localize, SEPARATORS } from '@/utils/numbers/formatNumber';
import { parseDecimal } from '@/utils/numbers/parseDecimal';

import { growSpan } from './spans';

export type Weighing = 'air' | 'water';

type HydrostaticResult =
  | { status: 'incomplete' }
  | { status: 'invalid'; field: Weighing; message: string; isUnfinished: boolean }
  | { status: 'valid'; centre: number; span: Span; weights: Weights };

/** Weights are compared in millionths, so that rounding outward never slips on a float. */
const UNITS = 1e6;
const toUnits = (weight: number): number => Math.round(weight * UNITS);

function refuse(field: Weighing, message: string, isUnfinished = false): HydrostaticResult {
  return { status: 'invalid', field, message, isUnfinished };
}

/**
 * SG = air / (air − water), in thousandths, with the range that a scale good to ±`precision` on
 * both weighings allows, rounded outward to hundredths.
 */
export function sgFromWeights(typed: WeighingEntry, decimal: Decimal): HydrostaticResult {
  const weights: Partial<Record<Weighing, number>> = {};
  for (const field of ['air', 'water'] as const) {
    const parsed = parseDecimal(typed[field], decimal);
    if ('message' in parsed) {
      return refuse(field, parsed.message, typed[field].trim() === SEPARATORS[decimal]);
    }
    if (parsed.kind === 'number') weights[field] = toUnits(parsed.value);
  }

  const { air, water } = weights;
  if (air === 0) return refuse('air', 'Weight in air must be greater than 0', true);
  if (air === undefined || water === undefined) return { status: 'incomplete' };
  if (!Number.isSafeInteger(air)) return refuse('air', 'This weight is too large');
  if (water >= air) return refuse('water', 'Weight in water must be less than weight in air');

  const loss = air - water;
  if (air * 1000 > loss * PARAM_RULES.sg.high) {
    return refuse('water', localize('These weights give an SG above 8.0. Weigh again', decimal));
  }
  const { precision, unit } = typed;
  const error = toUnits(precision);
  const low = Math.floor((100 * (air + error)) / (loss + 2 * error)) * 10;
  const high =
    loss > 2 * error ? Math.ceil((100 * (air - error)) / (loss - 2 * error)) * 10 : Infinity;
  const centre = Math.round((100 * air) / loss) * 10;
  return {
    status: 'valid',
    centre,
    span: growSpan('sg', { low, high }, 0),
    weights: { air: air / UNITS, water: water / UNITS, precision, unit },
  };
}
