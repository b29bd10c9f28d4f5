import { useRef } from 'react';
import type { ReactElement } from 'react';
import { Platform, Switch, View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PALETTE } from '@/constants/tokens';
import { useDoubleTapCheck } from '@/hooks/useDoubleTapCheck';

import { Tappable } from './Tappable';

interface SwitchRowProps {
  label: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const BROWSER_LOOK = Platform.select({
  web: { activeThumbColor: PALETTE.champagne, style: { width: 48, height: 26 } },
});

/** The words toggle the switch too, which makes the whole row the target. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  // A switch reports its change without the touch, so the touch is checked on its way in.
  const isSecondTap = useDoubleTapCheck(true);
  const isStray = useRef(false);
  const checkTouch = (event: GestureResponderEvent): boolean => {
    isStray.current = isSecondTap(event);
    return false;
  };
  const handleSwitch = (isOn: boolean): void => {
    if (!isStray.current) onChange(isOn);
    isStray.current = false;
  };

  return (
    <View className="flex-row items-center">
      <Tappable
        accessible={false}
        tabIndex={-1}
        isRepeatable
        onPress={() => onChange(!value)}
        className="min-h-11 flex-1 justify-center pr-4"
      >
        <AppText weight="strong">{label}</AppText>
        <AppText size="meta" tone="quiet">
          {hint}
        </AppText>
      </Tappable>
      <View onStartShouldSetResponderCapture={checkTouch}>
        <Switch
          accessibilityLabel={label}
          className="self-center"
          value={value}
          onValueChange={handleSwitch}
          trackColor={{ true: PALETTE.forest, false: PALETTE.edge }}
          thumbColor={PALETTE.card}
          {...BROWSER_LOOK}
        />
      </View>
    </View>
  );
}
