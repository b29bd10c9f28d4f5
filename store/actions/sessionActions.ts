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

/** Links the session as it now stands, and saves it if it was not saved. */
export function linkSession(session: Session, specimenId: string | null): SavingThunk {
  return (dispatch, getState) => {
    const current = selectSession(getState(), session.id) ?? session;
    dispatch(runChanged({ id: session.id, specimenId }));
    return dispatch(saveSession({ ...current, specimenId, updatedAt: timestamp() }));
  };
}
