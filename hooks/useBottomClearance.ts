import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { METRICS } from '@/constants/tokens';

export const UnderTabBarContext = createContext(false);

/** The gap between the floating tab bar and the bottom edge. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, 12);
}

/** How much of the screen's bottom is taken by the tab bar or the home bar. */
export function useBottomClearance(): number {
  const homeBar = useSafeAreaInsets().bottom;
  const tabBar = useTabBarOffset() + METRICS.tabBarHeight;
  return use(UnderTabBarContext) ? tabBar : homeBar;
}
