/** A function of texts that works out its result once for each set of them. */
export function memoize<Texts extends string[], Result>(
  work: (...texts: Texts) => Result,
): (...texts: Texts) => Result {
  const results = new Map<string, Result>();
  return (...texts) => {
    const key = texts.join('\0');
    if (!results.has(key)) results.set(key, work(...texts));
    return results.get(key) as Result;
  };
}
