import type { ManMadeKind, Mineral } from './mineral';
import type { ParamKey, Readings } from './reading';

export interface ResultItem {
  mineralId: string;
  matchPct: number;
  riDistance: number;
}

export type ResultFigures = Pick<Mineral, 'riMin' | 'riMax' | 'sgMin' | 'sgMax'>;

/** A result with all that its row shows, so that it reads right after the library changes. */
export interface Candidate extends ResultItem {
  name: string;
  variety: string | null;
  kind: ManMadeKind | null;
  /** Null only for a restored result that came without figures and is not in the library. */
  figures: ResultFigures | null;
}

export type ResultOrder = 'match' | 'name' | 'ri';

export interface Session extends Readings {
  id: string;
  createdAt: string;
  updatedAt: string;
  specimenId: string | null;
  /** How often the ranges were widened. The readings stay as measured. */
  widenings: number;
  /** The ranked candidates, packed by `packCandidates` and unpacked only when they are shown. */
  snapshot: string;
  topMineralId: string | null;
  topTitle: string | null;
  topMatchPct: number | null;
  libraryVersion: string;
}

/** One tap of Identify or Re-run. Saving it makes the session with the same id. */
export interface Run {
  id: string;
  createdAt: string;
  readings: Readings;
  /** Readings that were typed but invalid, and so left out. */
  unused: ParamKey[];
  specimenId: string | null;
  widenings: number;
  candidates: Candidate[];
  /** Null until the user chooses a candidate; rank 1 stands in until then. */
  chosenId: string | null;
  isRerun: boolean;
}
