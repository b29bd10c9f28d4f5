import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface PinnedActionsProps {
  /** The room to leave below, for the tab bar or the home bar. */
  clearance: number;
  children: ReactNode;
}

/** Buttons under scrolling content, on a backing of their own. */
export function PinnedActions({ clearance, children }: PinnedActionsProps): ReactElement {
  return (
    <View
      className="flex-row flex-wrap gap-2 border-t border-line bg-page px-5 pt-2.5"
      style={{ paddingBottom: clearance + 12 }}
    >
      {children}
    </View>
  );
}
