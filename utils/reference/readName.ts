import type { GemColor } from '@/types/mineral';

import { asSynthetic, commonMeanings, endOf, findMentions } from './mentions';
import type { Mention } from './mentions';
import { colorsOf, remoteness, writtenWords } from './nameIndex';
import type { MineralName } from './nameIndex';
import {
  colorsIn,
  DISCLAIMERS,
  GROWTH_WORDS,
  isDescription,
  looksLikeMineral,
  makesLikeness,
  PLAIN_MATERIALS,
  SYNTHETIC,
  wordsOf,
} from './words';

/** No name is nearly this long, and reading a pasted page would stall. */
export const MAX_NAME_LENGTH = 120;

/** What follows is said about the name: "Beryl var. Morganite", "Tanzanite (Zoisite)". */
const ASIDE = /[([:]|\s[-–]\s|\b(?:var|variety|v)\b/i;
/** What follows is not the specimen: "Agate after calcite", "Quartz from Diamond Hill". */
const ELSEWHERE = /\s(?:after|from|ps|pseudomorphs?)\b.*/i;

export interface Phrase {
  words: string[];
  /** The place of the first word that is an aside. */
  asideAt: number;
}

export interface NameReading {
  /** What it can mean: one material, the members of a group, or nothing. */
  names: MineralName[];
  /** It holds a library name, but may well mean something else. */
  isDoubtful: boolean;
  /** Words that are neither part of a name nor a known description. */
  strangeWords: string[];
}

export function phraseOf(text: string): Phrase {
  const name = text.length > MAX_NAME_LENGTH ? '' : text.replace(ELSEWHERE, '');
  const words = writtenWords(name);
  const aside = name.search(ASIDE);
  return { words, asideAt: aside > 0 ? wordsOf(name.slice(0, aside)).length : words.length };
}

const isSpecies = ({ names }: Mention): boolean => names.some((name) => remoteness(name) === 0);

/** Of mentions that disagree, those that say what the specimen is. */
function decisive(mentions: Mention[], { words, asideAt }: Phrase): Mention[] {
  const rules: ((mention: Mention, at: number, all: Mention[]) => boolean)[] = [
    // "Emerald cut diamond", "Silver sheen obsidian"
    (mention) =>
      !makesLikeness(words[endOf(mention) + 1]) &&
      !mention.places.every((at) => PLAIN_MATERIALS.has(words[at])),
    // "Ruby zoisite", "Moonstone (Labradorite)", "Actinolite var. Nephrite"
    (mention, at, all) =>
      at === all.length - 1 &&
      isSpecies(mention) &&
      (/^v(ar(iety)?)?$/.test(words[asideAt]) || !all.slice(0, at).some(isSpecies)),
    // "Gypsum (ram's horn)", but "Turquoise (dyed howlite)"
    ({ places }) => (words[asideAt] === 'dyed' ? places[0] >= asideAt : places[0] < asideAt),
  ];
  return rules.reduce((kept, rule) => {
    if (commonMeanings(kept).length > 0) return kept;
    const fewer = kept.filter(rule);
    return fewer.length > 0 ? fewer : kept;
  }, mentions);
}

/** The narrowest variety written: the longest and least scattered, then the one after "var.". */
function varietyIn(mentions: Mention[], { mineral }: MineralName, words: string[]): string | null {
  const written = mentions.flatMap(({ places, names }) =>
    names.flatMap((name) => (name.mineral === mineral && name.variety ? { name, places } : [])),
  );
  if (words.includes('var')) written.reverse();
  const spread = (places: number[]): number => places[places.length - 1] - places[0];
  written.sort((a, b) => b.places.length - a.places.length || spread(a.places) - spread(b.places));
  return written[0]?.name.variety ?? null;
}

/** A gray sapphire is gray, but there is no blue ruby: that color has a name of its own. */
export function inColor(name: MineralName, colors: readonly GemColor[]): MineralName {
  const [color] = colors;
  const fits =
    colors.length === 1 && (!name.mineral.colorVarieties[color] || colorsOf(name).includes(color));
  return fits ? { ...name, color } : name;
}

/** What one written name means, going by whole and rightly spelled words alone. */
export function readName(phrase: Phrase): NameReading {
  const isGrown = phrase.words.some((word) => GROWTH_WORDS.has(word));
  const words =
    isGrown && !phrase.words.includes(SYNTHETIC) ? [...phrase.words, SYNTHETIC] : phrase.words;
  const found = findMentions(words);
  const mentions = decisive(isGrown ? found.map(asSynthetic) : found, phrase);
  const agreed = commonMeanings(mentions);

  const isSpare = (_: string, at: number): boolean =>
    !found.some(({ places }) => places.includes(at));
  const spare = words.filter(isSpare);
  const strangeWords = spare.filter((word) => !isDescription(word) && !GROWTH_WORDS.has(word));
  const isOtherMaterial = (word: string, at: number): boolean =>
    isSpare(word, at) &&
    at < phrase.asideAt &&
    // "Cobalt calcite" is calcite, and "garnet schist" is not garnet.
    (looksLikeMineral(word) || (PLAIN_MATERIALS.has(word) && at === phrase.asideAt - 1));

  const meanings =
    agreed.length > 0 ? agreed : [...mentions].reverse().flatMap((each) => commonMeanings([each]));
  return {
    names: meanings.map((name) => {
      const variety = varietyIn(mentions, name, words);
      const named = wordsOf(`${name.mineral.name} ${variety ?? name.otherName ?? ''}`);
      return inColor({ ...name, variety }, colorsIn(words.filter((word) => !named.includes(word))));
    }),
    isDoubtful:
      agreed.length === 0 ||
      (agreed.length > 1 && strangeWords.length > 0) ||
      (isGrown && !agreed.every(({ mineral }) => mineral.isSynthetic)) ||
      spare.some((word) => DISCLAIMERS.has(word)) ||
      words.some(isOtherMaterial),
    strangeWords,
  };
}

/** The one material that a name surely means. A group, a doubt or a misspelling gives none. */
export function resolveName(text: string): MineralName | null {
  const { names, isDoubtful } = readName(phraseOf(text));
  return names.length === 1 && !isDoubtful ? names[0] : null;
}

/** The other name by which a material was found, unless it is a whole group's: Elbaite, not Garnet. */
export function synonymOf({ mineral, otherName }: MineralName): string | null {
  return otherName && resolveName(otherName)?.mineral === mineral ? otherName : null;
}
