import { configureStore } from '@reduxjs/toolkit';
import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/types/services';

import { Persistence } from './persistence/Persistence';
import { PhotoImporter } from './persistence/PhotoImporter';
import { rootReducer } from './rootReducer';
import type { AppState } from './rootReducer';
import { settingsSlice } from './slices/settingsSlice';

interface ThunkTools extends Services {
  persistence: Persistence;
  photoImporter: PhotoImporter;
}

export type AppThunk<Result = void> = ThunkAction<Result, AppState, ThunkTools, UnknownAction>;
export type AppDispatch = ThunkDispatch<AppState, ThunkTools, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const settings = { ...settingsSlice.getInitialState(), decimal: services.device.regionDecimal };
  const persistence = new Persistence(services, settings);
  const photoImporter = new PhotoImporter(services, (path) => persistence.discardUnlessUsed(path));
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { settings },
    devTools: false,
    middleware: (defaults) =>
      // The two development checks walk the whole collection on every keystroke.
      defaults({
        thunk: { extraArgument: { ...services, persistence, photoImporter } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  persistence.open(store);
  return store;
}
