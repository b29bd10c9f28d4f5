import type { ReactElement } from 'react';
import type { LucideIcon } from 'lucide-react-native';

import type { TextTone } from '@/components/ui/AppText';
import { PALETTE } from '@/constants/tokens';

import { Tappable } from './Tappable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  tone?: TextTone;
  size?: number;
  isDisabled?: boolean;
  /** Each of several quick taps counts. */
  isRepeatable?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  tone = 'ink',
  size = 20,
  isDisabled = false,
  isRepeatable,
}: IconButtonProps): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-full active:opacity-50"
    >
      <Icon size={size} color={PALETTE[isDisabled ? 'line' : tone]} />
    </Tappable>
  );
}
