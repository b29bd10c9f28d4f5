import { LIBRARY_VERSION } from '@/constants/library';
import type { Readings } from '@/types/reading';
import type { Candidate, Run, Session } from '@/types/session';
import { candidateTitle } from '@/utils/library/titles';

import { packCandidates, unpackCandidates } from './snapshot';
import { verdictOf } from './verdict';

export function readingsOf(session: Readings): Readings {
  const { ri, birefringence, sg, color, opticCharacter, observations } = session;
  return { ri, birefringence, sg, color, opticCharacter, ...(observations && { observations }) };
}

/** The candidate that the session records: the user's choice, or else the likeliest. */
export function chosenCandidate({ candidates, chosenId, assessment }: Run): Candidate | undefined {
  const id = chosenId ?? assessment.shortlist[0];
  return candidates.find(({ mineralId }) => mineralId === id) ?? candidates[0];
}

/** The user's own choice. A session without a verdict shows one only by a top match below rank 1. */
export function recordedChoice({
  verdict,
  isChosen,
  topMineralId,
  snapshot,
}: Session): string | null {
  const isOwn = verdict ? isChosen : topMineralId !== unpackCandidates(snapshot)[0]?.mineralId;
  return isOwn ? topMineralId : null;
}

/** A session's results, with the top match spelled out so that lists need not unpack them. */
export function sessionOutcome(
  candidates: readonly Candidate[],
  topMineralId: string | null,
): Pick<Session, 'snapshot' | 'topMineralId' | 'topTitle' | 'topMatchPct'> {
  const top = candidates.find(({ mineralId }) => mineralId === topMineralId);
  return {
    snapshot: packCandidates(candidates),
    topMineralId,
    topTitle: top ? candidateTitle(top) : null,
    topMatchPct: top?.matchPct ?? null,
  };
}

export function sessionOfRun(run: Run, now: string): Session {
  const { id, createdAt, specimenId, label, note, widenings } = run;
  return {
    id,
    createdAt,
    updatedAt: now,
    ...run.readings,
    specimenId,
    label,
    note,
    verdict: verdictOf(run),
    isChosen: run.chosenId !== null,
    isRerun: run.isRerun,
    widenings,
    ...sessionOutcome(run.candidates, chosenCandidate(run)?.mineralId ?? null),
    libraryVersion: LIBRARY_VERSION,
  };
}
