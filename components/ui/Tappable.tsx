import { useRef } from 'react';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { GestureResponderEvent, PressableProps } from 'react-native';

import { useDoubleTapCheck } from '@/hooks/useDoubleTapCheck';

const TOGGLE_STATES = ['aria-pressed', 'aria-checked', 'aria-selected', 'aria-expanded'] as const;

interface TappableProps extends PressableProps {
  'aria-pressed'?: boolean;
  /** Each of several quick taps counts. A control that shows an on or off state is so already. */
  isRepeatable?: boolean;
}

/**
 * Everything that answers a tap is one of these. It ignores the second half of a double tap, and
 * any tap while the promise that `onPress` returned is pending.
 */
export function Tappable({ onPress, isRepeatable, ...props }: TappableProps): ReactElement {
  const repeats = isRepeatable ?? TOGGLE_STATES.some((state) => props[state] !== undefined);
  const isSecondTap = useDoubleTapCheck(repeats);
  // By name, because a button may turn into another, such as Cancel, while its action runs.
  const name = props['aria-label'] ?? '';
  const running = useRef<string>(null);

  const handlePress = (event: GestureResponderEvent): void => {
    if (isSecondTap(event) || running.current === name) return;
    const outcome: unknown = onPress?.(event);
    if (repeats) return;
    running.current = name;
    void Promise.resolve(outcome).finally(() => {
      if (running.current === name) running.current = null;
    });
  };

  return <Pressable {...props} onPress={handlePress} />;
}
