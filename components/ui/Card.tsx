import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

export const CARD_FRAME = 'rounded-card border border-line bg-card';

interface CardProps {
  title?: string;
  children: ReactNode;
}

export function Card({ title, children }: CardProps): ReactElement {
  return (
    <View className={`${CARD_FRAME} gap-3 p-4`}>
      {title && (
        <AppText role="heading" aria-level={2} size="subhead">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}
