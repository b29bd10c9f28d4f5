import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { MenuItem } from '@/components/collection/ActionMenu';
import { usePrintMenu } from '@/components/print/usePrintMenu';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import { useUndoImport } from '@/hooks/useUndoImport';
import { shareSheet } from '@/store/actions/sheetActions';
import type { Specimen } from '@/types/specimen';

export interface CollectionActions {
  /** Ways to bring specimens in, for the menu and the empty collection. */
  imports: MenuItem[];
  /** What can be made of all specimens, those shown or those selected, in the order on screen. */
  outputsOf: (specimens: readonly Specimen[]) => MenuItem[];
  /** What one of them is doing, while it takes time. */
  activity: string | null;
}

const IMPORT: MenuItem = {
  label: 'Import a spreadsheet',
  icon: FileDown,
  onPress: () => router.navigate('/import'),
};

const EXPORT_FAILED = 'Export failed – check free storage';

export function useCollectionActions(): CollectionActions {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const undo = useUndoImport();
  const printing = usePrintMenu();
  const canUndo = useAppSelector((state) => state.lastImport !== null);
  const { run, activity } = useTask(() => {
    showToast({ message: EXPORT_FAILED });
    return EXPORT_FAILED;
  });

  const exportSheet = (specimens: readonly Specimen[]): void =>
    run('Writing rows', (onProgress) =>
      dispatch(shareSheet(specimens, onProgress)).then(() => null),
    );

  return {
    imports: canUndo
      ? [IMPORT, { label: 'Undo the last import', icon: Undo2, onPress: undo }]
      : [IMPORT],
    outputsOf: (specimens) => [
      {
        label: 'Export a spreadsheet',
        icon: FileSpreadsheet,
        onPress: () => exportSheet(specimens),
      },
      ...printing.itemsOf(specimens),
    ],
    activity: activity ?? printing.activity,
  };
}
