import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';

import { AppText } from '@/components/ui/AppText';
import { PALETTE } from '@/constants/tokens';

const LOOKS = {
  neutral: { box: 'bg-track', tone: 'quiet' },
  accent: { box: 'bg-champagne', tone: 'forest' },
  good: { box: 'bg-good-tint', tone: 'good' },
  bad: { box: 'bg-bad-tint', tone: 'bad' },
  solid: { box: 'bg-forest', tone: 'card' },
} as const;

interface BadgeProps {
  label: string;
  look: keyof typeof LOOKS;
  icon?: LucideIcon;
}

export function Badge({ label, look, icon: Icon }: BadgeProps): ReactElement {
  const { box, tone } = LOOKS[look];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-badge px-2 py-0.5 ${box}`}
    >
      {Icon && <Icon size={13} color={PALETTE[tone]} />}
      <AppText size="meta" weight="strong" tone={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
