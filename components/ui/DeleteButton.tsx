import { useState } from 'react';
import type { ReactElement } from 'react';
import Trash from 'lucide-react-native/icons/trash';

import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';

interface DeleteButtonProps {
  noun: string;
  /** What deleting does. */
  text: string;
  onDelete: () => void;
}

/** A bin that asks first. */
export function DeleteButton({ noun, text, onDelete }: DeleteButtonProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const handleDelete = (): void => {
    setIsAsking(false);
    onDelete();
  };
  return (
    <>
      <IconButton
        label={`Delete ${noun}`}
        icon={Trash}
        tone="bad"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={`Delete this ${noun}?`}
          text={text}
          confirm={{ label: 'Delete', kind: 'danger', onPress: handleDelete }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
