import type { ParamInput, Readings } from '@/types/reading';
import type { Session } from '@/types/session';
import type { Specimen } from '@/types/specimen';
import type { CutName } from '@/utils/drawing/gemCuts';
import { NO_READINGS } from '@/utils/readings/inputs';
import { judgeRun } from '@/utils/sessions/judgeRun';
import { sessionOfRun } from '@/utils/sessions/sessionOfRun';

export type Dimensions = [length: number, width: number, depth: number];

/** The trade's weight estimate: carats = length × width × depth × SG × the factor of the cut. */
const WEIGHT_FACTORS: Record<CutName, number> = {
  round: 0.0018,
  oval: 0.002,
  cushion: 0.0022,
  step: 0.0025,
  cabochon: 0.0026,
};

export function rounded(value: number, places: number): number {
  return Number(value.toFixed(places));
}

export function single(value: number): ParamInput {
  return { mode: 'single', value, min: null, max: null };
}

export function range(min: number, max: number): ParamInput {
  return { mode: 'range', value: null, min, max };
}

export function measured(
  cut: CutName,
  [lengthMm, widthMm, depthMm]: Dimensions,
  sg: number,
): Pick<Specimen, 'carat' | 'lengthMm' | 'widthMm' | 'depthMm'> {
  const carat = rounded(lengthMm * widthMm * depthMm * sg * WEIGHT_FACTORS[cut], 2);
  return { carat, lengthMm, widthMm, depthMm };
}

/** A moment on an earlier day, so many minutes after nine in the morning. */
export function benchTime(daysAgo: number, minutes: number): string {
  const date = new Date();
  date.setDate(date.getDate() - daysAgo);
  date.setHours(9, minutes, 0, 0);
  return date.toISOString();
}

/** What Identify saves for these readings, with the specimen's mineral as the choice short of firm. */
export function sampleSession(
  id: string,
  createdAt: string,
  taken: Partial<Readings>,
  specimen?: Specimen,
): Session {
  const readings = { ...NO_READINGS, ...taken };
  const run = judgeRun({ id, createdAt, readings, specimenId: specimen?.id ?? null });
  const isOwnCall = specimen?.status === 'identified' && run.assessment.confidence !== 'firm';
  return sessionOfRun({ ...run, chosenId: isOwnCall ? specimen.mineralId : null }, createdAt);
}
