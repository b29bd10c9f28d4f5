import { useCallback, useRef } from 'react';
import { useFocusEffect } from 'expo-router';

/** Runs an action that leads away from the screen only once, however fast it is tapped again. */
export function useOncePerVisit(): (leave: () => unknown) => void {
  const hasLeft = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasLeft.current = false;
    }, []),
  );
  return (leave) => {
    if (hasLeft.current) return;
    hasLeft.current = true;
    leave();
  };
}
