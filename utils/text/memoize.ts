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

/** Records and their lists never change in place, so what is derived holds as long as they live. */
export function memoizeByIdentity<Source extends object, Result extends string | object>(
  derive: (source: Source) => Result,
): (source: Source) => Result {
  const results = new WeakMap<Source, Result>();
  return (source) => {
    let result = results.get(source);
    if (result === undefined) {
      result = derive(source);
      results.set(source, result);
    }
    return result;
  };
}
