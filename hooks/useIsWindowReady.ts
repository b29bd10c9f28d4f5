import { createContext, use } from 'react';

export const WindowReadyContext = createContext(true);

/** False inside a modal until the system has shown its window. */
export function useIsWindowReady(): boolean {
  return use(WindowReadyContext);
}
