import Printer from 'lucide-react-native/icons/printer';
import Tags from 'lucide-react-native/icons/tags';

import type { MenuItem } from '@/components/collection/ActionMenu';
import { usePrint } from '@/components/print/usePrint';
import { MAX_PRINTED_SPECIMENS } from '@/constants/print';
import { useToast } from '@/hooks/useToast';
import { printInventory, printLabels } from '@/store/actions/printActions';
import type { Specimen } from '@/types/specimen';

interface PrintMenu {
  itemsOf: (specimens: readonly Specimen[]) => MenuItem[];
  activity: string | null;
}

const DOCUMENTS = [
  { label: 'Print an inventory', icon: Printer, job: printInventory },
  { label: 'Print labels', icon: Tags, job: printLabels },
];

/** What can be printed of several specimens. */
export function usePrintMenu(): PrintMenu {
  const showToast = useToast();
  const { print, activity } = usePrint();

  const start = (job: typeof printInventory, specimens: readonly Specimen[]): void => {
    if (specimens.length <= MAX_PRINTED_SPECIMENS) {
      return print((onProgress) => job(specimens, onProgress));
    }
    showToast({
      message: `Print up to ${MAX_PRINTED_SPECIMENS} specimens at a time, not ${specimens.length}. Search or select fewer.`,
    });
  };

  return {
    itemsOf: (specimens) =>
      DOCUMENTS.map(({ job, ...item }) => ({ ...item, onPress: () => start(job, specimens) })),
    activity,
  };
}
