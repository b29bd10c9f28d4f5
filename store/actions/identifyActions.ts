import type { AppThunk } from '@/store/createAppStore';
import type { AppState } from '@/store/rootReducer';
import { selectCheckedForm, selectSession, selectSpecimen } from '@/store/selectors';
import { identifyCleared, identifyEdited } from '@/store/slices/identifySlice';
import type { ObservationKey } from '@/types/observations';
import type { IdentifyForm, InputKey, ParamEntry, ParamKey } from '@/types/reading';
import type { Run } from '@/types/session';
import {
  BLANK_IDENTIFY,
  formFromReadings,
  holdsMoreThan,
  readingChange,
  withEarlier,
} from '@/utils/readings/identifyForm';
import { NO_READINGS } from '@/utils/readings/inputs';
import { withMounted, withSeen } from '@/utils/readings/observations';
import { latestReadings } from '@/utils/sessions/latestReadings';

function formOf({ identify }: AppState): IdentifyForm {
  const { wanted, skipped, setAside, isFromCollection, round, ...form } = identify;
  return form;
}

/** A form that holds all that is known of a specimen: its color, and its latest of each input. */
function knownOf(state: AppState, specimenId: string | null): IdentifyForm {
  const specimen = selectSpecimen(state, specimenId);
  if (!specimen) return BLANK_IDENTIFY;
  const sessions = state.sessions.list.filter((session) => session.specimenId === specimenId);
  const readings = latestReadings(sessions) ?? NO_READINGS;
  const latest = (key: 'label' | 'note'): string =>
    sessions.find((session) => session[key])?.[key] ?? '';
  return {
    ...formFromReadings(
      { ...readings, color: specimen.color ?? readings.color },
      state.settings.decimal,
    ),
    label: latest('label'),
    note: latest('note'),
  };
}

/** Whether all that the form holds is in a saved session. */
function isInHistory(state: AppState): boolean {
  const run = state.runs.find(({ isRerun }) => !isRerun);
  const { readings, unused } = selectCheckedForm(state);
  const held = [readings, unused, state.identify.label.trim(), state.identify.note.trim()];
  return Boolean(
    run &&
    selectSession(state, run.id) &&
    JSON.stringify(held) === JSON.stringify([run.readings, [], run.label, run.note]),
  );
}

/** Gives the form to another stone. What was typed and not saved is set aside, in plain sight. */
function replaceForm(next: (cleared: IdentifyForm) => IdentifyForm): AppThunk {
  return (dispatch, getState) => {
    const before = getState();
    dispatch(identifyCleared());
    const form = next(formOf(getState()));
    const isAtRisk = holdsMoreThan(before.identify, form) && !isInHistory(before);
    const { setAside } = before.identify;
    dispatch(
      identifyEdited({ ...form, setAside: isAtRisk ? [formOf(before), ...setAside] : setAside }),
    );
  };
}

/** Fills the form's blanks from its specimen: now, and again once all its sessions are loaded. */
function fillFromSpecimen(): AppThunk {
  return (dispatch, getState, { persistence }) => {
    const fill = (): void => {
      const state = getState();
      dispatch(
        identifyEdited(withEarlier(formOf(state), knownOf(state, state.identify.specimenId))),
      );
    };
    fill();
    if (!getState().sessions.isLoaded) void persistence.load().then(fill);
  };
}

export function discardSetAside(): AppThunk {
  return (dispatch, getState) =>
    void dispatch(identifyEdited({ setAside: getState().identify.setAside.slice(1) }));
}

export function putBackForm(form: IdentifyForm): AppThunk {
  return (dispatch, getState) => {
    const specimenId = selectSpecimen(getState(), form.specimenId)?.id ?? null;
    dispatch(discardSetAside());
    dispatch(replaceForm(() => ({ ...form, specimenId })));
  };
}

export function editReading(key: ParamKey, entry: ParamEntry): AppThunk {
  return (dispatch, getState) => {
    const { identify, settings } = getState();
    dispatch(identifyEdited(readingChange(identify, key, entry, settings.decimal)));
  };
}

export function observe(key: ObservationKey, seen: readonly string[] | null): AppThunk {
  return (dispatch, getState) => {
    const { color, opticCharacter, observations } = withSeen(getState().identify, key, seen);
    dispatch(identifyEdited({ color, opticCharacter, observations }));
  };
}

export function setMounted(isMounted: boolean): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      identifyEdited({ observations: withMounted(getState().identify, isMounted).observations }),
    );
  };
}

/** What was typed stays. The earlier values of the last specimen give way to this one's. */
export function linkIdentify(specimenId: string | null): AppThunk {
  return (dispatch, getState) => {
    if (getState().identify.specimenId === specimenId) return;
    dispatch(identifyEdited({ specimenId }));
    dispatch(fillFromSpecimen());
  };
}

export function clearEarlier(): AppThunk {
  return (dispatch, getState) =>
    void dispatch(identifyEdited(withEarlier(formOf(getState()), BLANK_IDENTIFY)));
}

/** Starts from what is known of the specimen, unless the form is already at work on it. */
export function identifySpecimen(specimenId: string): AppThunk {
  return (dispatch, getState) => {
    const { identify } = getState();
    if (identify.specimenId !== specimenId || !holdsMoreThan(identify, BLANK_IDENTIFY)) {
      dispatch(replaceForm((cleared) => ({ ...cleared, specimenId })));
      dispatch(fillFromSpecimen());
    }
    dispatch(identifyEdited({ isFromCollection: true }));
  };
}

/** Readies Identify for more work on a run's stone. The form still holds any run but a re-run. */
export function resumeRun(run: Run, wanted: InputKey | null): AppThunk {
  return (dispatch, getState) => {
    const { readings, specimenId, label, note, skipped } = run;
    const { decimal } = getState().settings;
    if (run.isRerun)
      dispatch(
        replaceForm(() => ({ ...formFromReadings(readings, decimal), specimenId, label, note })),
      );
    dispatch(identifyEdited({ wanted, skipped }));
  };
}

/** Empties the form once its stone is in the collection, so that nothing carries over. */
export function finishRun(id: string): AppThunk {
  return (dispatch, getState) => {
    if (getState().runs.some((run) => run.id === id && !run.isRerun)) dispatch(identifyCleared());
  };
}
