import type { Candidate, Session } from '@/types/session';
import type { Decimal } from '@/types/settings';
import type { StoneIdentity } from '@/types/specimen';
import { candidateTitle } from '@/utils/library/titles';
import { formatFigures } from '@/utils/readings/formatReading';
import { recordedChoice } from '@/utils/sessions/sessionOfRun';
import { unpackCandidates } from '@/utils/sessions/snapshot';
import { CONFIDENCE_WORDS, verdictHeadline } from '@/utils/sessions/verdict';
import { formatDay } from '@/utils/text/dates';
import { dotted } from '@/utils/text/wording';

/** What one session showed, kept apart from what people have called the stone. */
export interface Finding {
  standing: string;
  headline: string;
  detail: string;
  /** When it was tested, and against which library. */
  basis: string;
  /** The library's figures for each material that the verdict names. */
  references: string[];
  /** The names on the record that are not the verdict's. */
  caveats: string[];
}

export const UNTESTED: Finding = {
  standing: CONFIDENCE_WORDS.none,
  headline: 'No test is recorded',
  detail: 'The description above is the catalog’s own.',
  basis: '',
  references: [],
  caveats: [],
};

/** A session from version 1.0 has a ranked list and no verdict. */
function unjudged(
  { widenings }: Session,
  first: Candidate | undefined,
): Pick<Finding, 'standing' | 'headline' | 'detail'> {
  const standing = 'No verdict recorded';
  if (!first) return { standing, headline: 'No close matches', detail: '' };
  const after = widenings > 0 ? ' after the ranges were widened' : '';
  return {
    standing,
    headline: `First match: ${candidateTitle(first)}`,
    detail: `It headed the list of matches${after}. Other materials may fit equally well.`,
  };
}

function choiceCaveat(session: Session): string | null {
  const isOwn = session.isChosen || recordedChoice(session) !== null;
  return isOwn && session.topTitle
    ? `The tester chose “${session.topTitle}”. That is their own call, not Loupebook’s verdict.`
    : null;
}

function catalogCaveat(
  { mineralId, mineralName }: StoneIdentity,
  namedIds: readonly string[],
): string | null {
  if (!mineralName || (mineralId && namedIds.includes(mineralId))) return null;
  return mineralId
    ? `The catalog says “${mineralName}”, which this test did not establish.`
    : `The catalog says “${mineralName}”, which the readings were not compared with.`;
}

export function findingOf(
  session: Session,
  stone: StoneIdentity | null,
  decimal: Decimal,
): Finding {
  const { verdict } = session;
  const candidates = unpackCandidates(session.snapshot);
  const namedIds = verdict?.shortlist.slice(0, verdict.titles.length) ?? [];
  const references = namedIds.flatMap((id) => {
    const { name, kind, figures } = candidates.find(({ mineralId }) => mineralId === id) ?? {};
    if (!figures) return [];
    const isKindSaid = !kind || name?.toLowerCase().includes(kind);
    return `${name}${isKindSaid ? '' : ` (${kind})`} in the library: ${dotted(formatFigures(figures, decimal))}`;
  });
  return {
    ...(verdict
      ? {
          standing: CONFIDENCE_WORDS[verdict.confidence],
          headline: verdictHeadline(verdict),
          detail: verdict.detail,
        }
      : unjudged(session, candidates[0])),
    basis: `Tested ${formatDay(session.createdAt)} · Library ${session.libraryVersion}`,
    references,
    caveats: [choiceCaveat(session), stone && catalogCaveat(stone, namedIds)].filter(
      (caveat) => caveat !== null,
    ),
  };
}
