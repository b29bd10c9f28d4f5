import { createContext, use, useMemo, useRef } from 'react';
import type { RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

const MARGIN = 12;

interface Revealer {
  /** Scrolls just far enough to show a part of the page. */
  reveal: (part: View | null) => void;
  /** Shows a part again whenever the keyboard or an error changes the room for it. */
  follow: (part: View | null) => void;
}

/** For fields that lie over a page rather than on it. */
export const NO_REVEAL: Revealer = { reveal: () => undefined, follow: () => undefined };

export const RevealContext = createContext(NO_REVEAL);

export function useReveal(): Revealer {
  return use(RevealContext);
}

/** The scrolling page's side of `useReveal`. */
export function useRevealer(
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): { revealer: Revealer; scrollProps: ScrollViewProps } {
  const view = useRef({ offset: 0, height: 0, followed: null as View | null });

  return useMemo(() => {
    const reveal = (part: View | null): void => {
      if (!content.current) return;
      part?.measureLayout(content.current, (_left, top, _width, height) => {
        const { offset, height: room } = view.current;
        const y = Math.min(top - MARGIN, Math.max(offset, top + height + MARGIN - room));
        if (y !== offset) scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
      });
    };
    const follow = (part: View | null): void => {
      view.current.followed = part;
      reveal(part);
    };
    return {
      revealer: { reveal, follow },
      scrollProps: {
        scrollEventThrottle: 50,
        onScroll: ({ nativeEvent }) => {
          view.current.offset = nativeEvent.contentOffset.y;
        },
        onLayout: ({ nativeEvent }) => {
          view.current.height = nativeEvent.layout.height || view.current.height;
          reveal(view.current.followed);
        },
        onContentSizeChange: () => reveal(view.current.followed),
      },
    };
  }, [content, scroller]);
}
