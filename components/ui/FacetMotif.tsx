import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PALETTE } from '@/constants/tokens';
import { GEM_OUTLINE } from '@/utils/drawing/gemOutline';

/** Not a class: Tailwind's transforms need its base layer, and break on phones without it. */
const TILT = { transform: [{ rotate: '12deg' }] };

/** Raised, it ends above the controls at the top right. */
export const FacetMotif = memo(function FacetMotif({
  isRaised,
}: {
  isRaised: boolean;
}): ReactElement {
  return (
    <View
      aria-hidden
      className={`pointer-events-none absolute -right-5 ${isRaised ? '-top-[74px]' : '-top-5'}`}
      style={TILT}
    >
      <Svg width={112} height={96} viewBox="0 0 140 120">
        <Path
          d={GEM_OUTLINE}
          fill="none"
          stroke={PALETTE.champagne}
          strokeOpacity={0.35}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
