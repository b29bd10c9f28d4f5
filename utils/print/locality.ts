import type { Specimen } from '@/types/specimen';
import { readDate } from '@/utils/collection/readDate';

const LONGEST_LOCALITY = 200;

const DEALING =
  'bought|purchased?|acquired|paid|sold|traded|inherited|gift(?:ed)?|seller|dealer|vendor';

/** Splits before each clause, so that the clauses join up again as they were written. */
const CLAUSE = new RegExp(`(?=[,;(]|\\. | [–—-] | (?:${DEALING})\\b)`, 'i');

/** A purchase, a price, a firm, or someone who had it before. */
const ACQUISITION = new RegExp(
  [
    `\\b(?:${DEALING}|ebay|etsy|auction|gems|minerals|jewell?ers|ltd|inc|llc|gmbh|usd|eur|gbp)\\b`,
    '[$€£¥₹] ?\\d|\\d ?[$€£¥₹]',
    '\\b(?:show|fair|shop)[\\s\\d)]*$',
    '^\\W+(?:from|via|an?$)\\b',
    '\\bex\\b.*\\bcoll',
  ].join('|'),
  'i',
);

function isDate(clause: string): boolean {
  const read = readDate(clause.replace(/^\W+|\W+$/g, ''), 'dayFirst');
  return read.kind === 'read' && !read.rest;
}

/**
 * The first line of the origin notes, which a comma continues, up to where it turns to how the
 * specimen was got. In "Mogok, U Tin, 2019" the name before the date may be a seller's, unless the
 * specimen has a source of its own.
 */
export function localityOf({ originNotes, source }: Specimen): string {
  const [line] = originNotes
    .trim()
    .replace(/,[ \t]*[\r\n]+/g, ', ')
    .split(/[\r\n]/, 1);
  const clauses = line.split(CLAUSE);
  const mayBeSeller = (at: number): boolean =>
    !source && at > 0 && clauses[at + 1]?.[0] === ',' && isDate(clauses[at + 1]);
  const end = clauses.findIndex(
    (clause, at) => ACQUISITION.test(clause) || isDate(clause) || mayBeSeller(at),
  );
  const letters = Array.from(
    end < 0
      ? line
      : clauses
          .slice(0, end)
          .join('')
          .replace(/[\s.,;(–—-]+$/, ''),
  );
  return (
    letters.slice(0, LONGEST_LOCALITY).join('') + (letters.length > LONGEST_LOCALITY ? '…' : '')
  );
}
