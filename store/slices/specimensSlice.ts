import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { allDataCleared, logbookRestored, specimensDeleted, specimensSaved } from '@/store/events';
import type { Specimen } from '@/types/specimen';
import type { NumberRange } from '@/types/storage';
import { joinRanges, rangesOf } from '@/utils/collection/catalogNumbers';
import { withRecords } from '@/utils/storage/recordLists';

import { addLoaded, changeList } from './recordList';
import type { LoadedRecords, RecordList } from './recordList';

interface SpecimensState extends RecordList<Specimen> {
  /** The catalog numbers that are never given again, such as those of deleted specimens. */
  retiredNumbers: NumberRange[];
}

const initialState: SpecimensState = { list: [], isLoaded: false, retiredNumbers: [] };

function retire(state: SpecimensState, ranges: readonly NumberRange[]): void {
  if (ranges.length > 0) state.retiredNumbers = joinRanges([...state.retiredNumbers, ...ranges]);
}

export const specimensSlice = createSlice({
  name: 'specimens',
  initialState,
  reducers: {
    specimensLoaded(state, { payload }: PayloadAction<LoadedRecords<Specimen>>) {
      addLoaded(state, payload);
    },
    numbersRetired(state, { payload }: PayloadAction<NumberRange[]>) {
      retire(state, payload);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(specimensSaved, (state, { payload }) => {
        changeList(state, (list) => withRecords(list, payload));
      })
      .addCase(specimensDeleted, (state, { payload, meta }) => {
        changeList(state, (list) => {
          if (!meta.freesNumbers) retire(state, rangesOf(list.filter(({ id }) => payload.has(id))));
          return list.filter(({ id }) => !payload.has(id));
        });
      })
      .addCase(logbookRestored, (state, { payload }) => {
        changeList(state, (list) => withRecords(list, payload.specimens));
        retire(state, payload.retiredNumbers);
      })
      .addCase(allDataCleared, (state) => ({ ...initialState, isLoaded: state.isLoaded }));
  },
});

export const { specimensLoaded, numbersRetired } = specimensSlice.actions;
