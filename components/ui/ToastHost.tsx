import { useEffect, useMemo, useReducer } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { ShownToastContext, ToastContext } from '@/hooks/useToast';
import type { ToastContent } from '@/hooks/useToast';

const TOAST_MS = 4000;

const NO_TOASTS: ToastContent[] = [];

/** The toasts that show as one, latest first. */
function withToast(shown: ToastContent[], toast: ToastContent | null): ToastContent[] {
  if (!toast) return NO_TOASTS;
  return toast.joinedMessage && toast.message === shown[0]?.message ? [toast, ...shown] : [toast];
}

/** Keeps the toast across screens. The screen in front draws it. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toasts, showToast] = useReducer(withToast, NO_TOASTS);

  const shown = useMemo((): ToastContent | null => {
    if (toasts.length === 0) return null;
    const [{ message, action, joinedMessage }] = toasts;
    const onPress = (): void => {
      showToast(null);
      for (const toast of toasts) toast.action?.onPress();
    };
    return {
      message: joinedMessage && toasts.length > 1 ? joinedMessage(toasts.length) : message,
      action: action && { label: action.label, onPress },
    };
  }, [toasts]);
  useAnnouncement(shown?.message);

  useEffect(() => {
    if (!shown) return undefined;
    const timer = setTimeout(() => showToast(null), TOAST_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <ToastContext value={showToast}>
      <ShownToastContext value={shown}>{children}</ShownToastContext>
    </ToastContext>
  );
}
