import { useAppDispatch } from '@/hooks/storeHooks';
import { useToast } from '@/hooks/useToast';
import { deleteSession, saveSession } from '@/store/actions/sessionActions';
import type { Session } from '@/types/session';

/** Deletes a session, with Undo in a toast. One Undo brings back a quick run of deletions. */
export function useDeleteSession(): (session: Session) => void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return (session) => {
    void dispatch(deleteSession(session.id));
    showToast({
      message: 'Session deleted',
      joinedMessage: (count) => `${count} sessions deleted`,
      action: { label: 'Undo', onPress: () => dispatch(saveSession(session)) },
    });
  };
}
