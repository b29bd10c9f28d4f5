import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ParamError } from '@/components/identify/ParamError';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ColorChips } from '@/components/ui/ColorChips';
import { Field } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';
import type { Segment } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { CRYSTAL_SYSTEMS } from '@/constants/vocabulary';
import { useDecimal } from '@/hooks/storeHooks';
import { useNumberKeyboard } from '@/hooks/useNumberKeyboard';
import type { GemColor, ReferenceFilters } from '@/types/mineral';
import type { EntryField, ParamEntry } from '@/types/reading';
import { formatNumber } from '@/utils/numbers/formatNumber';
import { shownProblem } from '@/utils/readings/checkParam';
import { typeInto } from '@/utils/readings/entries';
import { checkRiBounds } from '@/utils/reference/checkRiBounds';
import { NO_FILTERS } from '@/utils/reference/filterMinerals';
import { capitalize, countOf } from '@/utils/text/wording';

const ORIGINS: Segment<ReferenceFilters['origin']>[] = [
  { value: 'natural', label: 'Natural' },
  { value: 'synthetic', label: 'Synthetic' },
  { value: 'both', label: 'Both' },
];

interface FilterSheetProps {
  filters: ReferenceFilters;
  matchCount: number;
  onChange: (changes: Partial<ReferenceFilters>) => void;
  onClose: () => void;
}

export function FilterSheet({
  filters,
  matchCount,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const [resets, setResets] = useState(0);
  const [isRiValid, setIsRiValid] = useState(true);
  const { colors, crystalSystem } = filters;
  const handleColor = (color: GemColor): void =>
    onChange({
      colors: colors.includes(color) ? colors.filter((each) => each !== color) : [...colors, color],
    });
  const handleReset = (): void => {
    onChange(NO_FILTERS);
    setResets(resets + 1);
    setIsRiValid(true);
  };

  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <>
          <Button kind="plain" label="Reset" onPress={handleReset} className="min-w-24" />
          <Button
            label={`Show ${countOf(matchCount, 'mineral')}`}
            onPress={onClose}
            isDisabled={!isRiValid}
            className="grow"
          />
        </>
      }
    >
      <RiFields key={resets} filters={filters} onChange={onChange} onCheck={setIsRiValid} />
      <Segmented
        label="Natural or synthetic"
        segments={ORIGINS}
        value={filters.origin}
        onChange={(origin) => onChange({ origin })}
      />
      <ChipGroup
        title="Crystal system"
        options={CRYSTAL_SYSTEMS}
        selected={[crystalSystem]}
        onPress={(next) => onChange({ crystalSystem: next === crystalSystem ? null : next })}
      />
      <ColorChips selected={colors} onPress={handleColor} />
    </Sheet>
  );
}

interface RiFieldsProps extends Pick<FilterSheetProps, 'filters' | 'onChange'> {
  onCheck: (isValid: boolean) => void;
}

/** The typed text lives here, inside the sheet: an input controlled from outside it drops keys. */
function RiFields({ filters, onChange, onCheck }: RiFieldsProps): ReactElement {
  const decimal = useDecimal();
  const keyboard = useNumberKeyboard();
  const [focused, setFocused] = useState<EntryField>();
  const [entry, setEntry] = useState((): ParamEntry => {
    const [min, max] = [filters.riMin, filters.riMax].map((ri) =>
      ri === null ? '' : formatNumber(ri, decimal, 2, 3),
    );
    return { mode: 'range', value: '', min, max };
  });

  const problem = shownProblem(checkRiBounds(entry, decimal).check, focused);
  const handleChange = (next: ParamEntry): void => {
    setEntry(next);
    const { bounds, check } = checkRiBounds(next, decimal);
    onChange(bounds);
    onCheck(check.status !== 'invalid');
  };

  return (
    <View>
      <View className="flex-row gap-3">
        {(['min', 'max'] as const).map((field) => (
          <Field
            key={field}
            {...keyboard}
            label={`RI ${capitalize(field)}`}
            placeholder="Any"
            value={entry[field]}
            isInvalid={problem?.field === field}
            onChangeText={(text) => handleChange(typeInto(entry, field, text))}
            onFocusChange={(isFocused) => setFocused(isFocused ? field : undefined)}
            className="flex-1"
          />
        ))}
      </View>
      {problem && <ParamError problem={problem} onFix={handleChange} />}
    </View>
  );
}
