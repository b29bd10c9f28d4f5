import type { Mineral } from '@/types/mineral';
import { OBSERVATIONS } from '@/types/observations';
import type { InputKey, Readings } from '@/types/reading';
import type { Assessment } from '@/types/session';
import { INPUT_KEYS, isMeasured } from '@/utils/readings/inputs';
import { measurementsOf } from '@/utils/readings/spans';

import { glassCautions, missCautions, originCautions, rivalTwins } from './cautions';
import { explainsReadings, fitsAll, isFirm, leadsClearly } from './confidence';
import { findContenders } from './contenders';
import type { Contender } from './contenders';
import { findContradictions } from './contradictions';
import { missOf } from './fit';
import { chooseNextTest } from './nextTest';

const SHORTLIST_LENGTH = 3;

/** A third species is named only if it fits, and has this much of the likeliest's odds. */
const THIRD_RIVAL = 0.02;

/** The part of the allowed error at which a miss is worth reading again, when no rival does better. */
const DOUBTFUL_MISS = 0.5;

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
      ? [...contradictions, ...missCautions(lead, readings)]
      : ['The stone may not be in the library.'];
    const compared = retake ? idsOf([lead]) : [];
    return {
      confidence: 'none',
      shortlist,
      named: [],
      twins: [],
      retake,
      nextTest: null,
      compared,
      cautions,
    };
  }

  const cautionsFor = (named: readonly Contender[]): string[] => [
    ...contradictions,
    ...missCautions(lead, readings),
    ...originCautions(named),
    ...glassCautions(named, contenders),
  ];

  if (contradictions.length === 0 && isFirm(lead, readings)) {
    // All that is left to tell apart is the natural stone and its twins.
    const tests = allowed.filter((key) => !isMeasured(key) && OBSERVATIONS[key].showsOrigin);
    const twins = rivalTwins(lead);
    const origins = [lead.members[0], ...twins];
    return {
      confidence: 'firm',
      shortlist,
      named: idsOf([lead]),
      twins: idsOf(twins),
      retake: null,
      nextTest: chooseNextTest(
        readings,
        origins.map((row) => [row]),
        tests,
      ),
      compared: idsOf(origins),
      cautions: cautionsFor([lead]),
    };
  }

  const rivals = contenders
    .slice(0, SHORTLIST_LENGTH)
    .filter(
      (each, place) => place < 2 || (fitsAll(each) && each.share >= THIRD_RIVAL * lead.share),
    );
  const isLikely = leadsClearly(contenders);
  const named = isLikely ? [lead] : rivals;
  return {
    confidence: isLikely ? 'likely' : 'open',
    shortlist,
    named: idsOf(named),
    twins: idsOf(rivalTwins(lead)),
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
