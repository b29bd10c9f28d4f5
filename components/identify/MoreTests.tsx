import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SessionTextField } from '@/components/history/SessionTextField';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useReveal } from '@/hooks/useReveal';
import { setMounted } from '@/store/actions/identifyActions';
import { identifyEdited } from '@/store/slices/identifySlice';
import { EXTRA_TEST_KEYS } from '@/types/observations';

import { ObservationChips } from './ObservationChips';

function MountedSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <SwitchRow
      label="Mounted"
      hint="In a setting, so SG is never asked for"
      value={useAppSelector((state) => state.identify.observations?.isMounted === true)}
      onChange={(isMounted) => dispatch(setMounted(isMounted))}
    />
  );
}

function FormText({ name }: { name: 'label' | 'note' }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <SessionTextField
      name={name}
      value={useAppSelector((state) => state.identify[name])}
      onChangeText={(text) => dispatch(identifyEdited({ [name]: text }))}
    />
  );
}

/** The rest of the bench, and the session's own words. */
export function MoreTests({ revealsItself }: { revealsItself: boolean }): ReactElement {
  const { reveal } = useReveal();
  const frame = useRef<View>(null);
  useEffect(() => {
    if (revealsItself) reveal(frame.current);
  }, [reveal, revealsItself]);

  return (
    <View ref={frame} collapsable={false} className="pt-1">
      <Card>
        <MountedSwitch />
        {EXTRA_TEST_KEYS.map((test) => (
          <ObservationChips key={test} test={test} />
        ))}
        <FormText name="label" />
        <FormText name="note" />
      </Card>
    </View>
  );
}
