import { useEffect } from 'react';

import { searchNames } from '@/utils/reference/searchNames';

const AFTER_OPENING_MS = 250;

/** Readies the name search once its screen has opened, so that the first key does not wait. */
export function useNameIndex(): void {
  useEffect(() => {
    const timer = setTimeout(() => searchNames('q'), AFTER_OPENING_MS);
    return () => clearTimeout(timer);
  }, []);
}
