import { printAsync } from 'expo-print';

import { hasErrorCode } from '@/services/errorCode';
import type { Printer } from '@/types/services';

// iOS rejects when its dialog is closed without printing.
const CANCEL_CODES = ['ERR_PRINT_INCOMPLETE'];

export const printer: Printer = {
  async print(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      if (!hasErrorCode(error, CANCEL_CODES)) throw error;
    }
  },
};
