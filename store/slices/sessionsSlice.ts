import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { allDataCleared, logbookRestored, specimensDeleted } from '@/store/events';
import type { Session } from '@/types/session';
import { withLoaded, withRecords } from '@/utils/storage/recordLists';

import { changeList } from './recordList';
import type { RecordList } from './recordList';

const initialState: RecordList<Session> = { list: [], isLoaded: false };

export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState,
  reducers: {
    sessionsLoaded(state, { payload }: PayloadAction<Session[]>) {
      changeList(state, (list) => withLoaded(list, payload));
      state.isLoaded = true;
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
