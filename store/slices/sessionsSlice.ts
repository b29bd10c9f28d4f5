import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { allDataCleared, logbookRestored, specimensDeleted } from '@/store/events';
import type { Session } from '@/types/session';
import { withRecords } from '@/utils/storage/recordLists';

import { addLoaded, changeList } from './recordList';
import type { LoadedRecords, RecordList } from './recordList';

const initialState: RecordList<Session> = { list: [], isLoaded: false };

export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState,
  reducers: {
    sessionsLoaded(state, { payload }: PayloadAction<LoadedRecords<Session>>) {
      addLoaded(state, payload);
    },
    sessionSaved(state, { payload }: PayloadAction<Session>) {
      changeList(state, (list) => withRecords(list, [payload]));
    },
    sessionDeleted(state, { payload }: PayloadAction<string>) {
      changeList(state, (list) => list.filter(({ id }) => id !== payload));
    },
    historyCleared(state) {
      state.list = [];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(specimensDeleted, (state, { payload }) => {
        changeList(state, (list) =>
          list.map((each) => (payload.has(each.specimenId) ? { ...each, specimenId: null } : each)),
        );
      })
      .addCase(logbookRestored, (state, { payload }) => {
        changeList(state, (list) => withRecords(list, payload.sessions));
      })
      .addCase(allDataCleared, (state) => {
        state.list = [];
      });
  },
});

export const { sessionsLoaded, sessionSaved, sessionDeleted, historyCleared } =
  sessionsSlice.actions;
