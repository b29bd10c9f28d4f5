import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { PressableProps } from 'react-native';

/** Everything that answers a tap is one of these. */
export function Tappable(props: PressableProps): ReactElement {
  return <Pressable {...props} />;
}
