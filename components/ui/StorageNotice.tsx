import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsFocused } from 'expo-router';

import { Notice } from '@/components/ui/Notice';
import { useStorageMessage } from '@/hooks/useStorageMessage';

export function StorageNotice(): ReactElement | null {
  const message = useStorageMessage();
  // Screens out of sight stay mounted, and would each announce it.
  if (!useIsFocused() || !message) return null;
  return (
    <View className="px-5 pb-1 pt-2">
      <Notice {...message} />
    </View>
  );
}
