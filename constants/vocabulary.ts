import type { CrystalSystem } from '@/types/mineral';
import { valuesOf } from '@/types/observations';
import type { SpecimenStatus, StoneForm } from '@/types/specimen';

export const GEM_COLORS = valuesOf('color');

export const OPTIC_CHARACTERS = valuesOf('opticCharacter');

export const CRYSTAL_SYSTEMS = [
  'cubic',
  'tetragonal',
  'hexagonal',
  'trigonal',
  'orthorhombic',
  'monoclinic',
  'triclinic',
  'amorphous',
] as const satisfies readonly CrystalSystem[];

export const STATUS_LABELS: Record<SpecimenStatus, string> = {
  unknown: 'Unknown',
  needs_testing: 'Needs Testing',
  identified: 'Identified',
};

export const STONE_FORM_LABELS: Record<StoneForm, string> = {
  faceted: 'Faceted',
  cabochon: 'Cabochon',
  carving: 'Bead or carving',
  crystal: 'Crystal or rough',
};
