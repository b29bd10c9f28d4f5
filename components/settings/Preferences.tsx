import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import type { Segment, SegmentedProps } from '@/components/ui/Segmented';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { changeSettings } from '@/store/actions/storageActions';
import type { Decimal, Settings, Units } from '@/types/settings';

const UNITS: Segment<Units>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

const DECIMALS: Segment<Decimal>[] = [
  { value: 'dot', label: 'Dot' },
  { value: 'comma', label: 'Comma' },
];

function ChoiceRow<T extends string>(props: SegmentedProps<T>): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <AppText weight="strong">{props.label}</AppText>
      <View className="min-w-40">
        <Segmented {...props} />
      </View>
    </View>
  );
}

export function Preferences(): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const change = (changes: Partial<Settings>): void => void dispatch(changeSettings(changes));
  return (
    <Card>
      <ChoiceRow
        label="Units"
        segments={UNITS}
        value={settings.units}
        onChange={(units) => change({ units })}
      />
      <ChoiceRow
        label="Decimal"
        segments={DECIMALS}
        value={settings.decimal}
        onChange={(decimal) => change({ decimal })}
      />
      <SwitchRow
        label="Show Input Hints"
        hint="Typical ranges under each reading"
        value={settings.showHints}
        onChange={(showHints) => change({ showHints })}
      />
      <SwitchRow
        label="Auto-save Sessions"
        hint="Keep every identification in History"
        value={settings.autoSave}
        onChange={(autoSave) => change({ autoSave })}
      />
    </Card>
  );
}
