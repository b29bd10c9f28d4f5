import { memo } from 'react';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { MINERALS_BY_ID } from '@/constants/library';
import { GEM_TINTS, PALETTE } from '@/constants/tokens';
import type { GemColor } from '@/types/mineral';
import type { StoneForm } from '@/types/specimen';
import { shapeOf, STONE_SHAPES } from '@/utils/drawing/stoneShapes';

interface GemDrawingProps {
  mineralId: string | null;
  /** Without one the stone is drawn in a neutral tint, which claims none. */
  color: GemColor | null;
  stoneForm?: StoneForm | null;
  size: number | `${number}%`;
}

export function gemTint(color: GemColor | null): string {
  return color ? GEM_TINTS[color] : PALETTE.mist;
}

export const GemDrawing = memo(function GemDrawing({
  mineralId,
  color,
  stoneForm = null,
  size,
}: GemDrawingProps): ReactElement {
  const { outline, shades } = STONE_SHAPES[shapeOf(MINERALS_BY_ID.get(mineralId), stoneForm)];
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path
        d={outline}
        fill={gemTint(color)}
        stroke={PALETTE.night}
        strokeOpacity={0.25}
        strokeLinejoin="round"
      />
      {shades.map(({ light, path }) => (
        <Path
          key={light}
          d={path}
          fill={light > 0 ? PALETTE.card : PALETTE.night}
          fillOpacity={Math.abs(light)}
        />
      ))}
    </Svg>
  );
});
