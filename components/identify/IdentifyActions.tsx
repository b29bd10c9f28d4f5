import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { openResults } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector, useSpecimen } from '@/hooks/storeHooks';
import { useOncePerVisit } from '@/hooks/useOncePerVisit';
import { identify } from '@/store/actions/runActions';
import { selectCheckedForm } from '@/store/selectors';
import { identifyCleared } from '@/store/slices/identifySlice';
import { specimenTitle } from '@/utils/collection/identity';
import { describeUnused } from '@/utils/readings/formatReading';
import { dotted, listOf } from '@/utils/text/wording';

/** The buttons, under a line that names whatever counts but may be scrolled out of sight. */
export function IdentifyActions(): ReactElement {
  const dispatch = useAppDispatch();
  const once = useOncePerVisit();
  const { readings, unused, canIdentify } = useAppSelector(selectCheckedForm);
  const specimen = useSpecimen(useAppSelector((state) => state.identify.specimenId));

  const options = listOf([readings.opticCharacter, readings.color].filter((each) => each !== null));
  const included = dotted([
    options && `With ${options}`,
    specimen && `For ${specimenTitle(specimen)}`,
  ]);
  const leftOut = canIdentify ? describeUnused(unused) : '';
  const handleIdentify = (): void =>
    once(() => {
      Keyboard.dismiss();
      openResults(dispatch(identify()));
    });

  return (
    <>
      {leftOut || included ? (
        <AppText
          size="meta"
          weight="semi"
          tone="quiet"
          numberOfLines={2}
          accessibilityLiveRegion="polite"
          className="w-full"
        >
          <AppText size="meta" weight="strong" tone="bad">
            {leftOut}
          </AppText>
          {leftOut && included ? ' · ' : ''}
          {included}
        </AppText>
      ) : null}
      <Button kind="plain" label="Clear all" onPress={() => dispatch(identifyCleared())} />
      <Button
        label="Identify"
        isDisabled={!canIdentify}
        onPress={handleIdentify}
        className="grow"
      />
    </>
  );
}
