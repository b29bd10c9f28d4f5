import { Platform } from 'react-native';
import type { AccessibilityProps } from 'react-native';

/** iOS has no trait for a tab, so VoiceOver is told in a word. */
export function tabRole(isSelected: boolean): AccessibilityProps {
  return {
    role: 'tab',
    'aria-selected': isSelected,
    ...Platform.select({ ios: { accessibilityValue: { text: 'tab' } } }),
  };
}
