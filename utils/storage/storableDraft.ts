import { TEXT_LIMITS } from '@/constants/limits';
import type { SpecimenDraft, SpecimenForm } from '@/types/specimen';
import type { TextKey } from '@/utils/collection/checkSpecimen';
import { DIMENSION_KEYS } from '@/utils/collection/measures';

/** How many times its limit a text field may hold in a stored draft. */
const OVERRUN = 4;
const NUMBER_LENGTH = 200;

function cutForm(form: SpecimenForm): SpecimenForm {
  let isCut = false;
  const cut = (text: string, length: number): string => {
    isCut ||= text.length > length;
    return text.slice(0, length);
  };
  const short = { ...form, carat: cut(form.carat, NUMBER_LENGTH) };
  for (const key of DIMENSION_KEYS) {
    short[key] = { ...form[key], text: cut(form[key].text, NUMBER_LENGTH) };
  }
  for (const key of Object.keys(TEXT_LIMITS) as TextKey[]) {
    short[key] = cut(form[key], TEXT_LIMITS[key] * OVERRUN);
  }
  return isCut ? short : form;
}

/**
 * A form takes a paste of any length, and Android could never read such a value back. Text far
 * past its limit is cut from the stored copy. Any other draft is returned as it is.
 */
export function storableDraft(draft: SpecimenDraft): SpecimenDraft {
  const [form, initial] = [cutForm(draft.form), cutForm(draft.initial)];
  return form === draft.form && initial === draft.initial ? draft : { ...draft, form, initial };
}
