import type { AppThunk } from '@/store/createAppStore';
import { specimensSaved } from '@/store/events';
import { selectCheckedForm, selectRun, selectSession, selectSpecimen } from '@/store/selectors';
import { identifyCleared, identifyEdited } from '@/store/slices/identifySlice';
import { runChanged, runStarted } from '@/store/slices/runsSlice';
import type { Readings } from '@/types/reading';
import type { Run, Session } from '@/types/session';
import { identifiedAs, overturnsConfirmation } from '@/utils/collection/identity';
import { findCandidates, leadersOf } from '@/utils/matching/candidates';
import { formFromReadings } from '@/utils/readings/entries';
import { chosenCandidate, readingsOf, sessionOfRun } from '@/utils/sessions/sessionOfRun';
import { timestamp } from '@/utils/text/dates';

import { saveSession } from './sessionActions';
import type { SavingThunk } from './storageActions';

export function saveRun(id: string): SavingThunk {
  return async (dispatch, getState) => {
    const run = selectRun(getState(), id);
    return run ? dispatch(saveSession(sessionOfRun(run, timestamp()))) : false;
  };
}

function startRun(
  input: Omit<Run, 'id' | 'createdAt' | 'candidates' | 'chosenId'>,
): AppThunk<string> {
  return (dispatch, getState, { device }) => {
    const id = device.newId();
    const candidates = findCandidates(input.readings, input.widenings);
    // A stone known to be synthetic stays so: these readings cannot show that it is natural.
    const knownId = selectSpecimen(getState(), input.specimenId)?.mineralId;
    const [first, ...tied] = leadersOf(candidates);
    const twin = tied.find((mineral) => mineral.id === knownId && mineral.syntheticOf === first.id);
    const chosenId = twin?.id ?? null;
    dispatch(runStarted({ ...input, id, createdAt: timestamp(), candidates, chosenId }));
    if (getState().settings.autoSave) void dispatch(saveRun(id));
    return id;
  };
}

/** Ranks the library against the form, and gives the id of the run. */
export function identify(): AppThunk<string> {
  return (dispatch, getState) => {
    const { readings, unused } = selectCheckedForm(getState());
    const { specimenId } = getState().identify;
    return dispatch(startRun({ readings, unused, specimenId, widenings: 0, isRerun: false }));
  };
}

/** A re-run is a run of its own, so saving it never touches the stored session. */
export function rerun(session: Session): AppThunk<string> {
  const { specimenId, widenings } = session;
  return startRun({
    readings: readingsOf(session),
    unused: [],
    specimenId,
    widenings,
    isRerun: true,
  });
}

function changeRun(change: Pick<Run, 'id'> & Partial<Run>): AppThunk {
  return (dispatch, getState) => {
    dispatch(runChanged(change));
    if (selectSession(getState(), change.id)) void dispatch(saveRun(change.id));
  };
}

export function chooseCandidate(runId: string, mineralId: string): AppThunk {
  return changeRun({ id: runId, chosenId: mineralId });
}

export function widenRun({ id, readings, widenings }: Run): AppThunk {
  return changeRun({
    id,
    widenings: widenings + 1,
    candidates: findCandidates(readings, widenings + 1),
  });
}

/** Readies Identify for more work on a run's stone. The form still holds any run but a re-run. */
export function resumeRun(run: Run, wanted: keyof Readings | null): AppThunk {
  return (dispatch, getState) => {
    const { decimal } = getState().settings;
    const entry = run.isRerun && formFromReadings(run.readings, run.specimenId, decimal);
    dispatch(identifyEdited({ ...entry, wanted }));
  };
}

/** Empties the form once its stone is in the collection, so that nothing carries over. */
export function finishRun(id: string): AppThunk {
  return (dispatch, getState) => {
    if (selectRun(getState(), id)?.isRerun === false) dispatch(identifyCleared());
  };
}

export function identifySpecimen(specimenId: string): AppThunk {
  return (dispatch) => {
    dispatch(identifyCleared());
    dispatch(identifyEdited({ specimenId }));
  };
}

/** Readings typed for no specimen can be linked to one. Another specimen's are not carried over. */
export function linkIdentify(specimenId: string | null): AppThunk {
  return (dispatch, getState) => {
    const linked = getState().identify.specimenId;
    if (linked && specimenId && linked !== specimenId) dispatch(identifyCleared());
    dispatch(identifyEdited({ specimenId }));
  };
}

/** Saves the session and gives its specimen the chosen mineral. It never confirms authenticity. */
export function applyIdentification(run: Run): SavingThunk {
  return async (dispatch, getState) => {
    const specimen = selectSpecimen(getState(), run.specimenId);
    const candidate = chosenCandidate(run);
    if (!specimen || !candidate) return false;
    const authenticityConfirmed =
      specimen.authenticityConfirmed && !overturnsConfirmation(specimen, candidate.mineralId);
    const identity = identifiedAs(candidate, run.readings.color, specimen);
    dispatch(
      specimensSaved([
        {
          ...specimen,
          ...identity,
          authenticityConfirmed,
          status: 'identified',
          updatedAt: timestamp(),
        },
      ]),
    );
    dispatch(finishRun(run.id));
    return dispatch(saveRun(run.id));
  };
}
