import { useMemo } from 'react';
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

export interface CollectionView {
  tab: CollectionTab;
  query: string;
  order: CollectionOrder;
}

interface CollectionControlsProps {
  view: CollectionView;
  onChange: (changes: Partial<CollectionView>) => void;
}

export function CollectionControls({ view, onChange }: CollectionControlsProps): ReactElement {
  const decimal = useDecimal();
  const specimens = useAppSelector((state) => state.specimens.list);
  const carats = useMemo(() => totalCarats(specimens), [specimens]);
  const tabs = useMemo(
    () =>
      TABS.map((tab) => ({
        value: tab,
        label: tab === 'all' ? 'All' : STATUS_LABELS[tab],
        count: filterByTab(specimens, tab).length,
      })),
    [specimens],
  );

  return (
    <>
      <HeroCard>
        <View className="-my-1 flex-row flex-wrap gap-x-10 gap-y-2">
          <HeroFigure label="Specimens" value={String(specimens.length)} />
          <HeroFigure label="Total carats" value={formatNumber(carats, decimal, 2)} />
        </View>
      </HeroCard>
      <Segmented
        isTabs
        label="Status"
        segments={tabs}
        value={view.tab}
        onChange={(tab) => onChange({ tab })}
      />
      {specimens.length > 0 && (
        <View className="-mb-1 gap-2">
          <SearchBox
            label="Search specimens"
            value={view.query}
            onChange={(query) => onChange({ query })}
          />
          <ChipGroup
            options={ORDERS}
            selected={[view.order]}
            onPress={(order) => onChange({ order })}
          />
        </View>
      )}
    </>
  );
}
