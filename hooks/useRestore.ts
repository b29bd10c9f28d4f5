import { useState } from 'react';

import { useAppDispatch } from '@/hooks/storeHooks';
import { useTask } from '@/hooks/useTask';
import type { TaskState } from '@/hooks/useTask';
import { inspectExport, restoreExport } from '@/store/actions/restoreActions';
import type { RestoreOffer } from '@/store/actions/restoreActions';
import { RestoreRefusal } from '@/utils/export/RestoreRefusal';
import { addsAnything, describeOffer, describeRestored } from '@/utils/text/restoreWording';

interface RestoreFlow extends TaskState {
  start: (source: 'file' | 'folder') => void;
  /** What was found. Nothing changes until the user confirms. */
  question: { text: string; confirm?: () => void; cancel: () => void } | null;
}

function explainFailure(error: unknown): string {
  return error instanceof RestoreRefusal
    ? `${error.message} Nothing was changed.`
    : 'Restore failed – check that the export can be opened and that there is free storage';
}

export function useRestore(): RestoreFlow {
  const dispatch = useAppDispatch();
  const { run, ...state } = useTask(explainFailure);
  const [offer, setOffer] = useState<RestoreOffer | null>(null);

  const start = (source: 'file' | 'folder'): void =>
    run('Reading the export', async () => {
      setOffer(await dispatch(inspectExport(source)));
      return null;
    });

  if (!offer) return { ...state, start, question: null };
  const cancel = (): void => setOffer(null);
  const confirm = (): void => {
    cancel();
    run('Restoring', async (onProgress) => {
      const { counts, isStored } = await dispatch(restoreExport(offer.found, onProgress));
      // A failed write has its own notice, with Retry.
      return isStored ? { look: 'good', text: describeRestored(counts) } : null;
    });
  };
  const text = describeOffer(offer.found.contents, offer.plan);
  return {
    ...state,
    start,
    question: { text, cancel, confirm: addsAnything(offer.plan) ? confirm : undefined },
  };
}
