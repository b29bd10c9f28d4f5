import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';

import { PALETTE } from '@/constants/tokens';

interface IconWellProps {
  icon: LucideIcon;
  size?: number;
}

export function IconWell({ icon: Icon, size = 40 }: IconWellProps): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full bg-cream"
      style={{ width: size, height: size }}
    >
      <Icon size={size * 0.46} color={PALETTE.bronze} strokeWidth={1.8} />
    </View>
  );
}
