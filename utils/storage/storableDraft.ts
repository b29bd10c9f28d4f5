import { TEXT_LIMITS } from '@/constants/limits';
import type { SpecimenDraft } from '@/types/specimen';

/** How many times its limit a text field may hold in a stored draft. */
const OVERRUN = 4;
/** For a field without a limit of its own, such as a figure or a date. */
const OTHER_LIMIT = 100;

const LIMITS: Record<string, number | undefined> = TEXT_LIMITS;

function cutTexts(value: unknown, length: number): unknown {
  return JSON.parse(JSON.stringify(value), (_key, each: unknown) =>
    typeof each === 'string' ? each.slice(0, length) : each,
  );
}

/**
 * A form takes a paste of any length, and Android could never read such a value back. So in the
 * stored copy, an edited field is cut far past its limit.
 */
export function storableDraft(draft: SpecimenDraft): SpecimenDraft {
  const initial: Record<string, unknown> = draft.initial;
  const edits = Object.entries(draft.form)
    .filter(([key, value]) => JSON.stringify(value) !== JSON.stringify(initial[key]))
    .map(([key, value]) => [key, cutTexts(value, (LIMITS[key] ?? OTHER_LIMIT) * OVERRUN)]);
  return { ...draft, form: { ...draft.form, ...Object.fromEntries(edits) } };
}
