import { createAction } from '@reduxjs/toolkit';

import type { Session } from '@/types/session';
import type { Settings } from '@/types/settings';
import type { Specimen } from '@/types/specimen';
import type { NumberRange } from '@/types/storage';

/** Changes that more than one slice answers. */

export const settingsChanged = createAction<{ before: Settings; changes: Partial<Settings> }>(
  'settingsChanged',
);

export const specimensSaved = createAction<Specimen[]>('specimensSaved');

/** Their numbers are never given again, unless this undoes their adding and so frees them. */
export const specimensDeleted = createAction(
  'specimensDeleted',
  (ids: ReadonlySet<string | null>, meta: { freesNumbers: boolean } = { freesNumbers: false }) => ({
    payload: ids,
    meta,
  }),
);

export const allDataCleared = createAction('allDataCleared');

export const logbookRestored = createAction<{
  specimens: Specimen[];
  sessions: Session[];
  retiredNumbers: NumberRange[];
}>('logbookRestored');
