import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import type { Mineral } from '@/types/mineral';
import type { Readings } from '@/types/reading';
import { checkObservations } from '@/utils/matching/reasons';
import { inputName } from '@/utils/readings/inputs';
import { describeSeen } from '@/utils/readings/observations';

interface ObservationChecksProps {
  readings: Readings;
  mineral: Mineral;
}

/** Each thing that was seen, and whether the mineral is expected to show it. */
export function ObservationChecks({ readings, mineral }: ObservationChecksProps): ReactElement[] {
  return checkObservations(readings, mineral).map(({ key, seen, unexpected }) => (
    <View key={key} accessible className="flex-row flex-wrap items-center justify-between gap-x-2">
      <AppText weight="strong">
        {inputName(key)}
        <AppText tone="quiet"> {describeSeen(key, seen)}</AppText>
      </AppText>
      {unexpected?.length ? (
        <Badge look="bad" label="Not expected" />
      ) : (
        <Badge look={unexpected ? 'good' : 'neutral'} label={unexpected ? 'Fits' : 'No data'} />
      )}
    </View>
  ));
}
