import { z } from 'zod/v3';

import { moment, record, shortName } from './fields';
import type { ManMadeKind, Mineral } from './mineral';
import { readingsSchema } from './reading';
import type { InputKey, ParamKey, Readings } from './reading';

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

/** A verdict in the words that Results gave it, so that it reads the same after any update. */
const verdictSchema = record({
  confidence: z.enum(['firm', 'likely', 'open', 'none']),
  shortlist: z.array(shortName).max(3),
  /** What the verdict names: one material, its rivals too when it is open, or nothing. */
  titles: z.array(z.string().max(200)).max(3),
  detail: z.string().max(600),
});

export const sessionSchema = readingsSchema.extend({
  id: shortName,
  createdAt: moment,
  updatedAt: moment,
  specimenId: shortName.nullable(),
  label: z.string().default(''),
  note: z.string().default(''),
  /** How often the ranges were widened. The readings stay as measured. */
  widenings: z.number().int().nonnegative().default(0),
  /** The ranked candidates, packed by `packCandidates` and unpacked only when they are shown. */
  snapshot: z.string(),
  /** Null in a session that version 1.0 saved. */
  verdict: verdictSchema.nullable().default(null),
  topMineralId: shortName.nullable(),
  topTitle: z.string().nullable(),
  topMatchPct: z.number().nullable(),
  /** The top candidate is the user's own choice. */
  isChosen: z.boolean().default(false),
  /** It judged an earlier session's readings again, and took none of its own. */
  isRerun: z.boolean().default(false),
  libraryVersion: z.string().max(80),
});

export type Verdict = z.infer<typeof verdictSchema>;

export type Confidence = Verdict['confidence'];

export type Session = z.infer<typeof sessionSchema>;

/** What the evidence says of a stone. Materials are given by id, likeliest first. */
export interface Assessment {
  confidence: Confidence;
  /** Up to three materials, one for each species. */
  shortlist: string[];
  /** Those that the verdict names: the likeliest, its rivals too when open, or none. */
  named: string[];
  /** The likeliest material's twins of the other origin, where the evidence leaves that open. */
  twins: string[];
  /** An input that is worth taking again. It comes before the next test. */
  retake: InputKey | null;
  nextTest: InputKey | null;
  /** The materials that the next test should tell apart. */
  compared: string[];
  cautions: string[];
}

/** One tap of Identify or Re-run. Saving it makes the session with the same id. */
export interface Run extends Pick<
  Session,
  'id' | 'createdAt' | 'specimenId' | 'label' | 'note' | 'widenings'
> {
  readings: Readings;
  /** Readings that were typed but invalid, and so left out. */
  unused: ParamKey[];
  /** The suggested tests that the user has declined. */
  skipped: InputKey[];
  assessment: Assessment;
  candidates: Candidate[];
  /** Null until the user chooses a candidate; the likeliest stands in until then. */
  chosenId: string | null;
  isRerun: boolean;
}
