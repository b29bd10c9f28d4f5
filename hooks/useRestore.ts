import { useState } from 'react';

import { useAppDispatch } from '@/hooks/storeHooks';
import { useTask } from '@/hooks/useTask';
import type { TaskState } from '@/hooks/useTask';
import { inspectExport, restoreExport } from '@/store/actions/restoreActions';
import type { RestoreOffer, RestoreSource } from '@/store/actions/restoreActions';
import type { RestoreMode } from '@/utils/export/planRestore';
import { RestoreRefusal } from '@/utils/export/RestoreRefusal';
import { describeRestored } from '@/utils/export/restoreWording';

export interface RestoreQuestion extends RestoreOffer {
  source: RestoreSource;
  confirm: (mode: RestoreMode) => void;
  cancel: () => void;
}

interface RestoreFlow extends TaskState {
  start: (source: RestoreSource) => void;
  /** What was found. Nothing changes until the user confirms. */
  question: RestoreQuestion | null;
}

function explainFailure(error: unknown): string {
  return error instanceof RestoreRefusal
    ? `${error.message} Nothing was changed.`
    : 'Restore failed – check that the export can be opened and that there is free storage';
}

export function useRestore(): RestoreFlow {
  const dispatch = useAppDispatch();
  const { run, activity, message } = useTask(explainFailure);
  const [offer, setOffer] = useState<(RestoreOffer & { source: RestoreSource }) | null>(null);

  const start = (source: RestoreSource): void =>
    run('Reading the export', async (onProgress) => {
      const found = await dispatch(inspectExport(source, onProgress));
      setOffer(found && { ...found, source });
      return null;
    });

  if (!offer) return { activity, message, start, question: null };
  const cancel = (): void => setOffer(null);
  const confirm = (mode: RestoreMode): void => {
    cancel();
    run('Restoring', async (onProgress) => {
      const outcome = await dispatch(restoreExport(offer.found, mode, onProgress));
      // A failed write has its own notice, with Retry.
      if (!outcome.isStored) return null;
      const look = outcome.damagedPhotos.length > 0 ? 'bad' : 'good';
      return { look, text: describeRestored(outcome) };
    });
  };
  return { activity, message, start, question: { ...offer, confirm, cancel } };
}
