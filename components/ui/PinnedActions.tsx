import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

interface PinnedActionsProps {
  /** The room to leave below, for the tab bar or the home bar. The keyboard covers it. */
  clearance: number;
  /** Shown over the buttons, on the same backing. */
  above?: ReactNode;
  /** Measures the part that stays above the keyboard. */
  onLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

/** Buttons under scrolling content, on a backing of their own. They rise with the keyboard. */
export function PinnedActions({
  clearance,
  above,
  onLayout,
  children,
}: PinnedActionsProps): ReactElement {
  return (
    <KeyboardStickyView offset={{ opened: clearance }}>
      <View className="border-t border-line bg-page" style={{ paddingBottom: clearance }}>
        <View className="pb-3 pt-2.5" onLayout={onLayout}>
          {above}
          <View className="flex-row flex-wrap gap-2 px-5">{children}</View>
        </View>
      </View>
    </KeyboardStickyView>
  );
}
