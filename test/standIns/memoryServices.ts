import type { DeviceInfo, Services } from '@/types/services';

import { MemoryExchange } from './memoryExchange';
import { MemoryFiles } from './memoryFiles';
import { createMemoryEncoder, MemoryPicker } from './memoryPhotos';
import { MemoryPrinter } from './memoryPrinter';
import { MemoryStorage } from './memoryStorage';

/** Shared, so that two phones never make the same id. */
let ids = 0;

/** A phone in memory. A second store on the same services is the app launched again. */
export function createMemoryServices() {
  const files = new MemoryFiles();
  const device: DeviceInfo = {
    appVersion: '1.0.0',
    regionDecimal: 'dot',
    newId: () => `00000000-0000-4000-8000-${String((ids += 1)).padStart(12, '0')}`,
  };
  const services = {
    storage: new MemoryStorage(),
    picker: new MemoryPicker(files),
    encoder: createMemoryEncoder(files),
    files,
    exchange: new MemoryExchange(files),
    printer: new MemoryPrinter(files),
    device,
    systemSettingsOpened: 0,
    async openSystemSettings() {
      services.systemSettingsOpened += 1;
    },
  };
  return services satisfies Services;
}
