import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CandidateRow } from '@/components/results/CandidateRow';
import { InputSummary } from '@/components/results/InputSummary';
import { VerdictView } from '@/components/results/VerdictView';
import { AppText } from '@/components/ui/AppText';
import { HeroFigure } from '@/components/ui/HeroCard';
import { openMineral } from '@/hooks/navigation';
import { useFirstRowsFirst } from '@/hooks/useFirstRowsFirst';
import type { Session } from '@/types/session';
import { unpackCandidates } from '@/utils/sessions/snapshot';

interface SessionSnapshotProps {
  session: Session;
  /** Shown between the inputs and the results. */
  children: ReactNode;
}

/** A session as it was saved, whatever the library says today. */
export function SessionSnapshot({ session, children }: SessionSnapshotProps): ReactElement {
  const candidates = useMemo(() => unpackCandidates(session.snapshot), [session.snapshot]);
  const { verdict, isChosen, topTitle } = session;
  return (
    <>
      <InputSummary readings={session} widenings={session.widenings}>
        {(verdict ?? topTitle) && (
          <>
            {verdict && <VerdictView verdict={verdict} />}
            {topTitle && (isChosen || !verdict) && (
              <HeroFigure
                size="heading"
                label={isChosen ? 'Your choice' : 'Recorded match'}
                value={topTitle}
              />
            )}
          </>
        )}
      </InputSummary>
      {children}
      <View className="gap-2 pt-1">
        <AppText role="heading" aria-level={2} size="subhead">
          {candidates.length ? 'Results as saved' : 'No close matches'}
        </AppText>
        {useFirstRowsFirst(candidates).map((candidate, rank) => (
          <CandidateRow
            key={rank}
            candidate={candidate}
            mark={candidate.mineralId === verdict?.shortlist[0] ? 'Likeliest' : null}
            color={session.color}
            onPress={() => openMineral(candidate.mineralId)}
          />
        ))}
      </View>
    </>
  );
}
