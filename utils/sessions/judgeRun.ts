import { MINERALS } from '@/constants/library';
import type { Run } from '@/types/session';
import { assess } from '@/utils/matching/assess';
import { findCandidates } from '@/utils/matching/candidates';

export type RunInput = Pick<Run, 'id' | 'createdAt' | 'readings'> & Partial<Run>;

/** Gives a run its verdict and its list. Widening changes only the list: it adds no evidence. */
export function judgeRun(input: RunInput): Run {
  const { readings, skipped = [], widenings = 0, chosenId = null } = input;
  const assessment = assess(readings, MINERALS, skipped);
  const candidates = findCandidates(readings, widenings, [...assessment.shortlist, chosenId ?? '']);
  return {
    unused: [],
    specimenId: null,
    label: '',
    note: '',
    isRerun: false,
    ...input,
    skipped,
    widenings,
    chosenId: candidates.some(({ mineralId }) => mineralId === chosenId) ? chosenId : null,
    assessment,
    candidates,
  };
}
