import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';

import { PALETTE } from '@/constants/tokens';

import { AppText } from '@/components/ui/AppText';

import { Tappable } from './Tappable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Drawn after the label, with what it means in `spokenLabel`. */
  icon?: LucideIcon;
  spokenLabel?: string;
  isDisabled?: boolean;
}

/** The pill is slimmer than its target, so rows of chips need no gap between them. */
export function Chip({
  label,
  isSelected,
  onPress,
  icon: Icon,
  spokenLabel = label,
  isDisabled = false,
}: ChipProps): ReactElement {
  const resting = isDisabled ? 'border-track bg-track' : 'border-line bg-card';
  return (
    <Tappable
      role="button"
      aria-label={spokenLabel}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center py-1 active:opacity-70"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-2.5 ${isSelected ? 'border-bronze bg-champagne' : resting}`}
      >
        <AppText className="shrink" weight="semi" tone={isSelected ? 'forest' : 'quiet'}>
          {label}
        </AppText>
        {Icon && <Icon size={14} color={PALETTE.forest} />}
      </View>
    </Tappable>
  );
}
