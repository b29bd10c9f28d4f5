import type { Mineral } from '@/types/mineral';
import type { StoneForm } from '@/types/specimen';

import { cutOf, GEM_CUTS } from './gemCuts';
import type { CutName, GemCut } from './gemCuts';

export type ShapeName = CutName | 'bead' | 'prisms' | 'cubes' | 'rough';

const BEAD: GemCut = {
  outline: 'M50 9A41 41 0 1 0 50 91A41 41 0 1 0 50 9Z',
  shades: [
    { light: -0.18, path: 'M83 26A41 41 0 0 1 26 83C58 88 88 60 83 26Z' },
    { light: 0.14, path: 'M45 14A30 30 0 1 0 45 74A30 30 0 1 0 45 14Z' },
    { light: -0.55, path: 'M54 21A7.5 4.5 25 1 0 67.6 27.3A7.5 4.5 25 1 0 54 21Z' },
    {
      light: 0.6,
      path: 'M20 48C20 37 26 27 35 23C37 22 39 26 37 27C30 32 26 39 24 48C23 51 20 51 20 48Z',
    },
  ],
};

/** Three terminated crystals that grow from one base. */
const PRISMS: GemCut = {
  outline: 'M52 3L67 22L65 58L74 41L91 33L93 52L71 93L50 97L29 94L8 64L9 47L25 51L36 67L37 21Z',
  shades: [
    { light: 0.5, path: 'M52 3L37 21L44 27ZM9 47L17 60L25 51ZM91 33L74 41L81 49Z' },
    {
      light: 0.3,
      path: 'M37 21L44 27L42 96L35.5 95ZM52 3L44 27L59 27ZM74 41L81 49L63.5 81L65 58ZM9 47L8 64L17 60Z',
    },
    { light: 0.1, path: 'M44 27L59 27L58.5 42L43 62ZM91 33L81 49L93 52Z' },
    { light: -0.12, path: 'M52 3L59 27L67 22ZM17 60L25 51L36 67L35.6 88Z' },
    { light: -0.26, path: 'M59 27L67 22L63 94.5L57 95.7ZM81 49L93 52L71 93L63 94.5L63.5 81Z' },
  ],
};

/** A cube with a smaller one grown into it. */
const CUBES: GemCut = {
  outline: 'M42 6L80 19L80 51L95 58L95 84L73 95L51 85L51 80L44 84L6 68L6 21Z',
  shades: [
    { light: 0.42, path: 'M42 6L80 19L44 36L6 21ZM73 48L95 58L73 68L51 58Z' },
    { light: 0.12, path: 'M6 21L44 36L44 44L6 58ZM51 58L73 68L73 95L51 85Z' },
    { light: -0.28, path: 'M44 36L80 19L80 51L73 48L51 58L51 80L44 84ZM73 68L95 58L95 84L73 95Z' },
  ],
};

const ROUGH: GemCut = {
  outline: 'M34 15L58 11L70 22L84 27L95 55L86 78L62 89L40 85L20 86L5 62L14 33Z',
  shades: [
    { light: 0.42, path: 'M34 15L58 11L52 33L30 44L14 33Z' },
    { light: 0.22, path: 'M58 11L70 22L84 27L70 47L52 33ZM14 33L30 44L24 64L5 62Z' },
    { light: 0.08, path: 'M30 44L52 33L70 47L55 68Z' },
    { light: -0.14, path: 'M84 27L95 55L70 47ZM5 62L24 64L55 68L40 85L20 86Z' },
    { light: -0.28, path: 'M70 47L95 55L86 78L62 89L40 85L55 68Z' },
  ],
};

export const STONE_SHAPES: Record<ShapeName, GemCut> = {
  ...GEM_CUTS,
  bead: BEAD,
  prisms: PRISMS,
  cubes: CUBES,
  rough: ROUGH,
};

function uncutShape(mineral: Mineral | undefined): ShapeName {
  if (!mineral || mineral.isAggregate || mineral.crystalSystem === 'amorphous') return 'rough';
  return mineral.crystalSystem === 'cubic' ? 'cubes' : 'prisms';
}

/** The shape of a material in this form, or else as it is usually seen. An ore is seldom cut. */
export function shapeOf(mineral: Mineral | undefined, stoneForm: StoneForm | null): ShapeName {
  const cut = cutOf(mineral);
  switch (stoneForm) {
    case 'faceted':
      return cut === 'cabochon' ? 'oval' : cut;
    case 'cabochon':
      return 'cabochon';
    case 'carving':
      return 'bead';
    case 'crystal':
      return uncutShape(mineral);
    default:
      return mineral?.isRiUnmeasurable ? uncutShape(mineral) : cut;
  }
}
