import type { Mineral } from '@/types/mineral';
import type { Readings, Span } from '@/types/reading';
import { aggregateShare } from '@/utils/library/testResults';
import { inputSpan, isOpenEnded, mayBeSpot, mineralSpan } from '@/utils/readings/spans';
import type { Measurement } from '@/utils/readings/spans';

import {
  centreOf,
  density,
  FACET_ERROR,
  pointAt,
  readingDensity,
  SPOT_ERROR,
  widthOf,
} from './density';

/** The chance that an aggregate shows two edges, a birefringence or an optic figure. */
const AGGREGATE_SHOWS_OPTICS = 0.15;
/** The chance that a stone is read by the spot method. */
const SPOT_SHARE = { aggregate: 0.8, crystal: 0.25 };
/** The chance that a doubly refractive stone is entered with one RI and no birefringence. */
const ONE_EDGE_SHARE = 0.5;
/** Beside two edges, how often a typed range is a margin of doubt, or copied from a table. */
const DOUBT_SHARE = 0.02;
const QUOTED_SHARE = 0.3;
/** Tables disagree on the ends of a range by about this share of its width. */
const QUOTED_SPREAD = 0.08;
/** The chance that the facet shows less than the full birefringence. */
const PARTIAL_SHARE = 0.05;
/** How far the edges are believed against a birefringence that is not their distance. */
const MISCOUNTED_SHARE = 0.2;
/** The chance that poor contact hides the edge of a stone that is under the limit. */
const HIDDEN_EDGE = 0.004;
/** The chance that an RI is entered for a material that gives none. */
const UNMEASURABLE_RI = 0.01;

export function showsOptics(mineral: Mineral, readings: Readings): number {
  return 1 - aggregateShare(mineral, readings.color) * (1 - AGGREGATE_SHOWS_OPTICS);
}

/** The density of a range that was copied from a table: each end lies near the material's own. */
function quotedDensity(reading: Span, range: Span): number {
  const spread = FACET_ERROR + QUOTED_SPREAD * widthOf(reading);
  return (
    density(pointAt(reading.low), pointAt(range.low), spread) *
    density(pointAt(reading.high), pointAt(range.high), spread)
  );
}

function birefringenceDensity(reading: Span, mineral: Mineral, readings: Readings): number {
  const oneEdge = readingDensity(
    'birefringence',
    reading,
    pointAt(0),
    reading.low === 0 ? 0.4 : 0.2,
  );
  if (mineral.opticCharacter === 'isotropic') return oneEdge;
  const range = mineralSpan(mineral, 'birefringence');
  const partial = reading.low < range.low ? PARTIAL_SHARE / (range.low + FACET_ERROR) : 0;
  // An aggregate's one blurred edge is easily entered as a birefringence of 0.
  return (
    readingDensity('birefringence', reading, range) +
    partial +
    aggregateShare(mineral, readings.color) * oneEdge
  );
}

/** A typed range is two shadow edges, a range from a table, or a margin around one value. */
function typedRangeDensity(reading: Span, mineral: Mineral, readings: Readings): number {
  const range = mineralSpan(mineral, 'ri');
  const distance = widthOf(reading);
  // With both edges inside the range, their middle has only this much room to move.
  const room = Math.max(0, widthOf(range) - distance) / 2;
  const middles = { low: centreOf(range) - room, high: centreOf(range) + room };
  // Two edges lie one birefringence apart: the entered one, or else the material's.
  const ownApart = birefringenceDensity(pointAt(distance), mineral, readings);
  const apart = readings.birefringence
    ? density(pointAt(distance), inputSpan(readings.birefringence), FACET_ERROR) +
      MISCOUNTED_SHARE * ownApart
    : ownApart * showsOptics(mineral, readings);
  return (
    readingDensity('ri', pointAt(centreOf(reading)), middles) * apart +
    QUOTED_SHARE * quotedDensity(reading, range) +
    (DOUBT_SHARE * readingDensity('ri', reading, range)) / (distance + 20)
  );
}

/** One value for a doubly refractive stone is its lower edge, its upper edge or their mean. */
function oneValueDensity(
  reading: Span,
  mineral: Mineral,
  error: number,
  meanShare: number,
): number {
  const { low, high } = mineralSpan(mineral, 'ri');
  const apart = Math.min(high - low, centreOf(mineralSpan(mineral, 'birefringence')));
  const mean = readingDensity(
    'ri',
    reading,
    { low: low + apart / 2, high: high - apart / 2 },
    error,
  );
  if (apart === 0) return mean;
  const lower = readingDensity('ri', reading, { low, high: high - apart }, error);
  const upper = readingDensity('ri', reading, { low: low + apart, high }, error);
  return meanShare * mean + ((1 - meanShare) / 2) * (lower + upper);
}

/** A spot blurs the two edges into one value, anywhere between them but most often midway. */
function spotDensity(value: number, mineral: Mineral): number {
  const anywhere = readingDensity('ri', pointAt(value), mineralSpan(mineral, 'ri'), SPOT_ERROR);
  return (anywhere + 2 * oneValueDensity(pointAt(value), mineral, SPOT_ERROR, 0.6)) / 3;
}

function riDensity({ input, span }: Measurement, mineral: Mineral, readings: Readings): number {
  const range = mineralSpan(mineral, 'ri');
  if (isOpenEnded(input)) {
    const shareAbove = (range.high - span.low + 1) / (widthOf(range) + 1);
    return Math.min(1, Math.max(HIDDEN_EDGE, shareAbove));
  }
  if (mineral.isRiUnmeasurable) return UNMEASURABLE_RI * density(span, range, FACET_ERROR);
  if (input.source === 'widened') return readingDensity('ri', span, range);

  const massive = aggregateShare(mineral, readings.color);
  const spotShare = massive * SPOT_SHARE.aggregate + (1 - massive) * SPOT_SHARE.crystal;
  if (input.source === 'spot') return spotShare * spotDensity(centreOf(span), mineral);
  if (widthOf(span) > 0) return typedRangeDensity(span, mineral, readings);

  const hasTwoEdges = mineral.opticCharacter !== 'isotropic' && massive < 1;
  const onFacet = hasTwoEdges
    ? oneValueDensity(span, mineral, FACET_ERROR, 1 / 3) *
      (readings.birefringence ? 1 : ONE_EDGE_SHARE)
    : readingDensity('ri', span, range);
  // One facet reading in ten ends on a hundredth.
  const isRound = mayBeSpot(input) && !readings.birefringence;
  return (
    (1 - spotShare) * onFacet +
    (isRound ? 10 * spotShare * spotDensity(centreOf(span), mineral) : 0)
  );
}

/** The density of one instrument reading for a material, given what else was entered. */
export function measurementDensity(
  measurement: Measurement,
  mineral: Mineral,
  readings: Readings,
): number {
  const { key, span } = measurement;
  if (key === 'ri') return riDensity(measurement, mineral, readings);
  if (key === 'birefringence') return birefringenceDensity(span, mineral, readings);
  return readingDensity(key, span, mineralSpan(mineral, key));
}
