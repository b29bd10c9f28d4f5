import { MINERALS_BY_ID } from '@/constants/library';
import type { GemColor, Mineral } from '@/types/mineral';
import type { SpecimenFacts, StoneIdentity } from '@/types/specimen';
import { candidateTitle } from '@/utils/library/titles';
import { colorsOfVariety } from '@/utils/library/varieties';
import { listOf } from '@/utils/text/wording';

/** The color that a stone's variety stands for, if it stands for one. */
export function impliedColor({
  mineralId,
  variety,
}: Pick<StoneIdentity, 'mineralId' | 'variety'>): GemColor | null {
  const mineral = MINERALS_BY_ID.get(mineralId);
  return mineral && variety ? (colorsOfVariety(mineral, variety)[0] ?? null) : null;
}

/** The identity that a row of the mineral picker gives a stone. A color that it has stays. */
export function pickedIdentity(
  mineral: Mineral,
  variety: string | null,
  color: GemColor | null,
): StoneIdentity {
  const named = { mineralId: mineral.id, mineralName: mineral.name, variety };
  return { ...named, color: color ?? impliedColor(named) };
}

/** A stone with no variety takes the one that its color defines. A variety is never replaced. */
export function recolor(stone: StoneIdentity, color: GemColor | null): StoneIdentity {
  const { mineralId, mineralName } = stone;
  const defined = color && MINERALS_BY_ID.get(mineralId)?.colorVarieties[color];
  return { mineralId, mineralName, variety: stone.variety ?? defined ?? null, color };
}

export interface VarietyOffer {
  reason: string;
  /** Null leaves the mineral with no variety. */
  variety: string | null;
}

/** The change of variety that a stone's color suggests. Only the user makes it. */
export function offerVariety({ mineralId, variety, color }: StoneIdentity): VarietyOffer | null {
  const mineral = MINERALS_BY_ID.get(mineralId);
  if (!mineral || !color) return null;
  const offered = mineral.colorVarieties[color] ?? mineral.possibleVarieties?.[color] ?? null;
  if (!variety) {
    return offered ? { reason: `In ${color}, it may be ${offered}.`, variety: offered } : null;
  }
  const usual = colorsOfVariety(mineral, variety);
  if (usual.length === 0 || usual.includes(color)) return null;
  return { reason: `${variety} is usually ${listOf(usual, 'or')}.`, variety: offered };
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

export function specimenTitle(specimen: SpecimenFacts): string {
  return specimen.name || specimen.variety || specimen.mineralName || 'Unidentified';
}

export function identityTitle({ mineralName, variety }: StoneIdentity): string | null {
  return mineralName && candidateTitle({ name: mineralName, variety });
}

/** "with quartz, monazite-(Ce)": an element's symbol keeps its capital. */
export function associatesLine({ associates }: Pick<SpecimenFacts, 'associates'>): string | null {
  const names = associates.map((name) =>
    name.replace(/^.*?(?=-\(?[A-Z][a-z]?\)?$|$)/s, (words) => words.toLowerCase()),
  );
  return names.length > 0 ? `with ${names.join(', ')}` : null;
}

/** What the user is told before a confirmed specimen becomes something else. */
export function confirmationWarning(before: StoneIdentity, after: StoneIdentity): string {
  const next = identityTitle(after);
  const change = next ? `Changing it to “${next}”` : 'Clearing its mineral';
  return `You confirmed this specimen as “${identityTitle(before)}”. ${change} withdraws that confirmation.`;
}
