import type { Picture } from '@/dev/sample/types';
import type { GemColor } from '@/types/mineral';

/** Drawing thousands of pictures would take minutes, so stones of one color get copies of one. */
export const COLOR_PICTURES: Record<GemColor, Picture> = {
  red: { cut: 'cushion', tone: [350, 86, 42, -10], ground: 'paper', turn: 18 },
  orange: { cut: 'round', tone: [22, 96, 49, 18], ground: 'mist', turn: 10 },
  yellow: { cut: 'oval', tone: [44, 92, 52, 10], ground: 'velvet', turn: -28 },
  green: { cut: 'step', tone: [152, 78, 32, -16], ground: 'linen', turn: 24 },
  blue: { cut: 'oval', tone: [224, 80, 46, -14], ground: 'paper', turn: 30 },
  purple: { cut: 'cushion', tone: [274, 58, 44, 22], ground: 'mist', turn: -16 },
  pink: { cut: 'oval', tone: [336, 76, 64, 8], ground: 'slate', turn: 62 },
  brown: { cut: 'step', tone: [24, 56, 33, 14], ground: 'paper', turn: -24 },
  black: { cut: 'cabochon', tone: [220, 8, 13, 0], ground: 'linen', turn: 34 },
  white: { cut: 'cabochon', tone: [40, 22, 80, 0], ground: 'velvet', turn: -30 },
  gray: { cut: 'cabochon', tone: [212, 10, 50, 0], ground: 'paper', turn: 56 },
  colorless: { cut: 'round', tone: [212, 16, 70, -10], ground: 'slate', turn: 8 },
};
