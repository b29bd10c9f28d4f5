import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { HeroCard, HeroFigure } from '@/components/ui/HeroCard';
import { useAppSelector, useDecimal } from '@/hooks/storeHooks';
import type { Specimen } from '@/types/specimen';
import { totalWeight } from '@/utils/collection/browseCollection';
import { formatGrouped } from '@/utils/numbers/formatNumber';

const NOT_YET = '…';

/** Below this window width, the two figures share a line only in smaller type. */
const NARROW = 360;

/** How many specimens are shown, and what they weigh. */
export function CollectionTotals({ shown }: { shown: readonly Specimen[] }): ReactElement {
  const decimal = useDecimal();
  const { list, isLoaded } = useAppSelector((state) => state.specimens);
  const counts = shown.length < list.length ? [shown.length, list.length] : [list.length];
  const count = counts.map((each) => formatGrouped(each, decimal)).join(' of ');
  const weight = totalWeight(shown, decimal);
  const size = useWindowDimensions().width < NARROW ? 'subhead' : 'heading';
  return (
    <HeroCard>
      <View aria-live="polite" className="-my-2 flex-row flex-wrap justify-between gap-x-4 gap-y-1">
        <HeroFigure size={size} label="Specimens" value={isLoaded ? count : NOT_YET} />
        <HeroFigure size={size} label={weight.label} value={isLoaded ? weight.value : NOT_YET} />
      </View>
    </HeroCard>
  );
}
