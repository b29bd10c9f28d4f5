import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useFocusEffect } from 'expo-router';

import { useAppSelector } from '@/hooks/storeHooks';
import type { Specimen } from '@/types/specimen';

export interface Selection {
  /** Null unless the user is selecting. */
  ids: ReadonlySet<string> | null;
  /** In the order on screen, and then those that were selected under another search. */
  specimens: readonly Specimen[];
  hiddenCount: number;
  toggle: (id: string) => void;
  select: (ids: ReadonlySet<string> | null) => void;
}

export function useSelection(shown: readonly Specimen[]): Selection {
  const all = useAppSelector((state) => state.specimens.list);
  const [ids, select] = useState<ReadonlySet<string> | null>(null);
  if (ids && all.length === 0) select(null);

  const toggle = useCallback((id: string) => {
    select((last) => {
      const next = new Set(last);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);

  const takesBack = ids !== null && Platform.OS === 'android';
  useFocusEffect(
    useCallback(() => {
      if (!takesBack) return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        select(null);
        return true;
      });
      return () => listener.remove();
    }, [takesBack]),
  );

  return useMemo(() => {
    const among = (list: readonly Specimen[]): Specimen[] =>
      ids ? list.filter(({ id }) => ids.has(id)) : [];
    const inSight = among(shown);
    const specimens = [...new Set([...inSight, ...among(all)])];
    return { ids, specimens, hiddenCount: specimens.length - inSight.length, toggle, select };
  }, [all, ids, shown, toggle]);
}
