import type { ReactElement } from 'react';
import { View } from 'react-native';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';

import { RestoreDialog } from '@/components/settings/RestoreDialog';
import { TaskStatus } from '@/components/settings/TaskStatus';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useAppSelector } from '@/hooks/storeHooks';
import { useRestore } from '@/hooks/useRestore';
import { countOf } from '@/utils/text/wording';

export function RestoreCard(): ReactElement {
  const { start, question, ...task } = useRestore();
  const isBusy = task.activity !== null;
  const missing = useAppSelector((state) => state.storage.missing);
  return (
    <Card title="Restore from an export">
      <AppText tone="quiet">
        Adds what this phone lacks, and offers newer edits. The folder brings the photos back; the
        JSON file has the records only.
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="plain"
          icon={FolderOpen}
          label="Restore folder"
          isDisabled={isBusy}
          onPress={() => start('folder')}
          className="grow"
        />
        <Button
          kind="plain"
          icon={FileText}
          label="Restore file"
          isDisabled={isBusy}
          onPress={() => start('file')}
          className="grow"
        />
      </View>
      {missing > 0 && (
        <Button
          kind="plain"
          label={`Recover ${countOf(missing, 'lost specimen')}`}
          isDisabled={isBusy}
          onPress={() => start('safetyCopy')}
        />
      )}
      <TaskStatus {...task} />
      {question && <RestoreDialog {...question} />}
    </Card>
  );
}
