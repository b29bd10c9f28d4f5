import type { AppThunk } from '@/store/createAppStore';
import { specimensDeleted, specimensSaved } from '@/store/events';
import { selectCheckedDraft, selectNextCatalogNumber, selectSpecimen } from '@/store/selectors';
import { draftClosed, draftEdited, draftOpened, draftSaved } from '@/store/slices/draftSlice';
import type { Session } from '@/types/session';
import type { Specimen } from '@/types/specimen';
import { BLANK_SPECIMEN, formOf, hasChanges } from '@/utils/collection/specimenForm';
import type { SpecimenSeed } from '@/utils/collection/specimenForm';
import { timestamp } from '@/utils/text/dates';

import { finishRun } from './runActions';
import { linkSession } from './sessionActions';
import type { SavingThunk } from './storageActions';

/** Opens the form, unless one with unsaved changes is open: that one has to be finished first. */
export function editSpecimen(specimen: SpecimenSeed, session: Session | null = null): AppThunk {
  return (dispatch, getState) => {
    const { draft, settings } = getState();
    if (hasChanges(draft)) return;
    const notation = { units: settings.units, decimal: settings.decimal };
    const form = formOf(specimen, notation);
    dispatch(draftOpened({ form, initial: form, notation, session }));
  };
}

export function startSpecimen(
  known: Partial<SpecimenSeed> = {},
  session: Session | null = null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence, device }) => {
    if (!getState().specimens.isLoaded) await persistence.load();
    const catalogNumber = selectNextCatalogNumber(getState());
    dispatch(
      editSpecimen({ ...BLANK_SPECIMEN, ...known, id: device.newId(), catalogNumber }, session),
    );
  };
}

export function duplicateSpecimen(specimen: Specimen): AppThunk<Promise<void>> {
  return startSpecimen({ ...specimen, photos: [], authenticityConfirmed: false });
}

/** Saves the open form. Resolves to false as well when the form has problems. */
export function saveDraft(): SavingThunk {
  return async (dispatch, getState, { persistence }) => {
    if (!getState().specimens.isLoaded) await persistence.load();
    const state = getState();
    const checked = selectCheckedDraft(state);
    if (!checked || Object.keys(checked.problems).length > 0) return false;

    const { specimen } = checked;
    const stored = selectSpecimen(state, specimen.id);
    const updatedAt = timestamp();
    const catalogNumber =
      specimen.catalogNumber || stored?.catalogNumber || selectNextCatalogNumber(state);
    dispatch(
      specimensSaved([
        {
          ...specimen,
          catalogNumber,
          createdAt: stored?.createdAt ?? updatedAt,
          updatedAt,
        },
      ]),
    );
    dispatch(draftSaved());

    const session = state.draft?.session;
    if (session) {
      void dispatch(linkSession(session, specimen.id));
      dispatch(finishRun(session.id));
    }
    return persistence.flush();
  };
}

export function revertDraft(): AppThunk {
  return (dispatch, getState) => void dispatch(draftEdited(getState().draft?.initial ?? {}));
}

/** Closes a form as its screen goes. One that still has changes, as after a crash, is kept. */
export function leaveDraft(id: string): AppThunk {
  return (dispatch, getState) => {
    const { draft } = getState();
    if (draft?.form.id === id && !hasChanges(draft)) dispatch(draftClosed());
  };
}

export function deleteSpecimen(id: string): SavingThunk {
  return async (dispatch, getState, { persistence }) => {
    if (!getState().specimens.isLoaded) await persistence.load();
    dispatch(specimensDeleted(new Set([id])));
    return persistence.flush();
  };
}
