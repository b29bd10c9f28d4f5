import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';

import { SwipeableSession } from '@/components/history/SwipeableSession';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListPage } from '@/components/ui/ListPage';
import { SearchBox } from '@/components/ui/SearchBox';
import { Spinner } from '@/components/ui/Spinner';
import { useAppSelector } from '@/hooks/storeHooks';
import { searchSessions } from '@/utils/sessions/searchSessions';
import { countOf } from '@/utils/text/wording';

const NO_SESSIONS = (
  <EmptyState
    icon={History}
    title="No sessions yet"
    text="Identify a stone and save the session, and it is kept here with its readings and results."
  />
);

const NO_HITS = (
  <EmptyState
    icon={SearchX}
    title="No sessions match this search"
    text="Try a stone, a label, a reading or a word from a note."
  />
);

export default function HistoryRoute(): ReactElement {
  const { list, isLoaded } = useAppSelector((state) => state.sessions);
  const specimens = useAppSelector((state) => state.specimens.list);
  const [query, setQuery] = useState('');
  // An empty History has no search box, so no search may linger.
  if (query && list.length === 0) setQuery('');
  const items = useMemo(() => searchSessions(list, query, specimens), [list, query, specimens]);
  const empty = list.length === 0 ? NO_SESSIONS : NO_HITS;
  const count = isLoaded ? countOf(items.length, 'session') : 'Loading';

  return (
    <GestureHandlerRootView>
      <ListPage
        title="History"
        subtitle={list.length ? `${count} · Swipe left to delete` : null}
        items={items}
        keyOf={({ id }) => id}
        renderItem={(session) => <SwipeableSession session={session} />}
        empty={isLoaded ? empty : <Spinner label="Loading your history" />}
      >
        {list.length > 0 && <SearchBox label="Search sessions" onSearch={setQuery} />}
      </ListPage>
    </GestureHandlerRootView>
  );
}
