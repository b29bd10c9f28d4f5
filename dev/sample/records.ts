import type { ParamInput, Readings } from '@/types/reading';
import type { Session } from '@/types/session';
import type { Specimen } from '@/types/specimen';
import type { CutName } from '@/utils/drawing/gemCuts';
import { findCandidates } from '@/utils/matching/candidates';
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

const NO_READINGS: Readings = {
  ri: null,
  birefringence: null,
  sg: null,
  color: null,
  opticCharacter: null,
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

/** What Identify saves for these readings, with the specimen's own mineral as the choice. */
export function sampleSession(
  id: string,
  createdAt: string,
  taken: Partial<Readings>,
  specimen?: Specimen,
): Session {
  const readings = { ...NO_READINGS, ...taken };
  return sessionOfRun(
    {
      id,
      createdAt,
      readings,
      unused: [],
      specimenId: specimen?.id ?? null,
      widenings: 0,
      candidates: findCandidates(readings, 0),
      chosenId: specimen?.status === 'identified' ? specimen.mineralId : null,
      isRerun: false,
    },
    createdAt,
  );
}
