import { Platform } from 'react-native';

import { disk } from './disk';

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

export const storedValues = new Map<string, string>();

export const asyncStorage = {
  async getItem(key: string): Promise<string | null> {
    const value = storedValues.get(key) ?? null;
    if (Platform.OS === 'android' && Buffer.byteLength(value ?? '') > CURSOR_WINDOW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  },

  async setItem(key: string, value: string): Promise<void> {
    if (disk.isFull) throw new Error('database or disk is full');
    storedValues.set(key, value);
  },

  async removeItem(key: string): Promise<void> {
    storedValues.delete(key);
  },
};
