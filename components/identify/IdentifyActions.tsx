import type { ReactElement } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { openResults } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector, useSpecimen } from '@/hooks/storeHooks';
import { identify } from '@/store/actions/runActions';
import { selectCheckedForm } from '@/store/selectors';
import { identifyCleared } from '@/store/slices/identifySlice';
import { specimenTitle } from '@/utils/collection/identity';
import { describeUnused, observationFacts } from '@/utils/readings/formatReading';
import { countOf, dotted, listOf } from '@/utils/text/wording';

/** The buttons, under a line that names whatever counts but may be scrolled out of sight. */
export function IdentifyActions(): ReactElement {
  const dispatch = useAppDispatch();
  const { readings, unused, canIdentify } = useAppSelector(selectCheckedForm);
  const specimen = useSpecimen(useAppSelector((state) => state.identify.specimenId));

  const label = useAppSelector((state) => state.identify.label.trim());
  const tests = observationFacts(readings).length;
  const options = listOf(
    [readings.opticCharacter, readings.color, tests ? countOf(tests, 'observation') : null].filter(
      (each) => each !== null,
    ),
  );
  const included = dotted([
    options && `With ${options}`,
    label,
    specimen && `For ${specimenTitle(specimen)}`,
  ]);
  const leftOut = canIdentify ? describeUnused(unused) : '';
  const handleIdentify = (): void => {
    void KeyboardController.dismiss();
    openResults(dispatch(identify()));
  };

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
