import { MAX_CARAT, MAX_DIMENSION_MM, TEXT_LIMITS } from '@/constants/limits';
import type { Decimal, Notation } from '@/types/settings';
import type { DimensionDraft, DimensionKey, Specimen, SpecimenForm } from '@/types/specimen';
import { swapSeparators } from '@/utils/numbers/formatNumber';
import { mayMarkThousands, parseDecimal } from '@/utils/numbers/parseDecimal';

import { catalogKey } from './catalogNumbers';
import { specimenTitle } from './identity';
import {
  DIMENSION_KEYS,
  DIMENSION_LABELS,
  formatLength,
  toMillimetres,
  UNIT_SYMBOLS,
} from './measures';
import type { SpecimenSeed } from './specimenForm';

const MAX_DECIMALS = 4;

export type TextKey = keyof typeof TEXT_LIMITS;
export type CheckedKey = TextKey | DimensionKey | 'carat' | 'status';

export interface FormProblem {
  message: string;
  /** The text that a one-tap fix puts in the field. */
  fix?: string;
}

type FormProblems = Partial<Record<CheckedKey, FormProblem>>;

interface Measure {
  value: number | null;
  problem?: FormProblem;
}

const refuse = (message: string, fix?: string): Measure => ({
  value: null,
  problem: { message, fix },
});

function readNumber(text: string, decimal: Decimal): Measure {
  const parsed = parseDecimal(text, decimal);
  if (parsed.kind === 'blank') return { value: null };
  if (parsed.kind === 'invalid') return refuse(parsed.message);
  if (parsed.decimals > MAX_DECIMALS) return refuse(`Use up to ${MAX_DECIMALS} decimals`);
  if (parsed.kind === 'number') return { value: parsed.value };
  return mayMarkThousands(parsed)
    ? refuse(
        `“${text.trim()}” is ambiguous. Use a ${decimal} for decimals and no thousands separator`,
      )
    : refuse(parsed.message, swapSeparators(text.trim()));
}

export function checkCarat(text: string, decimal: Decimal): Measure {
  const carat = readNumber(text, decimal);
  if (carat.value === 0) return refuse('Carat must be greater than 0');
  return (carat.value ?? 0) > MAX_CARAT ? refuse(`Carat must be at most ${MAX_CARAT}`) : carat;
}

function checkDimension(key: DimensionKey, draft: DimensionDraft, notation: Notation): Measure {
  let mm = draft.exactMm;
  if (mm === null) {
    const typed = readNumber(draft.text, notation.decimal);
    if (typed.value === null) return typed;
    mm = toMillimetres(typed.value, UNIT_SYMBOLS[notation.units]);
  }
  if (mm === 0) return refuse(`${DIMENSION_LABELS[key]} must be greater than 0`);
  if (mm <= MAX_DIMENSION_MM) return { value: mm };
  return refuse(
    `${DIMENSION_LABELS[key]} must be at most ${formatLength(MAX_DIMENSION_MM, notation)}`,
  );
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
  form: SpecimenForm,
  notation: Notation,
  numberHolder: Specimen | undefined,
): { specimen: SpecimenSeed; problems: FormProblems } {
  const problems: FormProblems = {};
  const take = (key: CheckedKey, { value, problem }: Measure): number | null => {
    if (problem) problems[key] = problem;
    return value;
  };
  const carat = take('carat', checkCarat(form.carat, notation.decimal));
  const [lengthMm, widthMm, depthMm] = DIMENSION_KEYS.map((key) =>
    take(key, checkDimension(key, form[key], notation)),
  );
  const specimen = { ...form, carat, lengthMm, widthMm, depthMm };

  for (const key of Object.keys(TEXT_LIMITS) as TextKey[]) {
    specimen[key] = form[key].trim();
    const { length } = specimen[key];
    if (length > TEXT_LIMITS[key]) {
      problems[key] = { message: `Use up to ${TEXT_LIMITS[key]} characters. This has ${length}` };
    }
  }
  if (specimen.status === 'identified' && !specimen.name && !specimen.mineralId) {
    problems.status = {
      message: 'Add a name or a mineral, or set the status to Unknown or Needs Testing',
    };
  }
  if (numberHolder) {
    problems.catalogNumber = {
      message: `This number is already used by “${specimenTitle(numberHolder)}”`,
    };
  }
  return { specimen, problems };
}
