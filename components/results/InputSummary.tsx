import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Pencil from 'lucide-react-native/icons/pencil';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { HeroCard, HeroFigure } from '@/components/ui/HeroCard';
import { Tappable } from '@/components/ui/Tappable';
import { PALETTE } from '@/constants/tokens';
import { useDecimal } from '@/hooks/storeHooks';
import type { ParamKey, Readings } from '@/types/reading';
import {
  describeUnused,
  matchedFacts,
  observationFacts,
  summarizeFacts,
  summarizeReadings,
  weightFacts,
} from '@/utils/readings/formatReading';
import { widenReadings } from '@/utils/readings/spans';
import { countOf } from '@/utils/text/wording';

interface InputSummaryProps {
  readings: Readings;
  widenings: number;
  unused?: readonly ParamKey[];
  onPress?: () => void;
  /** The verdict, under the inputs. */
  children: ReactNode;
}

export function InputSummary({
  readings,
  widenings,
  unused = [],
  onPress,
  children,
}: InputSummaryProps): ReactElement {
  const decimal = useDecimal();
  const further = summarizeFacts([
    ...weightFacts(readings, decimal),
    ...observationFacts(readings),
  ]);
  const leftOut = describeUnused(unused);

  const inputs = (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between">
        <AppText weight="strong" tone="card">
          Input Summary
        </AppText>
        {onPress && <Pencil size={16} color={PALETTE.champagne} />}
      </View>
      <View className="flex-row flex-wrap gap-x-5 gap-y-1">
        {matchedFacts(widenReadings(readings, widenings), decimal).map((fact) => (
          <HeroFigure key={fact.label} size="subhead" {...fact} />
        ))}
      </View>
      {further !== '' && (
        <AppText size="meta" tone="mist">
          {further}
        </AppText>
      )}
      {leftOut !== '' && <Badge look="bad" label={leftOut} />}
      {widenings > 0 && (
        <AppText size="meta" tone="mist">
          Widened {countOf(widenings, 'time')} from {summarizeReadings(readings, decimal)}
        </AppText>
      )}
    </View>
  );

  return (
    <HeroCard>
      {onPress ? (
        <Tappable
          role="button"
          accessibilityHint="Goes back to edit the readings"
          onPress={() => onPress()}
          className="-mx-5 -my-3 px-5 py-3 active:opacity-70"
        >
          {inputs}
        </Tappable>
      ) : (
        inputs
      )}
      {children && <View className="gap-1 border-t border-moss pt-2.5">{children}</View>}
    </HeroCard>
  );
}
