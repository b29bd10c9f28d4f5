import { TEXT_LIMITS } from '@/constants/limits';
import type { SpecimenDraft, SpecimenForm } from '@/types/specimen';
import type { TextKey } from '@/utils/collection/checkSpecimen';
import { DIMENSION_KEYS } from '@/utils/collection/measures';

/** How many times its limit a text field may hold in a stored draft. */
const OVERRUN = 4;
const NUMBER_LENGTH = 200;

function cutForm(form: SpecimenForm): SpecimenForm {
  const cut = { ...form, carat: form.carat.slice(0, NUMBER_LENGTH) };
  for (const key of DIMENSION_KEYS) {
    cut[key] = { ...form[key], text: form[key].text.slice(0, NUMBER_LENGTH) };
  }
  for (const key of Object.keys(TEXT_LIMITS) as TextKey[]) {
    cut[key] = form[key].slice(0, TEXT_LIMITS[key] * OVERRUN);
  }
  return cut;
}

/**
 * A form takes a paste of any length, and Android could never read such a value back. So text far
 * past its limit is cut from the stored copy.
 */
export function storableDraft(draft: SpecimenDraft): SpecimenDraft {
  return { ...draft, form: cutForm(draft.form), initial: cutForm(draft.initial) };
}
