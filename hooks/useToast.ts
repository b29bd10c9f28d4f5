import { createContext, use } from 'react';

import type { MessageAction } from '@/types/message';

export interface ToastContent {
  message: string;
  action?: MessageAction;
}

type ShowToast = (toast: ToastContent | null) => void;

export const ToastContext = createContext<ShowToast>(() => undefined);

/** Shows a toast in place of the current one, or with null hides it. */
export function useToast(): ShowToast {
  return use(ToastContext);
}
