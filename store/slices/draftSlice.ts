import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { MAX_PHOTOS } from '@/constants/photos';
import { allDataCleared, specimensDeleted } from '@/store/events';
import type { WeightUnit } from '@/types/settings';
import type { SpecimenDraft, SpecimenForm } from '@/types/specimen';
import { switchWeightUnit } from '@/utils/collection/checkMeasures';

export const draftSlice = createSlice({
  name: 'draft',
  initialState: null as SpecimenDraft | null,
  reducers: {
    draftOpened: (_, { payload }: PayloadAction<SpecimenDraft>) => payload,
    draftEdited(draft, { payload }: PayloadAction<Partial<SpecimenForm>>) {
      if (draft) Object.assign(draft.form, payload);
    },
    weightUnitChosen(draft, { payload }: PayloadAction<WeightUnit>) {
      if (draft) Object.assign(draft.form, switchWeightUnit(draft, payload));
    },
    /** Preparing a photo takes time, in which the form may have been left for another. */
    photoAdded(draft, { payload }: PayloadAction<{ specimenId: string; path: string }>) {
      if (draft?.form.id === payload.specimenId && draft.form.photos.length < MAX_PHOTOS) {
        draft.form.photos.push(payload.path);
      }
    },
    draftSaved: (draft) => draft && { ...draft, initial: draft.form },
    draftClosed: () => null,
  },
  extraReducers: (builder) => {
    builder
      .addCase(specimensDeleted, (draft, { payload }) =>
        draft && payload.has(draft.form.id) ? null : draft,
      )
      .addCase(allDataCleared, () => null);
  },
});

export const { draftOpened, draftEdited, weightUnitChosen, photoAdded, draftSaved, draftClosed } =
  draftSlice.actions;
