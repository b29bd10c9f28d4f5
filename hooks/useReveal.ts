import { createContext, use, useMemo } from 'react';
import type { RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useBottomClearance } from '@/hooks/useBottomClearance';

const MARGIN = 12;

interface Revealer {
  /** Scrolls just far enough to show a part of the page. */
  reveal: (part: View | null) => void;
}

/** For what lies over a page rather than on it. */
export const NO_REVEAL: Revealer = { reveal: () => undefined };

export const RevealContext = createContext(NO_REVEAL);

export function useReveal(): Revealer {
  return use(RevealContext);
}

function edgesOf(view: Pick<View, 'measureInWindow'>): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) => {
    view.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height }));
  });
}

/** The scrolling page's side of `useReveal`. It measures each time, and remembers no offset. */
export function useRevealer(
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
  hasFooter: boolean,
): Revealer {
  const clearance = useBottomClearance();
  return useMemo(() => {
    const reveal = async (view: View | null): Promise<void> => {
      const frame = scroller.current?.getNativeScrollRef();
      if (!view || !frame || !content.current) return;
      const [part, room, page] = await Promise.all([view, frame, content.current].map(edgesOf));
      // A footer holds the clearance, and rides on the keyboard.
      const covered =
        Math.max(KeyboardController.state().height, clearance) - (hasFooter ? clearance : 0);
      const overhang = part.bottom + MARGIN - (room.bottom - covered);
      const distance = Math.min(part.top - MARGIN - room.top, Math.max(0, overhang));
      const y = Math.max(0, room.top - page.top + distance);
      if (distance !== 0) scroller.current?.scrollTo({ y, animated: false });
    };
    return { reveal: (view) => void reveal(view) };
  }, [clearance, content, hasFooter, scroller]);
}
