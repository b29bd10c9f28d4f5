import type { ReactElement } from 'react';
import { View } from 'react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PALETTE } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Message } from '@/types/message';

const LOOKS = {
  info: { box: 'bg-cream', icon: Info, color: PALETTE.bronze },
  good: { box: 'bg-good-tint', icon: CircleCheck, color: PALETTE.good },
  bad: { box: 'bg-bad-tint', icon: CircleAlert, color: PALETTE.bad },
} as const;

export function Notice({ look, text, actions = [] }: Message): ReactElement {
  const { box, icon: Icon, color } = LOOKS[look];
  const isNews = look !== 'info';
  useAnnouncement(isNews ? text : undefined);
  return (
    <View
      role={isNews ? 'alert' : undefined}
      className={`flex-row flex-wrap items-center justify-end rounded-control px-1 ${box}`}
    >
      <View className="min-w-0 shrink grow basis-56 flex-row gap-2 px-2 py-3">
        <View>
          <Icon size={20} color={color} />
        </View>
        <AppText className="min-w-0 shrink">{text}</AppText>
      </View>
      <View className="max-w-full flex-row flex-wrap justify-end">
        {actions.map((action) => (
          <Button key={action.label} kind="inkLink" {...action} />
        ))}
      </View>
    </View>
  );
}
