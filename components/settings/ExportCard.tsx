import type { ReactElement } from 'react';
import Share from 'lucide-react-native/icons/share';

import { PhotoStepPanel } from '@/components/settings/PhotoStepPanel';
import { TaskStatus } from '@/components/settings/TaskStatus';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useAppSelector } from '@/hooks/storeHooks';
import { useExport } from '@/hooks/useExport';
import { useShareSetAside } from '@/hooks/useStorageMessage';
import { describeLastExport } from '@/utils/export/exportReminder';

export function ExportCard(): ReactElement {
  const { start, photoStep, ...task } = useExport();
  const isBusy = task.activity !== null;
  const hasSetAside = useAppSelector((state) => state.storage.setAside > 0);
  const lastExport = useAppSelector(({ specimens, backup }) =>
    specimens.isLoaded ? describeLastExport(backup) : ' ',
  );
  const shareSetAside = useShareSetAside();
  return (
    <Card title="Back up">
      <AppText tone="quiet">
        This phone holds the only copy of your logbook. Export it now and then, and keep the export
        elsewhere.
      </AppText>
      <Button
        kind={photoStep ? 'plain' : 'main'}
        icon={Share}
        label="Export Collection and History"
        isDisabled={isBusy}
        onPress={start}
      />
      <AppText size="meta" tone="quiet" className="text-center">
        {lastExport}
      </AppText>
      {photoStep && <PhotoStepPanel {...photoStep} isBusy={isBusy} />}
      <TaskStatus {...task} />
      {hasSetAside && <Button kind="plain" label="Share damaged data" onPress={shareSetAside} />}
    </Card>
  );
}
