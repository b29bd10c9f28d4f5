import { combineSlices } from '@reduxjs/toolkit';

import { backupSlice } from './slices/backupSlice';
import { draftSlice } from './slices/draftSlice';
import { identifySlice } from './slices/identifySlice';
import { lastImportSlice } from './slices/lastImportSlice';
import { runsSlice } from './slices/runsSlice';
import { sessionsSlice } from './slices/sessionsSlice';
import { settingsSlice } from './slices/settingsSlice';
import { specimensSlice } from './slices/specimensSlice';
import { storageSlice } from './slices/storageSlice';

export const rootReducer = combineSlices(
  settingsSlice,
  identifySlice,
  runsSlice,
  sessionsSlice,
  specimensSlice,
  draftSlice,
  storageSlice,
  backupSlice,
  lastImportSlice,
);

export type AppState = ReturnType<typeof rootReducer>;
