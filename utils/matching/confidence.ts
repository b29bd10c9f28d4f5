import type { Readings } from '@/types/reading';
import { isRare } from '@/utils/library/species';
import { isMeasured } from '@/utils/readings/inputs';
import { measurementsOf } from '@/utils/readings/spans';

import { rivalTwins } from './cautions';
import type { Contender } from './contenders';
import { sumOf } from './density';
import { missOf } from './fit';

/** The share of the odds that a species must hold. One slip can fake an uncommon one. */
const FIRM_SHARE = 0.87;
const FIRM_UNCOMMON_SHARE = 0.95;
const LIKELY_SHARE = 0.7;

/** The most that a firm verdict's readings may miss by together, in allowed errors. */
const FIRM_STRETCH = 1.5;

/** The share of the odds that a rare material needs for its fit to count. */
const PLAUSIBLE_RARITY = 0.1;

export const fitsAll = ({ misses }: Contender): boolean => misses.length === 0;

/**
 * What is only seen can be mistaken, so it never makes every material a misfit. Nor does a rarity
 * make a fit, while a slip in one reading is far likelier than it.
 */
export function explainsReadings({ mineral, misses, share }: Contender): boolean {
  const missesAReading = misses.some((key) => isMeasured(key) || key === 'opticCharacter');
  return !missesAReading && (!isRare(mineral) || share >= PLAUSIBLE_RARITY);
}

export function isFirm(lead: Contender, readings: Readings): boolean {
  const { mineral, share, earnedShare } = lead;
  // Rare materials have look-alikes that no library lists, so one instrument cannot settle them.
  if (!fitsAll(lead) || (isRare(mineral) && !(readings.ri && readings.sg))) return false;
  // To call a stone synthetic is a claim of its own.
  if (mineral.isSynthetic && rivalTwins(lead).length > 0) return false;
  if (sumOf(measurementsOf(readings).map((each) => missOf(each, mineral))) > FIRM_STRETCH)
    return false;
  return (
    Math.min(share, earnedShare) >=
    (mineral.commonness === 'common' ? FIRM_SHARE : FIRM_UNCOMMON_SHARE)
  );
}

export function leadsClearly([lead, ...rivals]: readonly Contender[]): boolean {
  if (rivals.length === 0) return true;
  const fitting = rivals.filter(fitsAll);
  // Odds alone do not talk down what the user saw, while a rival explains it.
  if (!lead.misses.every(isMeasured) && fitting.length > 0) return false;
  // One recipe of glass is no rival to another.
  const kin = fitting.filter(({ mineral }) => mineral.isGlass && lead.mineral.isGlass);
  if (sumOf([lead, ...kin].map(({ share }) => share)) >= LIKELY_SHARE) return true;
  return fitsAll(lead) && fitting.length === 0 && rivals.every(({ share }) => share < lead.share);
}
