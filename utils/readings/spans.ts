import { PARAM_KEYS, PARAM_RULES, REFRACTOMETER_LIMIT } from '@/constants/readings';
import type { Mineral } from '@/types/mineral';
import type { ParamInput, ParamKey, Readings, Span } from '@/types/reading';

export function toThousandths(value: number): number {
  return Math.round(value * 1000);
}

export function spanBetween(min: number, max: number): Span {
  return { low: toThousandths(min), high: toThousandths(max) };
}

export function inputSpan({ mode, value, min, max }: ParamInput): Span {
  return mode === 'single' ? spanBetween(value ?? 0, value ?? 0) : spanBetween(min ?? 0, max ?? 0);
}

export function mineralSpan(mineral: Mineral, key: ParamKey): Span {
  if (key === 'ri') return spanBetween(mineral.riMin, mineral.riMax);
  if (key === 'sg') return spanBetween(mineral.sgMin, mineral.sgMax);
  return spanBetween(mineral.birefringenceMin, mineral.birefringenceMax);
}

export function isOverLimit(mineral: Mineral): boolean {
  return mineralSpan(mineral, 'ri').low >= REFRACTOMETER_LIMIT;
}

/** The distance between the nearest edges: 0 when the spans overlap. */
export function gapBetween(a: Span, b: Span): number {
  return Math.max(0, a.low - b.high, b.low - a.high);
}

/** Grows a span on both sides, within the input limits. */
export function growSpan(key: ParamKey, span: Span, margin: number): Span {
  const { low, high } = PARAM_RULES[key];
  return { low: Math.max(low, span.low - margin), high: Math.min(high, span.high + margin) };
}

/** An RI range that runs to the input limit says only "at least this much". */
export function isOpenEnded(ri: ParamInput | null): boolean {
  return ri?.mode === 'range' && inputSpan(ri).high >= PARAM_RULES.ri.high;
}

/** Every spot reading ends on a hundredth, whether or not it was entered as one. */
export function mayBeSpot(ri: ParamInput): boolean {
  return ri.mode === 'single' && !ri.isExact && inputSpan(ri).low % 10 === 0;
}

/** The least distance, in thousandths, at which two shadow edges are surely two. */
const DISTINCT_EDGES = 4;

/** A typed range that ends on hundredths, such as 1.50–1.52, may be only a margin of doubt. */
export function showsTwoEdges(ri: ParamInput | null): boolean {
  if (!ri || ri.source || isOpenEnded(ri)) return false;
  const { low, high } = inputSpan(ri);
  return high - low >= DISTINCT_EDGES && (low % 10 !== 0 || high % 10 !== 0);
}

export interface Measurement {
  key: ParamKey;
  input: ParamInput;
  span: Span;
}

/** Makes the function that gives a measurement's gap to any mineral. */
export function gapMeter({ key, span }: Measurement): (mineral: Mineral) => number {
  return (mineral) => gapBetween(span, mineralSpan(mineral, key));
}

/** The instrument readings that were entered. */
export function measurementsOf(readings: Readings): Measurement[] {
  return PARAM_KEYS.flatMap((key) => {
    const input = readings[key];
    return input ? [{ key, input, span: inputSpan(input) }] : [];
  });
}

/** The readings after `times` taps of "Widen the ranges": one tolerance a side for each. */
export function widenReadings(readings: Readings, times: number): Readings {
  if (times === 0) return readings;
  const widened = { ...readings };
  for (const { key, span } of measurementsOf(readings)) {
    const { low, high } = growSpan(key, span, times * PARAM_RULES[key].tolerance);
    widened[key] = {
      mode: 'range',
      value: null,
      min: low / 1000,
      max: high / 1000,
      source: 'widened',
    };
  }
  return widened;
}
