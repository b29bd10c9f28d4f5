import type { Notation } from '@/types/settings';
import type { Specimen, SpecimenForm } from '@/types/specimen';

import { catalogKey } from './catalogNumbers';
import { checkDimension, checkWeight, leftOver, splitWeight, spreadSize } from './checkMeasures';
import type { Checked, FormProblem } from './checkMeasures';
import { specimenTitle } from './identity';
import { DIMENSION_KEYS } from './measures';
import { formatDate, readDate } from './readDate';
import type { SpecimenSeed } from './specimenForm';
import { NOT_A_DATE, specimenProblems, TEXT_KEYS } from './specimenRules';
import type { CheckedKey } from './specimenRules';

export type { TextKey } from './specimenRules';

type FormProblems = Partial<Record<CheckedKey, FormProblem>>;

function checkDate(text: string): Checked<string> {
  const read = readDate(text, null);
  if (read.kind === 'blank') return { value: null };
  if (read.kind === 'unreadable') return { value: null, problem: { message: NOT_A_DATE } };
  if (read.kind === 'read') {
    return read.rest
      ? { value: null, problem: { message: leftOver(read.rest) } }
      : { value: read.date };
  }
  const [fix, otherFix] = (['dayFirst', 'monthFirst'] as const).map((order) => {
    const meant = readDate(text, order);
    return meant.kind === 'read' ? `${formatDate(meant.date)} ${meant.rest}`.trim() : undefined;
  });
  return { value: null, problem: { message: 'Which is the month?', fix, otherFix } };
}

/** The other specimen that holds this catalog number, if there is one. */
export function findNumberHolder(
  specimens: readonly Specimen[],
  id: string,
  catalogNumber: string,
): Specimen | undefined {
  const key = catalogKey(catalogNumber);
  if (!key) return undefined;
  return specimens.find((other) => other.id !== id && catalogKey(other.catalogNumber) === key);
}

/** Reads the form. The specimen is fit to save only when there are no problems. */
export function checkSpecimen(
  typed: SpecimenForm,
  notation: Notation,
  numberHolder: Specimen | undefined,
): { specimen: SpecimenSeed; problems: FormProblems } {
  // Save can be tapped while a field still holds `22 g` or `7x5mm` as it was typed.
  const form = DIMENSION_KEYS.reduce(
    (fields, key) => ({ ...fields, ...spreadSize(typed[key].text, key, notation) }),
    { ...typed, ...splitWeight(typed.carat, notation.decimal) },
  );
  const problems: FormProblems = {};
  const take = <Value>(key: CheckedKey, { value, problem }: Checked<Value>): Value | null => {
    if (problem) problems[key] = problem;
    return value;
  };
  const carat = take('carat', checkWeight(form.carat, form.weightUnit, notation.decimal));
  const [lengthMm, widthMm, depthMm] = DIMENSION_KEYS.map((key) =>
    take(key, checkDimension(form[key], notation)),
  );
  const specimen = { ...form, carat, lengthMm, widthMm, depthMm };
  for (const key of TEXT_KEYS) specimen[key] = form[key].trim();
  specimen.acquiredOn = take('acquiredOn', checkDate(form.acquiredOn)) ?? '';

  for (const [key, message] of Object.entries(specimenProblems(specimen, notation))) {
    problems[key as CheckedKey] = { message };
  }
  if (numberHolder) {
    problems.catalogNumber = {
      message: `This number is already used by “${specimenTitle(numberHolder)}”`,
    };
  }
  return { specimen, problems };
}
