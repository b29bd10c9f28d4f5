import { useLayoutEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Trash from 'lucide-react-native/icons/trash';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PALETTE } from '@/constants/tokens';

/** A drag becomes a swipe after this many points sideways. */
const START_DISTANCE = 10;
const DELETE_DISTANCE = 96;
/** A flick counts as going on for this many seconds. */
const FLICK_SECONDS = 0.05;
const SETTLE = { duration: 160 };

interface SwipeToDeleteProps {
  /** A list hands a row on to other items. Each finds it at rest. */
  itemId: string;
  onDelete: () => void;
  /** A browser sends a press at the end of a swipe, which the row must ignore. */
  children: (isSwiping: boolean) => ReactNode;
}

/**
 * A row that a swipe to the left deletes. It never stays open, so it has no need of the gesture
 * library's Swipeable, whose six animated views and second gesture slow a list's opening.
 */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { width } = useWindowDimensions();
  const [isSwiping, setIsSwiping] = useState(false);
  const shift = useSharedValue(0);
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  useLayoutEffect(() => () => shift.set(0), [itemId, shift]);

  const finish = (isDeleted: boolean): void => {
    setIsSwiping(false);
    if (isDeleted) onDelete();
  };
  // After the browser's press, even when reduced motion leaves no time to settle.
  const handleSettled = (isDeleted: boolean): void => void setTimeout(finish, 0, isDeleted);

  const pan = Gesture.Pan()
    .activeOffsetX([-START_DISTANCE, START_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => shift.set(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const isDeleted = isReleased && translationX + FLICK_SECONDS * velocityX < -DELETE_DISTANCE;
      shift.set(
        withTiming(isDeleted ? -width : 0, SETTLE, () => scheduleOnRN(handleSettled, isDeleted)),
      );
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden">
        {isSwiping && (
          <View
            aria-hidden
            className="absolute inset-0 items-end justify-center rounded-card border border-page bg-bad pr-6"
          >
            <Trash size={22} color={PALETTE.card} />
          </View>
        )}
        <Animated.View style={shifted}>{children(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}
