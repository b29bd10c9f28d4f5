import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { allDataCleared, logbookRestored, specimensDeleted, specimensSaved } from '@/store/events';
import type { Specimen } from '@/types/specimen';
import { advanceSequence } from '@/utils/collection/catalogNumbers';
import { withLoaded, withRecords } from '@/utils/storage/recordLists';

import { changeList } from './recordList';
import type { RecordList } from './recordList';

interface SpecimensState extends RecordList<Specimen> {
  /** It outlives deleted specimens, so that no number is given twice. */
  lastCatalogNumber: number;
}

const initialState: SpecimensState = { list: [], isLoaded: false, lastCatalogNumber: 0 };

export const specimensSlice = createSlice({
  name: 'specimens',
  initialState,
  reducers: {
    specimensLoaded(
      state,
      { payload }: PayloadAction<{ specimens: Specimen[]; lastNumber: number }>,
    ) {
      changeList(state, (list) => withLoaded(list, payload.specimens));
      state.lastCatalogNumber = payload.specimens.reduce(
        (last, { catalogNumber }) => advanceSequence(last, catalogNumber),
        Math.max(state.lastCatalogNumber, payload.lastNumber),
      );
      state.isLoaded = true;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(specimensSaved, (state, { payload }) => {
        changeList(state, (list) => withRecords(list, payload));
        for (const { catalogNumber } of payload) {
          state.lastCatalogNumber = advanceSequence(state.lastCatalogNumber, catalogNumber);
        }
      })
      .addCase(specimensDeleted, (state, { payload }) => {
        changeList(state, (list) => list.filter(({ id }) => !payload.has(id)));
      })
      .addCase(logbookRestored, (state, { payload }) => {
        changeList(state, (list) => withRecords(list, payload.specimens));
        state.lastCatalogNumber = payload.lastCatalogNumber;
      })
      .addCase(allDataCleared, (state) => ({ ...initialState, isLoaded: state.isLoaded }));
  },
});

export const { specimensLoaded } = specimensSlice.actions;
