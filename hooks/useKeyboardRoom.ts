import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewProps } from 'react-native-keyboard-controller';

/** Under the caret: the rest of its input, and an error with its fix. */
const CARET_ROOM = 80;

interface KeyboardRoom {
  scrollProps: Pick<KeyboardAwareScrollViewProps, 'bottomOffset' | 'keyboardShouldPersistTaps'>;
  onFooterLayout: (event: LayoutChangeEvent) => void;
}

/** Has a keyboard-aware scroll view keep its focused input clear of the footer too. */
export function useKeyboardRoom(): KeyboardRoom {
  const [footerHeight, setFooterHeight] = useState(0);
  return {
    scrollProps: { bottomOffset: footerHeight + CARET_ROOM, keyboardShouldPersistTaps: 'handled' },
    onFooterLayout: ({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height),
  };
}
