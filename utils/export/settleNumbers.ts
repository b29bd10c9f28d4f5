import type { Specimen } from '@/types/specimen';
import type { NumberRange } from '@/types/storage';
import { catalogKey, continueSeries, rangesOf } from '@/utils/collection/catalogNumbers';
import { indexById } from '@/utils/storage/recordLists';
import { newestFirst } from '@/utils/text/dates';

export interface NumberChange {
  /** It has its new number. */
  specimen: Specimen;
  from: string;
}

/**
 * Gives each incoming specimen a number that no other has. A free number is kept.
 * One that clashes joins the specimen's former numbers, and the next of its series is given.
 */
export function settleNumbers(
  incoming: readonly Specimen[],
  own: readonly Specimen[],
  retired: readonly NumberRange[],
): { specimens: Specimen[]; renumbered: NumberChange[] } {
  const keyOf = ({ catalogNumber }: Specimen): string => catalogKey(catalogNumber);
  const [ownById, incomingById] = [indexById(own), indexById(incoming)];
  const isSettled = (specimen: Specimen): boolean =>
    specimen.catalogNumber === ownById.get(specimen.id)?.catalogNumber;
  const holders = own.map((each) => incomingById.get(each.id) ?? each).filter(isSettled);
  const taken = new Set(['', ...holders.map(keyOf)]);

  const unnumbered: Specimen[] = [];
  for (const specimen of incoming) {
    if (isSettled(specimen)) continue;
    (taken.has(keyOf(specimen)) ? unnumbered : holders).push(specimen);
    taken.add(keyOf(specimen));
  }

  const series = new Map<string | undefined, () => string>();
  const renumbered: NumberChange[] = [];
  for (const each of unnumbered.sort(newestFirst).reverse()) {
    const specimen = { ...each };
    incomingById.set(specimen.id, specimen);
    const from = specimen.catalogNumber;
    const prefix = rangesOf([specimen]).at(0)?.prefix;
    const next = series.get(prefix) ?? continueSeries([specimen, ...holders], retired);
    series.set(prefix, next);

    specimen.catalogNumber = ownById.get(specimen.id)?.catalogNumber ?? '';
    while (taken.has(keyOf(specimen))) specimen.catalogNumber = next();
    taken.add(keyOf(specimen));
    if (!from) continue;
    specimen.formerNumbers = [...new Set([...specimen.formerNumbers, from])];
    renumbered.push({ specimen, from });
  }
  return { specimens: [...incomingById.values()], renumbered };
}
