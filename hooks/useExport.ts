import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useTask } from '@/hooks/useTask';
import type { TaskState } from '@/hooks/useTask';
import { saveExportFolder, shareExport } from '@/store/actions/exportActions';
import { selectPhotos } from '@/store/selectors';
import { backupChanged } from '@/store/slices/backupSlice';
import { countOf } from '@/utils/text/wording';

export interface PhotoStep {
  count: number;
  save: () => void;
  skip: () => void;
}

interface ExportFlow extends TaskState {
  start: () => void;
  /** The second step, from when the JSON is shared until its photos are saved or skipped. */
  photoStep: PhotoStep | null;
}

export function useExport(): ExportFlow {
  const dispatch = useAppDispatch();
  const { run, reset, ...state } = useTask(() => 'Export failed – check free storage');
  const count = useAppSelector((app) => (app.backup.arePhotosDue ? selectPhotos(app).size : 0));

  const start = (): void =>
    run('Preparing the export', async (onProgress) => {
      await dispatch(shareExport(onProgress));
      // The share sheet reports a cancel as success, so nothing is claimed.
      return null;
    });

  const skip = (): void => {
    reset();
    dispatch(backupChanged({ arePhotosDue: false }));
  };

  const save = (): void =>
    run('Saving photos', async (onProgress) => {
      const saved = await dispatch(saveExportFolder(onProgress));
      if (!saved)
        return { look: 'info', text: 'No folder was chosen, so the photos are not saved.' };
      const text = `Saved the records and ${countOf(saved.copied, 'photo')} to the folder ${saved.name}.`;
      return saved.missing
        ? { look: 'bad', text: `${text} ${countOf(saved.missing, 'photo')} could not be found.` }
        : { look: 'good', text };
    });

  return { ...state, start, photoStep: count > 0 ? { count, save, skip } : null };
}
