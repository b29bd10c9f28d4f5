import type { ReactElement } from 'react';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { MINERALS_BY_ID } from '@/constants/library';
import { useAppDispatch } from '@/hooks/storeHooks';
import { widenRun } from '@/store/actions/runActions';
import type { InputKey } from '@/types/reading';
import type { Run } from '@/types/session';
import { scoresOnMeasurement } from '@/utils/matching/matchScore';
import { widenReadings } from '@/utils/readings/spans';

import { NextTestCard } from './NextTestCard';

interface NextStepProps {
  run: Run;
  onTest: (key: InputKey) => void;
}

/** The one thing to do after the verdict, if there is any. */
export function NextStep({ run, onTest }: NextStepProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { confidence, retake, nextTest } = run.assessment;
  const widen = { label: 'Widen the ranges', onPress: () => dispatch(widenRun(run)) };
  const test = retake ?? nextTest;

  if (test) return <NextTestCard run={run} test={test} onPress={() => onTest(test)} />;
  if (run.candidates.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No close matches"
        text="Check the readings, or allow for more instrument error."
        action={widen}
      />
    );
  }

  const active = widenReadings(run.readings, run.widenings);
  const listed = run.candidates.flatMap(({ mineralId }) => MINERALS_BY_ID.get(mineralId) ?? []);
  if (!listed.some((mineral) => scoresOnMeasurement(active, mineral))) {
    return (
      <Notice
        look="info"
        text="No measured value fits. These match on color or optic character alone."
        actions={[widen]}
      />
    );
  }
  if (confidence === 'firm' || confidence === 'none') return null;
  const { sg, observations } = run.readings;
  const unset = observations?.isMounted && !sg ? ' Out of its setting, its SG might.' : '';
  return (
    <Notice
      look="info"
      text={`No test left here would settle it.${unset} Open each candidate for what else to look for.`}
    />
  );
}
