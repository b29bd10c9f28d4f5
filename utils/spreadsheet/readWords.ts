import { STONE_FORM_LABELS } from '@/constants/vocabulary';
import type { GemColor } from '@/types/mineral';
import type { SpecimenStatus, StoneForm } from '@/types/specimen';
import { colorsIn, wordsOf } from '@/utils/reference/words';

/** Readers for the cells that hold one of a few words. `isWhole` says that the cell held no more. */

export interface ReadWord<Value> {
  value: Value;
  isWhole: boolean;
}

function firstFitting<Value>(cell: string, rules: [Value, RegExp][]): ReadWord<Value> | null {
  const text = wordsOf(cell).join(' ') || cell;
  for (const [value, rule] of rules) {
    const match = rule.exec(text);
    if (match) return { value, isWhole: match[0] === text };
  }
  return null;
}

/** Of "blue-green, white" the color is green: the first that is listed, by its main word. */
export function readColor(cell: string): ReadWord<GemColor> | null {
  const value = colorsIn(wordsOf(cell.split(/[,;/&(]| (?:and|with|to) /i)[0])).at(-1);
  return value ? { value, isWhole: wordsOf(cell).join(' ') === value } : null;
}

export function readForm(cell: string): ReadWord<StoneForm> | null {
  const form = firstFitting<StoneForm>(cell, [
    ['carving', /\b(beads?|carving|carved|cameo|intaglio|sphere)\b/],
    ['cabochon', /\b(cabochon|cab|sugarloaf)s?\b/],
    ['crystal', /\b(rough|raw|uncut|crystals?|cluster)\b/],
    ['faceted', /\b(facett?ed|brilliant|princess|baguette|(step|emerald|mixed|rose) cut)\b/],
  ]);
  return form && { ...form, isWhole: form.isWhole || cell === STONE_FORM_LABELS[form.value] };
}

export function readStatus(cell: string): ReadWord<SpecimenStatus> | null {
  return firstFitting<SpecimenStatus>(cell, [
    ['identified', /^identified$/],
    ['unknown', /^(unknown|unidentified)$/],
    ['needs_testing', /^(needs? test(ing)?|to test|untested)$/],
  ]);
}

/** What people write in a cell that they have nothing for. */
export function isPlaceholder(cell: string): boolean {
  return /^(unknown|none|null|#?n\/a|tb[dc]|[?–—-]+)$/i.test(cell);
}

export function readYesOrNo(cell: string): ReadWord<boolean> | null {
  return firstFitting(cell, [
    [true, /^(yes|y|true|1|x|✓)$/],
    [false, /^(no|n|false|0)$/],
  ]);
}
