import type { ReactElement } from 'react';
import Printer from 'lucide-react-native/icons/printer';

import { usePrint } from '@/components/print/usePrint';
import type { PrintJob } from '@/components/print/usePrint';
import { IconButton } from '@/components/ui/IconButton';

export function PrintButton({ job }: { job: PrintJob }): ReactElement {
  const { print, activity } = usePrint();
  return (
    <IconButton
      label="Print"
      icon={Printer}
      tone="bronze"
      isDisabled={activity !== null}
      onPress={() => print(job)}
    />
  );
}
