import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { FilterSheet } from '@/components/reference/FilterSheet';
import { GuessHeading, notInLibrary } from '@/components/reference/GuessHeading';
import { MineralRow } from '@/components/reference/MineralRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListPage } from '@/components/ui/ListPage';
import { SearchBox } from '@/components/ui/SearchBox';
import { openMineral } from '@/hooks/navigation';
import { useNameIndex } from '@/hooks/useNameIndex';
import { keyByPlace, useTopRowsFirst } from '@/hooks/useTopRowsFirst';
import { countFilters, NO_FILTERS } from '@/utils/reference/filterMinerals';
import { searchMinerals } from '@/utils/reference/searchNames';
import { isSameName } from '@/utils/reference/nameIndex';
import type { MineralName } from '@/utils/reference/nameIndex';
import { countOf } from '@/utils/text/wording';

const handleOpen = ({ mineral }: MineralName): void => openMineral(mineral.id);

const renderRow = (item: MineralName): ReactElement => (
  <MineralRow item={item} onPress={handleOpen} />
);

/** About what fits between the search box and the keyboard. */
const TOP_ROWS = 4;

export default function ReferenceRoute(): ReactElement {
  useNameIndex();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFiltering, setIsFiltering] = useState(false);
  const [resets, setResets] = useState(0);
  const items = useMemo(() => searchMinerals(query, filters), [filters, query]);

  const rows = useTopRowsFirst(items, query, TOP_ROWS, isSameName);

  const active = countFilters(filters);
  const filtersButton = useMemo(
    () => (
      <Button
        kind="link"
        icon={SlidersHorizontal}
        label={active ? `Filters (${active})` : 'Filters'}
        onPress={() => setIsFiltering(true)}
        className="-mr-2"
      />
    ),
    [active],
  );
  const reset = {
    label: 'Reset',
    onPress: (): void => {
      setQuery('');
      setResets(resets + 1);
      setFilters(NO_FILTERS);
    },
  };

  return (
    <>
      <ListPage
        title="Reference"
        aside={filtersButton}
        items={rows}
        keyOf={keyByPlace}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon={SearchX}
            title="No minerals match these filters"
            text={active ? 'Try another spelling, or fewer filters.' : notInLibrary(query)}
            action={reset}
          />
        }
      >
        <SearchBox key={resets} label="Search name or variety" onSearch={setQuery} />
        {items.length > 0 && (
          <View className="flex-row items-center justify-between">
            {items[0].isGuess ? (
              <GuessHeading query={query} />
            ) : (
              <AppText size="caps" tone="quiet" accessibilityLiveRegion="polite">
                {countOf(items.length, 'mineral')}
              </AppText>
            )}
            {active > 0 && <Button kind="link" {...reset} className="-my-3 -mr-2" />}
          </View>
        )}
      </ListPage>
      {isFiltering && (
        <FilterSheet
          filters={filters}
          matchCount={items.length}
          onChange={(changes) => setFilters((before) => ({ ...before, ...changes }))}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </>
  );
}
