import { PARAM_RULES } from '@/constants/readings';
import { STONE_FORM_LABELS } from '@/constants/vocabulary';
import type { Readings } from '@/types/reading';
import type { Session } from '@/types/session';
import type { Decimal, Notation } from '@/types/settings';
import type { Specimen } from '@/types/specimen';
import { measurementFacts } from '@/utils/collection/specimenFacts';
import { readingFacts } from '@/utils/readings/formatReading';
import type { Fact } from '@/utils/readings/formatReading';
import { NO_READINGS } from '@/utils/readings/inputs';
import { latestReadings } from '@/utils/sessions/latestReadings';
import { readingsOf } from '@/utils/sessions/sessionOfRun';
import { formatDay } from '@/utils/text/dates';
import { capitalize, dotted } from '@/utils/text/wording';

import { findingOf, UNTESTED } from './recordFinding';
import type { Finding } from './recordFinding';
import { specimenWords } from './specimenWords';

export interface RecordFact extends Fact {
  /** The day of its session, when that is earlier than the one that gave the verdict. */
  earlierOn?: string;
}

/** All that a record says. It is handed over, so nothing private has a field here. */
export interface StoneRecord {
  /** Null for a session that is linked to no specimen. */
  catalog: {
    number: string;
    title: string;
    minerals: string;
    appearance: string;
    measurements: Fact[];
  } | null;
  finding: Finding;
  readings: RecordFact[];
  observations: RecordFact[];
}

function catalogEntry(specimen: Specimen, notation: Notation): StoneRecord['catalog'] {
  const { title, minerals } = specimenWords(specimen, notation);
  const { color, stoneForm } = specimen;
  return {
    number: specimen.catalogNumber,
    title,
    minerals,
    appearance: dotted([color && capitalize(color), stoneForm && STONE_FORM_LABELS[stoneForm]]),
    measurements: measurementFacts(specimen, notation),
  };
}

/** A stone's owner may not know "RI" and "SG". */
function spelledOut(label: string): string {
  return Object.values(PARAM_RULES).find(({ shortName }) => shortName === label)?.name ?? label;
}

function datedFacts(
  readings: Readings,
  sessions: readonly Session[],
  decimal: Decimal,
): RecordFact[] {
  return readingFacts(readings, decimal).map((fact) => {
    const source = sessions.findIndex((session) =>
      readingFacts(session, decimal).some(({ label }) => label === fact.label),
    );
    return {
      label: spelledOut(fact.label),
      value: fact.value,
      earlierOn: source > 0 ? formatDay(sessions[source].createdAt) : undefined,
    };
  });
}

/** The latest value of each reading among the sessions, given newest first, and the last verdict. */
export function stoneRecord(
  specimen: Specimen | null,
  sessions: readonly Session[],
  notation: Notation,
): StoneRecord {
  const { decimal } = notation;
  const { ri, birefringence, sg, ...seen } = latestReadings(sessions) ?? NO_READINGS;
  return {
    catalog: specimen && catalogEntry(specimen, notation),
    finding: sessions.length > 0 ? findingOf(sessions[0], specimen, decimal) : UNTESTED,
    readings: datedFacts({ ...NO_READINGS, ri, birefringence, sg }, sessions, decimal),
    observations: datedFacts({ ...NO_READINGS, ...seen }, sessions, decimal),
  };
}

/** One session alone. It owns up to a later one among its specimen's sessions, newest first. */
export function sessionRecord(
  session: Session,
  specimen: Specimen | null,
  [latest = session]: readonly Session[],
  notation: Notation,
): StoneRecord {
  const record = stoneRecord(specimen, [session], notation);
  // A re-run repeats the readings of a session, which may be the latest.
  const [own, last] = [session, latest].map((each) => JSON.stringify(readingsOf(each)));
  if (latest.id === session.id || (session.isRerun && own === last)) return record;
  const retested = `The stone was tested again on ${formatDay(latest.createdAt)}. That test is not on this record.`;
  return {
    ...record,
    finding: { ...record.finding, caveats: [...record.finding.caveats, retested] },
  };
}
