import type { Mineral } from '@/types/mineral';
import { OBSERVATIONS } from '@/types/observations';
import type { InputKey, Readings } from '@/types/reading';
import type { Assessment } from '@/types/session';
import { isRare } from '@/utils/library/species';
import { INPUT_KEYS, isMeasured } from '@/utils/readings/inputs';
import { measurementsOf } from '@/utils/readings/spans';

import { glassCautions, hasRivalTwin, missCautions, originCautions } from './cautions';
import { findContenders } from './contenders';
import type { Contender } from './contenders';
import { findContradictions } from './contradictions';
import { missOf } from './fit';
import { chooseNextTest } from './nextTest';

const SHORTLIST_LENGTH = 3;

/** The share of the odds that a species must hold. One slip can fake an uncommon one. */
const FIRM_SHARE = 0.88;
const FIRM_UNCOMMON_SHARE = 0.95;
const LIKELY_SHARE = 0.7;

/** To call a stone synthetic is a claim of its own, which its natural twin must not rival by this. */
const RIVAL_TWIN = 0.15;

/** The share of the odds that a rare material needs for its fit to count. */
const PLAUSIBLE_RARITY = 0.1;

/** A third species is named only while it has this much of the likeliest's odds. */
const THIRD_RIVAL = 0.02;

/** The part of the allowed error at which a miss is worth reading again, when no rival does better. */
const DOUBTFUL_MISS = 0.5;

const fitsAll = ({ misses }: Contender): boolean => misses.length === 0;

/**
 * What is only seen can be mistaken, so it never makes every material a misfit. Nor does a rarity
 * make a fit, while a slip in one reading is far likelier than it.
 */
function explainsReadings({ mineral, misses, share }: Contender): boolean {
  const missesAReading = misses.some((key) => isMeasured(key) || key === 'opticCharacter');
  return !missesAReading && (!isRare(mineral) || share >= PLAUSIBLE_RARITY);
}

function isFirm(lead: Contender, { ri, sg }: Readings): boolean {
  const { mineral, share, earnedShare } = lead;
  // Rare materials have look-alikes that no library lists, so one instrument cannot settle them.
  if (!fitsAll(lead) || (isRare(mineral) && !(ri && sg))) return false;
  if (mineral.isSynthetic && hasRivalTwin(lead, RIVAL_TWIN)) return false;
  return (
    Math.min(share, earnedShare) >=
    (mineral.commonness === 'common' ? FIRM_SHARE : FIRM_UNCOMMON_SHARE)
  );
}

function leadsClearly([lead, ...rivals]: readonly Contender[]): boolean {
  return (
    lead.share >= LIKELY_SHARE ||
    rivals.every((each) => !fitsAll(each) && fitsAll(lead) && each.share < lead.share)
  );
}

/** An input that the likeliest misses, or a reading that every fitting rival only just fits. */
function doubtfulInput(readings: Readings, rivals: readonly Contender[]): InputKey | undefined {
  const fitting = rivals.filter(fitsAll);
  return (
    rivals[0].misses[0] ??
    measurementsOf(readings).find((each) =>
      fitting.every(({ mineral }) => missOf(each, mineral) > DOUBTFUL_MISS),
    )?.key
  );
}

/** The one judgement of a stone. `skipped` names the tests that the user has declined to make. */
export function assess(
  readings: Readings,
  minerals: readonly Mineral[],
  skipped: readonly InputKey[] = [],
): Assessment {
  const contenders = findContenders(readings, minerals);
  const [lead] = contenders;
  const idsOf = (rows: readonly { mineral: Mineral }[]): string[] =>
    rows.map(({ mineral }) => mineral.id);
  const shortlist = idsOf(contenders.slice(0, SHORTLIST_LENGTH));
  const contradictions = findContradictions(readings);
  const allowed = INPUT_KEYS.filter((key) => !skipped.includes(key));
  const ifAllowed = (key?: InputKey): InputKey | null =>
    key && allowed.includes(key) ? key : null;

  if (!contenders.some(explainsReadings)) {
    const retake = lead?.misses.length === 1 ? ifAllowed(lead.misses[0]) : null;
    const isExplained = retake !== null || contradictions.length > 0;
    const cautions = isExplained
      ? [...contradictions, ...missCautions(lead)]
      : ['The stone may not be in the library.'];
    const compared = retake ? idsOf([lead]) : [];
    return { confidence: 'none', shortlist, named: [], retake, nextTest: null, compared, cautions };
  }

  const cautionsFor = (named: readonly Contender[]): string[] => [
    ...contradictions,
    ...missCautions(lead),
    ...originCautions(named),
    ...glassCautions(named, contenders),
  ];

  if (contradictions.length === 0 && isFirm(lead, readings)) {
    // All that is left to tell apart is the natural stone and its twins.
    const tests = allowed.filter((key) => !isMeasured(key) && OBSERVATIONS[key].showsOrigin);
    const twins = originCautions([lead]).length > 0 ? lead.members.map((row) => [row]) : [];
    return {
      confidence: 'firm',
      shortlist,
      named: idsOf([lead]),
      retake: null,
      nextTest: chooseNextTest(readings, twins, tests),
      compared: idsOf(lead.members),
      cautions: cautionsFor([lead]),
    };
  }

  const rivals = contenders
    .slice(0, SHORTLIST_LENGTH)
    .filter(({ share }, place) => place < 2 || share >= THIRD_RIVAL * lead.share);
  const isLikely = leadsClearly(contenders);
  const named = isLikely ? [lead] : rivals;
  return {
    confidence: isLikely ? 'likely' : 'open',
    shortlist,
    named: idsOf(named),
    retake: ifAllowed(doubtfulInput(readings, rivals)),
    nextTest: chooseNextTest(
      readings,
      contenders.map(({ members }) => members),
      allowed,
    ),
    compared: idsOf(rivals),
    cautions: cautionsFor(named),
  };
}
