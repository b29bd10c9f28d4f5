import type { ReactElement } from 'react';
import { View } from 'react-native';
import Pencil from 'lucide-react-native/icons/pencil';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { HeroCard, HeroFigure } from '@/components/ui/HeroCard';
import { ScoreLine } from '@/components/ui/ScoreLine';
import { Tappable } from '@/components/ui/Tappable';
import { PALETTE } from '@/constants/tokens';
import { useDecimal } from '@/hooks/storeHooks';
import type { ParamKey, Readings } from '@/types/reading';
import type { Candidate } from '@/types/session';
import { candidateTitle } from '@/utils/library/titles';
import { describeUnused, readingFacts, summarizeReadings } from '@/utils/readings/formatReading';
import { widenReadings } from '@/utils/readings/spans';
import { countOf } from '@/utils/text/wording';

interface InputSummaryProps {
  readings: Readings;
  widenings: number;
  unused?: readonly ParamKey[];
  lead: Candidate | undefined;
  leadLabel: string;
  onPress?: () => void;
}

export function InputSummary({
  readings,
  widenings,
  unused = [],
  lead,
  leadLabel,
  onPress,
}: InputSummaryProps): ReactElement {
  const decimal = useDecimal();
  const active = widenReadings(readings, widenings);
  const leftOut = describeUnused(unused);

  const inputs = (
    <View className="gap-2">
      <View className="flex-row items-center justify-between">
        <AppText weight="strong" tone="card">
          Input Summary
        </AppText>
        {onPress && <Pencil size={16} color={PALETTE.champagne} />}
      </View>
      <View className="flex-row flex-wrap gap-x-6 gap-y-2">
        {readingFacts(active, decimal).map((fact) => (
          <HeroFigure key={fact.label} size="subhead" {...fact} />
        ))}
      </View>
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
      {lead && (
        // The whole card answers a tap. A screen reader is offered the action once, above.
        <Tappable
          tabIndex={-1}
          accessible={false}
          onPress={() => onPress?.()}
          className="border-t border-moss pt-3"
        >
          <ScoreLine
            score={
              <AppText size="hero" tone="champagne">
                {lead.matchPct}%
              </AppText>
            }
          >
            <HeroFigure size="heading" label={leadLabel} value={candidateTitle(lead)} />
          </ScoreLine>
        </Tappable>
      )}
    </HeroCard>
  );
}
