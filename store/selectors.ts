import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { Run, Session } from '@/types/session';
import type { Specimen } from '@/types/specimen';
import type { NumberRange } from '@/types/storage';
import { continueSeries, rangesBefore } from '@/utils/collection/catalogNumbers';
import { checkSpecimen, findNumberHolder } from '@/utils/collection/checkSpecimen';
import { photosOf } from '@/utils/collection/photoPaths';
import { isExportOverdue } from '@/utils/export/exportReminder';
import type { Logbook } from '@/utils/export/writeExport';
import { checkIdentifyForm } from '@/utils/readings/checkParam';
import { indexById } from '@/utils/storage/recordLists';

import type { AppState } from './rootReducer';

const specimensById = lruMemoize(indexById<Specimen>);
const photosOfList = lruMemoize(photosOf);

/** A link to a specimen that is gone reads as no link. */
export function selectSpecimen(state: AppState, id: string | null): Specimen | undefined {
  return id === null ? undefined : specimensById(state.specimens.list).get(id);
}

/** The path of every photo that a specimen has. */
export function selectPhotos(state: AppState): ReadonlySet<string> {
  return photosOfList(state.specimens.list);
}

export function selectSession(state: AppState, id: string): Session | undefined {
  return state.sessions.list.find((session) => session.id === id);
}

export function selectRun(state: AppState, id: string): Run | undefined {
  return state.runs.find((run) => run.id === id);
}

export const selectCheckedForm = createSelector(
  [(state: AppState) => state.identify, (state: AppState) => state.settings.decimal],
  checkIdentifyForm,
);

/** Apart from the rest of the check, so that only typing a number searches the collection. */
const selectNumberHolder = createSelector(
  [
    (state: AppState) => state.specimens.list,
    (state: AppState) => state.draft?.form.id ?? '',
    (state: AppState) => state.draft?.form.catalogNumber ?? '',
  ],
  (specimens, id, catalogNumber) => findNumberHolder(specimens, id, catalogNumber),
  { memoize: lruMemoize },
);

export const selectCheckedDraft = createSelector(
  [(state: AppState) => state.draft, selectNumberHolder],
  (draft, holder) => draft && checkSpecimen(draft.form, draft.notation, holder),
);

export function selectRetiredNumbers(state: AppState): NumberRange[] {
  return state.specimens.retiredNumbers;
}

export const selectNextCatalogNumber = createSelector(
  [(state: AppState) => state.specimens.list, selectRetiredNumbers],
  (specimens, retired) => continueSeries(specimens, retired)(),
  { memoize: lruMemoize },
);

export function selectGivenNumbers(state: AppState): NumberRange[] {
  return rangesBefore(selectNextCatalogNumber(state));
}

export function selectLogbook(state: AppState): Logbook {
  return {
    settings: state.settings,
    lastCatalogNumber: selectGivenNumbers(state).find(({ prefix }) => !prefix)?.to ?? 0,
    retiredNumbers: selectRetiredNumbers(state),
    specimens: state.specimens.list,
    sessions: state.sessions.list,
  };
}

export const selectIsExportOverdue = createSelector(
  [
    (state: AppState) => state.backup,
    (state: AppState) => state.specimens.list,
    (state: AppState) => state.sessions.list,
  ],
  isExportOverdue,
  { memoize: lruMemoize },
);
