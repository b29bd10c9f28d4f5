import type { ReactElement } from 'react';
import { View } from 'react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { Chip } from '@/components/ui/Chip';
import type { CollectionOrder, CollectionView } from '@/types/specimen';
import { capitalize } from '@/utils/text/wording';

type Sort = Pick<CollectionView, 'order' | 'isReversed'>;

/** How each order runs at first, and reversed. */
const DIRECTIONS: Record<CollectionOrder, [string, string]> = {
  newest: ['newest first', 'oldest first'],
  name: ['A to Z', 'Z to A'],
  carat: ['heaviest first', 'lightest first'],
  number: ['lowest first', 'highest first'],
};

/** A second tap on a chip reverses its order. */
export function SortChips({
  order,
  isReversed,
  onChange,
}: Sort & { onChange: (sort: Sort) => void }): ReactElement {
  return (
    <View
      role="group"
      aria-label="Sort"
      className="-mr-4 flex-row flex-wrap gap-x-1 max-[359px]:gap-x-0.5"
    >
      {(Object.keys(DIRECTIONS) as CollectionOrder[]).map((each) => {
        const isOn = each === order;
        const label = capitalize(each);
        return (
          <Chip
            key={each}
            label={label}
            isSelected={isOn}
            onPress={() => onChange({ order: each, isReversed: isOn && !isReversed })}
            {...(isOn && {
              icon: isReversed ? ArrowUp : ArrowDown,
              spokenLabel: `${label}, ${DIRECTIONS[each][Number(isReversed)]}`,
            })}
          />
        );
      })}
    </View>
  );
}
