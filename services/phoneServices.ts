import { Linking } from 'react-native';

import { readDeviceInfo } from '@/services/deviceInfo';
import { fileExchange } from '@/services/fileExchange';
import { imageEncoder } from '@/services/imageEncoder';
import { keyValueStorage } from '@/services/keyValueStorage';
import { photoFiles } from '@/services/photoFiles';
import { photoPicker } from '@/services/photoPicker';
import type { Services } from '@/types/services';

export function createPhoneServices(): Services {
  return {
    storage: keyValueStorage,
    picker: photoPicker,
    encoder: imageEncoder,
    files: photoFiles,
    exchange: fileExchange,
    device: readDeviceInfo(),
    openSystemSettings: () => Linking.openSettings(),
  };
}
