import type { ParamKey, Span } from '@/types/reading';

interface Instrument {
  /** The standard deviation of a reading: in thousandths, and for SG as a share of the value. */
  error: number;
  /** How often a reading is grossly wrong, from a misread scale or a bubble, and by how much. */
  slipChance: number;
  slip: number;
}

const INSTRUMENTS: Record<ParamKey, Instrument> = {
  ri: { error: 1.8, slipChance: 0.02, slip: 50 },
  birefringence: { error: 2.2, slipChance: 0.01, slip: 20 },
  sg: { error: 0.009, slipChance: 0.04, slip: 0.15 },
};

export const FACET_ERROR = INSTRUMENTS.ri.error;
export const SPOT_ERROR = 7;

export const sumOf = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);
export const centreOf = (span: Span): number => (span.low + span.high) / 2;
export const widthOf = (span: Span): number => span.high - span.low;
export const pointAt = (value: number): Span => ({ low: value, high: value });

/**
 * The density of a reading for a material. Stones cluster toward the middle of their range, so
 * this is a bell curve, with heavy tails (Student's t, 7 degrees) for odd stones and odd readings.
 */
export function density(reading: Span, range: Span, error: number): number {
  const rangeWidth = widthOf(range);
  const readingWidth = widthOf(reading);
  const variance = (rangeWidth * rangeWidth + readingWidth * readingWidth) / 16 + error * error;
  const offset = centreOf(reading) - centreOf(range);
  const falloff = 1 + (offset * offset) / variance / 7;
  return 0.385 / Math.sqrt(variance) / (falloff * falloff * falloff * falloff);
}

/** As `density`, with the instrument's own error, and allowing that the reading is a slip. */
export function readingDensity(key: ParamKey, reading: Span, range: Span, error?: number): number {
  const { error: usual, slipChance, slip } = INSTRUMENTS[key];
  const unit = key === 'sg' ? centreOf(reading) : 1;
  return (
    density(reading, range, error ?? usual * unit) +
    slipChance * density(reading, range, slip * unit)
  );
}
