import { useRef } from 'react';
import type { ReactElement } from 'react';
import type { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { ColorChips } from '@/components/ui/ColorChips';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useReveal } from '@/hooks/useReveal';
import { useWantedInput } from '@/hooks/useWantedInput';
import { observe } from '@/store/actions/identifyActions';
import { OBSERVATIONS, valuesOf } from '@/types/observations';
import type { ObservationKey } from '@/types/observations';
import { isMatched } from '@/utils/readings/inputs';
import { NOTHING_SEEN, seenIn } from '@/utils/readings/observations';

/** The chips of one row of the observations table. A second tap takes a chip back. */
export function ObservationChips({ test }: { test: ObservationKey }): ReactElement {
  const dispatch = useAppDispatch();
  const seen = useAppSelector((state) => seenIn(state.identify, test), shallowEqual);
  const showHints = useAppSelector((state) => state.settings.showHints);
  const { reveal } = useReveal();
  const frame = useRef<View>(null);
  useWantedInput(test, () => reveal(frame.current));

  const { name, howTo, values, isList } = OBSERVATIONS[test];
  const selected = seen?.length === 0 ? [NOTHING_SEEN] : (seen ?? []);

  const handlePress = (value: string): void => {
    const others = isList && seen ? seen.filter((each) => each !== value) : [];
    if (selected.includes(value)) dispatch(observe(test, others.length > 0 ? others : null));
    else dispatch(observe(test, value === NOTHING_SEEN ? [] : [...others, value]));
  };

  // Color and optic character speak for themselves, and have to fit on the first screen.
  const shared = { selected, onPress: handlePress, isTitled: !isMatched(test) };
  if (test === 'color') return <ColorChips ref={frame} {...shared} />;
  return (
    <ChipGroup<string>
      ref={frame}
      {...shared}
      title={name}
      hint={showHints && shared.isTitled ? howTo : undefined}
      options={isList ? [...valuesOf(test), NOTHING_SEEN] : valuesOf(test)}
      labelOf={(value) => values[value] ?? value}
    />
  );
}
