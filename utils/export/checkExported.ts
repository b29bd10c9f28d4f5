import type { z } from 'zod/v3';

import { SESSION_TEXT_LIMITS } from '@/constants/limits';
import { PARAM_KEYS, PARAM_RULES } from '@/constants/readings';
import { moment } from '@/types/fields';
import type { ParamInput, ParamKey } from '@/types/reading';
import type { Session } from '@/types/session';
import type { Notation } from '@/types/settings';
import { specimenProblems } from '@/utils/collection/specimenRules';
import { localize } from '@/utils/numbers/formatNumber';
import { toThousandths } from '@/utils/readings/spans';
import { MAX_CHARACTER_BYTES, MAX_PAGE_BYTES, PAGE_SIZES } from '@/utils/storage/pageSizes';
import type { PagedKind } from '@/utils/storage/pageSizes';
import type { StoredRecords } from '@/utils/storage/storedRecords';
import { formatMoment } from '@/utils/text/dates';
import { capitalize } from '@/utils/text/wording';

import { exportedSession, exportedSpecimen } from './exportedRecords';

/** Messages by field. */
type Problems = Partial<Record<string, string>>;

interface Rules<T> {
  schema: z.ZodType<T, z.ZodTypeDef, unknown>;
  problemsOf: (record: T, notation: Notation) => Problems;
}

const TYPE_WORDS: Partial<Record<string, string>> = {
  string: 'text',
  number: 'a number',
  integer: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
};

const NAME_LENGTH = 40;

function readingProblem(key: ParamKey, input: ParamInput, notation: Notation): string | undefined {
  const { shortName, low, high, limitsText, decimals } = PARAM_RULES[key];
  const figures = [input.value, input.min, input.max].filter((figure) => figure !== null);
  if (figures.map(toThousandths).some((figure) => figure < low || figure > high)) {
    return `${shortName} must be between ${localize(limitsText, notation.decimal)}`;
  }
  const isTyped = !input.source && !input.weights;
  return isTyped && figures.some((figure) => Number(figure.toFixed(decimals)) !== figure)
    ? `${shortName} takes up to ${decimals} decimals`
    : undefined;
}

function sessionProblems(session: Session, notation: Notation): Problems {
  const problems: Problems = {};
  if (PARAM_KEYS.every((key) => !session[key])) problems.readings = 'It has no readings';
  for (const key of PARAM_KEYS) {
    const problem = session[key] && readingProblem(key, session[key], notation);
    if (problem) problems[key] = problem;
  }
  for (const [key, limit] of Object.entries(SESSION_TEXT_LIMITS)) {
    const { length } = session[key as keyof typeof SESSION_TEXT_LIMITS];
    if (length > limit) problems[key] = `Use up to ${limit} characters. This has ${length}`;
  }
  return problems;
}

const RULES: { [K in PagedKind]: Rules<StoredRecords[K]> } = {
  specimens: { schema: exportedSpecimen, problemsOf: specimenProblems },
  sessions: { schema: exportedSession, problemsOf: sessionProblems },
};

/** `originNotes` reads "Origin notes". */
function fieldName(key: string): string {
  if (key in PARAM_RULES) return PARAM_RULES[key as ParamKey].shortName;
  const words = key.replace(/(Mm|Id)$/, '').replace(/At$/, 'Date');
  return capitalize(words.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`));
}

function explainIssue(issue: z.ZodIssue): string {
  if (issue.path.length === 0) return 'It is not a record';
  const field = fieldName(String(issue.path[0]));
  if (issue.path.length > 1 || issue.code === 'custom') return `${field} cannot be read`;
  if (issue.code === 'invalid_type' && issue.received === 'undefined') return `${field} is missing`;
  if (issue.code === 'invalid_type' && TYPE_WORDS[issue.expected]) {
    return `${field} must be ${TYPE_WORDS[issue.expected]}`;
  }
  if (issue.code === 'invalid_date') return `${field} is not a date`;
  if (issue.code === 'too_big') return `${field} is too long`;
  if (issue.code === 'too_small') {
    if (issue.type !== 'number') return `${field} is empty`;
    return `${field} must be ${issue.inclusive ? 'at least' : 'greater than'} ${issue.minimum}`;
  }
  return `${field} has a value that Loupebook does not know`;
}

/** A form shows its message under the field, where "Use…" needs no name. */
function explainProblem([key, message = '']: [string, string | undefined]): string {
  return /^(Use|List) /.test(message) ? `${fieldName(key)} – ${message}` : message;
}

/** Fields that the app does not know are kept, and must not make a page too large to read back. */
function isTooLarge(kind: PagedKind, record: unknown, textLength: number): boolean {
  const maxBytes = MAX_PAGE_BYTES / PAGE_SIZES[kind];
  if (textLength * MAX_CHARACTER_BYTES < maxBytes) return false;
  return new TextEncoder().encode(JSON.stringify(record)).length > maxBytes;
}

/** Holds a file's record to its schema and to its form's rules. Gives it, or what is wrong. */
export function checkExported<K extends PagedKind>(
  kind: K,
  { value, length }: { value: unknown; length: number },
  notation: Notation,
): StoredRecords[K] | string {
  const { schema, problemsOf } = RULES[kind];
  const read = schema.safeParse(value);
  if (!read.success) return explainIssue(read.error.issues[0]);
  const problems = Object.entries(problemsOf(read.data, notation));
  if (problems.length > 0) return problems.map(explainProblem).join('. ');
  return isTooLarge(kind, read.data, length) ? 'It is too large to store' : read.data;
}

/** Names a record that could not be read, by its place in the file and whatever else it shows. */
export function nameExported(kind: PagedKind, place: number, value: unknown): string {
  const fields: Record<string, unknown> = Object(value);
  const text = (key: string): string =>
    typeof fields[key] === 'string' ? fields[key].trim().slice(0, NAME_LENGTH) : '';
  const name = text('name') || text('mineralName') || text('label');
  const createdAt = kind === 'sessions' && moment.safeParse(fields.createdAt).data;
  return [
    `${kind === 'specimens' ? 'Specimen' : 'Session'} ${place}`,
    name && `“${name}”`,
    text('catalogNumber') && `number ${text('catalogNumber')}`,
    createdAt && formatMoment(createdAt),
  ]
    .filter(Boolean)
    .join(', ');
}
