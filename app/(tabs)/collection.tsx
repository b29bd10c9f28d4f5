import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { CollectionControls } from '@/components/collection/CollectionControls';
import type { CollectionView } from '@/components/collection/CollectionControls';
import { CollectionEmpty } from '@/components/collection/CollectionEmpty';
import { SpecimenCard } from '@/components/collection/SpecimenCard';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { ListPage } from '@/components/ui/ListPage';
import { METRICS } from '@/constants/tokens';
import { openSpecimenForm } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { startSpecimen } from '@/store/actions/specimenActions';
import { filterByTab, searchSpecimens, sortSpecimens } from '@/utils/collection/browseCollection';

/** The window width that each column needs, at the normal text size. */
const COLUMN_WIDTH = 160;

export default function CollectionRoute(): ReactElement {
  const dispatch = useAppDispatch();
  const specimens = useAppSelector((state) => state.specimens.list);
  const [view, setView] = useState<CollectionView>({ tab: 'all', query: '', order: 'newest' });
  const { tab, order } = view;
  const query = useDeferredValue(view.query);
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
      <CollectionControls view={view} onChange={(changes) => setView({ ...view, ...changes })} />
    </ListPage>
  );
}
