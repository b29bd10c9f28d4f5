import { createSlice } from '@reduxjs/toolkit';

import { settingsChanged } from '@/store/events';
import type { Settings } from '@/types/settings';

const initialState: Settings = {
  units: 'metric',
  decimal: 'dot',
  showHints: true,
  autoSave: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(settingsChanged, (state, { payload }) => ({ ...state, ...payload.changes }));
  },
});
