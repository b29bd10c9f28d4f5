import type { AppThunk } from '@/store/createAppStore';
import { settingsChanged } from '@/store/events';
import type { Settings } from '@/types/settings';
import { formatStamp, timestamp } from '@/utils/text/dates';

/** Every action that changes stored data resolves to whether the change is safely stored. */
export type SavingThunk = AppThunk<Promise<boolean>>;

export function loadRecords(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { keeper }) => keeper.load();
}

export function retryStorage(): SavingThunk {
  return (_dispatch, _getState, { keeper }) => keeper.retry();
}

export function clearStored(scope: 'history' | 'all'): SavingThunk {
  return (_dispatch, _getState, { keeper }) => keeper.clear(scope);
}

export function changeSettings(changes: Partial<Settings>): SavingThunk {
  return async (dispatch, getState, { keeper }) => {
    dispatch(settingsChanged({ before: getState().settings, changes }));
    return (await keeper.flush()) && keeper.logbook.settings.isWritable;
  };
}

export function shareSetAside(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { keeper, exchange }) =>
    exchange.shareJson(
      `loupebook-damaged-data-${formatStamp(timestamp())}.json`,
      JSON.stringify({ damagedValues: [...keeper.logbook.setAside.texts] }),
    );
}
