import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { DeviceInfo } from '@/types/services';

export function readDeviceInfo(): DeviceInfo {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    regionDecimal: getLocales()[0].decimalSeparator === ',' ? 'comma' : 'dot',
    newId: randomUUID,
  };
}
