import { useAppDispatch } from '@/hooks/storeHooks';
import { useToast } from '@/hooks/useToast';
import { undoImport } from '@/store/actions/sheetActions';
import { describeUndone } from '@/utils/spreadsheet/importWording';

export function useUndoImport(): () => void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return async () => {
    const { keptCount, isStored } = await dispatch(undoImport());
    // A failed write has its own notice, with Retry.
    if (isStored) showToast({ message: describeUndone(keptCount) });
  };
}
