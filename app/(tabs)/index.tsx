import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Link from 'lucide-react-native/icons/link';

import { SpecimenPicker } from '@/components/collection/SpecimenPicker';
import { SpecimenRow } from '@/components/collection/SpecimenRow';
import { CarriedOver } from '@/components/identify/CarriedOver';
import { IdentifyActions } from '@/components/identify/IdentifyActions';
import { OptionalInputs } from '@/components/identify/OptionalInputs';
import { ReadingModule } from '@/components/identify/ReadingModule';
import { Button } from '@/components/ui/Button';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { PARAM_KEYS } from '@/constants/readings';
import { useAppDispatch, useAppSelector, useSpecimen } from '@/hooks/storeHooks';
import { linkIdentify } from '@/store/actions/identifyActions';

export default function IdentifyRoute(): ReactElement {
  const dispatch = useAppDispatch();
  const specimen = useSpecimen(useAppSelector((state) => state.identify.specimenId));
  const round = useAppSelector((state) => state.identify.round);
  const [isPicking, setIsPicking] = useState(false);
  const handlePick = (): void => setIsPicking(true);
  const handleLink = (id: string | null): void => dispatch(linkIdentify(id));

  return (
    <ScrollPage
      title="Identify"
      scrollKey={round}
      aside={
        !specimen && (
          <Button
            kind="link"
            icon={Link}
            label="Link specimen"
            onPress={handlePick}
            className="-mr-2"
          />
        )
      }
      footer={<IdentifyActions />}
    >
      <View className="-mt-2 gap-1.5">
        {specimen && (
          <SpecimenRow specimen={specimen} onPress={handlePick} onUnlink={() => handleLink(null)} />
        )}
        <CarriedOver />
        {PARAM_KEYS.map((param) => (
          <ReadingModule key={param} param={param} />
        ))}
      </View>
      <OptionalInputs />
      {isPicking && <SpecimenPicker onPick={handleLink} onClose={() => setIsPicking(false)} />}
    </ScrollPage>
  );
}
