import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

export const notInLibrary = (query: string): string =>
  `“${query.trim().slice(0, 60)}” is not in the library.`;

/** Stands above rows that are only guesses at what was typed. */
export function GuessHeading({ query }: { query: string }): ReactElement {
  return (
    <View className="shrink gap-2" accessibilityLiveRegion="polite">
      <AppText tone="quiet">{notInLibrary(query)}</AppText>
      <AppText role="heading" aria-level={2} size="caps" tone="bronze">
        Did you mean
      </AppText>
    </View>
  );
}
