import { useState } from 'react';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { returnToSpecimen } from '@/hooks/navigation';
import { useAppStore } from '@/hooks/storeHooks';
import { applyIdentification } from '@/store/actions/outcomeActions';
import type { Run } from '@/types/session';
import type { Specimen } from '@/types/specimen';
import { changesIdentity, confirmationWarning, identityTitle } from '@/utils/collection/identity';
import type { Outcome } from '@/utils/collection/outcome';

interface UseIdentificationButtonProps {
  run: Run;
  specimen: Specimen;
  outcome: Outcome;
}

export function UseIdentificationButton({
  run,
  specimen,
  outcome: { stone },
}: UseIdentificationButtonProps): ReactElement {
  const store = useAppStore();
  const [isAsking, setIsAsking] = useState(false);
  const [before, after] = [specimen, stone].map(identityTitle);

  const handleUse = async (): Promise<void> => {
    const isFromCollection = !run.isRerun && store.getState().identify.isFromCollection;
    setIsAsking(false);
    await store.dispatch(applyIdentification(run));
    returnToSpecimen(specimen.id, isFromCollection);
  };

  return (
    <>
      <Button
        label="Use this identification"
        onPress={changesIdentity(specimen, stone) ? () => setIsAsking(true) : handleUse}
        className="grow"
      />
      {isAsking && (
        <Dialog
          title={
            specimen.authenticityConfirmed ? 'Change a confirmed specimen?' : 'Change its mineral?'
          }
          text={
            specimen.authenticityConfirmed
              ? confirmationWarning(specimen, stone)
              : `This specimen is recorded as “${before}”. It would become “${after}”.`
          }
          confirm={{ label: 'Change it', onPress: handleUse }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
