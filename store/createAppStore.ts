import { configureStore } from '@reduxjs/toolkit';
import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/types/services';

import { Keeper } from './persistence/Keeper';
import { rootReducer } from './rootReducer';
import type { AppState } from './rootReducer';
import { settingsSlice } from './slices/settingsSlice';

interface ThunkTools extends Services {
  persistence: Keeper;
}

export type AppThunk<Result = void> = ThunkAction<Result, AppState, ThunkTools, UnknownAction>;
export type AppDispatch = ThunkDispatch<AppState, ThunkTools, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const persistence = new Keeper(services);
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {
      settings: { ...settingsSlice.getInitialState(), decimal: services.device.regionDecimal },
    },
    devTools: false,
    middleware: (defaults) =>
      // The two development checks walk the whole collection on every keystroke.
      defaults({
        thunk: { extraArgument: { ...services, persistence } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  persistence.open(store);
  return store;
}
