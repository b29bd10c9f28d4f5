import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AddSpecimenButton } from '@/components/collection/AddSpecimenButton';
import { CollectionControls } from '@/components/collection/CollectionControls';
import { CollectionEmpty } from '@/components/collection/CollectionEmpty';
import { CollectionMenu } from '@/components/collection/CollectionMenu';
import { SelectionBar } from '@/components/collection/SelectionBar';
import { SpecimenCard } from '@/components/collection/SpecimenCard';
import { useCollectionActions } from '@/components/collection/useCollectionActions';
import { ListPage } from '@/components/ui/ListPage';
import { Spinner } from '@/components/ui/Spinner';
import { METRICS } from '@/constants/tokens';
import { useAppSelector } from '@/hooks/storeHooks';
import { useBulkEdit } from '@/hooks/useBulkEdit';
import { useCollectionView } from '@/hooks/useCollectionView';
import { useSelection } from '@/hooks/useSelection';
import { keyByPlace, useTopRowsFirst } from '@/hooks/useTopRowsFirst';
import type { Specimen } from '@/types/specimen';

/** The window width that each column needs, at the normal text size. */
const COLUMN_WIDTH = 160;

export default function CollectionRoute(): ReactElement {
  const browser = useCollectionView();
  const { view, shown } = browser;
  const selection = useSelection(shown);
  const { ids, toggle, select } = selection;
  const edit = useBulkEdit(() => select(null));
  const actions = useCollectionActions();
  const activity = edit.activity ?? actions.activity;
  const isFilled = useAppSelector(
    ({ specimens }) => specimens.isLoaded && specimens.list.length > 0,
  );

  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, METRICS.contentWidth) / Math.max(1, fontScale - 0.3);
  const columns = Math.max(1, Math.floor(room / COLUMN_WIDTH));
  const cards = useTopRowsFirst(shown, view.query, columns);
  const renderCard = useCallback(
    (specimen: Specimen) => (
      <SpecimenCard specimen={specimen} isSelected={ids?.has(specimen.id)} onToggle={toggle} />
    ),
    [ids, toggle],
  );

  const footer = activity ? (
    <View className="grow">
      <Spinner label={activity} />
    </View>
  ) : (
    ids && <SelectionBar shown={shown} selection={selection} edit={edit} actions={actions} />
  );

  return (
    <ListPage
      title="My Collection"
      aside={
        isFilled &&
        !footer && (
          <CollectionMenu
            shown={shown}
            actions={actions}
            onSelect={() => select(new Set())}
            onMove={edit.move}
          />
        )
      }
      items={cards}
      scrollKey={browser.scrollKey}
      columns={columns}
      keyOf={keyByPlace}
      renderItem={renderCard}
      empty={
        <CollectionEmpty
          tab={view.tab}
          isSearching={view.query.trim() !== '' || view.place !== null}
          action={actions.imports[0]}
        />
      }
      floating={!footer && <AddSpecimenButton />}
      footer={footer}
    >
      <CollectionControls browser={browser} />
    </ListPage>
  );
}
