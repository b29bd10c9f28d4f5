import { MINERALS_BY_ID } from '@/constants/library';
import { GEM_TINTS, PALETTE } from '@/constants/tokens';
import type { GemColor } from '@/types/mineral';
import type { Specimen } from '@/types/specimen';

import { shapeOf, STONE_SHAPES } from './stoneShapes';

/** The attributes of one SVG path in a box 100 wide. */
interface StoneLayer {
  d: string;
  fill: string;
  fillOpacity: number;
  stroke: string;
  strokeOpacity: number;
}

export function gemTint(color: GemColor | null): string {
  return color ? GEM_TINTS[color] : PALETTE.mist;
}

/** A drawn stone, for the screen and for paper: its tinted outline, then its lights and shades. */
export function stoneLayers({
  mineralId,
  color,
  stoneForm,
}: Pick<Specimen, 'mineralId' | 'color' | 'stoneForm'>): StoneLayer[] {
  const { outline, shades } = STONE_SHAPES[shapeOf(MINERALS_BY_ID.get(mineralId), stoneForm)];
  return [
    {
      d: outline,
      fill: gemTint(color),
      fillOpacity: 1,
      stroke: PALETTE.night,
      strokeOpacity: 0.25,
    },
    ...shades.map(({ light, path }) => ({
      d: path,
      fill: light > 0 ? PALETTE.card : PALETTE.night,
      fillOpacity: Math.abs(light),
      stroke: 'none',
      strokeOpacity: 0,
    })),
  ];
}
