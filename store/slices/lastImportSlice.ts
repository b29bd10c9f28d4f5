import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { allDataCleared } from '@/store/events';
import type { ImportChange } from '@/types/spreadsheet';

/** The import that can still be undone. It is not stored. */
export const lastImportSlice = createSlice({
  name: 'lastImport',
  initialState: null as ImportChange | null,
  reducers: {
    // Freezing it keeps Immer from walking thousands of records.
    importMade: (_, { payload }: PayloadAction<ImportChange>) => Object.freeze(payload),
    importUndone: () => null,
  },
  extraReducers: (builder) => builder.addCase(allDataCleared, () => null),
});

export const { importMade, importUndone } = lastImportSlice.actions;
