import { memo } from 'react';
import type { ReactElement } from 'react';

import { SessionRow } from '@/components/history/SessionRow';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { openSession } from '@/hooks/navigation';
import { useDeleteSession } from '@/hooks/useDeleteSession';
import type { Session } from '@/types/session';

const ACTIONS = [{ name: 'delete', label: 'Delete session' }];

/** A History row that a swipe to the left deletes. */
export const SwipeableSession = memo(function SwipeableSession({
  session,
}: {
  session: Session;
}): ReactElement {
  const remove = useDeleteSession();
  const handleDelete = (): void => remove(session);
  return (
    <SwipeToDelete itemId={session.id} onDelete={handleDelete}>
      {(isSwiping) => (
        <SessionRow
          session={session}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={handleDelete}
          onPress={() => isSwiping || openSession(session.id)}
        />
      )}
    </SwipeToDelete>
  );
});
