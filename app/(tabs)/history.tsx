import type { ReactElement } from 'react';
import History from 'lucide-react-native/icons/history';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SwipeableSession } from '@/components/history/SwipeableSession';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListPage } from '@/components/ui/ListPage';
import { Spinner } from '@/components/ui/Spinner';
import { useAppSelector } from '@/hooks/storeHooks';
import { countOf } from '@/utils/text/wording';

export default function HistoryRoute(): ReactElement {
  const { list, isLoaded } = useAppSelector((state) => state.sessions);
  return (
    <GestureHandlerRootView>
      <ListPage
        title="History"
        subtitle={list.length ? `${countOf(list.length, 'session')} · Swipe left to delete` : null}
        items={list}
        keyOf={({ id }) => id}
        renderItem={(session) => <SwipeableSession session={session} />}
        empty={
          isLoaded ? (
            <EmptyState
              icon={History}
              title="No sessions yet"
              text="Identify a stone and save the session, and it is kept here with its readings and results."
            />
          ) : (
            <Spinner label="Loading your history" />
          )
        }
      />
    </GestureHandlerRootView>
  );
}
