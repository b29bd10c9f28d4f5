import { MAX_MINERAL_NAME } from '@/constants/limits';
import type { StoneIdentity } from '@/types/specimen';
import { pickedIdentity } from '@/utils/collection/identity';
import { varietiesOf } from '@/utils/library/varieties';
import { writtenWords } from '@/utils/reference/nameIndex';
import type { MineralName } from '@/utils/reference/nameIndex';
import { phraseOf, readName, resolveName } from '@/utils/reference/readName';
import { splitNames } from '@/utils/reference/splitNames';
import { looksLikeMineral, wordsOf } from '@/utils/reference/words';
import { memoize } from '@/utils/text/memoize';
import { capitalize } from '@/utils/text/wording';

import { makingInName } from './readMaking';

export interface ReadMinerals {
  identity: StoneIdentity;
  associates: string[];
  /** The first name as it was written, when it says more than the identity does. */
  fullerName: string | null;
  /** The variety's cell says something that the identity does not. */
  hasVarietyLeft: boolean;
  /** It was written with a question mark. */
  isUnsure: boolean;
}

/** A longer cell is prose, not a list of minerals. */
const MAX_LIST_LENGTH = 2_000;

const NO_MINERAL = /^(unknown|unidentified|not identified|none|n\/?a|tbd|tbc)\b|^[\d\s?.–—-]*$/i;

/** Whether the identity holds every word of the text. */
function holdsAll(text: string, { mineralName, variety, color }: StoneIdentity): boolean {
  if (!text || text === mineralName || text === variety) return true;
  const held = wordsOf(`${mineralName} ${variety ?? ''} ${color ?? ''} var variety`);
  return !text.includes('?') && writtenWords(text).every((word) => held.includes(word));
}

/** A group keeps its bare name, so that "Red garnet on matrix" is listed with the garnets. */
function asTyped(text: string): StoneIdentity | null {
  const { names, isDoubtful } = readName(phraseOf(text));
  const group = names.length > 1 && !isDoubtful && names[0].otherName;
  if (group)
    return {
      mineralId: null,
      mineralName: group,
      variety: null,
      color: names.find(({ color }) => color)?.color ?? null,
    };

  const name = text
    .replace(/\s+\([^)]*\)|\?/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (!name || name.length > MAX_MINERAL_NAME) return null;
  return { mineralId: null, mineralName: capitalize(name), variety: null, color: null };
}

function resolveWithVariety(name: string, variety: string): MineralName | null {
  const alone = resolveName(name);
  if (!variety || variety.length > MAX_MINERAL_NAME) return alone;
  if (alone && varietiesOf(alone.mineral).includes(variety)) return { ...alone, variety };
  return resolveName(`${name} var. ${variety}`);
}

export function readAssociates(cell: string): string[] {
  if (cell.length > MAX_LIST_LENGTH) return [cell];
  return splitNames(cell.replace(/,(?![^(]{0,80}\))/g, ';')).map(capitalize);
}

/** "Synthetic emerald" for an emerald that was grown. Glass needs no such word. */
function withMaking(name: string, making: string): string {
  if (!making || makingInName(name) || resolveName(name)?.mineral.isSynthetic) return name;
  return `${making} ${name.charAt(0).toLowerCase()}${name.slice(1)}`;
}

/** One name and its variety. A name that the library lacks stays as it was typed. */
function readOne(
  first: string,
  variety: string,
  making: string,
): Omit<ReadMinerals, 'associates'> | null {
  const name = withMaking(first, making);
  const found = resolveWithVariety(name, variety);
  const identity = found
    ? pickedIdentity(found.mineral, found.variety, found.color)
    : asTyped(name);
  if (!identity) return null;

  // A variety that the library lacks is kept too, unless it is the name of something else.
  const isNewVariety =
    !identity.variety &&
    !holdsAll(variety, { ...identity, color: null }) &&
    !NO_MINERAL.test(variety) &&
    variety.length <= MAX_MINERAL_NAME &&
    (!identity.mineralId ||
      (resolveName(variety)?.mineral.id ?? identity.mineralId) === identity.mineralId);
  if (isNewVariety) identity.variety = capitalize(variety);

  return {
    identity,
    fullerName: holdsAll(first, identity) ? null : first,
    hasVarietyLeft: !isNewVariety && !holdsAll(variety, identity),
    isUnsure: first.includes('?'),
  };
}

function namesMineral(text: string): boolean {
  const phrase = phraseOf(text);
  const { names, isDoubtful } = readName(phrase);
  const head = phrase.words.slice(0, phrase.asideAt);
  return (
    (names.length > 0 && !isDoubtful) || (head.length <= 2 && looksLikeMineral(head.at(-1) ?? ''))
  );
}

/** `making` is a word such as "synthetic" when another cell of the row says so, and otherwise empty. */
interface MineralReader {
  inCells: (mineral: string, variety: string, making: string) => ReadMinerals | null;
  /** A specimen's name need not be about minerals at all. */
  inName: (name: string, making: string) => ReadMinerals | null;
}

/** A reader for one sheet. It remembers, since a collection has the same names over and over. */
export function mineralReader(): MineralReader {
  const [one, isMineral] = [memoize(readOne), memoize(namesMineral)];
  const inCells: MineralReader['inCells'] = (mineral, variety, making) => {
    if (NO_MINERAL.test(mineral) || mineral.length > MAX_LIST_LENGTH) return null;
    const [first = '', ...others] = splitNames(mineral);
    const read = one(first, variety, making);
    return read && { ...read, associates: others.map(capitalize) };
  };
  const inName: MineralReader['inName'] = (name, making) => {
    const read = inCells(name, '', making);
    if (!read || !(read.identity.mineralId ?? isMineral(read.identity.mineralName ?? '')))
      return null;
    return {
      ...read,
      associates: read.associates.filter((each) => isMineral(each)),
      fullerName: null,
    };
  };
  return { inCells: memoize(inCells), inName: memoize(inName) };
}
