import '@/global.css';

import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { CrashPage } from '@/components/shell/CrashPage';
import { WarmUp } from '@/components/shell/WarmUp';
import { ToastHost } from '@/components/ui/ToastHost';
import { useLaunch } from '@/hooks/useLaunch';

export { AppCrashPage as ErrorBoundary } from '@/components/shell/CrashPage';

void preventAutoHideAsync();

/** A link straight to a detail screen still has the tabs to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

const SCREEN_OPTIONS = {
  headerShown: false,
  // Otherwise a browser drops a covered screen from layout, and its list loses its place.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

export default function RootStack(): ReactElement | null {
  if (!useLaunch()) return null;
  return (
    <KeyboardProvider>
      <ToastHost>
        <StatusBar style="dark" />
        <Stack screenOptions={SCREEN_OPTIONS} unstable_screenErrorBoundary={CrashPage} />
        <WarmUp />
      </ToastHost>
    </KeyboardProvider>
  );
}
