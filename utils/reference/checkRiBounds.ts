import type { ReferenceFilters } from '@/types/mineral';
import type { ParamEntry } from '@/types/reading';
import type { Decimal } from '@/types/settings';
import { checkParam } from '@/utils/readings/checkParam';
import type { ParamCheck } from '@/utils/readings/checkParam';
import { BLANK_PARAM } from '@/utils/readings/entries';

interface RiBounds {
  bounds: Pick<ReferenceFilters, 'riMin' | 'riMax'>;
  check: ParamCheck;
}

/**
 * The filter's RI fields follow the rules of a reading, except that either may stand alone. An
 * invalid pair sets no bound at all.
 */
export function checkRiBounds(entry: ParamEntry, decimal: Decimal): RiBounds {
  const check = checkParam('ri', entry, decimal);
  if (check.status === 'invalid' && entry[check.field].trim()) {
    return { bounds: { riMin: null, riMax: null }, check };
  }
  const [riMin, riMax] = [entry.min, entry.max].map((value) => {
    const end = checkParam('ri', { ...BLANK_PARAM, value }, decimal);
    return end.status === 'valid' ? end.input.value : null;
  });
  return { bounds: { riMin, riMax }, check: { status: 'blank' } };
}
