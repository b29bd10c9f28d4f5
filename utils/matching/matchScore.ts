import { PARAM_RULES } from '@/constants/readings';
import type { Mineral } from '@/types/mineral';
import type { Readings } from '@/types/reading';
import { gapMeter, measurementsOf } from '@/utils/readings/spans';
import type { Measurement } from '@/utils/readings/spans';

/** Weights of 1 and 0.5 as whole points. Each tolerance divides 100, so no fraction arises. */
const MEASURED_POINTS = 100;
const OPTIONAL_POINTS = 50;

function measuredScorer(measurement: Measurement): (mineral: Mineral) => number {
  const pointsPerThousandth = MEASURED_POINTS / PARAM_RULES[measurement.key].tolerance;
  const gapTo = gapMeter(measurement);
  return (mineral) => Math.max(0, MEASURED_POINTS - gapTo(mineral) * pointsPerThousandth);
}

/** False for a mineral that scores on color or optic character alone. */
export function scoresOnMeasurement(readings: Readings, mineral: Mineral): boolean {
  return measurementsOf(readings).some((measurement) => measuredScorer(measurement)(mineral) > 0);
}

/** Makes the function that gives a mineral's Match % for these readings, rounded half up. */
export function matchScorer(readings: Readings): (mineral: Mineral) => number {
  const { color, opticCharacter } = readings;
  const scorers = measurementsOf(readings).map(measuredScorer);
  const total =
    scorers.length * MEASURED_POINTS +
    (color ? OPTIONAL_POINTS : 0) +
    (opticCharacter ? OPTIONAL_POINTS : 0);

  return (mineral) => {
    let points = 0;
    for (const score of scorers) points += score(mineral);
    if (color && mineral.colors.includes(color)) points += OPTIONAL_POINTS;
    if (opticCharacter === mineral.opticCharacter) points += OPTIONAL_POINTS;
    return points && Math.floor((200 * points + total) / (2 * total));
  };
}
