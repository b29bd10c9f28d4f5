import { useState } from 'react';

import { useAppDispatch } from '@/hooks/storeHooks';
import { useTask } from '@/hooks/useTask';
import type { TaskState } from '@/hooks/useTask';
import { saveExportFolder, shareExport } from '@/store/actions/exportActions';
import type { SharedExport } from '@/store/actions/exportActions';
import { countOf } from '@/utils/text/wording';

interface ExportFlow extends TaskState {
  start: () => void;
  /** The second step, once the JSON is shared and there are photos to go with it. */
  photoStep: { count: number; save: () => void; skip: () => void } | null;
}

export function useExport(): ExportFlow {
  const dispatch = useAppDispatch();
  const { run, ...state } = useTask(() => 'Export failed – check free storage');
  const [shared, setShared] = useState<SharedExport | null>(null);

  const start = (): void =>
    run('Preparing the export', async () => {
      const result = await dispatch(shareExport());
      setShared(result.photos.length > 0 ? result : null);
      // The share sheet reports a cancel as success, so nothing is claimed.
      return null;
    });

  if (!shared) return { ...state, start, photoStep: null };
  const skip = (): void => setShared(null);
  const save = (): void => {
    run('Saving photos', async (onProgress) => {
      // The dialog stays until the end: iOS cannot open a picker over one that is closing.
      const saved = await dispatch(saveExportFolder(shared, onProgress)).finally(skip);
      if (!saved) return null;
      const text = `Saved the records and ${countOf(saved.copied, 'photo')} to the folder ${shared.name}.`;
      return saved.missing
        ? { look: 'bad', text: `${text} ${countOf(saved.missing, 'photo')} could not be found.` }
        : { look: 'good', text };
    });
  };
  return { ...state, start, photoStep: { count: shared.photos.length, save, skip } };
}
