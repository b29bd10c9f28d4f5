import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

export function HeroCard({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-3 rounded-card bg-forest px-5 py-4">{children}</View>;
}

interface HeroFigureProps {
  label: string;
  value: string;
  size?: 'subhead' | 'heading' | 'title';
}

export function HeroFigure({ label, value, size = 'title' }: HeroFigureProps): ReactElement {
  return (
    <View className="max-w-full">
      <AppText size="caps" tone="champagne">
        {label}
      </AppText>
      <AppText size={size} tone="card">
        {value}
      </AppText>
    </View>
  );
}
