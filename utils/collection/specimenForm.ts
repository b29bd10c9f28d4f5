import type { Notation } from '@/types/settings';
import type { Specimen, SpecimenDraft, SpecimenForm } from '@/types/specimen';
import { formatNumber } from '@/utils/numbers/formatNumber';

import { dimensionDraft } from './measures';

export type SpecimenSeed = Omit<Specimen, 'createdAt' | 'updatedAt'>;

export const BLANK_SPECIMEN: SpecimenSeed = {
  id: '',
  catalogNumber: '',
  formerNumbers: [],
  name: '',
  mineralId: null,
  mineralName: null,
  variety: null,
  color: null,
  status: 'unknown',
  carat: null,
  lengthMm: null,
  widthMm: null,
  depthMm: null,
  storagePlace: '',
  originNotes: '',
  authenticityConfirmed: false,
  notes: '',
  photos: [],
};

export function formOf(specimen: SpecimenSeed, notation: Notation): SpecimenForm {
  return {
    ...specimen,
    carat: specimen.carat === null ? '' : formatNumber(specimen.carat, notation.decimal, 2, 9),
    lengthMm: dimensionDraft(specimen.lengthMm, notation),
    widthMm: dimensionDraft(specimen.widthMm, notation),
    depthMm: dimensionDraft(specimen.depthMm, notation),
  };
}

export function hasChanges(draft: SpecimenDraft | null): boolean {
  return draft !== null && JSON.stringify(draft.form) !== JSON.stringify(draft.initial);
}
