import type { Commonness, GemColor, Mineral } from '@/types/mineral';
import type { Readings, Span } from '@/types/reading';
import { isOpenEnded, measurementsOf, mineralSpan } from '@/utils/readings/spans';
import type { Measurement } from '@/utils/readings/spans';

/** How often a material reaches the bench, beside a common one. */
const PRIORS: Record<Commonness, number> = { common: 1, occasional: 0.2, rare: 0.04, exotic: 0.01 };

/** Instrument errors as standard deviations: RI in thousandths, SG as a share of the value. */
const FACET_ERROR = 2;
const SPOT_ERROR = 6;
const SG_ERROR = 0.008;

/** The chance that an aggregate shows two edges, a birefringence or an optic figure. */
const AGGREGATE_SHOWS_OPTICS = 0.1;
/** The chance that a stone is read by the spot method. */
const SPOT_SHARE = { aggregate: 0.8, crystal: 0.2 };
/** The chance that a doubly refractive stone is entered with one RI and no birefringence. */
const ONE_EDGE_SHARE = 0.5;
/** The chance that a typed RI range is a margin of doubt rather than two edges. */
const DOUBT_SHARE = 0.1;
/** The chance that the facet shows less than the full birefringence. */
const PARTIAL_SHARE = 0.1;
/** The chance of a color that is possible but not typical, and of one that is not listed. */
const UNUSUAL_COLOR = 0.03;
const UNLISTED_COLOR = 0.002;

const centreOf = (span: Span): number => (span.low + span.high) / 2;
const widthOf = (span: Span): number => span.high - span.low;

/**
 * The density of a reading for a material. Stones cluster toward the middle of their range, so
 * this is a bell curve, with heavy tails (Student's t, 7 degrees) for odd stones and odd readings.
 */
function density(reading: Span, range: Span, error: number): number {
  const variance = (widthOf(range) ** 2 + widthOf(reading) ** 2) / 14 + error ** 2;
  const distance = (centreOf(reading) - centreOf(range)) ** 2 / variance;
  return 0.385 / Math.sqrt(variance) / (1 + distance / 7) ** 4;
}

function birefringenceDensity(reading: Span, mineral: Mineral): number {
  const range = mineralSpan(mineral, 'birefringence');
  if (mineral.opticCharacter === 'isotropic') {
    return density(reading, range, reading.low === 0 ? 0.4 : 0.2);
  }
  const partial = reading.low < range.low ? PARTIAL_SHARE / (range.low + FACET_ERROR) : 0;
  const shows = mineral.isAggregate ? AGGREGATE_SHOWS_OPTICS : 1;
  return shows * (density(reading, range, FACET_ERROR * 0.75) + partial);
}

/** A typed range is two shadow edges, or now and then a margin of doubt around one value. */
function typedRangeDensity(reading: Span, mineral: Mineral, hasBirefringence: boolean): number {
  const range = mineralSpan(mineral, 'ri');
  const distance = widthOf(reading);
  // With both edges inside the range, their middle has only this much room to move.
  const room = Math.max(0, widthOf(range) - distance) / 2;
  const middle = density(
    { low: centreOf(reading), high: centreOf(reading) },
    { low: centreOf(range) - room, high: centreOf(range) + room },
    FACET_ERROR,
  );
  const asDoubt = DOUBT_SHARE * density(reading, range, FACET_ERROR);
  // An entered birefringence already accounts for the distance between the edges.
  if (hasBirefringence) return middle + asDoubt;
  const apart = birefringenceDensity({ low: distance, high: distance }, mineral);
  return middle * apart + asDoubt / (distance + 20);
}

function riDensity({ input, span }: Measurement, mineral: Mineral, readings: Readings): number {
  const range = mineralSpan(mineral, 'ri');
  if (isOpenEnded(input)) {
    const shareAbove = (range.high - span.low + 1) / (widthOf(range) + 1);
    return Math.min(1, Math.max(0.01, shareAbove));
  }
  if (input.source === 'widened') return density(span, range, FACET_ERROR);

  const spotShare = mineral.isAggregate ? SPOT_SHARE.aggregate : SPOT_SHARE.crystal;
  if (input.source === 'spot') return spotShare * density(span, range, FACET_ERROR);
  if (widthOf(span) > 0) return typedRangeDensity(span, mineral, Boolean(readings.birefringence));

  const hasTwoEdges = mineral.opticCharacter !== 'isotropic' && !mineral.isAggregate;
  const oneValueShare = hasTwoEdges && !readings.birefringence ? ONE_EDGE_SHARE : 1;
  const onFacet = (1 - spotShare) * oneValueShare * density(span, range, FACET_ERROR);
  // Every spot reading ends on a hundredth; one facet reading in ten does.
  const bySpot = span.low % 10 === 0 ? 10 * spotShare * density(span, range, SPOT_ERROR) : 0;
  return onFacet + (readings.birefringence ? 0 : bySpot);
}

/** Typical colors are listed most characteristic first, and share the odds in that order. */
function colorChance(color: GemColor, { colors, typicalColors = colors }: Mineral): number {
  const place = typicalColors.indexOf(color);
  if (place < 0) return colors.includes(color) ? UNUSUAL_COLOR : UNLISTED_COLOR;
  const count = typicalColors.length;
  return (2 * count - place) / ((count * (3 * count + 1)) / 2);
}

/**
 * Makes the function that says how likely a material is to be the stone behind these readings.
 * Only the ratio between two materials means anything. It orders ties and never alters Match %.
 */
export function likelihoodScorer(readings: Readings): (mineral: Mineral) => number {
  const measurements = measurementsOf(readings);
  return (mineral) => {
    let odds = PRIORS[mineral.commonness] ?? 1;
    for (const measurement of measurements) {
      const { key, span } = measurement;
      if (key === 'ri') odds *= riDensity(measurement, mineral, readings);
      else if (key === 'birefringence') odds *= birefringenceDensity(span, mineral);
      else odds *= density(span, mineralSpan(mineral, key), centreOf(span) * SG_ERROR);
    }
    if (readings.color) odds *= colorChance(readings.color, mineral);
    if (readings.opticCharacter && mineral.isAggregate) odds *= AGGREGATE_SHOWS_OPTICS;
    return odds;
  };
}
