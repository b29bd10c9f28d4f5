import type { ReactElement } from 'react';
import SearchX from 'lucide-react-native/icons/search-x';

import { NextTestCard } from '@/components/results/NextTestCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { MINERALS, MINERALS_BY_ID } from '@/constants/library';
import { useAppDispatch } from '@/hooks/storeHooks';
import { widenRun } from '@/store/actions/runActions';
import type { Mineral } from '@/types/mineral';
import type { Run } from '@/types/session';
import { leadersOf } from '@/utils/matching/candidates';
import { isGlassPossible, likelierNearMiss, overlookedAggregates } from '@/utils/matching/cautions';
import type { TestKey } from '@/utils/matching/nextTest';
import { scoresOnMeasurement } from '@/utils/matching/reasons';
import { widenReadings } from '@/utils/readings/spans';
import { listOf } from '@/utils/text/wording';

interface RunAdviceProps {
  run: Run;
  onTest: (test: TestKey) => void;
}

/** What the list alone does not say: what to test next, and what it may be hiding. */
export function RunAdvice({ run, onTest }: RunAdviceProps): ReactElement {
  const dispatch = useAppDispatch();
  const { candidates } = run;
  const readings = widenReadings(run.readings, run.widenings);
  const listed = candidates.flatMap(({ mineralId }) => MINERALS_BY_ID.get(mineralId) ?? []);
  const isMeasured = (mineral: Mineral): boolean => scoresOnMeasurement(readings, mineral);
  const leaders = leadersOf(candidates).filter(isMeasured);
  const aggregates = listOf(overlookedAggregates(readings, MINERALS).map(({ name }) => name));
  const nearMiss = likelierNearMiss(readings, listed);
  const widen = { label: 'Widen the ranges', onPress: () => dispatch(widenRun(run)) };

  return (
    <>
      {listed.length === 0 && (
        <EmptyState
          icon={SearchX}
          title="No close matches"
          text="Check the readings, or allow for more instrument error."
          action={widen}
        />
      )}
      {listed.length > 0 && !listed.some(isMeasured) && (
        <Notice
          look="info"
          text="No measured value fits. These match on color or optic character alone."
          actions={[widen]}
        />
      )}
      {leaders.length > 1 && (
        <NextTestCard readings={run.readings} leaders={leaders} onPress={onTest} />
      )}
      {nearMiss && isMeasured(nearMiss) && (
        <Notice
          look="info"
          text={`${nearMiss.name} misses narrowly, but is the likelier stone. Take the reading that misses again.`}
        />
      )}
      {isGlassPossible(readings, MINERALS) && (
        <Notice
          look="info"
          text="Glass is not ruled out. Look for bubbles and swirls with a loupe."
        />
      )}
      {aggregates !== '' && (
        <Notice
          look="info"
          text={`${aggregates} would fit, but for the birefringence of 0. An aggregate shows one shadow edge: if this may be one, leave birefringence blank.`}
        />
      )}
    </>
  );
}
