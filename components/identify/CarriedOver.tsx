import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { clearEarlier, discardSetAside, putBackForm } from '@/store/actions/identifyActions';
import { describeEarlier } from '@/utils/readings/identifyForm';

/** Says what the form took from earlier sessions, and what it set aside to make room. */
export function CarriedOver(): ReactElement {
  const dispatch = useAppDispatch();
  const earlier = useAppSelector((state) => describeEarlier(state.identify.earlier));
  const setAside = useAppSelector((state) => state.identify.setAside.at(0));

  return (
    <>
      {setAside && (
        <Notice
          look="info"
          text="The readings you had typed before are set aside."
          actions={[
            { label: 'Put back', onPress: () => dispatch(putBackForm(setAside)) },
            { label: 'Discard', onPress: () => dispatch(discardSetAside()) },
          ]}
        />
      )}
      {earlier !== '' && (
        <Notice
          look="info"
          text={`From earlier: ${earlier}.`}
          actions={[{ label: 'Clear', onPress: () => dispatch(clearEarlier()) }]}
        />
      )}
    </>
  );
}
