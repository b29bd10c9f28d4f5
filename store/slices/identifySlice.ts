import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { PARAM_KEYS } from '@/constants/readings';
import { allDataCleared, settingsChanged, specimensDeleted } from '@/store/events';
import type { IdentifyForm, Readings } from '@/types/reading';
import { swapSeparators } from '@/utils/numbers/formatNumber';
import { BLANK_IDENTIFY, BLANK_PARAM, clearEntry } from '@/utils/readings/entries';

interface IdentifyState extends IdentifyForm {
  /** The input that "Next test" sent the user to, until the screen has shown it. */
  wanted: keyof Readings | null;
  /** Counts the times that the form was cleared for the next stone. */
  round: number;
}

const initialState: IdentifyState = { ...BLANK_IDENTIFY, wanted: null, round: 0 };

export const identifySlice = createSlice({
  name: 'identify',
  initialState,
  reducers: {
    identifyEdited(state, { payload }: PayloadAction<Partial<IdentifyState>>) {
      if (payload.ri && state.birefringence.isFromRi) state.birefringence = BLANK_PARAM;
      Object.assign(state, payload);
    },
    identifyCleared: ({ ri, birefringence, sg, round }) => ({
      ...initialState,
      ri: clearEntry(ri),
      birefringence: clearEntry(birefringence),
      sg: clearEntry(sg),
      round: round + 1,
    }),
  },
  extraReducers: (builder) => {
    builder
      .addCase(settingsChanged, (state, { payload: { before, changes } }) => {
        if (!changes.decimal || changes.decimal === before.decimal) return;
        for (const key of PARAM_KEYS) {
          for (const field of ['value', 'min', 'max'] as const) {
            state[key][field] = swapSeparators(state[key][field]);
          }
        }
      })
      .addCase(specimensDeleted, (state, { payload }) =>
        payload.has(state.specimenId) ? initialState : state,
      )
      .addCase(allDataCleared, () => initialState);
  },
});

export const { identifyEdited, identifyCleared } = identifySlice.actions;
