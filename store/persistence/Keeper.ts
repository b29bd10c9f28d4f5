import type { Store } from '@reduxjs/toolkit';

import { allDataCleared, settingsChanged } from '@/store/events';
import type { AppState } from '@/store/rootReducer';
import { draftOpened } from '@/store/slices/draftSlice';
import { historyCleared, sessionsLoaded } from '@/store/slices/sessionsSlice';
import { specimensLoaded } from '@/store/slices/specimensSlice';
import { storageReported } from '@/store/slices/storageSlice';
import type { Services } from '@/types/services';
import { hasChanges } from '@/utils/collection/specimenForm';

import { PhotoKeeper } from './PhotoKeeper';
import type { PhotoHolder } from './PhotoKeeper';
import { StoredLogbook } from './StoredLogbook';

/** The records that hold photos. */
function photoHolders({ specimens, draft }: AppState): readonly PhotoHolder[] {
  return draft ? [...specimens.list, draft.form] : specimens.list;
}

/** Loads the state from storage and writes every change through, one task at a time. */
export class Keeper {
  readonly photos: PhotoKeeper;
  readonly logbook: StoredLogbook;
  private store!: Store<AppState>;
  private queue: Promise<unknown> = Promise.resolve();
  private loading?: Promise<void>;
  private waitingFlush?: Promise<boolean>;
  /** Work on the files that is due after the next full write. */
  private readonly due = { sweep: true, caches: false };

  constructor(private readonly services: Services) {
    this.photos = new PhotoKeeper(services);
    this.logbook = new StoredLogbook(services.storage, () => {
      this.store.dispatch(storageReported({ isDamageNew: true }));
    });
  }

  /** Reads what the first screen needs, and from then on follows the store. */
  open(store: Store<AppState>): void {
    this.store = store;
    void this.enqueue(async () => {
      await this.readSettingsAndDraft();
      store.dispatch(storageReported({ isOpen: true }));
      let previous = store.getState();
      store.subscribe(() => {
        const [before, after] = [previous, store.getState()];
        previous = after;
        this.follow(before, after);
      });
    });
  }

  /** Reads the specimens and sessions, once. Nothing is written before this ends. */
  load(): Promise<void> {
    this.loading ??= this.enqueue(() => this.readRecords());
    return this.loading;
  }

  /** Runs a task after loading, while nothing else touches the storage or the photo files. */
  alone<T>(task: () => Promise<T>): Promise<T> {
    void this.load();
    return this.enqueue(task);
  }

  /** Writes all that has changed. Resolves to whether the state at the call is now stored. */
  flush(): Promise<boolean> {
    this.waitingFlush ??= this.alone(async () => {
      this.waitingFlush = undefined;
      const isStored = await this.write(this.store.getState()).then(
        () => true,
        () => false,
      );
      this.store.dispatch(storageReported({ ...this.logbook.faults(), hasWriteFailed: !isStored }));
      return isStored;
    });
    return this.waitingFlush;
  }

  /** Reads again what could not be read, then writes what could not be written. */
  async retry(): Promise<boolean> {
    await this.alone(async () => {
      await this.readSettingsAndDraft();
      await this.readRecords();
    });
    return this.flush();
  }

  /** Removes the sessions, or everything but the settings, including keys that cannot be read. */
  async clear(scope: 'history' | 'all'): Promise<boolean> {
    const isCleared = await this.alone(async () => {
      await this.readRecords();
      this.logbook.forfeit(scope);
      if (scope === 'all') {
        Object.assign(this.due, { sweep: true, caches: true });
        this.store.dispatch(storageReported({ isDamageNew: false }));
      }
      this.store.dispatch(scope === 'all' ? allDataCleared() : historyCleared());
      // A full store has room for what is waiting only after this. The flush reports a failure.
      await this.logbook.sessions.save([]).catch(() => undefined);
      return true;
    }).catch(() => false);
    return (await this.flush()) && isCleared;
  }

  private enqueue<T>(task: () => Promise<T>): Promise<T> {
    const result = this.queue.then(task);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private follow(before: AppState, after: AppState): void {
    const stored = ['settings', 'specimens', 'sessions', 'draft'] as const;
    if (stored.some((slice) => before[slice] !== after[slice])) void this.flush();
  }

  private async readSettingsAndDraft(): Promise<void> {
    const { dispatch, getState } = this.store;
    const [[settings], [draft]] = await Promise.all([
      this.logbook.settings.load(),
      this.logbook.draft.load(),
    ]);
    if (settings) dispatch(settingsChanged({ before: getState().settings, changes: settings }));
    if (draft && !getState().draft) dispatch(draftOpened(draft));
    else if (draft && hasChanges(draft)) this.logbook.setDraftAside(draft);
  }

  private async readRecords(): Promise<void> {
    const { dispatch, getState } = this.store;
    const { setAside, catalog, specimens, sessions } = this.logbook;
    const [[lastNumber = 0], loaded] = await Promise.all([
      catalog.load(),
      specimens.load(getState().specimens.list),
      setAside.load(),
    ]);
    dispatch(specimensLoaded({ specimens: loaded, lastNumber }));
    this.photos.track(photoHolders(getState()));
    dispatch(sessionsLoaded(await sessions.load(getState().sessions.list)));
  }

  /** Records first, then the files that they no longer point to. */
  private async write(state: AppState): Promise<void> {
    await this.logbook.save(state);
    // A file that stays behind fails no save. It does fail a clear.
    await this.tidyFiles(state).catch((error: unknown) => {
      if (this.due.caches) throw error;
    });
  }

  private async tidyFiles(state: AppState): Promise<void> {
    // A value that was not read may point to any photo.
    if (this.logbook.mayHideRecords()) return;
    if (this.due.sweep && this.logbook.setAside.texts.size === 0) {
      await this.photos.trackFolder();
      this.due.sweep = false;
    }
    await this.photos.sweep(photoHolders(state), [...this.logbook.setAside.texts]);
    if (this.due.caches) {
      await this.services.files.clearCaches();
      this.due.caches = false;
    }
  }
}
