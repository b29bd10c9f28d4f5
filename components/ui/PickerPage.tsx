import { useState } from 'react';
import type { ReactElement } from 'react';

import { AppModal } from '@/components/ui/AppModal';
import { ListPage } from '@/components/ui/ListPage';
import { SearchBox } from '@/components/ui/SearchBox';

interface PickerPageProps<T> {
  title: string;
  searchLabel: string;
  search: (query: string) => readonly T[];
  keyOf: (item: T) => string;
  renderItem: (item: T) => ReactElement;
  empty: ReactElement;
  autoFocus?: boolean;
  onClose: () => void;
}

/** A searchable list over the whole screen. It is open while it is mounted. */
export function PickerPage<T>({
  searchLabel,
  search,
  autoFocus,
  onClose,
  ...list
}: PickerPageProps<T>): ReactElement {
  const [query, setQuery] = useState('');
  const items = search(query);
  return (
    <AppModal label={list.title} onClose={onClose}>
      <ListPage {...list} items={items} onBack={onClose}>
        <SearchBox label={searchLabel} onSearch={setQuery} autoFocus={autoFocus} />
      </ListPage>
    </AppModal>
  );
}
