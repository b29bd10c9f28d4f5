import { useEffect } from 'react';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { PALETTE } from '@/constants/tokens';

const FILL = { flex: 1, backgroundColor: PALETTE.forest, transformOrigin: 'left' } as const;

/** Reanimated skips the growth when the system asks for reduced motion. */
export function GrowingFill({ matchPct }: { matchPct: number }): ReactElement {
  const share = useSharedValue(0);
  useEffect(() => {
    share.set(withTiming(matchPct / 100, { duration: 450 }));
  }, [matchPct, share]);
  const grown = useAnimatedStyle(() => ({ transform: [{ scaleX: share.get() }] }));
  return <Animated.View style={[FILL, grown]} />;
}
