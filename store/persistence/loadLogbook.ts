import type { Store } from '@reduxjs/toolkit';

import { settingsChanged } from '@/store/events';
import type { AppState } from '@/store/rootReducer';
import { backupLoaded } from '@/store/slices/backupSlice';
import { draftOpened } from '@/store/slices/draftSlice';
import { sessionsLoaded } from '@/store/slices/sessionsSlice';
import { numbersRetired, specimensLoaded } from '@/store/slices/specimensSlice';
import { hasChanges } from '@/utils/collection/specimenForm';

import type { StoredLogbook } from './StoredLogbook';

/** Each of these reads only the keys that are still unread, so Retry runs them again. */

export async function loadSettingsAndDraft(
  logbook: StoredLogbook,
  { dispatch, getState }: Store<AppState>,
): Promise<void> {
  const [[settings], [draft]] = await Promise.all([logbook.settings.load(), logbook.draft.load()]);
  if (settings) dispatch(settingsChanged({ before: getState().settings, changes: settings }));
  if (draft && !getState().draft) dispatch(draftOpened(draft));
  else if (draft && hasChanges(draft)) logbook.setDraftAside(draft);
}

export async function loadRecords(
  logbook: StoredLogbook,
  { dispatch, getState }: Store<AppState>,
): Promise<void> {
  const { specimens, sessions } = logbook;
  const [[hints], [catalog], [backup]] = await Promise.all([
    logbook.hints.load(),
    logbook.catalog.load(),
    logbook.backup.load(),
  ]);
  if (backup) dispatch(backupLoaded(backup));
  if (catalog) dispatch(numbersRetired(catalog.retired));

  if (hints && !getState().specimens.isLoaded) {
    const [newestSpecimens, newestSessions] = await Promise.all([
      specimens.loadNewest(hints.specimens),
      sessions.loadNewest(hints.sessions),
    ]);
    dispatch(specimensLoaded({ records: newestSpecimens, isLoaded: false }));
    dispatch(sessionsLoaded({ records: newestSessions, isLoaded: false }));
  }

  const records = await specimens.load(getState().specimens.list);
  // A specimen that is out of sight may have any number that was given.
  if (catalog && !specimens.isWhole()) dispatch(numbersRetired(catalog.given));
  dispatch(specimensLoaded({ records, isLoaded: true }));
  dispatch(
    sessionsLoaded({ records: await sessions.load(getState().sessions.list), isLoaded: true }),
  );
  await logbook.setAside.load();
}
