import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

import { Tappable } from './Tappable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  swatch?: string;
  isDisabled?: boolean;
}

/** The pill is slimmer than its target, so rows of chips need no gap between them. */
export function Chip({
  label,
  isSelected,
  onPress,
  swatch,
  isDisabled = false,
}: ChipProps): ReactElement {
  const resting = isDisabled ? 'border-track bg-track' : 'border-line bg-card';
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-11 justify-center py-1 active:opacity-70 ${swatch ? 'min-w-[21%] grow sm:min-w-[15%]' : ''}`}
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-full border ${swatch ? 'px-1.5' : 'px-2.5'} ${isSelected ? 'border-bronze bg-champagne' : resting}`}
      >
        {swatch && (
          <View
            className="h-3.5 w-3.5 rounded-full border border-ink/20"
            style={{ backgroundColor: swatch }}
          />
        )}
        <AppText
          size={swatch ? 'meta' : 'body'}
          weight="semi"
          tone={isSelected ? 'forest' : 'quiet'}
        >
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}
