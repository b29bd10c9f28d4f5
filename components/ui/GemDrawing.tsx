import { memo } from 'react';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { GemColor } from '@/types/mineral';
import type { StoneForm } from '@/types/specimen';
import { stoneLayers } from '@/utils/drawing/stoneLayers';

interface GemDrawingProps {
  mineralId: string | null;
  /** Without one the stone is drawn in a neutral tint, which claims none. */
  color: GemColor | null;
  stoneForm?: StoneForm | null;
  size: number | `${number}%`;
}

export const GemDrawing = memo(function GemDrawing({
  mineralId,
  color,
  stoneForm = null,
  size,
}: GemDrawingProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {stoneLayers({ mineralId, color, stoneForm }).map((layer, index) => (
        <Path key={index} {...layer} strokeLinejoin="round" />
      ))}
    </Svg>
  );
});
