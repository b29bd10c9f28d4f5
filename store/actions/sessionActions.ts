import { selectSession } from '@/store/selectors';
import { runChanged } from '@/store/slices/runsSlice';
import { sessionDeleted, sessionSaved } from '@/store/slices/sessionsSlice';
import type { Session } from '@/types/session';
import { timestamp } from '@/utils/text/dates';

import type { SavingThunk } from './storageActions';

export function saveSession(session: Session): SavingThunk {
  return (dispatch, _getState, { persistence }) => {
    dispatch(sessionSaved(session));
    return persistence.flush();
  };
}

export function deleteSession(id: string): SavingThunk {
  return (dispatch, _getState, { persistence }) => {
    dispatch(sessionDeleted(id));
    return persistence.flush();
  };
}

/** Changes the session as it now stands, and its run. It is saved if it was not saved. */
export function changeSession(
  session: Session,
  changes: Partial<Pick<Session, 'specimenId' | 'label' | 'note'>>,
): SavingThunk {
  return (dispatch, getState) => {
    const current = selectSession(getState(), session.id) ?? session;
    dispatch(runChanged({ id: session.id, ...changes }));
    return dispatch(saveSession({ ...current, ...changes, updatedAt: timestamp() }));
  };
}

export function linkSession(session: Session, specimenId: string | null): SavingThunk {
  return changeSession(session, { specimenId });
}
