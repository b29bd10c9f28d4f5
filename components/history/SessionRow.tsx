import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PressableProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CARD_FRAME } from '@/components/ui/Card';
import { GemDrawing } from '@/components/ui/GemDrawing';
import { ScoreLine } from '@/components/ui/ScoreLine';
import { Tappable } from '@/components/ui/Tappable';
import { useDecimal, useSpecimen } from '@/hooks/storeHooks';
import type { Session } from '@/types/session';
import { specimenTitle } from '@/utils/collection/identity';
import {
  observationFacts,
  summarizeFacts,
  summarizeReadings,
} from '@/utils/readings/formatReading';
import { sessionConclusion } from '@/utils/sessions/verdict';
import { formatMoment } from '@/utils/text/dates';
import { dotted } from '@/utils/text/wording';

interface SessionRowProps extends Pick<
  PressableProps,
  'onPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  session: Session;
}

export function SessionRow({ session, ...press }: SessionRowProps): ReactElement {
  const specimen = useSpecimen(session.specimenId);
  const readings = summarizeReadings(session, useDecimal());
  const { headline, standing, matchPct } = sessionConclusion(session);
  const isSettled = session.isChosen || session.verdict?.confidence === 'firm';
  return (
    <Tappable
      role="button"
      {...press}
      className={`${CARD_FRAME} flex-row items-center gap-3 py-3 pl-3 pr-4 active:bg-field`}
    >
      <GemDrawing mineralId={session.topMineralId} color={session.color} size={40} />
      <View className="flex-1 gap-0.5">
        <ScoreLine
          score={
            matchPct !== null && (
              <AppText size="subhead" tone="bronze">
                {matchPct}%
              </AppText>
            )
          }
        >
          <AppText size="subhead">{headline}</AppText>
        </ScoreLine>
        <AppText size="meta" weight="semi" numberOfLines={4}>
          {dotted([
            readings,
            session.widenings > 0 && 'Widened',
            summarizeFacts(observationFacts(session)),
          ])}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {standing && <Badge look={isSettled ? 'good' : 'neutral'} label={standing} />}
          <AppText size="meta" tone="quiet" numberOfLines={2} className="shrink">
            {dotted([
              formatMoment(session.createdAt),
              session.label,
              specimen && specimenTitle(specimen),
            ])}
          </AppText>
        </View>
      </View>
    </Tappable>
  );
}
