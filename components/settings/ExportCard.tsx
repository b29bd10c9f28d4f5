import type { ReactElement } from 'react';
import Share from 'lucide-react-native/icons/share';

import { TaskStatus } from '@/components/settings/TaskStatus';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { useAppSelector } from '@/hooks/storeHooks';
import { useExport } from '@/hooks/useExport';
import { useShareSetAside } from '@/hooks/useStorageMessage';
import { countOf } from '@/utils/text/wording';

export function ExportCard(): ReactElement {
  const { start, photoStep, ...task } = useExport();
  const isBusy = task.activity !== null;
  const hasSetAside = useAppSelector((state) => state.storage.setAside > 0);
  const shareSetAside = useShareSetAside();
  return (
    <Card title="Back up">
      <AppText tone="quiet">
        This phone holds the only copy of your logbook. Export it now and then, and keep the export
        elsewhere.
      </AppText>
      <Button
        icon={Share}
        label="Export Collection and History"
        isDisabled={isBusy}
        onPress={start}
      />
      {!photoStep && <TaskStatus {...task} />}
      {hasSetAside && <Button kind="plain" label="Share damaged data" onPress={shareSetAside} />}
      {photoStep && (
        <Dialog
          title="Save the photos too"
          text={`The JSON file holds no photos. Choose where to save a folder with your ${countOf(photoStep.count, 'photo')} and a copy of that file.`}
          confirm={{ label: 'Choose folder', onPress: photoStep.save, isDisabled: isBusy }}
          cancelLabel={isBusy ? 'Hide' : 'Skip photos'}
          onCancel={photoStep.skip}
        >
          <TaskStatus {...task} />
        </Dialog>
      )}
    </Card>
  );
}
