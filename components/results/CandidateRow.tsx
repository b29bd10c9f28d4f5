import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { MatchBar } from '@/components/results/MatchBar';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { GemDrawing } from '@/components/ui/GemDrawing';
import { KindBadge } from '@/components/ui/KindBadge';
import { ScoreLine } from '@/components/ui/ScoreLine';
import { Tappable } from '@/components/ui/Tappable';
import { useDecimal } from '@/hooks/storeHooks';
import type { GemColor } from '@/types/mineral';
import type { Candidate } from '@/types/session';
import { candidateTitle } from '@/utils/library/titles';
import type { Reasons } from '@/utils/matching/reasons';
import { formatFigures } from '@/utils/readings/formatReading';

interface CandidateRowProps {
  candidate: Candidate;
  color: GemColor | null;
  reasons?: Reasons;
  /** A word that sets this row apart. */
  mark?: string | null;
  ref?: Ref<View>;
  onPress: () => void;
  /** The control that chooses this candidate. */
  children?: ReactNode;
}

export function CandidateRow({
  candidate,
  color,
  reasons,
  mark,
  ref,
  onPress,
  children,
}: CandidateRowProps): ReactElement {
  const decimal = useDecimal();
  const { mineralId, matchPct, kind } = candidate;
  const title = candidateTitle(candidate);
  const figures = candidate.figures ? formatFigures(candidate.figures, decimal) : [];
  const spoken = [title, kind, `${matchPct}%`, ...figures, reasons?.fits, reasons?.misses, mark];

  return (
    <View ref={ref} collapsable={false} className="flex-col-reverse">
      <View
        className={`flex-row rounded-card border bg-card ${mark ? 'border-forest' : 'border-line'}`}
      >
        <Tappable
          role="button"
          aria-label={spoken.filter(Boolean).join(', ')}
          onPress={() => onPress()}
          className={`flex-1 flex-row gap-3 py-3 pl-3 active:opacity-60 ${children ? 'pr-0' : 'pr-4'}`}
        >
          <GemDrawing mineralId={mineralId} color={color} size={40} />
          <View className="flex-1 gap-1">
            <ScoreLine score={<AppText size="subhead">{matchPct}%</AppText>}>
              <View className="flex-row flex-wrap items-center gap-x-2">
                <AppText size="subhead" className="shrink">
                  {title}
                </AppText>
                <KindBadge kind={kind} />
              </View>
            </ScoreLine>
            <MatchBar matchPct={matchPct} />
            <View className="flex-row flex-wrap gap-x-3">
              {figures.map((figure) => (
                <AppText key={figure} size="meta" tone="quiet">
                  {figure}
                </AppText>
              ))}
            </View>
            {reasons && (
              <AppText size="meta" weight="semi" tone="good">
                {reasons.fits}
                <AppText size="meta" weight="semi" tone="bad">
                  {reasons.fits && reasons.misses ? '\n' : ''}
                  {reasons.misses}
                </AppText>
              </AppText>
            )}
          </View>
        </Tappable>
        {children}
      </View>
      {mark && (
        <View aria-hidden className="-mb-2.5 ml-16">
          <Badge look="solid" label={mark} />
        </View>
      )}
    </View>
  );
}
