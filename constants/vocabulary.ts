import type { CrystalSystem, GemColor, OpticCharacter } from '@/types/mineral';
import type { SpecimenStatus } from '@/types/specimen';

export const GEM_COLORS = [
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
  'brown',
  'black',
  'white',
  'gray',
  'colorless',
] as const satisfies readonly GemColor[];

export const OPTIC_CHARACTERS = [
  'isotropic',
  'uniaxial',
  'biaxial',
] as const satisfies readonly OpticCharacter[];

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
