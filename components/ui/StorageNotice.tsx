import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useLossMessage, useStorageMessage } from '@/hooks/useStorageMessage';

export function StorageNotice(): ReactElement | null {
  const fault = useStorageMessage();
  const loss = useLossMessage();
  if (!fault && !loss) return null;
  return (
    <View className="gap-2 px-5 pb-1 pt-2">
      {fault && <Notice {...fault} />}
      {loss && <Notice {...loss} />}
    </View>
  );
}
