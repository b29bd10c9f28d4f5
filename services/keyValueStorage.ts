import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/types/services';

export const keyValueStorage: KeyValueStorage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
