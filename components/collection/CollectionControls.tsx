import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { HeroCard, HeroFigure } from '@/components/ui/HeroCard';
import { SearchBox } from '@/components/ui/SearchBox';
import { Segmented } from '@/components/ui/Segmented';
import { STATUS_LABELS } from '@/constants/vocabulary';
import { useAppSelector, useDecimal } from '@/hooks/storeHooks';
import type { CollectionOrder, CollectionTab } from '@/types/specimen';
import { filterByTab, totalCarats } from '@/utils/collection/browseCollection';
import { formatNumber } from '@/utils/numbers/formatNumber';

const TABS: CollectionTab[] = ['all', 'unknown', 'needs_testing'];
const ORDERS: CollectionOrder[] = ['newest', 'name', 'carat', 'number'];

interface CollectionControlsProps {
  tab: CollectionTab;
  order: CollectionOrder;
  onTab: (tab: CollectionTab) => void;
  onOrder: (order: CollectionOrder) => void;
  onSearch: (query: string) => void;
}

export const CollectionControls = memo(function CollectionControls({
  tab,
  order,
  onTab,
  onOrder,
  onSearch,
}: CollectionControlsProps): ReactElement {
  const decimal = useDecimal();
  const specimens = useAppSelector((state) => state.specimens.list);
  const tabs = TABS.map((value) => ({
    value,
    label: value === 'all' ? 'All' : STATUS_LABELS[value],
    count: filterByTab(specimens, value).length,
  }));

  return (
    <>
      <HeroCard>
        <View className="-my-1 flex-row flex-wrap gap-x-10 gap-y-2">
          <HeroFigure label="Specimens" value={String(specimens.length)} />
          <HeroFigure
            label="Total carats"
            value={formatNumber(totalCarats(specimens), decimal, 2)}
          />
        </View>
      </HeroCard>
      <Segmented isTabs label="Status" segments={tabs} value={tab} onChange={onTab} />
      {specimens.length > 0 && (
        <View className="-mb-1 gap-2">
          <SearchBox label="Search specimens" onSearch={onSearch} />
          <ChipGroup options={ORDERS} selected={[order]} onPress={onOrder} />
        </View>
      )}
    </>
  );
});
