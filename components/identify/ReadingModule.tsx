import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TextInput } from 'react-native';
import X from 'lucide-react-native/icons/x';

import { BenchHelpers } from '@/components/identify/BenchHelpers';
import { ParamError } from '@/components/identify/ParamError';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CARD_FRAME } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Segmented } from '@/components/ui/Segmented';
import type { Segment } from '@/components/ui/Segmented';
import { PARAM_RULES } from '@/constants/readings';
import { useAppDispatch, useAppSelector, useDecimal } from '@/hooks/storeHooks';
import { useNumberKeyboard } from '@/hooks/useNumberKeyboard';
import { useWantedInput } from '@/hooks/useWantedInput';
import { editReading } from '@/store/actions/identifyActions';
import type { EntryField, ParamEntry, ParamKey, ParamMode } from '@/types/reading';
import { localize } from '@/utils/numbers/formatNumber';
import { switchMode } from '@/utils/readings/benchHelpers';
import { checkParam, shownProblem } from '@/utils/readings/checkParam';
import { clearEntry, typeInto } from '@/utils/readings/entries';

const MODES: Segment<ParamMode>[] = [
  { value: 'single', label: 'Single' },
  { value: 'range', label: 'Range' },
];

const FIELDS: Record<ParamMode, EntryField[]> = { single: ['value'], range: ['min', 'max'] };

const PLACEHOLDERS: Record<EntryField, string> = { value: 'Value', min: 'Min', max: 'Max' };

export function ReadingModule({ param }: { param: ParamKey }): ReactElement {
  const dispatch = useAppDispatch();
  const decimal = useDecimal();
  const entry = useAppSelector((state) => state.identify[param]);
  const isEarlier = useAppSelector((state) => state.identify.earlier.includes(param));
  const showHints = useAppSelector((state) => state.settings.showHints);
  const keyboard = useNumberKeyboard();
  const [focusedIndex, setFocusedIndex] = useState(-1);
  const firstInput = useRef<TextInput>(null);
  const focusInput = (): void => firstInput.current?.focus();
  useWantedInput(param, focusInput);

  const { name, typicalText } = PARAM_RULES[param];
  const check = checkParam(param, entry, decimal);
  const problem = shownProblem(check, FIELDS[entry.mode][focusedIndex]);
  const handleChange = (next: ParamEntry): void => dispatch(editReading(param, next));

  return (
    <View className={`${CARD_FRAME} px-3 pt-1.5`}>
      <View className="flex-row flex-wrap items-center justify-between pb-1.5">
        <AppText role="heading" aria-level={2} size="subhead">
          {name}
        </AppText>
        {isEarlier && (
          <View className="grow px-2">
            <Badge look="accent" label="Earlier" />
          </View>
        )}
        <Segmented
          label={`${PARAM_RULES[param].shortName} mode`}
          segments={MODES}
          value={entry.mode}
          onChange={() => handleChange(switchMode(param, entry, decimal))}
        />
      </View>

      <View className="-mr-2 flex-row items-center">
        <View className="flex-1 flex-row gap-2">
          {FIELDS[entry.mode].map((field, index) => (
            <Input
              key={index}
              ref={index === 0 ? firstInput : undefined}
              {...keyboard}
              label={field === 'value' ? name : `${name} ${field}`}
              placeholder={PLACEHOLDERS[field]}
              value={entry[field]}
              isInvalid={problem?.field === field}
              onChangeText={(text) => handleChange(typeInto(entry, field, text))}
              onFocusChange={(isFocused) => setFocusedIndex(isFocused ? index : -1)}
              className="flex-1 px-3"
            />
          ))}
        </View>
        <IconButton
          label={`Clear ${name}`}
          icon={X}
          tone="quiet"
          isDisabled={check.status === 'blank'}
          onPress={() => handleChange(clearEntry(entry))}
        />
      </View>

      {problem ? (
        <ParamError problem={problem} onFix={handleChange} />
      ) : (
        <View className="-mr-2 min-h-3 flex-row flex-wrap items-center justify-end">
          {showHints && (
            <AppText size="meta" tone="quiet" className="shrink grow basis-28 py-1.5 pr-1">
              {localize(`Typical ${typicalText}`, decimal)}
              {param === 'birefringence' && ' · Leave blank if not measurable'}
            </AppText>
          )}
          <BenchHelpers
            param={param}
            entry={entry}
            onChange={handleChange}
            onNeedValue={focusInput}
          />
        </View>
      )}
    </View>
  );
}
