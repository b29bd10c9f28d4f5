import { memo } from 'react';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { MINERALS_BY_ID } from '@/constants/library';
import { GEM_TINTS, PALETTE } from '@/constants/tokens';
import type { GemColor } from '@/types/mineral';
import { drawingColor } from '@/utils/collection/identity';
import { cutOf, GEM_CUTS } from '@/utils/drawing/gemCuts';

interface GemDrawingProps {
  mineralId: string | null;
  color: GemColor | null;
  size: number | `${number}%`;
}

export function gemTint(color: GemColor | null, mineralId: string | null): string {
  const shown = drawingColor(color, mineralId);
  return shown ? GEM_TINTS[shown] : PALETTE.mist;
}

export const GemDrawing = memo(function GemDrawing({
  mineralId,
  color,
  size,
}: GemDrawingProps): ReactElement {
  const { outline, shades } = GEM_CUTS[cutOf(MINERALS_BY_ID.get(mineralId))];
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path
        d={outline}
        fill={gemTint(color, mineralId)}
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
