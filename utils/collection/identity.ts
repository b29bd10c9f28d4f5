import { MINERALS_BY_ID } from '@/constants/library';
import type { GemColor, Mineral } from '@/types/mineral';
import type { SpecimenFacts, StoneIdentity } from '@/types/specimen';
import { candidateTitle } from '@/utils/library/titles';

export function varietiesOf(mineral: Mineral): string[] {
  return mineral.variety?.split(', ') ?? [];
}

/** The color of a stone that is picked as this variety, given the color that it had. */
function colorAsVariety(mineral: Mineral, variety: string, own: GemColor | null): GemColor | null {
  const { typicalColors, colors, colorVarieties } = mineral;
  const choices = [...(own ? [own] : []), ...typicalColors, ...colors];
  const words = variety.toLowerCase().split(' ');
  return (
    // Ruby is red, and Blue amber says its color itself.
    choices.find((color) => colorVarieties[color] === variety || words.includes(color)) ??
    own ??
    // A star sapphire is only probably blue.
    choices.find((color) => colorVarieties[color]?.toLowerCase() === words[words.length - 1]) ??
    null
  );
}

/** The identity that a row of the mineral picker gives a stone of this color. */
export function pickedIdentity(
  mineral: Mineral,
  variety: string | null,
  color: GemColor | null,
): StoneIdentity {
  return {
    mineralId: mineral.id,
    mineralName: mineral.name,
    variety,
    color: variety ? colorAsVariety(mineral, variety, color) : color,
  };
}

/** A variety that names a color follows it: a blue ruby is a sapphire. Other varieties stay. */
export function recolor(stone: StoneIdentity, color: GemColor | null): StoneIdentity {
  const { mineralId, mineralName } = stone;
  const byColor = MINERALS_BY_ID.get(mineralId)?.colorVarieties ?? {};
  const follows = color && (!stone.variety || Object.values(byColor).includes(stone.variety));
  const variety = follows ? (byColor[color] ?? null) : stone.variety;
  return { mineralId, mineralName, variety, color };
}

/** The identity that an identification gives a stone, keeping what it does not contradict. */
export function identifiedAs(
  candidate: { mineralId: string; name: string },
  color: GemColor | null,
  before?: StoneIdentity,
): StoneIdentity {
  const { mineralId, name: mineralName } = candidate;
  const variety = before?.mineralId === mineralId ? before.variety : null;
  return recolor({ mineralId, mineralName, variety, color }, color ?? before?.color ?? null);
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
