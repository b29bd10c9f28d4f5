import { PARAM_RULES, REFRACTOMETER_LIMIT, SPOT_MARGIN } from '@/constants/readings';
import type { ParamEntry } from '@/types/reading';
import type { Decimal } from '@/types/settings';

import { checkParam } from './checkParam';
import { rangeEntry, singleEntry, toggleMode } from './entries';
import { growSpan, inputSpan, isOpenEnded } from './spans';

export function overLimitEntry(decimal: Decimal): ParamEntry {
  const span = { low: REFRACTOMETER_LIMIT, high: PARAM_RULES.ri.high };
  return rangeEntry('ri', span, decimal, 'overLimit');
}

/** The range around a single RI that was read by the spot method; null until there is one. */
export function spotEntry(ri: ParamEntry, decimal: Decimal): ParamEntry | null {
  // One value is one value, also when it was typed as the min of a range.
  const single = ri.mode === 'range' && !ri.max.trim() ? toggleMode(ri) : ri;
  const check = checkParam('ri', single, decimal);
  if (check.status !== 'valid' || single.mode !== 'single') return null;
  return rangeEntry('ri', growSpan('ri', inputSpan(check.input), SPOT_MARGIN), decimal, 'spot');
}

/** The distance between two typed RI readings; null when the range cannot be two shadow edges. */
export function birefringenceEntry(ri: ParamEntry, decimal: Decimal): ParamEntry | null {
  const check = checkParam('ri', ri, decimal);
  if (check.status !== 'valid' || ri.mode !== 'range') return null;
  if (ri.source || isOpenEnded(check.input)) return null;
  const { low, high } = inputSpan(check.input);
  if (high - low > PARAM_RULES.birefringence.high) return null;
  return singleEntry('birefringence', high - low, decimal);
}
