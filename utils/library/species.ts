import type { Mineral } from '@/types/mineral';

/** A synthetic and its natural twin count as one species. */
export function speciesOf(mineral: Mineral): string {
  return mineral.syntheticOf ?? mineral.id;
}

export function isRare({ commonness }: Mineral): boolean {
  return commonness === 'rare' || commonness === 'exotic';
}
