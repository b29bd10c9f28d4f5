import { useDeferredValue } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GrowingFill } from '@/components/results/GrowingFill';

/** The bar starts empty, so its first frame need not wait for Reanimated to load. */
export function MatchBar({ matchPct }: { matchPct: number }): ReactElement {
  const hasOpened = useDeferredValue(true, false);
  return (
    <View className="h-1 overflow-hidden rounded-full bg-track">
      {hasOpened && <GrowingFill matchPct={matchPct} />}
    </View>
  );
}
