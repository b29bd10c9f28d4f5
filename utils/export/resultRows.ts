import { MAX_MINERAL_NAME, MAX_RESULTS } from '@/constants/limits';
import type { Candidate, ResultItem } from '@/types/session';
import { packCandidates, unpackCandidates } from '@/utils/sessions/snapshot';
import { endOfValue, parseJson } from '@/utils/storage/jsonText';

export type ExportedResult = ResultItem & Partial<Candidate>;

const KINDS: readonly unknown[] = ['synthetic', 'imitation', 'assembled'];

const isName = (value: unknown): boolean =>
  typeof value === 'string' && value.length > 0 && value.length <= MAX_MINERAL_NAME;

/** Not a zod object, which takes seconds over the quarter of a million rows of a large export. */
export function isResult(value: unknown): value is ExportedResult {
  const { mineralId, matchPct, riDistance, name, variety, kind, figures } = Object(value);
  return (
    isName(mineralId) &&
    Number.isInteger(matchPct) &&
    matchPct >= 0 &&
    matchPct <= 100 &&
    Number.isFinite(riDistance) &&
    (name === undefined || isName(name)) &&
    (variety == null || isName(variety)) &&
    (kind == null || KINDS.includes(kind)) &&
    (figures == null ||
      [figures.riMin, figures.riMax, figures.sgMin, figures.sgMax].every(Number.isFinite))
  );
}

export function isDescribed(result: ExportedResult): result is Candidate {
  return 'name' in result && 'variety' in result && 'kind' in result && 'figures' in result;
}

/** The text before a row's id, before its Match % and before its RI distance. */
type RowForm = [string, string, string];

const PACKED: RowForm = ['[', ',', ','];
const EXPORTED: RowForm = ['{"mineralId":', ',"matchPct":', ',"riDistance":'];

const MAX_ENDINGS = 16;

function rowStart([id, match, distance]: RowForm): RegExp {
  const figure = String.raw`\d(?:\.\d{1,20})?`;
  return new RegExp(`\\${id}("[\\w-]+")${match}(100|[1-9]?\\d)${distance}(${figure})(?=,)`, 'y');
}

/** Turns the JSON of one form into that of the other. Null for any that the app would not write. */
type Converter = (rows: string) => string | null;

/**
 * The rows of one material differ only in their two figures. So `convert` sees each ending once,
 * and all other rows are copied as text, without ever becoming objects.
 */
function createConverter(from: RowForm, to: RowForm, convert: (row: unknown) => string): Converter {
  const [start, convertedStart] = [rowStart(from), rowStart(to)];
  const endings = new Map<string, { text: string; converted: string }[]>();

  function learnEnding(id: string, row: string): void {
    const value = parseJson(row);
    const converted = value === undefined ? '' : convert(value).slice(1, -1);
    start.lastIndex = convertedStart.lastIndex = 0;
    if (!convertedStart.test(converted) || !start.test(JSON.stringify(value))) return;
    const ending = {
      text: JSON.stringify(value).slice(start.lastIndex),
      converted: converted.slice(convertedStart.lastIndex),
    };
    endings.set(id, [...(endings.get(id) ?? []), ending].slice(-MAX_ENDINGS));
  }

  return (text) => {
    const rows: string[] = [];
    let at = 0;
    const isNext = (ending: { text: string }): boolean =>
      text.slice(at, at + ending.text.length) === ending.text;

    while (text[at] === (at === 0 ? '[' : ',') && rows.length < MAX_RESULTS) {
      start.lastIndex = at + 1;
      const row = start.exec(text);
      if (!row) return null;
      at = start.lastIndex;
      let ending = endings.get(row[1])?.find(isNext);
      if (!ending) learnEnding(row[1], text.slice(row.index, endOfValue(text, row.index)));
      ending ??= endings.get(row[1])?.find(isNext);
      if (!ending) return null;
      at += ending.text.length;
      rows.push(to[0] + row[1] + to[1] + row[2] + to[2] + row[3] + ending.converted);
    }
    return at > 0 && text.slice(at) === ']' ? `[${rows.join()}]` : null;
  };
}

/** From a session's snapshot to the JSON of its exported results. */
export function createResultsWriter(): (snapshot: string) => string {
  const write = (snapshot: string): string => JSON.stringify(unpackCandidates(snapshot));
  const convert = createConverter(PACKED, EXPORTED, (row) => write(JSON.stringify([row])));
  return (snapshot) => convert(snapshot) ?? write(snapshot);
}

/** From the JSON of exported results to a snapshot, if every row is sound. */
export function createResultsPacker(): Converter {
  return createConverter(EXPORTED, PACKED, (row) =>
    isResult(row) && isDescribed(row) ? packCandidates([row]) : '',
  );
}
