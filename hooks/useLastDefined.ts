import { useState } from 'react';

/** Keeps a just-deleted record on its screen while that screen closes, in place of "not found". */
export function useLastDefined<T>(value: T | null | undefined): T | null | undefined {
  const [last, setLast] = useState(value);
  if (value && value !== last) setLast(value);
  return value ?? last;
}
