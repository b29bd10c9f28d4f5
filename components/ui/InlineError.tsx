import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { MessageAction } from '@/types/message';

interface InlineErrorProps {
  message: string;
  fix?: MessageAction;
}

export function InlineError({ message, fix }: InlineErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <AppText
        role="alert"
        size="meta"
        weight="semi"
        tone="bad"
        className="shrink grow basis-36 py-1"
      >
        {message}
      </AppText>
      {fix && <Button kind="fix" {...fix} />}
    </View>
  );
}
