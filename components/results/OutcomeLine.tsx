import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useAppDispatch } from '@/hooks/storeHooks';
import { chooseCandidate } from '@/store/actions/runActions';
import type { Run } from '@/types/session';
import { describeOutcome, identifiedId } from '@/utils/collection/outcome';
import type { Outcome } from '@/utils/collection/outcome';
import { chosenCandidate } from '@/utils/sessions/sessionOfRun';

interface OutcomeLineProps {
  run: Run;
  outcome: Outcome;
}

/** Says what the main button will write, and lets the user make the call where the verdict has not. */
export function OutcomeLine({ run, outcome }: OutcomeLineProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOffered = identifiedId(outcome) === null && run.assessment.confidence !== 'none';
  const known = run.candidates.find(
    ({ mineralId }) => outcome.kind === 'keeps' && mineralId === outcome.stone.mineralId,
  );
  const offered = isOffered ? (known ?? chosenCandidate(run)) : undefined;
  const accepted = outcome.kind === 'links' ? offered?.name : 'as Identified';
  const label = offered ? `Accept ${accepted}` : run.chosenId && 'Undo choice';

  return (
    <View className="-mb-2 -mt-2.5 min-h-11 w-full flex-row flex-wrap content-center items-center justify-end">
      <AppText
        size="meta"
        weight="semi"
        tone="quiet"
        accessibilityLiveRegion="polite"
        numberOfLines={3}
        className="min-w-0 shrink grow basis-40 py-2"
      >
        {describeOutcome(outcome)}
      </AppText>
      {label && (
        <Button
          kind="helper"
          label={label}
          onPress={() => dispatch(chooseCandidate(run.id, offered?.mineralId ?? null))}
          className="-mr-2 shrink"
        />
      )}
    </View>
  );
}
