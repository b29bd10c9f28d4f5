import { PARAM_KEYS, PARAM_RULES } from '@/constants/readings';
import { EXTRA_TEST_KEYS, OBSERVATION_KEYS, OBSERVATIONS } from '@/types/observations';
import type { InputKey, ParamKey, Readings } from '@/types/reading';

import { seenIn, withSeen } from './observations';
import type { Observed } from './observations';

export const INPUT_KEYS: readonly InputKey[] = [...PARAM_KEYS, ...OBSERVATION_KEYS];

export const NO_READINGS: Readings = {
  ri: null,
  birefringence: null,
  sg: null,
  color: null,
  opticCharacter: null,
};

export function isMeasured(key: string): key is ParamKey {
  return key in PARAM_RULES;
}

/** Whether the input counts toward Match %. */
export function isMatched(key: InputKey): boolean {
  return !(EXTRA_TEST_KEYS as readonly InputKey[]).includes(key);
}

/** Whether the input is read from the two shadow edges on a facet. */
export function needsEdges(key: InputKey): boolean {
  return isMeasured(key)
    ? key === 'birefringence'
    : OBSERVATIONS[key].needs?.includes('edges') === true;
}

export function isEntered(readings: Readings, key: InputKey): boolean {
  return Boolean(isMeasured(key) ? readings[key] : seenIn(readings, key));
}

/** Copies one input, between two sets of readings or between two forms. */
export function withInput<T extends Observed & Record<ParamKey, unknown>>(
  target: T,
  source: T,
  key: InputKey,
): T {
  return isMeasured(key)
    ? { ...target, [key]: source[key] }
    : withSeen(target, key, seenIn(source, key));
}

export function inputName(key: InputKey): string {
  return (isMeasured(key) ? PARAM_RULES[key] : OBSERVATIONS[key]).name;
}

/** The input's name inside a sentence: "RI", "long-wave UV". */
export function inputWords(key: InputKey): string {
  const name = isMeasured(key) ? PARAM_RULES[key].shortName : OBSERVATIONS[key].name;
  return name.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}
