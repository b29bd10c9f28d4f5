import type { AppThunk } from '@/store/createAppStore';
import { specimensSaved } from '@/store/events';
import { selectSpecimen } from '@/store/selectors';
import type { Weights } from '@/types/reading';
import type { Run } from '@/types/session';
import type { Specimen } from '@/types/specimen';
import { changesIdentity } from '@/utils/collection/identity';
import { CARATS_PER_GRAM, WEIGHT_DECIMALS } from '@/utils/collection/measures';
import { planOutcome } from '@/utils/collection/outcome';
import { sessionOfRun } from '@/utils/sessions/sessionOfRun';
import { timestamp } from '@/utils/text/dates';

import { finishRun } from './identifyActions';
import { saveRun } from './runActions';
import { startSpecimen } from './specimenActions';
import type { SavingThunk } from './storageActions';

function weightInAir({ air, unit }: Weights): Pick<Specimen, 'carat' | 'weightUnit'> {
  const carat = unit === 'g' ? air * CARATS_PER_GRAM : air;
  return { carat: Number(carat.toFixed(WEIGHT_DECIMALS.ct)), weightUnit: unit };
}

export function startSpecimenFromRun(run: Run): AppThunk<Promise<void>> {
  const weights = run.readings.sg?.weights;
  const weight = weights && weightInAir(weights);
  return startSpecimen({ ...planOutcome(run).stone, ...weight }, sessionOfRun(run, timestamp()));
}

/** Saves the session and gives its specimen the run's outcome. It never confirms authenticity. */
export function applyIdentification(run: Run): SavingThunk {
  return async (dispatch, getState) => {
    const specimen = selectSpecimen(getState(), run.specimenId);
    if (!specimen) return false;
    const { stone } = planOutcome(run, specimen);
    const authenticityConfirmed =
      specimen.authenticityConfirmed && !changesIdentity(specimen, stone);
    dispatch(
      specimensSaved([{ ...specimen, ...stone, authenticityConfirmed, updatedAt: timestamp() }]),
    );
    dispatch(finishRun(run.id));
    return dispatch(saveRun(run.id));
  };
}
