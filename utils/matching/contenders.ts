import { MIN_MATCH_PCT } from '@/constants/limits';
import { GEM_COLORS, OPTIC_CHARACTERS } from '@/constants/vocabulary';
import type { Mineral } from '@/types/mineral';
import type { InputKey, Readings } from '@/types/reading';
import { isRare, speciesOf } from '@/utils/library/species';
import { isMeasured, needsEdges } from '@/utils/readings/inputs';
import { groupBy } from '@/utils/text/groupBy';

import { sumOf } from './density';
import { missFinder } from './fit';
import { likelihoodScorer, likeliestFirst, STAPLE_PRIOR, weighMinerals } from './likelihood';
import type { Weighed } from './likelihood';
import { matchScorer, scoresOnMeasurement } from './matchScore';

/** A species this many times less likely than the likeliest is out of the running. */
const LONGEST_ODDS = 2000;
const MAX_CONTENDERS = 6;

/** The longest odds at which an everyday material that explains the optics is believed. */
const BELIEVED_ODDS = 300;

/**
 * Stands for every material that the library lacks. It fits anything loosely, so it takes odds
 * from a leader that is rare, or that fits only at the edge of its ranges.
 */
const UNLISTED: readonly Mineral[] = OPTIC_CHARACTERS.map((opticCharacter) => ({
  id: 'unlisted',
  name: 'Unlisted',
  variety: null,
  riMin: 1.35,
  riMax: 1.95,
  birefringenceMin: 0,
  birefringenceMax: opticCharacter === 'isotropic' ? 0 : 0.06,
  sgMin: 1,
  sgMax: 6,
  opticCharacter,
  opticSign: 'either',
  crystalSystem: 'amorphous',
  hardness: 0,
  colors: GEM_COLORS,
  typicalColors: [],
  colorVarieties: {},
  isSynthetic: false,
  syntheticOf: null,
  commonness: 'common',
  isAggregate: false,
  isGlass: false,
  notes: '',
}));

export interface Contender {
  /** The material that stands for the species. */
  mineral: Mineral;
  /** It and its twins, likeliest first. */
  members: Weighed[];
  /** The species' part of all the odds, from 0 to 1. */
  share: number;
  /** Its share when no common species counts for more than another: what the evidence alone earns. */
  earnedShare: number;
  /** The inputs that it misses by more than error explains. */
  misses: InputKey[];
}

const totalOdds = (rows: readonly Weighed[]): number => sumOf(rows.map(({ odds }) => odds));

/** A species' odds without what it gains from being a staple, or from having synthetic twins. */
function earnedOdds(members: readonly Weighed[]): number {
  return Math.max(
    ...members.map(({ mineral, odds }) => (mineral.isStaple ? odds / STAPLE_PRIOR : odds)),
  );
}

/** The materials that are not hopelessly behind the likeliest. */
function inTheRunning(readings: Readings, minerals: readonly Mineral[]): Mineral[] {
  const oddsOf = likelihoodScorer(readings);
  let least = 0;
  // Everyday materials go first. They set a bar that most of the others miss at their first reading.
  const ordered = [...minerals.filter((mineral) => !isRare(mineral)), ...minerals.filter(isRare)];
  const odds = ordered.map((mineral) => {
    const own = oddsOf(mineral, least);
    least = Math.max(least, own / LONGEST_ODDS);
    return own;
  });
  return ordered.filter((_, index) => odds[index] >= least);
}

/** The optic character and sign, which are read from the same two shadow edges as the RI. */
const isOptic = (key: InputKey): boolean => !isMeasured(key) && needsEdges(key);

/**
 * Two edges on a staple's narrow range outweigh any one test, so that no optic sign could ever make
 * a quartz a scapolite. The material that explains how the edges moved therefore stands first.
 */
function believeOptics(contenders: Contender[]): Contender[] {
  const [lead] = contenders;
  if (!lead?.misses.some(isOptic)) return contenders;
  const believed = contenders.find(
    ({ mineral, misses, share }) =>
      misses.length === 0 && !isRare(mineral) && share * BELIEVED_ODDS >= lead.share,
  );
  return believed ? [believed, ...contenders.filter((each) => each !== believed)] : contenders;
}

/** The species in the running, likeliest first, weighed over the whole library. */
export function findContenders(readings: Readings, minerals: readonly Mineral[]): Contender[] {
  const weighed = weighMinerals(readings, inTheRunning(readings, minerals)).sort(likeliestFirst);
  const bySpecies = groupBy(weighed, ({ mineral }) => [speciesOf(mineral)]);
  const groups = [...bySpecies.values()].map((members) => ({
    members,
    odds: totalOdds(members),
    earned: earnedOdds(members),
  }));

  const oddsOf = likelihoodScorer(readings);
  const unlisted = sumOf(UNLISTED.map((each) => oddsOf(each)));
  const allOdds = unlisted + sumOf(groups.map(({ odds }) => odds));
  const allEarned = unlisted + sumOf(groups.map(({ earned }) => earned));
  const matchPct = matchScorer(readings);
  const missesOf = missFinder(readings);

  const contenders = groups
    .sort((a, b) => b.odds - a.odds)
    .slice(0, MAX_CONTENDERS)
    .map(({ members, odds, earned }) => {
      const [{ mineral }] = members;
      return {
        mineral,
        members,
        share: odds / allOdds,
        earnedShare: earned / allEarned,
        misses: missesOf(mineral),
      };
    })
    // The verdict names nothing that the list could not show.
    .filter(
      ({ mineral }) => matchPct(mineral) >= MIN_MATCH_PCT && scoresOnMeasurement(readings, mineral),
    );
  return believeOptics(contenders);
}
