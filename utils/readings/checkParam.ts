import { PARAM_KEYS, PARAM_RULES } from '@/constants/readings';
import type {
  EntryField,
  IdentifyForm,
  ParamEntry,
  ParamInput,
  ParamKey,
  Readings,
} from '@/types/reading';
import type { Decimal } from '@/types/settings';
import { localize, SEPARATORS } from '@/utils/numbers/formatNumber';
import { parseDecimal } from '@/utils/numbers/parseDecimal';
import type { TypedNumber } from '@/utils/numbers/parseDecimal';

import { NO_READINGS } from './inputs';
import { toThousandths } from './spans';
import { suggestRange, suggestValue } from './suggestFix';
import type { EntryFix } from './suggestFix';

export interface ParamProblem {
  status: 'invalid';
  field: EntryField;
  message: string;
  fix?: EntryFix;
  /** While one of these has focus, more typing may still make the entry valid. */
  quietWhile: EntryField[];
}

export type ParamCheck =
  { status: 'blank' } | { status: 'valid'; input: ParamInput } | ParamProblem;

type FieldCheck = { status: 'blank' } | ({ status: 'valid' } & TypedNumber) | ParamProblem;

/** Whether more digits could lift a number that is too low to `target` thousandths. */
function canReach({ value, decimals }: TypedNumber, target: number): boolean {
  return toThousandths(value) < target && toThousandths(value) + 10 ** (3 - decimals) > target;
}

function checkField(
  key: ParamKey,
  entry: ParamEntry,
  field: EntryField,
  decimal: Decimal,
): FieldCheck {
  const rule = PARAM_RULES[key];
  const parsed = parseDecimal(entry[field], decimal);
  const refuse = (message: string, isUnfinished = false): ParamProblem => ({
    status: 'invalid',
    field,
    message,
    fix: suggestValue(key, entry, field, decimal),
    quietWhile: isUnfinished ? [field] : [],
  });

  if (parsed.kind === 'blank') return { status: 'blank' };
  if (parsed.kind === 'otherSeparator') return refuse(parsed.message);
  if (parsed.kind === 'invalid') {
    const fix = suggestRange(key, entry[field], decimal);
    if (fix) return { ...refuse('This field takes one value, not a range'), fix };
    return refuse(parsed.message, entry[field].trim() === SEPARATORS[decimal]);
  }
  if (parsed.decimals > rule.decimals) {
    return refuse(`${rule.shortName} takes up to ${rule.decimals} decimals`);
  }
  const thousandths = toThousandths(parsed.value);
  if (thousandths < rule.low || thousandths > rule.high) {
    const message = `${rule.shortName} must be between ${localize(rule.limitsText, decimal)}`;
    return refuse(message, canReach(parsed, rule.low));
  }
  return { status: 'valid', value: parsed.value, decimals: parsed.decimals };
}

function accept(
  { mode, source, weights }: ParamEntry,
  figures: Pick<ParamInput, EntryField | 'isExact'>,
): ParamCheck {
  return {
    status: 'valid',
    input: { mode, ...figures, ...(source && { source }), ...(weights && { weights }) },
  };
}

function checkRange(key: ParamKey, entry: ParamEntry, decimal: Decimal): ParamCheck {
  const min = checkField(key, entry, 'min', decimal);
  const max = checkField(key, entry, 'max', decimal);
  if (min.status === 'invalid') return min;
  if (max.status === 'invalid') return max;
  if (min.status === 'blank' && max.status === 'blank') return min;
  if (min.status === 'blank' || max.status === 'blank') {
    return {
      status: 'invalid',
      field: min.status === 'blank' ? 'min' : 'max',
      message: 'Enter both min and max',
      quietWhile: ['min', 'max'],
    };
  }
  if (min.value > max.value) {
    return {
      status: 'invalid',
      field: 'max',
      message: 'Min must not exceed max',
      fix: { label: 'Swap', entry: { ...entry, min: entry.max, max: entry.min } },
      quietWhile: canReach(max, toThousandths(min.value)) ? ['max'] : [],
    };
  }
  return accept(entry, { value: null, min: min.value, max: max.value });
}

export function checkParam(key: ParamKey, entry: ParamEntry, decimal: Decimal): ParamCheck {
  if (entry.mode === 'range') return checkRange(key, entry, decimal);
  const check = checkField(key, entry, 'value', decimal);
  if (check.status !== 'valid') return check;
  const isExact = key === 'ri' && check.decimals === 3 && toThousandths(check.value) % 10 === 0;
  return accept(entry, { value: check.value, min: null, max: null, ...(isExact && { isExact }) });
}

/** The problem to show now. Text that is on its way to a valid value has none until it is left. */
export function shownProblem(
  check: ParamCheck,
  focused: EntryField | undefined,
): ParamProblem | null {
  return check.status === 'invalid' && !(focused && check.quietWhile.includes(focused))
    ? check
    : null;
}

interface CheckedForm {
  readings: Readings;
  /** Readings that are typed but invalid, and so left out. */
  unused: ParamKey[];
  canIdentify: boolean;
}

export function checkIdentifyForm(form: IdentifyForm, decimal: Decimal): CheckedForm {
  const { color, opticCharacter, observations } = form;
  const readings: Readings = {
    ...NO_READINGS,
    color,
    opticCharacter,
    ...(observations && { observations }),
  };
  const unused: ParamKey[] = [];
  for (const key of PARAM_KEYS) {
    const check = checkParam(key, form[key], decimal);
    if (check.status === 'valid') readings[key] = check.input;
    if (check.status === 'invalid') unused.push(key);
  }
  return { readings, unused, canIdentify: PARAM_KEYS.some((key) => readings[key]) };
}
