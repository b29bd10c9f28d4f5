import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { CollectionControls } from '@/components/collection/CollectionControls';
import { CollectionEmpty } from '@/components/collection/CollectionEmpty';
import { SpecimenCard } from '@/components/collection/SpecimenCard';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { ListPage } from '@/components/ui/ListPage';
import { METRICS } from '@/constants/tokens';
import { openSpecimenForm } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { startSpecimen } from '@/store/actions/specimenActions';
import type { CollectionOrder, CollectionTab } from '@/types/specimen';
import { filterByTab, searchSpecimens, sortSpecimens } from '@/utils/collection/browseCollection';

/** The window width that each column needs, at the normal text size. */
const COLUMN_WIDTH = 160;

export default function CollectionRoute(): ReactElement {
  const dispatch = useAppDispatch();
  const specimens = useAppSelector((state) => state.specimens.list);
  const [tab, setTab] = useState<CollectionTab>('all');
  const [order, setOrder] = useState<CollectionOrder>('newest');
  const [query, setQuery] = useState('');
  // An empty collection has no search box, so no search may linger.
  if (query && specimens.length === 0) setQuery('');
  const sorted = useMemo(
    () => sortSpecimens(filterByTab(specimens, tab), order),
    [order, specimens, tab],
  );
  const items = useMemo(() => searchSpecimens(sorted, query), [query, sorted]);

  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, METRICS.contentWidth) / Math.max(1, fontScale - 0.3);

  return (
    <ListPage
      title="My Collection"
      items={items}
      columns={Math.max(1, Math.floor(room / COLUMN_WIDTH))}
      keyOf={({ id }) => id}
      renderItem={(specimen) => <SpecimenCard specimen={specimen} />}
      empty={<CollectionEmpty tab={tab} isSearching={query.trim() !== ''} />}
      floating={
        <FloatingButton
          label="Add specimen"
          onPress={() => dispatch(startSpecimen()).then(openSpecimenForm)}
        />
      }
    >
      <CollectionControls
        tab={tab}
        order={order}
        onTab={setTab}
        onOrder={setOrder}
        onSearch={setQuery}
      />
    </ListPage>
  );
}
