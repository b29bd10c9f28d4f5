import { PARAM_RULES, REFRACTOMETER_LIMIT, SPOT_MARGIN } from '@/constants/readings';
import type { ParamEntry, ParamKey } from '@/types/reading';
import type { Decimal } from '@/types/settings';

import { checkParam } from './checkParam';
import { BLANK_PARAM, entryText, rangeEntry, singleEntry, toggleMode } from './entries';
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

/** Puts a helper's figures in a module, keeping what was typed there so that it can be put back. */
export function fillOver(entry: ParamEntry, filled: ParamEntry): ParamEntry {
  const isTyped = !entry.source && !entry.isFromRi && entryText(entry) !== '';
  return { ...filled, replaced: isTyped ? entry : entry.replaced };
}

/** Flips Single and Range. A helper's range goes back to the one value that lies behind it. */
export function switchMode(key: ParamKey, entry: ParamEntry, decimal: Decimal): ParamEntry {
  const { source, weights, replaced } = entry;
  const check = checkParam(key, entry, decimal);
  if (!source || check.status !== 'valid') return toggleMode(entry);
  if (source === 'overLimit')
    return replaced?.mode === 'range' ? toggleMode(replaced) : (replaced ?? BLANK_PARAM);
  if (source === 'spot' && replaced?.mode === 'single') return replaced;
  const { low, high } = inputSpan(check.input);
  const value = weights ? (1000 * weights.air) / (weights.air - weights.water) : (low + high) / 2;
  return { ...singleEntry(key, value, decimal), weights, replaced };
}
