import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

export interface ScreenTitleProps {
  title: string;
  subtitle?: string | null;
  /** A control beside the title. */
  aside?: ReactNode;
}

/** A longer title would fill the screen at full size. */
const LONG_TITLE = 48;

export function ScreenTitle({ title, subtitle, aside }: ScreenTitleProps): ReactElement {
  return (
    <View>
      <View className="min-h-11 flex-row flex-wrap items-center justify-between">
        <AppText
          role="heading"
          size={title.length > LONG_TITLE ? 'heading' : 'title'}
          className="max-w-full"
        >
          {title}
        </AppText>
        {aside}
      </View>
      {subtitle ? <AppText tone="quiet">{subtitle}</AppText> : null}
    </View>
  );
}
