import type {
  DraftField,
  IdentifyDraft,
  ParamDraft,
  ParamKey,
  RangeSource,
  Readings,
  Span,
} from '@/types/reading';
import type { Decimal } from '@/types/settings';

import { formatThousandths } from './formatReading';
import { measurementsOf } from './spans';

export const BLANK_PARAM: ParamDraft = { mode: 'single', value: '', min: '', max: '' };

export const BLANK_IDENTIFY: IdentifyDraft = {
  ri: BLANK_PARAM,
  birefringence: BLANK_PARAM,
  sg: BLANK_PARAM,
  color: null,
  opticCharacter: null,
  specimenId: null,
};

export function singleDraft(key: ParamKey, thousandths: number, decimal: Decimal): ParamDraft {
  return { ...BLANK_PARAM, value: formatThousandths(key, thousandths, decimal) };
}

export function rangeDraft(
  key: ParamKey,
  span: Span,
  decimal: Decimal,
  source?: RangeSource,
): ParamDraft {
  const [min, max] = [span.low, span.high].map((edge) => formatThousandths(key, edge, decimal));
  return { mode: 'range', value: '', min, max, source };
}

/**
 * Flips Single and Range. The value and the min are one reading, so it moves across. A max is
 * kept out of sight only until that reading is edited, and a helper's range is not kept at all.
 */
export function toggleMode(draft: ParamDraft): ParamDraft {
  if (draft.source) return BLANK_PARAM;
  return draft.mode === 'single'
    ? { mode: 'range', value: '', min: draft.value, max: draft.max }
    : { mode: 'single', value: draft.min, min: '', max: draft.min && draft.max };
}

/** The mode stays as the user chose it, since the next stone is read the same way. */
export function clearDraft({ mode, source }: ParamDraft): ParamDraft {
  return source ? BLANK_PARAM : { ...BLANK_PARAM, mode };
}

export function typeInto(draft: ParamDraft, field: DraftField, text: string): ParamDraft {
  if (field === 'value') return { ...BLANK_PARAM, value: text };
  return { mode: 'range', value: '', min: draft.min, max: draft.max, [field]: text };
}

export function draftFromReadings(
  readings: Readings,
  specimenId: string | null,
  decimal: Decimal,
): IdentifyDraft {
  const { color, opticCharacter } = readings;
  const draft = { ...BLANK_IDENTIFY, color, opticCharacter, specimenId };
  for (const { key, input, span } of measurementsOf(readings)) {
    draft[key] =
      input.mode === 'single'
        ? singleDraft(key, span.low, decimal)
        : rangeDraft(key, span, decimal, input.source);
  }
  return draft;
}
