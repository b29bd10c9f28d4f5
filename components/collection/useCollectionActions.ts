import type { MenuItem } from '@/components/collection/ActionMenu';
import type { Specimen } from '@/types/specimen';

export interface CollectionActions {
  /** Ways to bring specimens in, for the menu and the empty collection. */
  imports: MenuItem[];
  /** What can be made of all specimens, those shown or those selected, in the order on screen. */
  outputsOf: (specimens: readonly Specimen[]) => MenuItem[];
  /** What one of them is doing, while it takes time. */
  activity: string | null;
}

export function useCollectionActions(): CollectionActions {
  return { imports: [], outputsOf: () => [], activity: null };
}
