import {
  MAX_ASSOCIATES,
  MAX_CARAT,
  MAX_DIMENSION_MM,
  MAX_MINERAL_NAME,
  TEXT_LIMITS,
} from '@/constants/limits';
import type { Notation } from '@/types/settings';

import { CARATS_PER_GRAM, DIMENSION_KEYS, DIMENSION_LABELS, formatLength } from './measures';
import { isStoredDate } from './readDate';
import type { SpecimenSeed } from './specimenForm';

export type TextKey = keyof typeof TEXT_LIMITS;

export const TEXT_KEYS = Object.keys(TEXT_LIMITS) as TextKey[];

/** Every field that can be at fault, in the order in which a blocked Save looks for the first. */
export const CHECKED_KEYS = [
  'name',
  'mineralName',
  'status',
  'carat',
  ...DIMENSION_KEYS,
  ...TEXT_KEYS,
  'associates',
  'acquiredOn',
] as const;

export type CheckedKey = (typeof CHECKED_KEYS)[number];

export const NOT_A_DATE = 'Use a year or a date, such as 2019 or 3 Feb 2019';

/**
 * What keeps a specimen from being saved, by field, whether it comes from the form, a spreadsheet
 * or a restore. The notation only words the messages.
 */
export function specimenProblems(
  specimen: SpecimenSeed,
  notation: Notation = { units: 'metric', decimal: 'dot' },
): Partial<Record<CheckedKey, string>> {
  const problems: Partial<Record<CheckedKey, string>> = {};
  const { carat, associates, mineralName } = specimen;

  const isGrams = specimen.weightUnit === 'g';
  if (carat !== null && carat <= 0) {
    problems.carat = `${isGrams ? 'Weight' : 'Carat'} must be greater than 0`;
  } else if (carat !== null && carat > MAX_CARAT) {
    problems.carat = isGrams
      ? `Weight must be at most ${MAX_CARAT / CARATS_PER_GRAM} g (${MAX_CARAT} ct)`
      : `Carat must be at most ${MAX_CARAT}`;
  }

  for (const key of DIMENSION_KEYS) {
    const mm = specimen[key];
    if (mm === null || (mm > 0 && mm <= MAX_DIMENSION_MM)) continue;
    const bound = mm > 0 ? `at most ${formatLength(MAX_DIMENSION_MM, notation)}` : 'greater than 0';
    problems[key] = `${DIMENSION_LABELS[key]} must be ${bound}`;
  }

  for (const key of TEXT_KEYS) {
    const { length } = specimen[key];
    if (length > TEXT_LIMITS[key]) {
      problems[key] = `Use up to ${TEXT_LIMITS[key]} characters. This has ${length}`;
    }
  }
  if (specimen.acquiredOn && !isStoredDate(specimen.acquiredOn)) problems.acquiredOn = NOT_A_DATE;

  const longName = `A mineral’s name takes up to ${MAX_MINERAL_NAME} characters`;
  if (mineralName && mineralName.length > MAX_MINERAL_NAME) problems.mineralName = longName;
  if (associates.some(({ length }) => length > MAX_MINERAL_NAME)) problems.associates = longName;
  if (associates.length > MAX_ASSOCIATES) {
    problems.associates = `List up to ${MAX_ASSOCIATES} minerals. This has ${associates.length}`;
  }

  if (specimen.status === 'identified' && !specimen.name && !specimen.mineralId && !mineralName) {
    problems.status = 'Add a name or a mineral, or set the status to Unknown or Needs Testing';
  }
  return problems;
}
