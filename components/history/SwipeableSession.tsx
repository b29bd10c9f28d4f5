import { memo, useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Trash from 'lucide-react-native/icons/trash';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SessionRow } from '@/components/history/SessionRow';
import { PALETTE } from '@/constants/tokens';
import { openSession } from '@/hooks/navigation';
import { useDeleteSession } from '@/hooks/useDeleteSession';
import type { Session } from '@/types/session';

const ACTIONS = [{ name: 'delete', label: 'Delete session' }];

/** How far a swipe must go to delete. */
const DELETE_DISTANCE = 96;

function renderBin(): ReactElement {
  return (
    <View
      aria-hidden
      className="flex-1 items-end justify-center rounded-card border border-page bg-bad pr-6"
    >
      <Trash size={22} color={PALETTE.card} />
    </View>
  );
}

/** A History row that a swipe to the left deletes. */
export const SwipeableSession = memo(function SwipeableSession({
  session,
}: {
  session: Session;
}): ReactElement {
  const remove = useDeleteSession();
  const swipeable = useRef<SwipeableMethods>(null);
  // The end of a swipe also arrives as a press.
  const isSwiped = useRef(false);

  const handleOpen = (): void => {
    // The list hands this row to another session, which must find it closed.
    swipeable.current?.reset();
    // Only closing turns off the gesture that takes an open row's taps.
    swipeable.current?.close();
    isSwiped.current = false;
    remove(session);
  };

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderBin}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        isSwiped.current = true;
      }}
      onSwipeableClose={() =>
        setTimeout(() => {
          isSwiped.current = false;
        })
      }
      onSwipeableOpen={handleOpen}
    >
      <SessionRow
        session={session}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={() => remove(session)}
        onPress={() => isSwiped.current || openSession(session.id)}
      />
    </Swipeable>
  );
});
