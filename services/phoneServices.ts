import { Linking } from 'react-native';

import { readDeviceInfo } from '@/services/deviceInfo';
import { fileExchange } from '@/services/fileExchange';
import { imageEncoder } from '@/services/imageEncoder';
import { keyValueStorage } from '@/services/keyValueStorage';
import { photoPicker } from '@/services/photoPicker';
import { printer } from '@/services/printer';
import { storedFiles } from '@/services/storedFiles';
import type { Services } from '@/types/services';

export function createPhoneServices(): Services {
  return {
    storage: keyValueStorage,
    picker: photoPicker,
    encoder: imageEncoder,
    files: storedFiles,
    exchange: fileExchange,
    printer,
    device: readDeviceInfo(),
    openSystemSettings: () => Linking.openSettings(),
  };
}
