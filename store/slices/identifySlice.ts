import { createSlice, current } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { allDataCleared, settingsChanged, specimensDeleted } from '@/store/events';
import type { IdentifyForm, InputKey } from '@/types/reading';
import { clearEntry } from '@/utils/readings/entries';
import {
  BLANK_IDENTIFY,
  editForm,
  swapFormSeparators,
  withEarlier,
} from '@/utils/readings/identifyForm';

interface IdentifyState extends IdentifyForm {
  /** The input that the next step sent the user to, until the screen has shown it. */
  wanted: InputKey | null;
  /** The tests declined on the Results that the user came back from. */
  skipped: InputKey[];
  /** What was typed each time that another stone took the form, latest first. */
  setAside: IdentifyForm[];
  /** The stone came from the collection, which is where Back leads once it is identified. */
  isFromCollection: boolean;
  /** Counts the times that the form was started for another stone. */
  round: number;
}

const initialState: IdentifyState = {
  ...BLANK_IDENTIFY,
  wanted: null,
  skipped: [],
  setAside: [],
  isFromCollection: false,
  round: 0,
};

export const identifySlice = createSlice({
  name: 'identify',
  initialState,
  reducers: {
    identifyEdited: (state, { payload }: PayloadAction<Partial<IdentifyState>>) => ({
      ...state,
      ...editForm(current(state), payload),
    }),
    /** The next stone is read the same way, so the modes and the scale stay. */
    identifyCleared: ({ ri, birefringence, sg, weighing, setAside, round }) => ({
      ...initialState,
      ri: clearEntry(ri),
      birefringence: clearEntry(birefringence),
      sg: clearEntry(sg),
      weighing: { ...weighing, air: '', water: '' },
      setAside,
      round: round + 1,
    }),
  },
  extraReducers: (builder) => {
    builder
      .addCase(settingsChanged, (state, { payload: { before, changes } }) => {
        if (!changes.decimal || changes.decimal === before.decimal) return state;
        const setAside = state.setAside.map(swapFormSeparators);
        return { ...state, ...swapFormSeparators(state), setAside };
      })
      .addCase(specimensDeleted, (state, { payload }) =>
        payload.has(state.specimenId)
          ? { ...state, ...withEarlier(state, BLANK_IDENTIFY), specimenId: null }
          : state,
      )
      .addCase(allDataCleared, () => initialState);
  },
});

export const { identifyEdited, identifyCleared } = identifySlice.actions;
