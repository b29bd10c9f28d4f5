import type { ReactElement } from 'react';
import { View } from 'react-native';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';

import { TaskStatus } from '@/components/settings/TaskStatus';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { useRestore } from '@/hooks/useRestore';

export function RestoreCard(): ReactElement {
  const { start, question, ...task } = useRestore();
  const isBusy = task.activity !== null;
  return (
    <Card title="Restore from an export">
      <AppText tone="quiet">
        Adds what this phone lacks. The folder brings the photos back; the JSON file has the records
        only.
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
      <TaskStatus {...task} />
      {question && (
        <Dialog
          title={question.confirm ? 'Restore this export?' : 'Nothing to restore'}
          text={question.text}
          confirm={question.confirm && { label: 'Restore', onPress: question.confirm }}
          cancelLabel={question.confirm ? 'Cancel' : 'Close'}
          onCancel={question.cancel}
        />
      )}
    </Card>
  );
}
