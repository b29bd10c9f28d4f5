import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { allDataCleared } from '@/store/events';
import type { Backup } from '@/types/storage';

export const NO_BACKUP: Backup = {
  lastExport: null,
  arePhotosDue: false,
  reminderDismissedAt: null,
  isDamageNew: false,
  dismissedLoss: null,
};

export const backupSlice = createSlice({
  name: 'backup',
  initialState: NO_BACKUP,
  reducers: {
    backupLoaded: (state, { payload }: PayloadAction<Backup>) => ({
      ...payload,
      isDamageNew: payload.isDamageNew || state.isDamageNew,
    }),
    backupChanged: (state, { payload }: PayloadAction<Partial<Backup>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(allDataCleared, () => NO_BACKUP);
  },
});

export const { backupLoaded, backupChanged } = backupSlice.actions;
