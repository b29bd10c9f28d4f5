import type { ReactElement } from 'react';
import Check from 'lucide-react-native/icons/check';

import { UseIdentificationButton } from '@/components/results/UseIdentificationButton';
import { Button } from '@/components/ui/Button';
import { openSpecimenForm } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector, useSpecimen } from '@/hooks/storeHooks';
import { useOncePerVisit } from '@/hooks/useOncePerVisit';
import { startSpecimenFromRun } from '@/store/actions/outcomeActions';
import { saveRun } from '@/store/actions/runActions';
import { selectSession } from '@/store/selectors';
import type { Run } from '@/types/session';

export function RunActions({ run }: { run: Run }): ReactElement {
  const dispatch = useAppDispatch();
  const once = useOncePerVisit();
  const specimen = useSpecimen(run.specimenId);
  const isSaved = useAppSelector(
    (state) => selectSession(state, run.id) !== undefined && !state.storage.hasWriteFailed,
  );

  const handleAdd = (): void =>
    once(async () => {
      await dispatch(startSpecimenFromRun(run));
      openSpecimenForm();
    });

  return (
    <>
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
        <UseIdentificationButton run={run} specimen={specimen} />
      ) : (
        <Button label="Add to collection" onPress={handleAdd} className="grow" />
      )}
    </>
  );
}
