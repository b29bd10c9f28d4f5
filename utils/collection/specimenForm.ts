import type { Notation, WeightUnit } from '@/types/settings';
import { specimenSchema } from '@/types/specimen';
import type { Specimen, SpecimenDraft, SpecimenForm } from '@/types/specimen';

import { dimensionDraft, weightFigure } from './measures';
import { formatDate } from './readDate';

export type SpecimenSeed = Omit<Specimen, 'createdAt' | 'updatedAt'>;

/** The fields that every record must have. The schema's defaults fill in the rest. */
export const BLANK_SPECIMEN: SpecimenSeed = specimenSchema
  .omit({ id: true, createdAt: true, updatedAt: true })
  .transform((fields) => ({ ...fields, id: '' }))
  .parse({
    name: '',
    mineralId: null,
    status: 'unknown',
    carat: null,
    lengthMm: null,
    widthMm: null,
    depthMm: null,
    originNotes: '',
    authenticityConfirmed: false,
    notes: '',
    photos: [],
  });

export function formOf(specimen: SpecimenSeed, notation: Notation): SpecimenForm {
  return {
    ...specimen,
    carat:
      specimen.carat === null
        ? ''
        : weightFigure(specimen.carat, specimen.weightUnit, notation.decimal),
    acquiredOn: formatDate(specimen.acquiredOn),
    lengthMm: dimensionDraft(specimen.lengthMm, notation),
    widthMm: dimensionDraft(specimen.widthMm, notation),
    depthMm: dimensionDraft(specimen.depthMm, notation),
  };
}

export function hasChanges(draft: SpecimenDraft | null): boolean {
  return draft !== null && JSON.stringify(draft.form) !== JSON.stringify(draft.initial);
}

/** The unit of the specimen that was saved last, which the next one starts with. */
export function lastWeightUnit(specimens: readonly Specimen[]): WeightUnit {
  const last = specimens.reduce<Specimen | undefined>(
    (latest, each) => (latest && latest.updatedAt >= each.updatedAt ? latest : each),
    undefined,
  );
  return (last ?? BLANK_SPECIMEN).weightUnit;
}
