import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { capitalize } from '@/utils/text/wording';

interface ChipGroupProps<T extends string> {
  title?: string;
  /** False keeps the title for screen readers alone. */
  isTitled?: boolean;
  hint?: string;
  options: readonly T[];
  selected: readonly (T | null)[];
  onPress: (option: T) => void;
  labelOf?: (option: T) => string;
  disabled?: T | null;
  ref?: Ref<View>;
}

export function ChipGroup<T extends string>({
  title,
  isTitled = true,
  hint,
  options,
  selected,
  onPress,
  labelOf = capitalize,
  disabled,
  ref,
}: ChipGroupProps<T>): ReactElement {
  return (
    <View ref={ref} role="group" aria-label={title} className="shrink gap-1">
      {title && isTitled && (
        <AppText size="caps" tone="quiet">
          {title}
        </AppText>
      )}
      {hint && (
        <AppText size="meta" tone="quiet">
          {hint}
        </AppText>
      )}
      <View className="flex-row flex-wrap gap-x-1">
        {options.map((option) => (
          <Chip
            key={option}
            label={labelOf(option)}
            isSelected={selected.includes(option)}
            isDisabled={option === disabled}
            onPress={() => onPress(option)}
          />
        ))}
      </View>
    </View>
  );
}
