import { createContext, use, useEffect } from 'react';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useReveal } from '@/hooks/useReveal';
import { selectCheckedDraft } from '@/store/selectors';
import { draftEdited } from '@/store/slices/draftSlice';
import type { Notation } from '@/types/settings';
import type { SpecimenForm } from '@/types/specimen';
import type { FormProblem } from '@/utils/collection/checkMeasures';
import { BLANK_SPECIMEN, formOf } from '@/utils/collection/specimenForm';
import type { CheckedKey } from '@/utils/collection/specimenRules';

/** Each field follows only its own part of the open form, so a keystroke redraws one field. */

/** What the fields read in the moment between the form closing and its screen going. */
const CLOSED_FORM = formOf(BLANK_SPECIMEN, { units: 'metric', decimal: 'dot' });

export function useDraftField<K extends keyof SpecimenForm>(key: K): SpecimenForm[K] {
  return useAppSelector((state) => (state.draft?.form ?? CLOSED_FORM)[key]);
}

export function useDraftNotation(): Notation {
  return useAppSelector((state) => state.draft?.notation ?? state.settings);
}

export function useEditDraft(): (changes: Partial<SpecimenForm>) => void {
  const dispatch = useAppDispatch();
  return (changes) => void dispatch(draftEdited(changes));
}

/** The last Save that was blocked: a new object each time, naming the first field at fault. */
export const BlockedSaveContext = createContext<{ first: CheckedKey } | null>(null);

/** A field's problem. A blocked Save brings `frame` into view if the problem is the first. */
export function useFieldProblem(
  key: CheckedKey,
  frame: RefObject<View | null>,
): FormProblem | undefined {
  const blocked = use(BlockedSaveContext);
  const { reveal } = useReveal();
  useEffect(() => {
    if (blocked?.first === key) reveal(frame.current);
  }, [blocked, frame, key, reveal]);
  return useAppSelector((state) => selectCheckedDraft(state)?.problems[key], shallowEqual);
}
