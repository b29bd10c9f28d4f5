import { useCallback, useEffect, useMemo, useState } from 'react';

import { useAppSelector } from '@/hooks/storeHooks';
import type { CollectionView, Specimen } from '@/types/specimen';
import { filterByTab, sortSpecimens } from '@/utils/collection/browseCollection';
import { keptIn, placeKey } from '@/utils/collection/places';
import { prepareSearch, searchSpecimens } from '@/utils/collection/searchSpecimens';

export interface CollectionBrowser {
  view: CollectionView;
  /** What the search and the place leave, of any status. */
  found: readonly Specimen[];
  /** Those of them on the current tab. */
  shown: readonly Specimen[];
  /** Any change but typing returns the list to its top, an empty one too. */
  change: (changes: Partial<CollectionView>) => void;
  scrollKey: number;
  /** Changes when the search is cleared for the user. */
  searchKey: number;
}

const EVERYTHING: CollectionView = {
  tab: 'all',
  query: '',
  place: null,
  order: 'newest',
  isReversed: false,
};

/** The view without whatever would hide this specimen. */
function showing(view: CollectionView, specimen: Specimen | undefined): CollectionView {
  const { tab, place } = view;
  const isThere = specimen && place !== null && placeKey(place) === placeKey(specimen.storagePlace);
  return {
    ...view,
    query: '',
    place: isThere ? place : null,
    tab: tab === specimen?.status ? tab : 'all',
  };
}

/** Few enough to leave a frame its time. */
const SLICE = { specimens: 100, pauseMs: 16 };

/** Spares the first key of a search the folding of the whole collection's text. */
function usePreparedSearch(specimens: readonly Specimen[]): void {
  useEffect(() => {
    let done = 0;
    const timer = setInterval(() => {
      prepareSearch(specimens.slice(done, (done += SLICE.specimens)));
      if (done >= specimens.length) clearInterval(timer);
    }, SLICE.pauseMs);
    return () => clearInterval(timer);
  }, [specimens]);
}

export function useCollectionView(): CollectionBrowser {
  const specimens = useAppSelector((state) => state.specimens.list);
  usePreparedSearch(specimens);
  const count = useAppSelector((state) =>
    state.specimens.isLoaded ? state.specimens.list.length : null,
  );
  const [state, setState] = useState({ view: EVERYTHING, count, scrollKey: 0, searchKey: 0 });
  const { view, scrollKey, searchKey } = state;

  if (count !== state.count) {
    // An empty collection has no search box, so no search may linger there either.
    const isAfresh = state.count !== null && count !== null && (count > state.count || count === 0);
    setState(
      isAfresh
        ? {
            view: showing(view, specimens[0]),
            count,
            scrollKey: scrollKey + 1,
            searchKey: searchKey + 1,
          }
        : { ...state, count },
    );
  }

  const change = useCallback(
    (changes: Partial<CollectionView>) =>
      setState((last) => ({
        ...last,
        view: { ...last.view, ...changes },
        scrollKey: last.scrollKey + ('query' in changes ? 0 : 1),
      })),
    [],
  );

  const { tab, query, place, order, isReversed } = view;
  const sorted = useMemo(
    () => sortSpecimens(place === null ? specimens : keptIn(specimens, place), order, isReversed),
    [isReversed, order, place, specimens],
  );
  // A place that has been emptied is no longer a place.
  if (place !== null && sorted.length === 0) change({ place: null });
  const found = useMemo(() => searchSpecimens(sorted, query), [query, sorted]);
  const shown = useMemo(() => filterByTab(found, tab), [found, tab]);
  return { view, found, shown, change, scrollKey, searchKey };
}
