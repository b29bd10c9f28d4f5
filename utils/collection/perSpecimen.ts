import type { Specimen } from '@/types/specimen';

/** Records never change in place, so what is derived from one holds as long as it lives. */
export function perSpecimen(
  derive: (specimen: Specimen) => string,
): (specimen: Specimen) => string {
  const cache = new WeakMap<Specimen, string>();
  return (specimen) => {
    let text = cache.get(specimen);
    if (text === undefined) {
      text = derive(specimen);
      cache.set(specimen, text);
    }
    return text;
  };
}
