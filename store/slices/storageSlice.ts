import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { StorageFaults } from '@/types/storage';

interface StorageState extends StorageFaults {
  /** The settings and any unfinished form are read, so the first screen can show. */
  isOpen: boolean;
  hasWriteFailed: boolean;
  /** Damage was found since this launch, and the user has not dismissed the notice. */
  isDamageNew: boolean;
}

const initialState: StorageState = {
  isOpen: false,
  hasWriteFailed: false,
  isDamageNew: false,
  unread: 0,
  newer: 0,
  setAside: 0,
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
