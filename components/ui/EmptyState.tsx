import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconWell } from '@/components/ui/IconWell';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  text: string;
  action?: ComponentProps<typeof Button>;
}

export function EmptyState({ icon, title, text, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 py-10">
      <IconWell icon={icon} size={72} />
      <AppText role="heading" aria-level={2} size="heading" className="mt-3 text-center">
        {title}
      </AppText>
      <AppText tone="quiet" className="max-w-[280px] text-center">
        {text}
      </AppText>
      {action && <Button {...action} className="mt-3 min-w-40" />}
    </View>
  );
}
