import type { Session } from '@/types/session';
import type { Specimen } from '@/types/specimen';
import { observationFacts, summarizeFacts } from '@/utils/readings/formatReading';
import { measurementsOf } from '@/utils/readings/spans';
import { foldText } from '@/utils/text/foldText';
import { memoizeByIdentity } from '@/utils/text/memoize';

const sessionText = memoizeByIdentity((session: Session) => {
  const { label, note, topTitle, verdict, color, observations } = session;
  const seen = observations && summarizeFacts(observationFacts(session));
  return foldText([label, note, topTitle, verdict?.titles, color, seen].join('\n'));
});

const specimenText = memoizeByIdentity(({ name, mineralName, variety, catalogNumber }: Specimen) =>
  foldText([name, mineralName, variety, catalogNumber].join('\n')),
);

/** "1.54" finds a reading that begins so, under either separator. */
function hasReading(session: Session, word: string): boolean {
  if (!/^\d[.,]\d*$/.test(word)) return false;
  const typed = word.replace(',', '.');
  return measurementsOf(session).some(({ span }) =>
    [span.low, span.high].some((edge) => (edge / 1000).toFixed(3).startsWith(typed)),
  );
}

/** The sessions that hold every word: in their label, note, verdict, inputs or specimen. */
export function searchSessions(
  sessions: readonly Session[],
  query: string,
  specimens: readonly Specimen[],
): readonly Session[] {
  const words = foldText(query).match(/\d,\d*|[^\s,#]+/g);
  if (!words) return sessions;
  const byId = new Map<string | null, Specimen>(specimens.map((each) => [each.id, each]));
  return sessions.filter((session) => {
    const specimen = byId.get(session.specimenId);
    return words.every(
      (word) =>
        sessionText(session).includes(word) ||
        (specimen && specimenText(specimen).includes(word)) ||
        hasReading(session, word),
    );
  });
}
