import { createBrowserExchange } from '@/dev/standIns/browserExchange';
import { createBrowserFiles } from '@/dev/standIns/browserFiles';
import { browserPrinter } from '@/dev/standIns/browserPrinter';
import { createBrowserStorage } from '@/dev/standIns/browserStorage';
import { readDeviceInfo } from '@/services/deviceInfo';
import { imageEncoder } from '@/services/imageEncoder';
import { photoPicker } from '@/services/photoPicker';
import type { Services } from '@/types/services';

export function createBrowserServices(): Services {
  const files = createBrowserFiles();
  return {
    storage: createBrowserStorage(),
    picker: photoPicker,
    encoder: imageEncoder,
    files,
    exchange: createBrowserExchange(files),
    printer: browserPrinter,
    device: readDeviceInfo(),
    async openSystemSettings() {
      window.alert('On a phone, this opens the system settings for Loupebook.');
    },
  };
}
