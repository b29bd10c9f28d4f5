import { LIBRARY_VERSION } from '@/constants/library';
import type { Readings } from '@/types/reading';
import type { Candidate, Run, Session } from '@/types/session';
import { candidateTitle } from '@/utils/library/titles';

import { packCandidates } from './snapshot';

export function readingsOf({ ri, birefringence, sg, color, opticCharacter }: Readings): Readings {
  return { ri, birefringence, sg, color, opticCharacter };
}

/** The candidate that the session records: the user's choice, or else rank 1. */
export function chosenCandidate({ candidates, chosenId }: Run): Candidate | undefined {
  return candidates.find(({ mineralId }) => mineralId === chosenId) ?? candidates[0];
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
  const { id, createdAt, specimenId, widenings } = run;
  return {
    id,
    createdAt,
    updatedAt: now,
    ...run.readings,
    specimenId,
    label: '',
    note: '',
    verdict: null,
    isChosen: run.chosenId !== null,
    widenings,
    ...sessionOutcome(run.candidates, chosenCandidate(run)?.mineralId ?? null),
    libraryVersion: LIBRARY_VERSION,
  };
}
