import type { AppThunk } from '@/store/createAppStore';
import { specimensDeleted, specimensSaved } from '@/store/events';
import { selectCheckedDraft, selectNextCatalogNumber, selectSpecimen } from '@/store/selectors';
import { draftClosed, draftOpened, draftSaved } from '@/store/slices/draftSlice';
import type { OnProgress } from '@/types/progress';
import type { Session } from '@/types/session';
import type { Specimen } from '@/types/specimen';
import {
  BLANK_SPECIMEN,
  formOf,
  hasChanges,
  lastWeightUnit,
} from '@/utils/collection/specimenForm';
import type { SpecimenSeed } from '@/utils/collection/specimenForm';
import { timestamp } from '@/utils/text/dates';

import { finishRun } from './identifyActions';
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
    const weightUnit = lastWeightUnit(getState().specimens.list);
    const specimen = { ...BLANK_SPECIMEN, weightUnit, ...known, id: device.newId(), catalogNumber };
    dispatch(editSpecimen(specimen, session));
  };
}

export function duplicateSpecimen(specimen: Specimen): AppThunk<Promise<void>> {
  return startSpecimen({
    ...specimen,
    formerNumbers: [],
    photos: [],
    authenticityConfirmed: false,
  });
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

/** Opens the form anew, so that a photo still being prepared for it is discarded too. */
export function revertDraft(): AppThunk {
  return (dispatch, getState) => {
    const { draft } = getState();
    if (draft)
      dispatch(draftOpened({ ...draft, form: draft.initial, initial: { ...draft.initial } }));
  };
}

/** Closes a form as its screen goes. One that still has changes, as after a crash, is kept. */
export function leaveDraft(id: string): AppThunk {
  return (dispatch, getState) => {
    const { draft } = getState();
    if (draft?.form.id === id && !hasChanges(draft)) dispatch(draftClosed());
  };
}

export type SpecimenChange = Partial<Pick<Specimen, 'storagePlace' | 'status'>>;

/**
 * Makes each change to the specimen whose id is its key. A record is written whole, so after an
 * interruption each specimen is either changed or as it was.
 */
export function changeSpecimens(
  changes: ReadonlyMap<string, SpecimenChange>,
  onProgress?: OnProgress,
): SavingThunk {
  return (dispatch, getState, { persistence }) => {
    const updatedAt = timestamp();
    const changed = getState()
      .specimens.list.filter(({ id }) => changes.has(id))
      .map((each) => ({ ...each, ...changes.get(each.id), updatedAt }));
    dispatch(specimensSaved(changed));
    return persistence.flush(onProgress);
  };
}

export function deleteSpecimens(ids: readonly string[], onProgress?: OnProgress): SavingThunk {
  return async (dispatch, getState, { persistence }) => {
    if (!getState().specimens.isLoaded) await persistence.load();
    dispatch(specimensDeleted(new Set(ids)));
    return persistence.flush(onProgress);
  };
}

export function deleteSpecimen(id: string): SavingThunk {
  return deleteSpecimens([id]);
}
