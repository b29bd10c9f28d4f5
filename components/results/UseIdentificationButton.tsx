import { useState } from 'react';
import type { ReactElement } from 'react';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { specimenHref } from '@/hooks/navigation';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useOncePerVisit } from '@/hooks/useOncePerVisit';
import { applyIdentification } from '@/store/actions/runActions';
import type { Run } from '@/types/session';
import type { Specimen } from '@/types/specimen';
import { overturnsConfirmation } from '@/utils/collection/identity';
import { chosenCandidate } from '@/utils/sessions/sessionOfRun';

interface UseIdentificationButtonProps {
  run: Run;
  specimen: Specimen;
}

export function UseIdentificationButton({
  run,
  specimen,
}: UseIdentificationButtonProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const once = useOncePerVisit();
  const [isAsking, setIsAsking] = useState(false);
  const candidate = chosenCandidate(run);
  if (!candidate) return null;

  const handleUse = (): void =>
    once(async () => {
      setIsAsking(false);
      await dispatch(applyIdentification(run));
      router.dismissTo(specimenHref(specimen.id));
    });
  const mustAsk = overturnsConfirmation(specimen, candidate.mineralId);

  return (
    <>
      <Button
        label="Use this identification"
        onPress={mustAsk ? () => setIsAsking(true) : handleUse}
        className="grow"
      />
      {isAsking && (
        <Dialog
          title="Change a confirmed specimen?"
          text={`You confirmed this specimen as ${specimen.mineralName}. Changing it to ${candidate.name} withdraws that confirmation.`}
          confirm={{ label: 'Change it', onPress: handleUse }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
