import type { AppThunk } from '@/store/createAppStore';
import { settingsChanged } from '@/store/events';
import type { Settings } from '@/types/settings';
import { formatStamp, timestamp } from '@/utils/text/dates';

/** Every action that changes stored data resolves to whether the change is safely stored. */
export type SavingThunk = AppThunk<Promise<boolean>>;

/** Reads the records, then deletes the file that the last launch shared. */
export function loadRecords(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { persistence, exchange }) => {
    await persistence.load();
    await exchange.discardCopies().catch(() => undefined);
  };
}

export function retryStorage(): SavingThunk {
  return (_dispatch, _getState, { persistence }) => persistence.retry();
}

export function clearStored(scope: 'history' | 'all'): SavingThunk {
  return (_dispatch, _getState, { persistence }) => persistence.clear(scope);
}

export function changeSettings(changes: Partial<Settings>): SavingThunk {
  return async (dispatch, getState, { persistence }) => {
    dispatch(settingsChanged({ before: getState().settings, changes }));
    return (await persistence.flush()) && persistence.canStoreSettings();
  };
}

export function shareSetAside(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { persistence, exchange }) =>
    exchange.shareFile(`loupebook-damaged-data-${formatStamp(timestamp())}.json`, 'json', [
      JSON.stringify({ damagedValues: persistence.setAsideTexts() }),
    ]);
}
