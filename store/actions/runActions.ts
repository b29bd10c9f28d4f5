import type { AppThunk } from '@/store/createAppStore';
import { selectCheckedForm, selectRun, selectSession } from '@/store/selectors';
import { identifyEdited } from '@/store/slices/identifySlice';
import { runChanged, runStarted } from '@/store/slices/runsSlice';
import type { InputKey } from '@/types/reading';
import type { Run, Session } from '@/types/session';
import { judgeRun } from '@/utils/sessions/judgeRun';
import type { RunInput } from '@/utils/sessions/judgeRun';
import { readingsOf, recordedChoice, sessionOfRun } from '@/utils/sessions/sessionOfRun';
import { timestamp } from '@/utils/text/dates';

import { saveSession } from './sessionActions';
import type { SavingThunk } from './storageActions';

export function saveRun(id: string): SavingThunk {
  return async (dispatch, getState) => {
    const run = selectRun(getState(), id);
    return run ? dispatch(saveSession(sessionOfRun(run, timestamp()))) : false;
  };
}

function startRun(input: Omit<RunInput, 'id' | 'createdAt'>): AppThunk<string> {
  return (dispatch, getState, { device }) => {
    const id = device.newId();
    dispatch(runStarted(judgeRun({ ...input, id, createdAt: timestamp() })));
    if (getState().settings.autoSave) void dispatch(saveRun(id));
    return id;
  };
}

/** Judges the stone in the form, and gives the id of the run. */
export function identify(): AppThunk<string> {
  return (dispatch, getState) => {
    const { readings, unused } = selectCheckedForm(getState());
    const { specimenId, label, note, skipped } = getState().identify;
    // The next readings typed over these may be another stone's.
    if (skipped.length > 0) dispatch(identifyEdited({ skipped: [] }));
    return dispatch(
      startRun({ readings, unused, skipped, specimenId, label: label.trim(), note: note.trim() }),
    );
  };
}

/** A re-run is a run of its own, so saving it never touches the stored session. */
export function rerun(session: Session): AppThunk<string> {
  const { specimenId, widenings, label, note } = session;
  const readings = readingsOf(session);
  return startRun({
    readings,
    specimenId,
    widenings,
    label,
    note,
    chosenId: recordedChoice(session),
    isRerun: true,
  });
}

function changeRun(id: string, change: (run: Run) => Partial<Run>): AppThunk {
  return (dispatch, getState) => {
    const run = selectRun(getState(), id);
    if (!run) return;
    dispatch(runChanged({ ...change(run), id }));
    if (selectSession(getState(), id)) void dispatch(saveRun(id));
  };
}

/** Null hands the choice back to the verdict. */
export function chooseCandidate(runId: string, chosenId: string | null): AppThunk {
  return changeRun(runId, () => ({ chosenId }));
}

export function widenRun({ id }: Run): AppThunk {
  return changeRun(id, (run) => judgeRun({ ...run, widenings: run.widenings + 1 }));
}

export function skipTest(runId: string, key: InputKey): AppThunk {
  return changeRun(runId, (run) => judgeRun({ ...run, skipped: [...run.skipped, key] }));
}
