import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CollectionTotals } from '@/components/collection/CollectionTotals';
import { PlaceFilter } from '@/components/collection/PlaceFilter';
import { SortChips } from '@/components/collection/SortChips';
import { ExportReminder } from '@/components/settings/ExportReminder';
import { SearchBox } from '@/components/ui/SearchBox';
import { Segmented } from '@/components/ui/Segmented';
import { STATUS_LABELS } from '@/constants/vocabulary';
import { useAppSelector, useDecimal } from '@/hooks/storeHooks';
import type { CollectionBrowser } from '@/hooks/useCollectionView';
import type { CollectionTab, CollectionView } from '@/types/specimen';
import { filterByTab } from '@/utils/collection/browseCollection';
import { formatGrouped } from '@/utils/numbers/formatNumber';

const TABS: CollectionTab[] = ['all', 'unknown', 'needs_testing'];

type SearchAndSortProps = Pick<CollectionView, 'place' | 'order' | 'isReversed'> &
  Pick<CollectionBrowser, 'searchKey' | 'change'>;

/** Apart from the counts, so that a search does not draw these again. */
const SearchAndSort = memo(function SearchAndSort({
  place,
  order,
  isReversed,
  searchKey,
  change,
}: SearchAndSortProps): ReactElement {
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-2">
        <View className="grow basis-40">
          <SearchBox
            key={searchKey}
            label="Search specimens"
            onSearch={(query) => change({ query })}
          />
        </View>
        <PlaceFilter place={place} onChange={change} />
      </View>
      <SortChips order={order} isReversed={isReversed} onChange={change} />
    </View>
  );
});

export function CollectionControls({ browser }: { browser: CollectionBrowser }): ReactElement {
  const { view, found, shown, change, searchKey } = browser;
  const { list, isLoaded } = useAppSelector((state) => state.specimens);
  const decimal = useDecimal();
  const tabs = TABS.map((value) => ({
    value,
    label: value === 'all' ? 'All' : STATUS_LABELS[value],
    count: isLoaded ? formatGrouped(filterByTab(found, value).length, decimal) : undefined,
  }));

  return (
    <View className="-mb-2 -mt-1 gap-2">
      <CollectionTotals shown={shown} />
      <ExportReminder />
      <Segmented
        isTabs
        label="Status"
        segments={tabs}
        value={view.tab}
        onChange={(tab) => change({ tab })}
        onReselect={() => change({})}
      />
      {list.length > 0 && (
        <SearchAndSort
          place={view.place}
          order={view.order}
          isReversed={view.isReversed}
          searchKey={searchKey}
          change={change}
        />
      )}
    </View>
  );
}
