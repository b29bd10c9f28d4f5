/** What the readers of weights, sizes and dates have in common. */

/** What a text leaves open: its unit, whether `1,250` is a decimal, or which of day and month leads. */
export type Ambiguity = 'unit' | 'separator' | 'order';

export type Read<Value> =
  | { kind: 'blank' }
  /** `rest` holds the words around the value, such as "(with stand)". */
  | ({ kind: 'read'; rest: string } & Value)
  | { kind: 'ambiguous'; about: Ambiguity }
  | { kind: 'unreadable' };

export const UNREADABLE = { kind: 'unreadable' } as const;

/** A longer text is a description, not a value. */
const MAX_LENGTH = 200;

/** Hands a reader the text on one line, with single spaces. */
export function readTidied<Value>(text: string, read: (line: string) => Read<Value>): Read<Value> {
  const line = text.replace(/\s+/g, ' ').trim();
  if (!line) return { kind: 'blank' };
  return line.length > MAX_LENGTH ? UNREADABLE : read(line);
}

/** The words before and after a value, without the marks that set them off from it. */
export function restOf(before: string, after: string): string {
  return [before, after]
    .map((words) => words.replace(/^[\s.,;:/|=–—-]+|[\s,;:/|=–—-]+$/g, ''))
    .join(' ')
    .replace(/\( \)/, '')
    .trim();
}

/** Words that may lead a measurement of the whole piece. "Crystals to" and "FOV" measure a part. */
const LEAD_IN =
  /^(?:(?:[~≈]|(?:approximately|approx|appr|about|around|circa|ca|c|size|weight|wt|total|overall|micromount|thumbnail|miniature|small|large|cabinet|oval|pear|cushion|marquise)(?![a-z]))(?:[.,](?!\d)|[ :(]|[–—-] )*)+/i;

/** Parts "approx. 22 g" or "Miniature, 4 x 3 cm" into its first words and its measurement. */
export function splitLeadIn(line: string): [leadIn: string, measurement: string] {
  const leadIn = LEAD_IN.exec(line)?.[0] ?? '';
  // The dot of "ca.5 g" ends the word. It does not begin the number.
  const end = leadIn.length + Number(/[a-z][.,]$/i.test(line.slice(0, leadIn.length + 1)));
  return [line.slice(0, end), line.slice(end)];
}

/** A bound ("40 g +"), a range ("10 g - 12 g") or a list ("1 ct, 2 ct"). */
const GOES_ON = /^\.? ?(?:\+(?! ?[a-z])|or |(?:[x×*&,;–—-]|to|and|by)? ?[.,]?\d)/i;

/** After a bare number, any other word may be a unit that is not known here. */
const REMARK = /^ ?(?:\.?$|[([?]|[,;–—-] |(?:with|without|incl|including|approx|total)\b|w\/)/i;

/** Whether what follows a measurement leaves it standing. */
export function isRemark(after: string, hasUnit: boolean): boolean {
  return !GOES_ON.test(after) && (hasUnit || REMARK.test(after));
}

/** The unit with which a text begins, and what follows it. */
export function takeUnit<Unit extends string>(
  text: string,
  spellings: Record<Unit, RegExp>,
): [unit: Unit | null, after: string] {
  for (const unit of Object.keys(spellings) as Unit[]) {
    const match = spellings[unit].exec(text);
    if (match) return [unit, text.slice(match[0].length)];
  }
  return [null, text];
}
