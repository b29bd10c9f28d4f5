import type { ReactElement } from 'react';
import Check from 'lucide-react-native/icons/check';

import { UseIdentificationButton } from '@/components/results/UseIdentificationButton';
import { Button } from '@/components/ui/Button';
import { openSpecimenForm } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector, useSpecimen } from '@/hooks/storeHooks';
import { startSpecimenFromRun } from '@/store/actions/outcomeActions';
import { saveRun } from '@/store/actions/runActions';
import { selectSession } from '@/store/selectors';
import type { Run } from '@/types/session';
import type { Outcome } from '@/utils/collection/outcome';

import { OutcomeLine } from './OutcomeLine';
interface RunActionsProps {
  run: Run;
  outcome: Outcome;
}

export function RunActions({ run, outcome }: RunActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const specimen = useSpecimen(run.specimenId);
  const isSaved = useAppSelector(
    (state) => selectSession(state, run.id) !== undefined && !state.storage.hasWriteFailed,
  );

  const handleAdd = (): Promise<void> => dispatch(startSpecimenFromRun(run)).then(openSpecimenForm);

  return (
    <>
      <OutcomeLine run={run} outcome={outcome} />
      {isSaved ? (
        <Button kind="done" icon={Check} label="Saved" className="min-w-[120px] grow" />
      ) : (
        <Button
          kind="plain"
          label="Save session"
          onPress={() => dispatch(saveRun(run.id))}
          className="min-w-[120px] grow"
        />
      )}
      {specimen ? (
        <UseIdentificationButton run={run} specimen={specimen} outcome={outcome} />
      ) : (
        <Button label="Add to collection" onPress={handleAdd} className="grow" />
      )}
    </>
  );
}
