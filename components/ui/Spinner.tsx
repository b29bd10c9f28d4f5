import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PALETTE } from '@/constants/tokens';

export function Spinner({ label }: { label: string }): ReactElement {
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-3 py-3"
    >
      <ActivityIndicator aria-label={label} color={PALETTE.forest} />
      <AppText tone="quiet" className="shrink">
        {label}
      </AppText>
    </View>
  );
}
