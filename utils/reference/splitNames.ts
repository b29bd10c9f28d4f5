import { nameIndex, writtenWords } from './nameIndex';
import { phraseOf, readName, resolveName } from './readName';
import { DISCLAIMERS, GROWTH_WORDS, isDescription } from './words';

const LINK_WORDS = 'and|on|in|with|w/|w\\.|enclosing';
/** A mark or a word between two names, unless it stands in brackets. */
const LINK = new RegExp(
  `((?:\\sw/|[,/;&+\\n]|\\s(?:${LINK_WORDS})(?=\\s))+)(?![^(]{0,200}\\))`,
  'i',
);
const BRACKETED_LINK = new RegExp(`\\(((?:${LINK_WORDS})\\s[^()]*)\\)`, 'gi');

const onlyDescribes = (text: string): boolean =>
  writtenWords(text).every(
    (word) =>
      /^(\d|(x|cts?|g|[cm]m)$)/.test(word) ||
      isDescription(word) ||
      GROWTH_WORDS.has(word) ||
      DISCLAIMERS.has(word),
  );

/** Whether the second says more of the first: "Corundum, ruby", "Quartz, smoky", "Ruby/corundum". */
function continues(first: string, second: string): boolean {
  const both = resolveName(`${first} ${second}`);
  if (!both) return false;
  const [before, after] = [first, second].map((text) => readName(phraseOf(text)).names);
  const allows = (names: typeof before): boolean =>
    names.some(
      ({ mineral }) => mineral === both.mineral || mineral.id === both.mineral.syntheticOf,
    );
  if (after.length > 0) return allows(before) && allows(after);
  const alone = resolveName(first);
  return before.length > 0 && (alone?.mineral !== both.mineral || alone.variety !== both.variety);
}

/** The names in a list of minerals, as written: "Fluorite on Quartz" has two, "Opal, fire" one. */
export function splitNames(text: string): string[] {
  const pieces = text.replace(BRACKETED_LINK, ' $1').split(LINK);
  if (pieces.length > 1 && nameIndex().byJoined.has(writtenWords(text).join(''))) {
    if (!/[,/;&+]/.test(text)) return [text.trim()];
  }

  const names: string[] = [];
  for (let at = 0; at < pieces.length; at += 2) {
    const [link = '', piece] = [pieces[at - 1], pieces[at]];
    const last = names[names.length - 1];
    if (!piece.trim()) continue;
    const isSameName =
      last !== undefined &&
      (onlyDescribes(last) ||
        onlyDescribes(piece) ||
        (/^[,/]$/.test(link) && continues(last, piece)));
    if (isSameName) names[names.length - 1] += link + piece;
    else names.push(piece);
  }
  return names.map((name) => name.trim());
}
