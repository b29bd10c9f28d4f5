import { startTransition, useEffect, useState } from 'react';

/** About what fits between a search box and the keyboard. */
const TOP_ROWS = 4;

const PAINTED_MS = 40;

/**
 * Gives a new query's rows in two steps: first those above the keyboard, and then the others. Until
 * then these are the last query's, so the list has to key its rows by their place.
 */
export function useTopRowsFirst<T>(rows: readonly T[], query: string): readonly T[] {
  const [drawn, setDrawn] = useState({ rows, query });
  useEffect(() => {
    if (drawn.rows === rows) return undefined;
    const timer = setTimeout(() => startTransition(() => setDrawn({ rows, query })), PAINTED_MS);
    return () => clearTimeout(timer);
  }, [drawn, rows, query]);
  if (drawn.query === query) return rows;
  return rows.slice(0, TOP_ROWS).concat(drawn.rows.slice(TOP_ROWS, rows.length));
}
