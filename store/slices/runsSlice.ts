import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { allDataCleared, specimensDeleted } from '@/store/events';
import type { Run } from '@/types/session';

/** Earlier runs stay for the "Save" toast, and for Results screens lower in the stack. */
const KEPT_RUNS = 20;

export const runsSlice = createSlice({
  name: 'runs',
  initialState: [] as Run[],
  reducers: {
    runStarted: (runs, { payload }: PayloadAction<Run>) => [payload, ...runs].slice(0, KEPT_RUNS),
    runChanged(runs, { payload }: PayloadAction<Pick<Run, 'id'> & Partial<Run>>) {
      Object.assign(runs.find(({ id }) => id === payload.id) ?? {}, payload);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(specimensDeleted, (runs, { payload }) => {
        for (const run of runs) if (payload.has(run.specimenId)) run.specimenId = null;
      })
      .addCase(allDataCleared, () => []);
  },
});

export const { runStarted, runChanged } = runsSlice.actions;
