import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CARD_FRAME } from '@/components/ui/Card';
import { useIsCramped } from '@/hooks/useIsCramped';
import type { Fact } from '@/utils/readings/formatReading';

interface FactGridProps {
  title: string;
  pill?: string | null;
  facts: readonly Fact[];
}

/** A card of facts, left out when there are none. */
export function FactGrid({ title, pill, facts }: FactGridProps): ReactElement | null {
  const cellWidth = useIsCramped() ? 'w-full' : 'w-1/2';
  if (facts.length === 0) return null;
  return (
    <View className={`${CARD_FRAME} overflow-hidden`}>
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-3">
        <AppText role="heading" aria-level={2} size="subhead">
          {title}
        </AppText>
        {pill && <Badge label={pill} look="solid" />}
      </View>
      <View className="-mr-px flex-row flex-wrap">
        {facts.map(({ label, value }) => (
          <View
            key={label}
            accessible
            className={`${cellWidth} grow gap-1 border-r border-t border-line py-3 pl-4 pr-2`}
          >
            <AppText size="meta" tone="quiet">
              {label}
            </AppText>
            <AppText size="subhead" weight="semi">
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
