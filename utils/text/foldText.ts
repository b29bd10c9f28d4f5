/** Letters and marks that Unicode does not split into a plain letter and an accent. */
const PLAIN_FORMS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};

/** The form in which text is compared: without case or accents. */
export function foldText(text: string): string {
  const lower = text.toLowerCase();
  if (!/[\u0080-\uffff]/.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[øłđıßæœ’]/g, (letter) => PLAIN_FORMS[letter] ?? '');
}

export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** The folded words and numbers of a text, without punctuation or leading zeros: "B-02" is b, 2. */
export function foldedWords(text: string): string[] {
  const words = foldText(text).match(/\d+(?:\.\d+)*|[^\s!-@[-`{-~·\u2010-\u2027]+/g) ?? [];
  return words.map((word) => word.replace(/^0+(?=\d)/, ''));
}

/** Pads numbers, so that "Parcel 9" sorts before "Parcel 10". */
export function sortText(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}
