import type { GemColor, ListedTestKey, Mineral } from '@/types/mineral';
import type { ObservationKey } from '@/types/observations';

/** The birefringence at which a loupe usually shows doubled facets, and at which it may. */
const PLAIN_DOUBLING = 0.02;
const FAINT_DOUBLING = 0.007;

/** In a list of results, the place of a stone that shows nothing. */
export const NOTHING = 'none';

function listed(
  key: ListedTestKey,
  { shows }: Mineral,
  color: GemColor | null,
): readonly string[] | undefined {
  const byColor = shows?.[key];
  return (color && byColor?.[color]) ?? byColor?.any;
}

/** How often a material comes as an aggregate rather than as one crystal. Some come as both. */
export function aggregateShare(mineral: Mineral, color: GemColor | null): number {
  const habits = listed('polariscope', mineral, color);
  if (mineral.isRiUnmeasurable) return 1;
  if (!habits?.includes('aggregate') || !habits.includes('double'))
    return Number(mineral.isAggregate === true);
  return habits[0] === 'aggregate' ? 0.65 : 0.25;
}

function loupeResults(mineral: Mineral, color: GemColor | null): readonly string[] {
  const signs = listed('loupe', mineral, color) ?? [];
  const results = signs.includes(NOTHING) ? signs : [...signs, NOTHING];
  const birefringence = (mineral.birefringenceMin + mineral.birefringenceMax) / 2;
  if (birefringence < FAINT_DOUBLING || aggregateShare(mineral, color) === 1) return results;
  return birefringence < PLAIN_DOUBLING || mineral.isAggregate
    ? [...results, 'doubling']
    : ['doubling', ...results];
}

/**
 * What a material of this color shows in a test, most usual first: what physics gives, or else
 * what the library lists. Undefined when there is no data.
 */
export function testResults(
  key: ObservationKey,
  mineral: Mineral,
  color: GemColor | null,
): readonly string[] | undefined {
  const isIsotropic = mineral.opticCharacter === 'isotropic';
  switch (key) {
    case 'color':
      return mineral.colors;
    case 'opticCharacter':
      return [mineral.opticCharacter];
    case 'opticSign':
      if (isIsotropic) return [NOTHING];
      return mineral.opticSign && mineral.opticSign !== 'either' ? [mineral.opticSign] : undefined;
    case 'polariscope': {
      const own = isIsotropic ? 'single' : 'double';
      return listed(key, mineral, color) ?? [mineral.isAggregate ? 'aggregate' : own];
    }
    case 'pleochroism':
      if (isIsotropic || color === 'colorless' || color === 'white') return [NOTHING];
      return (
        listed(key, mineral, color) ??
        (aggregateShare(mineral, color) === 1 ? [NOTHING] : undefined)
      );
    case 'loupe':
      return loupeResults(mineral, color);
    default:
      return listed(key, mineral, color);
  }
}
