import { useEffect, useEffectEvent } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { identifyEdited } from '@/store/slices/identifySlice';
import type { InputKey } from '@/types/reading';

/** An input cannot take focus while its screen is still sliding in. */
const SETTLE_MS = 350;

/** Calls `show` once Identify is in view, when "Next test" has asked for this input. */
export function useWantedInput(key: InputKey, show: () => void): void {
  const dispatch = useAppDispatch();
  const isWanted = useAppSelector((state) => state.identify.wanted === key);
  const handleWanted = useEffectEvent(() => {
    show();
    dispatch(identifyEdited({ wanted: null }));
  });

  useEffect(() => {
    if (!isWanted) return undefined;
    const timer = setTimeout(() => handleWanted(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [isWanted]);
}
