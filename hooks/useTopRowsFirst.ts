import { startTransition, useEffect, useState } from 'react';

const PAINTED_MS = 40;

/**
 * Gives a new query's rows in two steps: first the `topCount` above the keyboard, and then the others. Until
 * then these are the last query's, so the list has to key its rows by their place.
 */
export function useTopRowsFirst<T>(
  rows: readonly T[],
  query: string,
  topCount: number,
  isSame: (a: T, b: T) => boolean = Object.is,
): readonly T[] {
  const [drawn, setDrawn] = useState({ rows, query });
  useEffect(() => {
    if (drawn.rows === rows) return undefined;
    const timer = setTimeout(() => startTransition(() => setDrawn({ rows, query })), PAINTED_MS);
    return () => clearTimeout(timer);
  }, [drawn, rows, query]);

  const top = rows.slice(0, topCount);
  const isTopDrawn = top.every((row, at) => at < drawn.rows.length && isSame(row, drawn.rows[at]));
  if (drawn.query === query || isTopDrawn) return rows;
  return top.concat(drawn.rows.slice(topCount, rows.length));
}

export const keyByPlace = (_: unknown, place: number): string => String(place);
