import type { Session } from '@/types/session';
import type { Specimen } from '@/types/specimen';
import { observationFacts, summarizeFacts } from '@/utils/readings/formatReading';
import { measurementsOf } from '@/utils/readings/spans';
import { foldText } from '@/utils/text/foldText';

/** Records never change in place, so the text of one holds as long as it lives. */
const TEXTS = new WeakMap<Session | Specimen, string>();

function textOf<T extends Session | Specimen>(
  record: T,
  partsOf: (record: T) => unknown[],
): string {
  let text = TEXTS.get(record);
  if (text === undefined) {
    text = foldText(partsOf(record).join('\n'));
    TEXTS.set(record, text);
  }
  return text;
}

function sessionParts(session: Session): unknown[] {
  const { label, note, topTitle, verdict, color, observations } = session;
  const seen = observations && summarizeFacts(observationFacts(session));
  return [label, note, topTitle, verdict?.titles, color, seen];
}

const specimenParts = ({ name, mineralName, variety, catalogNumber }: Specimen): unknown[] => [
  name,
  mineralName,
  variety,
  catalogNumber,
];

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
        textOf(session, sessionParts).includes(word) ||
        (specimen && textOf(specimen, specimenParts).includes(word)) ||
        hasReading(session, word),
    );
  });
}
