import { WRITTEN_NUMBER, writtenValue } from '@/utils/numbers/writtenNumber';
import type { NumberStyle } from '@/utils/numbers/writtenNumber';

import { toMillimetres } from './measures';
import type { LengthUnit } from './measures';
import { isRemark, readTidied, restOf, splitLeadIn, takeUnit, UNREADABLE } from './writtenText';
import type { Read } from './writtenText';

/** An x may follow a unit at once, as in `7mmx5mm`. "In matrix" names no inches. */
const SPELLINGS: Record<LengthUnit, RegExp> = {
  mm: /^ ?(?:millimet(?:er|re)s?|mm)(?![a-wyz²³])/i,
  cm: /^ ?(?:centimet(?:er|re)s?|cms?)(?![a-wyz²³])/i,
  in: /^ ?(?:["”″]|''|inch(?:es)?|ins?(?![a-wyz]| (?!x|by|long|wide|tall|high|across|dia)[a-z]))/i,
};

const NUMBER = new RegExp(`^(?:${WRITTEN_NUMBER})`);
const TIMES = /^\.? ?(?:[x×✕*х]|by) ?/i;
const DASH = /^ ?[–—-] ?/;
const DIAMETER = /^ ?(?:[ø⌀∅φ]|(?:in )?(?:diameter|diam|dia|round)(?![a-z])\.?):? ?/i;

/** The letters that may label each dimension. In any other order they would change the meaning. */
const LABELS = ['lh', 'w', 'dht'].map(
  (letters) => new RegExp(`^ ?\\(?[${letters}](?![a-wyz/])[):=]? ?`, 'i'),
);

/** A round stone's two diameters differ by no more than this. Wider apart, they are a range. */
const MAX_OUT_OF_ROUND = 1.15;

export interface SizeStyle extends NumberStyle {
  /** The unit of a size that names none. */
  unit: LengthUnit | null;
}

export interface Size {
  /** Length, then width and depth as far as they are given. */
  mm: number[];
}

interface Term {
  figure: string;
  unit: LengthUnit | null;
  after: string;
}

/** The unit that a word such as "cm" or "inches" names. */
export function lengthUnitNamed(word: string): LengthUnit | null {
  const [unit, after] = takeUnit(word, SPELLINGS);
  return after ? null : unit;
}

function takeTerm(text: string, label: RegExp): Term | null {
  const unlabelled = text.replace(label, '');
  const figure = NUMBER.exec(unlabelled)?.[0];
  if (!figure) return null;
  const [unit, after] = takeUnit(unlabelled.slice(figure.length).replace(label, ''), SPELLINGS);
  return { figure, unit, after: after.replace(label, '') };
}

/** Up to three numbers joined by times signs; the first two may be joined by a dash. */
function takeTerms(text: string): Term[] {
  const terms: Term[] = [];
  let next = text;
  for (const label of LABELS) {
    const term = takeTerm(next, label);
    if (!term) break;
    terms.push(term);
    const joint = TIMES.exec(term.after) ?? (terms.length === 1 ? DASH.exec(term.after) : null);
    if (!joint) break;
    next = term.after.slice(joint[0].length);
  }
  return terms;
}

/**
 * Reads `5.1mm`, `5 cm x 3 cm x 2 cm`, `1 1/2"`, `7 x 4.5 x 2 cm - cabinet`, and for a round stone
 * `Ø4.28x2.87mm` or `6.47 - 6.50 x 4.01 mm`. `<3 cm` and `3-5 cm` are no sizes.
 */
export function readSize(text: string, style: SizeStyle): Read<Size> {
  return readTidied<Size>(text, (line) => {
    const [leadIn, measurement] = splitLeadIn(line);
    const terms = takeTerms(measurement.replace(DIAMETER, ''));
    if (terms.length === 0) return UNREADABLE;
    const tail = terms[terms.length - 1].after;
    const after = terms.length === 1 ? tail.replace(DIAMETER, '') : tail;
    const named = terms.flatMap(({ unit }) => unit ?? []);
    if (!isRemark(after, named.length > 0)) return UNREADABLE;

    const mm: number[] = [];
    for (const [index, { figure }] of terms.entries()) {
      const value = writtenValue(figure, style);
      if (value === 'ambiguous') return { kind: 'ambiguous', about: 'separator' };
      const unit = terms.slice(index).find((term) => term.unit)?.unit ?? named[named.length - 1];
      mm.push(toMillimetres(value, unit ?? style.unit ?? 'mm'));
    }

    const isRound = DIAMETER.test(measurement) || after !== tail;
    if (terms.length > 1 && DASH.test(terms[0].after)) {
      const isNear = Math.max(mm[0] / mm[1], mm[1] / mm[0]) <= MAX_OUT_OF_ROUND;
      if (!isNear || !(isRound || mm.length === 3)) return UNREADABLE;
    } else if (isRound && mm.length < 3) mm.unshift(mm[0]);

    if (mm.some(Number.isNaN)) return UNREADABLE;
    if (named.length === 0 && !style.unit) return { kind: 'ambiguous', about: 'unit' };
    return { kind: 'read', mm, rest: restOf(leadIn, after) };
  });
}
