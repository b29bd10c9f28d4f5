import type { Commonness, GemColor, Mineral } from '@/types/mineral';
import type { Readings, Span } from '@/types/reading';
import { inputSpan, isOpenEnded, measurementsOf, mineralSpan } from '@/utils/readings/spans';
import type { Measurement } from '@/utils/readings/spans';

/** How often a material reaches the bench, beside a common one. */
const PRIORS: Record<Commonness, number> = { common: 1, occasional: 0.3, rare: 0.1, exotic: 0.03 };

/** Instrument errors as standard deviations: RI in thousandths, SG as a share of the value. */
const FACET_ERROR = 1.5;
const SPOT_ERROR = 6;
const SG_ERROR = 0.008;

/** The chance that an aggregate shows two edges, a birefringence or an optic figure. */
const AGGREGATE_SHOWS_OPTICS = 0.2;
/** The chance that a stone is read by the spot method. */
const SPOT_SHARE = { aggregate: 0.8, crystal: 0.2 };
/** The chance that a doubly refractive stone is entered with one RI and no birefringence. */
const ONE_EDGE_SHARE = 0.4;
/** Beside two edges, how often a typed range is a margin of doubt, or copied from a table. */
const DOUBT_SHARE = 0.02;
const QUOTED_SHARE = 0.3;
/** Tables disagree on the ends of a range by about this share of its width. */
const QUOTED_SPREAD = 0.08;
/** The chance that the facet shows less than the full birefringence. */
const PARTIAL_SHARE = 0.05;
/** The chance of a color that is possible but not typical, and of one that is not listed. */
const UNUSUAL_COLOR = 0.04;
const UNLISTED_COLOR = 0.002;

const centreOf = (span: Span): number => (span.low + span.high) / 2;
const widthOf = (span: Span): number => span.high - span.low;
const pointAt = (value: number): Span => ({ low: value, high: value });
const showsOptics = ({ isAggregate }: Mineral): number =>
  isAggregate ? AGGREGATE_SHOWS_OPTICS : 1;

/**
 * The density of a reading for a material. Stones cluster toward the middle of their range, so
 * this is a bell curve, with heavy tails (Student's t, 7 degrees) for odd stones and odd readings.
 */
function density(reading: Span, range: Span, error: number): number {
  const variance = (widthOf(range) ** 2 + widthOf(reading) ** 2) / 20 + error ** 2;
  const distance = (centreOf(reading) - centreOf(range)) ** 2 / variance;
  return 0.385 / Math.sqrt(variance) / (1 + distance / 7) ** 4;
}

/** The density of a range that was copied from a table: each end lies near the material's own. */
function quotedDensity(reading: Span, range: Span): number {
  const spread = FACET_ERROR + QUOTED_SPREAD * widthOf(reading);
  return (
    density(pointAt(reading.low), pointAt(range.low), spread) *
    density(pointAt(reading.high), pointAt(range.high), spread)
  );
}

function birefringenceDensity(reading: Span, mineral: Mineral): number {
  const range = mineralSpan(mineral, 'birefringence');
  if (mineral.opticCharacter === 'isotropic') {
    return density(reading, range, reading.low === 0 ? 0.4 : 0.2);
  }
  const partial = reading.low < range.low ? PARTIAL_SHARE / (range.low + FACET_ERROR) : 0;
  return density(reading, range, FACET_ERROR) + partial;
}

/** A typed range is two shadow edges, a range from a table, or a margin around one value. */
function typedRangeDensity(reading: Span, mineral: Mineral, { birefringence }: Readings): number {
  const range = mineralSpan(mineral, 'ri');
  const distance = widthOf(reading);

  // With both edges inside the range, their middle has only this much room to move.
  const room = Math.max(0, widthOf(range) - distance) / 2;
  const middles = { low: centreOf(range) - room, high: centreOf(range) + room };
  // Two edges lie one birefringence apart: the entered one, or else the material's.
  const apart = birefringence
    ? density(pointAt(distance), inputSpan(birefringence), FACET_ERROR)
    : birefringenceDensity(pointAt(distance), mineral) * showsOptics(mineral);

  return (
    density(pointAt(centreOf(reading)), middles, FACET_ERROR) * apart +
    QUOTED_SHARE * quotedDensity(reading, range) +
    (DOUBT_SHARE * density(reading, range, FACET_ERROR)) / (distance + 20)
  );
}

/** One value for a doubly refractive stone is its lower edge, its upper edge or their mean. */
function oneEdgeDensity(reading: Span, mineral: Mineral): number {
  const { low, high } = mineralSpan(mineral, 'ri');
  const apart = Math.min(high - low, centreOf(mineralSpan(mineral, 'birefringence')));
  const shiftedBy = (shift: number): number =>
    density(reading, { low: low + shift, high: high - apart + shift }, FACET_ERROR);
  return (shiftedBy(0) + shiftedBy(apart / 2) + shiftedBy(apart)) / 3;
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
  if (widthOf(span) > 0) return typedRangeDensity(span, mineral, readings);

  const hasTwoEdges = mineral.opticCharacter !== 'isotropic' && !mineral.isAggregate;
  const onFacet = hasTwoEdges
    ? oneEdgeDensity(span, mineral) * (readings.birefringence ? 1 : ONE_EDGE_SHARE)
    : density(span, range, FACET_ERROR);
  // Every spot reading ends on a hundredth; one facet reading in ten does.
  const bySpot = span.low % 10 === 0 ? 10 * spotShare * density(span, range, SPOT_ERROR) : 0;
  return (1 - spotShare) * onFacet + (readings.birefringence ? 0 : bySpot);
}

/** Typical colors are listed most characteristic first, and each is less likely than the last. */
function colorChance(color: GemColor, { colors, typicalColors = colors }: Mineral): number {
  const place = typicalColors.indexOf(color);
  if (place < 0) return colors.includes(color) ? UNUSUAL_COLOR : UNLISTED_COLOR;
  return 1 / (place + 2);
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
    if (readings.opticCharacter || readings.birefringence) odds *= showsOptics(mineral);
    return odds;
  };
}
