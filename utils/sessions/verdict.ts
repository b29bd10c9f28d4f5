import { MINERALS_BY_ID } from '@/constants/library';
import type { GemColor } from '@/types/mineral';
import type { InputKey } from '@/types/reading';
import type { Candidate, Confidence, Run, Session, Verdict } from '@/types/session';
import type { Decimal } from '@/types/settings';
import { candidateTitle } from '@/utils/library/titles';
import { explainMatch } from '@/utils/matching/reasons';
import { inputWords, isMeasured } from '@/utils/readings/inputs';
import { inputSpan, mineralSpan } from '@/utils/readings/spans';
import { listOf } from '@/utils/text/wording';

const CONFIDENCE_LABELS: Record<Confidence, string> = {
  firm: 'Firm',
  likely: 'Likely',
  open: 'Open',
  none: 'No verdict',
};

export const CONFIDENCE_WORDS: Record<Confidence, string> = {
  firm: 'Firm verdict',
  likely: 'Likely, not yet firm',
  open: 'Open: several fit',
  none: 'No verdict',
};

export function retakeWords({ readings, assessment }: Run, key: InputKey): string {
  const { birefringence } = readings;
  const likeliest = MINERALS_BY_ID.get(assessment.shortlist[0]);
  const fallsShort =
    birefringence &&
    likeliest &&
    inputSpan(birefringence).high < mineralSpan(likeliest, 'birefringence').low;
  if (key === 'birefringence' && fallsShort) return 'Rotate for the full birefringence';
  return `${isMeasured(key) ? 'Take' : 'Check'} the ${inputWords(key)} again`;
}

/** "Corundum, ruby" where the color defines a variety, "Emerald or green beryl" where it does not. */
function titleInColor(candidate: Candidate, color: GemColor | null): string {
  const possible = color && MINERALS_BY_ID.get(candidate.mineralId)?.possibleVarieties?.[color];
  // “Black opal or black opal” would say nothing.
  return possible && !possible.toLowerCase().includes(color)
    ? `${possible} or ${color} ${candidate.name.toLowerCase()}`
    : candidateTitle(candidate);
}

function candidatesAmong({ candidates }: Run, ids: readonly string[]): Candidate[] {
  return ids.flatMap((id) => candidates.find(({ mineralId }) => mineralId === id) ?? []);
}

/** A run's assessment in the words that are shown, saved and printed. */
export function verdictOf(run: Run): Verdict {
  const { confidence, shortlist, named, cautions } = run.assessment;
  const titles = candidatesAmong(run, named).map((candidate) =>
    confidence === 'open' ? candidate.name : titleInColor(candidate, run.readings.color),
  );
  return { confidence, shortlist, titles, detail: cautions.join(' ') };
}

/** Why the likeliest material is not the first row by Match %. Empty when it is. */
export function whyNotFirst(run: Run, decimal: Decimal): string {
  const [likeliest] = candidatesAmong(run, run.assessment.shortlist);
  const mineral = MINERALS_BY_ID.get(likeliest?.mineralId);
  if (!mineral || likeliest === run.candidates[0]) return '';
  const place = `${likeliest.name} is row ${run.candidates.indexOf(likeliest) + 1}`;
  const { misses } = explainMatch({ ...run.readings, observations: undefined }, mineral, decimal);
  return `${place} (${misses}), but likelier on the whole than those above.`;
}

export function verdictHeadline({ titles }: Verdict): string {
  return listOf(titles, 'or') || 'Nothing fits all the readings';
}

interface Conclusion {
  headline: string;
  /** How sure it was. A session from version 1.0 has only its top match. */
  standing: string | null;
  /** Null unless the headline names one material. */
  matchPct: number | null;
}

export function sessionConclusion({
  verdict,
  topTitle,
  topMatchPct,
  isChosen,
}: Session): Conclusion {
  if (isChosen || !verdict || !topTitle) {
    const standing = isChosen ? 'Your choice' : null;
    return { headline: topTitle ?? 'No close matches', standing, matchPct: topMatchPct };
  }
  return {
    headline: verdictHeadline(verdict),
    standing: CONFIDENCE_LABELS[verdict.confidence],
    matchPct: verdict.titles.length === 1 ? topMatchPct : null,
  };
}
