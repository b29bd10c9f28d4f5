import { useEffect } from 'react';
import { FlashList } from '@shopify/flash-list';
import { Gesture } from 'react-native-gesture-handler';

import { MINERALS } from '@/constants/library';
import { GEM_CUTS } from '@/utils/drawing/gemCuts';
import { assess } from '@/utils/matching/assess';
import { NO_READINGS } from '@/utils/readings/inputs';

const ANY_READING = {
  ...NO_READINGS,
  ri: { mode: 'single', value: 1.6, min: null, max: null },
} as const;

/** Metro evaluates a module when one of its names is first read. These are the slow ones. */
const READS = [() => assess(ANY_READING, MINERALS), () => GEM_CUTS, () => FlashList, () => Gesture];

/** The first screen is painted by then, and a key can be answered between two reads. */
const PAUSE_MS = 50;

/** Loads what the next screens need, behind the first one, so that no tap waits for it. */
export function WarmUp(): null {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const readLater = ([read, ...rest]: (() => unknown)[]): void => {
      timer = setTimeout(() => {
        read();
        if (rest.length > 0) readLater(rest);
      }, PAUSE_MS);
    };
    const frame = requestAnimationFrame(() => readLater(READS));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return null;
}
