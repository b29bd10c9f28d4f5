import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCramped } from '@/hooks/useIsCramped';

interface ScoreLineProps {
  score: ReactNode;
  children: ReactNode;
}

/** A name with its Match % beside it, or under it when large text leaves no room. */
export function ScoreLine({ score, children }: ScoreLineProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <View className={isCramped ? '' : 'flex-row items-start gap-2'}>
      <View className={isCramped ? '' : 'flex-1'}>{children}</View>
      {score}
    </View>
  );
}
