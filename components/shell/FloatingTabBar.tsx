import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Gem from 'lucide-react-native/icons/gem';
import History from 'lucide-react-native/icons/history';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Settings from 'lucide-react-native/icons/settings';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/ui/AppText';
import { tabRole } from '@/components/ui/tabRole';
import { Tappable } from '@/components/ui/Tappable';
import { METRICS, PALETTE, FLOATING_SHADOW } from '@/constants/tokens';
import { useTabBarOffset } from '@/hooks/useBottomClearance';

const TABS: readonly { route: string; label: string; icon: LucideIcon }[] = [
  { route: 'index', label: 'Identify', icon: ScanSearch },
  { route: 'reference', label: 'Reference', icon: BookOpen },
  { route: 'collection', label: 'Collection', icon: Gem },
  { route: 'history', label: 'History', icon: History },
  { route: 'settings', label: 'Settings', icon: Settings },
];

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const bottom = useTabBarOffset();
  if (useKeyboardState(({ isVisible }) => isVisible)) return null;

  const current = state.routes[state.index];
  // The page listens for this event, and returns to its top.
  const handleReselect = (): void =>
    void navigation.emit({ type: 'tabPress', target: current.key, canPreventDefault: true });

  return (
    <View className="absolute inset-x-4 items-center" style={{ bottom }}>
      <View
        role="tablist"
        aria-label="Sections"
        className="w-full max-w-[480px] flex-row rounded-sheet bg-card px-1.5"
        style={{ height: METRICS.tabBarHeight, boxShadow: FLOATING_SHADOW }}
      >
        {TABS.map(({ route, label, icon: Icon }) => {
          const isCurrent = current.name === route;
          return (
            <Tappable
              key={route}
              {...tabRole(isCurrent)}
              aria-label={label}
              onPress={isCurrent ? handleReselect : () => navigation.navigate(route)}
              className="grow items-center justify-center gap-0.5 active:opacity-60"
            >
              <View
                className={`h-7 w-11 items-center justify-center rounded-full ${isCurrent ? 'bg-champagne' : 'bg-card'}`}
              >
                <Icon size={19} color={PALETTE.forest} strokeWidth={isCurrent ? 2.1 : 1.7} />
              </View>
              <AppText
                size="tab"
                weight={isCurrent ? 'strong' : 'semi'}
                tone={isCurrent ? 'forest' : 'quiet'}
                maxFontSizeMultiplier={1}
              >
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
