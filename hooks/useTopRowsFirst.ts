import { startTransition, useEffect, useState } from 'react';

/** About what fits between a search box and the keyboard. */
const TOP_ROWS = 4;

const PAINTED_MS = 40;

/**
 * Gives a new query's rows in two steps: first those above the keyboard, and then the others. Until
 * then these are the last query's, so the list has to key its rows by their place.
 */
export function useTopRowsFirst<T>(
  rows: readonly T[],
  query: string,
  isSame: (a: T, b: T) => boolean,
): readonly T[] {
  const [drawn, setDrawn] = useState({ rows, query });
  useEffect(() => {
    if (drawn.rows === rows) return undefined;
    const timer = setTimeout(() => startTransition(() => setDrawn({ rows, query })), PAINTED_MS);
    return () => clearTimeout(timer);
  }, [drawn, rows, query]);

  const top = rows.slice(0, TOP_ROWS);
  const isTopDrawn = top.every((row, at) => at < drawn.rows.length && isSame(row, drawn.rows[at]));
  if (drawn.query === query || isTopDrawn) return rows;
  return top.concat(drawn.rows.slice(TOP_ROWS, rows.length));
}
