import type { AppThunk } from '@/store/createAppStore';
import type { Run } from '@/types/session';
import { identifiedAs } from '@/utils/collection/identity';
import { leadersOf } from '@/utils/matching/candidates';
import { chooseNextStep } from '@/utils/matching/nextTest';
import { chosenCandidate, sessionOfRun } from '@/utils/sessions/sessionOfRun';
import { timestamp } from '@/utils/text/dates';

import { startSpecimen } from './specimenActions';

/** False while the user has chosen nothing and an instrument could still change the leader. */
function isSettled({ chosenId, readings, candidates }: Run): boolean {
  const step = chooseNextStep(readings, leadersOf(candidates));
  return chosenId !== null || step.kind !== 'test' || step.test === 'color';
}

export function startSpecimenFromRun(run: Run): AppThunk<Promise<void>> {
  const candidate = chosenCandidate(run);
  const { color } = run.readings;
  return startSpecimen(
    candidate
      ? {
          ...identifiedAs(candidate, color),
          status: isSettled(run) ? 'identified' : 'needs_testing',
        }
      : { color },
    sessionOfRun(run, timestamp()),
  );
}
