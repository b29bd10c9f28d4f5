import type { ReactElement } from 'react';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gem from 'lucide-react-native/icons/gem';
import SearchX from 'lucide-react-native/icons/search-x';

import type { MenuItem } from '@/components/collection/ActionMenu';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { STATUS_LABELS } from '@/constants/vocabulary';
import { useAppSelector } from '@/hooks/storeHooks';
import type { CollectionTab } from '@/types/specimen';

interface CollectionEmptyProps {
  tab: CollectionTab;
  /** A search or a place narrows the list. */
  isSearching: boolean;
  /** Another way to fill an empty collection. */
  action?: MenuItem;
}

/** Says why a list of specimens is empty. */
export function CollectionEmpty({ tab, isSearching, action }: CollectionEmptyProps): ReactElement {
  const { list, isLoaded } = useAppSelector((state) => state.specimens);
  if (!isLoaded) return <Spinner label="Loading your collection" />;
  if (list.length === 0) {
    return (
      <EmptyState
        icon={Gem}
        title="No specimens yet – add your first"
        text="Tap + in Collection to catalog a stone with its photos, measurements and origin."
        action={action && { ...action, kind: 'plain' }}
      />
    );
  }
  if (isSearching || tab === 'all') {
    const advice =
      tab === 'all'
        ? 'Try a name, mineral, catalog number or place.'
        : 'Try other words, or look under All.';
    return <EmptyState icon={SearchX} title="No specimens match this search" text={advice} />;
  }
  return (
    <EmptyState
      icon={CircleCheck}
      title={tab === 'unknown' ? 'No unknown specimens' : 'Nothing needs testing'}
      text={`A specimen shows here while its status is ${STATUS_LABELS[tab]}.`}
    />
  );
}
