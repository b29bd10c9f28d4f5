import { MINERALS_BY_ID } from '@/constants/library';
import type { GemColor, Mineral } from '@/types/mineral';
import type { SpecimenFacts, StoneIdentity } from '@/types/specimen';
import { candidateTitle } from '@/utils/library/titles';

export function varietiesOf(mineral: Mineral): string[] {
  return mineral.variety?.split(', ') ?? [];
}

/** The colors that a variety's name stands for, the likeliest first. Most names stand for none. */
export function colorsOfVariety(mineral: Mineral, variety: string): GemColor[] {
  const { typicalColors, colors, colorVarieties, possibleVarieties } = mineral;
  const choices = [...new Set([...typicalColors, ...colors])];
  const words = variety.toLowerCase().split(' ');
  // Ruby is red, and Blue amber says its color itself.
  const named = choices.filter(
    (color) =>
      colorVarieties[color] === variety ||
      possibleVarieties?.[color] === variety ||
      words.includes(color),
  );
  if (named.length > 0) return named;
  // A star ruby is a ruby.
  return choices.filter(
    (color) => colorVarieties[color]?.toLowerCase() === words[words.length - 1],
  );
}

/** The identity that a row of the mineral picker gives a stone. A color that it has stays. */
export function pickedIdentity(
  mineral: Mineral,
  variety: string | null,
  color: GemColor | null,
): StoneIdentity {
  const [implied = null] = variety ? colorsOfVariety(mineral, variety) : [];
  return { mineralId: mineral.id, mineralName: mineral.name, variety, color: color ?? implied };
}

/** A stone with no variety takes the one that its color defines. A variety is never replaced. */
export function recolor(stone: StoneIdentity, color: GemColor | null): StoneIdentity {
  const { mineralId, mineralName } = stone;
  const defined = color && MINERALS_BY_ID.get(mineralId)?.colorVarieties[color];
  return { mineralId, mineralName, variety: stone.variety ?? defined ?? null, color };
}

/** The identity that an identification gives a stone. Its variety stays while its mineral does. */
export function identifiedAs(
  candidate: { mineralId: string; name: string },
  color: GemColor | null,
  before?: StoneIdentity,
): StoneIdentity {
  const { mineralId, name: mineralName } = candidate;
  const variety = before?.mineralId === mineralId ? before.variety : null;
  return recolor({ mineralId, mineralName, variety, color }, color ?? before?.color ?? null);
}

/** True when a mineral or a variety that was set is replaced or removed. */
export function changesIdentity(before: StoneIdentity, after: StoneIdentity): boolean {
  const mineralKey = before.mineralId ? 'mineralId' : 'mineralName';
  return ([mineralKey, 'variety'] as const).some(
    (key) => before[key] !== null && before[key] !== after[key],
  );
}

/** A stone that was confirmed as one mineral is not thereby confirmed as another. */
export function overturnsConfirmation(specimen: SpecimenFacts, mineralId: string): boolean {
  return specimen.authenticityConfirmed && (specimen.mineralId ?? mineralId) !== mineralId;
}

export function specimenTitle(specimen: SpecimenFacts): string {
  return specimen.name || specimen.variety || specimen.mineralName || 'Unidentified';
}

export function identityTitle({ mineralName, variety }: StoneIdentity): string | null {
  return mineralName && candidateTitle({ name: mineralName, variety });
}

/** The color that a stone is drawn in: its own, or else its mineral's typical one. */
export function drawingColor(color: GemColor | null, mineralId: string | null): GemColor | null {
  return color ?? MINERALS_BY_ID.get(mineralId)?.typicalColors[0] ?? null;
}
