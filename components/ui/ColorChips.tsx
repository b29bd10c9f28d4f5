import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { GEM_TINTS } from '@/constants/tokens';
import { GEM_COLORS } from '@/constants/vocabulary';
import type { GemColor } from '@/types/mineral';
import { capitalize } from '@/utils/text/wording';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface ColorChipsProps {
  selected: readonly (string | null)[];
  onPress: (color: GemColor) => void;
  isTitled?: boolean;
  ref?: Ref<View>;
}

/** The twelve colors as named swatches, in two rows on a phone. */
export function ColorChips({
  selected,
  onPress,
  isTitled = true,
  ref,
}: ColorChipsProps): ReactElement {
  return (
    <View ref={ref} role="group" aria-label="Color" className="gap-1">
      {isTitled && (
        <AppText size="caps" tone="quiet">
          Color
        </AppText>
      )}
      <View className="flex-row flex-wrap">
        {GEM_COLORS.map((color) => {
          const isSelected = selected.includes(color);
          return (
            <Tappable
              key={color}
              role="button"
              aria-label={capitalize(color)}
              aria-pressed={isSelected}
              accessibilityState={{ selected: isSelected }}
              onPress={() => onPress(color)}
              className={`min-h-11 min-w-[14.5%] grow items-center justify-center rounded-control border pt-1 active:opacity-70 min-[360px]:min-w-[16.5%] ${isSelected ? 'border-bronze bg-champagne' : 'border-transparent'}`}
            >
              <View
                className="mx-[11px] h-5 w-5 rounded-full border border-ink/20"
                style={{ backgroundColor: GEM_TINTS[color] }}
              />
              <AppText
                size="tab"
                weight="semi"
                tone={isSelected ? 'forest' : 'quiet'}
                className="tracking-[-0.2px]"
              >
                {capitalize(color)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
