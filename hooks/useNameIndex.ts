import { useEffect } from 'react';

import { searchNames } from '@/utils/reference/searchNames';

/** It takes the longest way through the search. */
const MISSPELLING = 'emrald';

const AFTER_OPENING_MS = 250;

/** Readies the name search once its screen has opened, so that the first key does not wait. */
export function useNameIndex(): void {
  useEffect(() => {
    const timer = setTimeout(() => searchNames(MISSPELLING), AFTER_OPENING_MS);
    return () => clearTimeout(timer);
  }, []);
}
