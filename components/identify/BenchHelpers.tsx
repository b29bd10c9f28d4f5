import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Scale from 'lucide-react-native/icons/scale';

import { WeightsDialog } from '@/components/identify/WeightsDialog';
import { Button } from '@/components/ui/Button';
import { useAppSelector, useDecimal } from '@/hooks/storeHooks';
import { useToast } from '@/hooks/useToast';
import type { ParamEntry, ParamKey } from '@/types/reading';
import {
  birefringenceEntry,
  fillOver,
  overLimitEntry,
  spotEntry,
} from '@/utils/readings/benchHelpers';
import { entryText } from '@/utils/readings/entries';

interface HelperProps {
  entry: ParamEntry;
  onChange: (entry: ParamEntry) => void;
  onNeedValue: () => void;
}

function RiHelpers({ entry, onChange, onNeedValue }: HelperProps): ReactElement {
  const decimal = useDecimal();
  const showToast = useToast();
  const handleSpot = (): void => {
    const spot = entry.source === 'spot' ? entry : spotEntry(entry, decimal);
    if (spot) return onChange(spot);
    onNeedValue();
    showToast({ message: 'Type the one value you read, then tap Spot reading' });
  };
  return (
    <View className="shrink flex-row flex-wrap justify-end">
      <Button
        kind="helper"
        label="Over the limit"
        onPress={() => onChange(overLimitEntry(decimal))}
      />
      <Button kind="helper" label="Spot reading" onPress={handleSpot} />
    </View>
  );
}

function BirefringenceHelper({ entry, onChange }: HelperProps): ReactElement | null {
  const ri = useAppSelector((state) => state.identify.ri);
  const offer = birefringenceEntry(ri, useDecimal());
  if (!offer || offer.value === entry.value) return null;
  return (
    <Button
      kind="helper"
      label={`Use ${offer.value} from RI`}
      onPress={() => onChange({ ...offer, isFromRi: true })}
    />
  );
}

function SgHelper({ onChange }: HelperProps): ReactElement {
  const [isWeighing, setIsWeighing] = useState(false);
  return (
    <>
      <Button kind="helper" icon={Scale} label="From weights" onPress={() => setIsWeighing(true)} />
      {isWeighing && <WeightsDialog onUse={onChange} onClose={() => setIsWeighing(false)} />}
    </>
  );
}

const HELPERS = { ri: RiHelpers, birefringence: BirefringenceHelper, sg: SgHelper };

/** A module's shortcuts. Each fills an ordinary value or range, and only when it is tapped. */
export function BenchHelpers({
  param,
  entry,
  onChange,
  onNeedValue,
}: HelperProps & { param: ParamKey }): ReactElement {
  const Helper = HELPERS[param];
  const { replaced } = entry;
  // A spot range shows the value behind it, and Single returns to that.
  const hidesTyped = replaced && entry.source !== 'spot';
  return (
    <>
      {hidesTyped && (
        <Button
          kind="helper"
          label={`Back to ${entryText(replaced)}`}
          onPress={() => onChange(replaced)}
        />
      )}
      <Helper
        entry={entry}
        onChange={(filled) => onChange(fillOver(entry, filled))}
        onNeedValue={onNeedValue}
      />
    </>
  );
}
