import { GEM_COLORS } from '@/constants/vocabulary';
import type { GemColor } from '@/types/mineral';
import { foldText } from '@/utils/text/foldText';

const setOf = (words: string): ReadonlySet<string> => new Set(words.split(/\s+/));

export const SYNTHETIC = 'synthetic';

const RESPELLINGS: [RegExp, string][] = [
  [/['`´‘]s\b|'/g, ''],
  [/\bgrey/g, 'gray'],
  // The metal of a mounting is no mineral of the specimen.
  [
    /\b(\d+ ?[kc]t? )?(white |yellow |rose |sterling )?(gold|silver|platinum) (ring|pendant|earring|necklace|bracelet|brooch|setting|mount)s?\b/g,
    '',
  ],
  [/colour/g, 'color'],
  [/\bqtz\b/g, 'quartz'],
  [/\bsmokey\b/g, 'smoky'],
  [/\b(tiger|cat|hawk|bull|falcon)s?eye/g, '$1 eye'],
  [/\b(lab(oratory)?|man)[\s-]*(grown|created|made)\b/g, SYNTHETIC],
  [
    /\(lab\)|\b(lab|syn|synth?)(?=\W+\w)|\b(created|artificial|s[iy]nth?[ae]tic)\b/g,
    ` ${SYNTHETIC}`,
  ],
];

const ANY_RESPELLING = new RegExp(RESPELLINGS.map(([{ source }]) => source).join('|'));

/** The words of a name, in the one spelling in which they are compared. */
export function wordsOf(text: string): string[] {
  let plain = foldText(text);
  if (ANY_RESPELLING.test(plain)) {
    for (const [from, to] of RESPELLINGS) plain = plain.replace(from, to);
  }
  return plain.match(/[a-z\d]+|[\u0370-\u1fff\u3040-\ud7ff]+/g) ?? [];
}

const COLOR_WORDS = new Map<string, GemColor>([
  ...GEM_COLORS.map((color): [string, GemColor] => [color, color]),
  ['violet', 'purple'],
  ['lilac', 'purple'],
  ['lavender', 'purple'],
  ['golden', 'yellow'],
  ['clear', 'colorless'],
]);

/** The colors that these words name, each once. "Clear blue" is blue. */
export function colorsIn(words: readonly string[]): GemColor[] {
  const colors = [...new Set(words.flatMap((word) => COLOR_WORDS.get(word) ?? []))];
  return colors.length > 1 && words.includes('clear')
    ? colors.filter((color) => color !== 'colorless')
    : colors;
}

const DESCRIPTIONS =
  setOf(`and on in with of var variety group series natural native genuine rough raw crystal
  crystals xl xls cluster geode druse druzy specimen sample matrix nodule slice slab point sphere
  tumbled polished faceted cut cabochon cab bead beads carving carved loose gem gemstone inclusion
  inclusions heated unheated treated untreated light dark pale deep oval round pear cushion tl`);

/** Whether the word tells of a specimen's color, form or treatment, whatever its mineral. */
export function isDescription(word: string): boolean {
  return DESCRIPTIONS.has(word) || COLOR_WORDS.has(word) || word.endsWith('ish');
}

const LIKENESSES = setOf(`cut shape shaped color colored style type filled coated stained bearing
  rich included inclusion inclusions`);

/** Whether a name before this word only describes another: "emerald cut", "ruby red". */
export function makesLikeness(word: string): boolean {
  return LIKENESSES.has(word) || COLOR_WORDS.has(word);
}

/** Words that say that a stone was grown: a method, or a maker. */
export const GROWTH_WORDS = setOf(
  `${SYNTHETIC} lab syn cvd verneuil fusion flux hydrothermal chatham gilson biron`,
);

/** Words that take a name away from the material that it stands for alone. */
export const DISCLAIMERS = setOf(`imitation simulated simulant faux fake nano false not like doublet
  triplet composite reconstituted hpht pseudo meta para proto clino ortho ferro ferri magnesio oxy
  fluoro chloro potassic chromo chromio alumino calcio mangani vanadio
  fossil fossilized petrified agatized opalized dinosaur`);

/** Minerals and rocks whose names are also everyday words, or begin the names of others. */
export const PLAIN_MATERIALS = setOf(`gold silver copper platinum iron lead tin zinc nickel cobalt
  bismuth aluminum titanium vanadium silicon mercury arsenic antimony alum water ice lime salt mica spar
  kosmochlor ore slag schist gneiss basalt`);

const NOT_MINERALS = setOf('white stalactite stalagmite dendrite favorite exquisite quite petite');

export function looksLikeMineral(word: string): boolean {
  return /...ite$/.test(word) && !NOT_MINERALS.has(word);
}
