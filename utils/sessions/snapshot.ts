import type { Candidate } from '@/types/session';

type PackedCandidate = [
  mineralId: string,
  matchPct: number,
  riDistance: number,
  name: string,
  variety: Candidate['variety'],
  kind: Candidate['kind'],
  ...figures: number[],
];

/**
 * A session holds its candidates as one text of rows without field names. Ten thousand sessions
 * then load as ten thousand strings, not a quarter of a million objects.
 */
export function packCandidates(candidates: readonly Candidate[]): string {
  return JSON.stringify(
    candidates.map((row): PackedCandidate => {
      const shown = row.figures;
      const figures = shown ? [shown.riMin, shown.riMax, shown.sgMin, shown.sgMax] : [];
      return [
        row.mineralId,
        row.matchPct,
        row.riDistance,
        row.name,
        row.variety,
        row.kind,
        ...figures,
      ];
    }),
  );
}

/** A damaged snapshot gives no rows, so that the session's readings can still be re-run. */
export function unpackCandidates(snapshot: string): Candidate[] {
  try {
    return (JSON.parse(snapshot) as PackedCandidate[]).map(
      ([mineralId, matchPct, riDistance, name, variety, kind, riMin, riMax, sgMin, sgMax]) => {
        const figures = riMin === undefined ? null : { riMin, riMax, sgMin, sgMax };
        return { mineralId, matchPct, riDistance, name, variety, kind, figures };
      },
    );
  } catch {
    return [];
  }
}
