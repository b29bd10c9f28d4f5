import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { allDataCleared } from '@/store/events';
import type { Backup } from '@/types/storage';

export const NO_BACKUP: Backup = {
  lastExport: null,
  arePhotosDue: false,
  reminderDismissedAt: null,
};

export const backupSlice = createSlice({
  name: 'backup',
  initialState: NO_BACKUP,
  reducers: {
    backupChanged: (state, { payload }: PayloadAction<Partial<Backup>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(allDataCleared, () => NO_BACKUP);
  },
});

export const { backupChanged } = backupSlice.actions;
