import type { GemColor, Mineral, ReferenceFilters } from '@/types/mineral';

export const NO_FILTERS: ReferenceFilters = {
  colors: [],
  riMin: null,
  riMax: null,
  crystalSystem: null,
  origin: 'both',
};

/** A mineral passes on any one of the chosen colors, and when its RI range overlaps the filter's. */
export function passesFilters(
  mineral: Mineral,
  filters: ReferenceFilters,
  itsColors: readonly GemColor[] = mineral.colors,
): boolean {
  const { colors, riMin, riMax, crystalSystem, origin } = filters;
  return (
    (colors.length === 0 || colors.some((color) => itsColors.includes(color))) &&
    (riMin === null || mineral.riMax >= riMin) &&
    (riMax === null || mineral.riMin <= riMax) &&
    (crystalSystem === null || mineral.crystalSystem === crystalSystem) &&
    (origin === 'both' || mineral.isSynthetic === (origin === 'synthetic'))
  );
}

export function countFilters({
  colors,
  riMin,
  riMax,
  crystalSystem,
  origin,
}: ReferenceFilters): number {
  return [colors.length, riMin ?? riMax, crystalSystem, origin !== 'both'].filter(Boolean).length;
}
