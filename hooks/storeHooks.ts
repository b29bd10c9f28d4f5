import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppDispatch, AppStore } from '@/store/createAppStore';
import type { AppState } from '@/store/rootReducer';
import { selectSpecimen } from '@/store/selectors';
import type { Decimal } from '@/types/settings';
import type { Specimen } from '@/types/specimen';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useDecimal(): Decimal {
  return useAppSelector((state) => state.settings.decimal);
}

export function useSpecimen(id: string | null): Specimen | undefined {
  return useAppSelector((state) => selectSpecimen(state, id));
}
