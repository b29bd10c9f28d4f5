import { MINERALS_BY_ID } from '@/constants/library';
import { STATUS_LABELS } from '@/constants/vocabulary';
import type { Run } from '@/types/session';
import type { Specimen, StoneIdentity } from '@/types/specimen';
import { missFinder } from '@/utils/matching/fit';
import { chosenCandidate } from '@/utils/sessions/sessionOfRun';

import { identifiedAs, identityTitle } from './identity';

type Standing = StoneIdentity & Pick<Specimen, 'status'>;

/** What using a run's identification does to a specimen. */
export interface Outcome {
  /** The run names its mineral, leaves it the one that it has, or only joins its sessions. */
  kind: 'names' | 'keeps' | 'links';
  stone: Standing;
}

const NEW_STONE: Standing = {
  mineralId: null,
  mineralName: null,
  variety: null,
  color: null,
  status: 'needs_testing',
};

/** A known mineral stays while it fits as well as the likeliest. One that was typed in cannot be judged. */
function stillFits(
  { mineralId, mineralName }: StoneIdentity,
  { readings, assessment }: Run,
): boolean {
  const known = MINERALS_BY_ID.get(mineralId);
  if (!known) return mineralName !== null;
  const missesOf = missFinder(readings);
  const likeliest = MINERALS_BY_ID.get(assessment.shortlist[0]);
  if (assessment.confidence === 'firm' && likeliest?.syntheticOf === mineralId) return false;
  const shared = likeliest ? missesOf(likeliest) : [];
  return missesOf(known).every((key) => shared.includes(key));
}

/** The one rule for mineral and status, for a new specimen and for a linked one. */
export function planOutcome(run: Run, before: Standing = NEW_STONE): Outcome {
  const { mineralId, mineralName, variety, status } = before;
  const kept = {
    mineralId,
    mineralName,
    variety,
    status,
    color: before.color ?? run.readings.color,
  };
  const candidate = chosenCandidate(run);
  const { confidence, twins } = run.assessment;
  const isChosen = run.chosenId !== null;

  if (candidate && !isChosen && stillFits(before, run)) {
    const isBorneOut =
      confidence === 'firm' && [candidate.mineralId, ...twins].some((id) => id === mineralId);
    return { kind: 'keeps', stone: isBorneOut ? { ...kept, status: 'identified' } : kept };
  }
  const isSettled = isChosen || confidence === 'firm';
  if (!candidate || !(isSettled || confidence === 'likely')) return { kind: 'links', stone: kept };
  return {
    kind: 'names',
    stone: {
      ...identifiedAs(candidate, run.readings.color, before),
      status: isSettled ? 'identified' : 'needs_testing',
    },
  };
}

/** The material that the stone is Identified as once the outcome is used, if the run bears on it. */
export function identifiedId({ kind, stone }: Outcome): string | null {
  return kind !== 'links' && stone.status === 'identified' ? stone.mineralId : null;
}

export function describeOutcome({ kind, stone }: Outcome): string {
  const title = identityTitle(stone);
  if (kind !== 'links')
    return `${kind === 'keeps' ? 'Stays' : 'Saves as'} ${title} · ${STATUS_LABELS[stone.status]}`;
  return title
    ? `Stays ${title}, which does not fit`
    : `Saves with no mineral · ${STATUS_LABELS[stone.status]}`;
}
