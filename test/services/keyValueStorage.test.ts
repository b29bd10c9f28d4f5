import { Platform } from 'react-native';

import { disk } from './doubles/phone';
import { keyValueStorage } from '@/services/keyValueStorage';

it('sets, gets and removes a value', async () => {
  await keyValueStorage.set('settings', '{}');
  expect(await keyValueStorage.get('settings')).toBe('{}');
  await keyValueStorage.remove('settings');
  expect(await keyValueStorage.get('settings')).toBeNull();
});

it('rejects a write that fails', async () => {
  disk.isFull = true;
  await expect(keyValueStorage.set('settings', '{}')).rejects.toThrow('disk is full');
});

if (Platform.OS === 'android') {
  it('does not pass off a value that is too large to read as empty', async () => {
    await keyValueStorage.set('sessions', 'x'.repeat(3_000_000));
    await expect(keyValueStorage.get('sessions')).rejects.toThrow('Row too big');
  });
}
