import { Platform } from 'react-native';
import type { TextInputProps } from 'react-native';

import { useDecimal } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';

/** The iOS decimal pad has only the region's separator, and no Done key of its own. */
export function useNumberKeyboard(): TextInputProps {
  const lacksSeparator = useServices().device.regionDecimal !== useDecimal();
  return {
    keyboardType:
      Platform.OS === 'ios' && lacksSeparator ? 'numbers-and-punctuation' : 'decimal-pad',
    returnKeyType: 'done',
    autoCorrect: false,
  };
}
