import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { Losses, StorageFaults } from '@/types/storage';

interface StorageState extends StorageFaults, Losses {
  /** The settings and any unfinished form are read, so the first screen can show. */
  isOpen: boolean;
  hasWriteFailed: boolean;
}

const initialState: StorageState = {
  isOpen: false,
  hasWriteFailed: false,
  unread: 0,
  needsRestart: false,
  newer: 0,
  setAside: 0,
  missing: 0,
  strayPhotos: 0,
  lossMark: null,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageReported(state, { payload }: PayloadAction<Partial<StorageState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { storageReported } = storageSlice.actions;
