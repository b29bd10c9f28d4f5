import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useStorageMessage } from '@/hooks/useStorageMessage';

export function StorageNotice(): ReactElement | null {
  const message = useStorageMessage();
  if (!message) return null;
  return (
    <View className="px-5 pb-1 pt-2">
      <Notice {...message} />
    </View>
  );
}
