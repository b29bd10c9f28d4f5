import type { ReactElement } from 'react';
import { Tabs } from 'expo-router/js-tabs';

import { CrashPage } from '@/components/shell/CrashPage';
import { FloatingTabBar } from '@/components/shell/FloatingTabBar';
import { UnderTabBarContext } from '@/hooks/useBottomClearance';

export default function SectionTabs(): ReactElement {
  return (
    <UnderTabBarContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingTabBar {...props} />}
        unstable_screenErrorBoundary={CrashPage}
      />
    </UnderTabBarContext>
  );
}
