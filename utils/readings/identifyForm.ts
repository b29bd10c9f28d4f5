import { PARAM_KEYS } from '@/constants/readings';
import type { FormKey, IdentifyForm, ParamEntry, ParamKey, Readings } from '@/types/reading';
import type { Decimal } from '@/types/settings';
import { formatNumber, swapSeparators } from '@/utils/numbers/formatNumber';
import { listOf } from '@/utils/text/wording';

import { birefringenceEntry } from './benchHelpers';
import { BLANK_PARAM, entryText, rangeEntry, singleEntry } from './entries';
import { INPUT_KEYS, inputWords, isMatched, isMeasured, withInput } from './inputs';
import { seenIn, withMounted } from './observations';
import { mayBeSpot, measurementsOf } from './spans';

const FORM_KEYS: readonly FormKey[] = [...INPUT_KEYS, 'isMounted', 'label', 'note'];

export const BLANK_IDENTIFY: IdentifyForm = {
  ri: BLANK_PARAM,
  birefringence: BLANK_PARAM,
  sg: BLANK_PARAM,
  color: null,
  opticCharacter: null,
  observations: undefined,
  weighing: { air: '', water: '', precision: 0.01, unit: 'ct' },
  label: '',
  note: '',
  specimenId: null,
  earlier: [],
};

/** What a part of the form holds, as a text that is empty when it holds nothing. */
function contentOf(form: IdentifyForm, key: FormKey): string {
  if (key === 'label' || key === 'note') return form[key];
  if (key === 'isMounted') return form.observations?.isMounted ? key : '';
  if (isMeasured(key)) return entryText(form[key]);
  const seen = seenIn(form, key);
  return seen ? JSON.stringify(seen) : '';
}

function withParts(
  form: IdentifyForm,
  source: IdentifyForm,
  keys: readonly FormKey[],
): IdentifyForm {
  return keys.reduce((target, key) => {
    if (key === 'label' || key === 'note') return { ...target, [key]: source[key] };
    if (key === 'isMounted') return withMounted(target, source.observations?.isMounted);
    return withInput(target, source, key);
  }, form);
}

export function formFromReadings(readings: Readings, decimal: Decimal): IdentifyForm {
  const { color, opticCharacter, observations } = readings;
  const form = { ...BLANK_IDENTIFY, color, opticCharacter, observations };
  for (const { key, input, span } of measurementsOf(readings)) {
    const { mode, source, weights } = input;
    const entry =
      mode === 'single'
        ? singleEntry(key, span.low, decimal)
        : rangeEntry(key, span, decimal, source);
    // A third decimal would claim a precision that was never typed.
    const value = key === 'ri' && mayBeSpot(input) ? entry.value.slice(0, -1) : entry.value;
    form[key] = { ...entry, value, weights };
    if (weights) {
      const [air, water] = [weights.air, weights.water].map((each) =>
        formatNumber(each, decimal, 2, 6),
      );
      form.weighing = { ...weights, air, water };
    }
  }
  return form;
}

/** Applies an edit. What it changes is no longer an earlier value. */
export function editForm(form: IdentifyForm, changes: Partial<IdentifyForm>): IdentifyForm {
  const edited = { ...form, ...changes };
  const earlier = form.earlier.filter((key) => contentOf(form, key) === contentOf(edited, key));
  return {
    ...edited,
    earlier: changes.earlier ?? (earlier.length < form.earlier.length ? earlier : form.earlier),
  };
}

/** The change to one module. A birefringence that was taken from the RI follows it. */
export function readingChange(
  form: IdentifyForm,
  key: ParamKey,
  entry: ParamEntry,
  decimal: Decimal,
): Partial<IdentifyForm> {
  const { isFromRi, replaced } = form.birefringence;
  if (key !== 'ri' || !isFromRi) return { [key]: entry };
  return {
    ri: entry,
    birefringence: { ...(birefringenceEntry(entry, decimal) ?? BLANK_PARAM), isFromRi, replaced },
  };
}

/** Takes out the earlier values that the form holds, and fills its blanks from these instead. */
export function withEarlier(form: IdentifyForm, known: IdentifyForm): IdentifyForm {
  const typed = withParts(form, BLANK_IDENTIFY, form.earlier);
  const earlier = FORM_KEYS.filter((key) => !contentOf(typed, key) && contentOf(known, key));
  const isWeighed = earlier.includes('sg') || form.earlier.includes('sg');
  return {
    ...withParts(typed, known, earlier),
    earlier,
    weighing: (isWeighed ? known : form).weighing,
  };
}

/** "RI, color and more tests", or empty. */
export function describeEarlier(earlier: readonly FormKey[]): string {
  const words = earlier.map((key) => {
    if (key === 'label' || key === 'note') return key;
    return key !== 'isMounted' && isMatched(key) ? inputWords(key) : 'more tests';
  });
  return listOf([...new Set(words)]);
}

/** Whether the form holds something that the user entered and `next` does not have. */
export function holdsMoreThan(form: IdentifyForm, next: IdentifyForm): boolean {
  return FORM_KEYS.some((key) => {
    const content = contentOf(form, key);
    return content && content !== contentOf(next, key) && !form.earlier.includes(key);
  });
}

function swapEntry(entry: ParamEntry): ParamEntry {
  const [value, min, max] = [entry.value, entry.min, entry.max].map(swapSeparators);
  return { ...entry, value, min, max, replaced: entry.replaced && swapEntry(entry.replaced) };
}

/** Rewrites the form's numbers for the other decimal setting. */
export function swapFormSeparators(form: IdentifyForm): IdentifyForm {
  const [ri, birefringence, sg] = PARAM_KEYS.map((key) => swapEntry(form[key]));
  const [air, water] = [form.weighing.air, form.weighing.water].map(swapSeparators);
  return { ...form, ri, birefringence, sg, weighing: { ...form.weighing, air, water } };
}
