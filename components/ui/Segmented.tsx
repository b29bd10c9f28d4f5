import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { tabRole } from '@/components/ui/tabRole';

import { Tappable } from './Tappable';

export interface Segment<T> {
  value: T;
  label: string;
  count?: number | string;
}

export interface SegmentedProps<T> {
  label: string;
  segments: readonly Segment<T>[];
  value: T;
  onChange: (value: T) => void;
  /** Called for a tap on the segment that is already on. */
  onReselect?: () => void;
  /** Tabs switch what a list shows; otherwise the segments are a choice, like radio buttons. */
  isTabs?: boolean;
}

export function Segmented<T extends string>({
  label,
  segments,
  value,
  onChange,
  onReselect,
  isTabs = false,
}: SegmentedProps<T>): ReactElement {
  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="max-w-full flex-row flex-wrap rounded-control bg-track"
    >
      {segments.map((segment) => {
        const isOn = segment.value === value;
        return (
          <Tappable
            key={segment.value}
            {...(isTabs ? tabRole(isOn) : { role: 'radio', 'aria-checked': isOn })}
            onPress={() => (isOn ? onReselect?.() : onChange(segment.value))}
            className="min-h-11 grow p-[3px] active:opacity-70"
          >
            <View
              className={`grow flex-row items-center justify-center gap-1 rounded-lg border px-2 ${isOn ? 'border-line bg-card' : 'border-track bg-track'}`}
            >
              <AppText size="meta" weight={isOn ? 'strong' : 'semi'} tone={isOn ? 'ink' : 'quiet'}>
                {segment.label}
              </AppText>
              {segment.count !== undefined && (
                <AppText size="meta" weight="strong" tone={isOn ? 'bronze' : 'quiet'}>
                  {segment.count}
                </AppText>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
