import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { METRICS, FLOATING_SHADOW } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTabBarOffset } from '@/hooks/useBottomClearance';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { ToastContext } from '@/hooks/useToast';
import type { ToastContent } from '@/hooks/useToast';

import { Tappable } from './Tappable';

const TOAST_MS = 4000;

/** Room for a pinned or floating button, which the toast must leave free. */
const BUTTON_ROOM = 84;

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const top = useSafeAreaInsets().top + 8;
  const bottom = useTabBarOffset() + METRICS.tabBarHeight + BUTTON_ROOM;
  const place = useKeyboardShown() ? { top } : { bottom };
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const handleAction = (): void => {
    setToast(null);
    toast?.action?.onPress();
  };

  return (
    <ToastContext value={setToast}>
      {children}
      <View role="status" className="absolute inset-x-5 items-center" style={place}>
        {toast && (
          <View
            className="min-h-12 w-full max-w-[400px] flex-row items-center rounded-control border border-moss bg-night pl-4"
            style={{ boxShadow: FLOATING_SHADOW }}
          >
            <AppText tone="card" className="flex-1 py-2 pr-2">
              {toast.message}
            </AppText>
            {toast.action && (
              <Tappable
                role="button"
                onPress={handleAction}
                className="min-h-12 justify-center px-5 active:opacity-60"
              >
                <AppText weight="strong" tone="champagne">
                  {toast.action.label}
                </AppText>
              </Tappable>
            )}
          </View>
        )}
      </View>
    </ToastContext>
  );
}
