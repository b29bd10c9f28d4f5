import { createContext, use } from 'react';

import type { MessageAction } from '@/types/message';

export interface ToastContent {
  message: string;
  action?: MessageAction;
  /** With this, the toast joins others of its message that still show, and one tap acts for all. */
  joinedMessage?: (count: number) => string;
}

type ShowToast = (toast: ToastContent | null) => void;

export const ToastContext = createContext<ShowToast>(() => undefined);

export const ShownToastContext = createContext<ToastContent | null>(null);

/** Shows a toast in place of the current one, or with null hides it. */
export function useToast(): ShowToast {
  return use(ToastContext);
}
