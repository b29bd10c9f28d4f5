import type { ReactElement, Ref } from 'react';
import type { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { GEM_TINTS } from '@/constants/tokens';
import { GEM_COLORS } from '@/constants/vocabulary';
import type { GemColor } from '@/types/mineral';

interface ColorChipsProps {
  selected: readonly (GemColor | null)[];
  onPress: (color: GemColor) => void;
  ref?: Ref<View>;
}

export function ColorChips(props: ColorChipsProps): ReactElement {
  return <ChipGroup title="Color" options={GEM_COLORS} swatches={GEM_TINTS} {...props} />;
}
