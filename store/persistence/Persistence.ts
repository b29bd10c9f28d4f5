import type { Store } from '@reduxjs/toolkit';

import { allDataCleared } from '@/store/events';
import type { AppState } from '@/store/rootReducer';
import { backupChanged } from '@/store/slices/backupSlice';
import { historyCleared } from '@/store/slices/sessionsSlice';
import { numbersRetired } from '@/store/slices/specimensSlice';
import { storageReported } from '@/store/slices/storageSlice';
import type { OnProgress } from '@/types/progress';
import type { Services } from '@/types/services';
import type { Settings } from '@/types/settings';
import type { Specimen } from '@/types/specimen';

import { loadRecords, loadSettingsAndDraft } from './loadLogbook';
import { StoredDocuments } from './StoredDocuments';
import { StoredLogbook } from './StoredLogbook';
import { TaskQueue } from './TaskQueue';

const STORED_SLICES = ['settings', 'backup', 'specimens', 'sessions', 'draft'] as const;

/** All that thunks see of the storage. It follows the store and writes every change through. */
export class Persistence {
  private readonly queue = new TaskQueue();
  private readonly logbook: StoredLogbook;
  private readonly documents: StoredDocuments;
  private store!: Store<AppState>;
  private loading?: Promise<void>;
  private nextFlush?: Promise<boolean>;
  private onNextProgress?: OnProgress;
  /** Clear all data has still to remove the files. */
  private isClearing = false;

  constructor({ storage, files }: Services, defaultSettings: Settings) {
    this.logbook = new StoredLogbook(storage, defaultSettings, () => {
      this.store.dispatch(backupChanged({ isDamageNew: true }));
    });
    this.documents = new StoredDocuments(files, this.logbook, () => this.store.getState());
  }

  /** Reads what the first screen needs, and from then on follows the store. */
  open(store: Store<AppState>): void {
    this.store = store;
    void this.queue.run(async () => {
      await loadSettingsAndDraft(this.logbook, store);
      store.dispatch(storageReported({ isOpen: true }));
      let previous = store.getState();
      store.subscribe(() => {
        const [before, after] = [previous, store.getState()];
        previous = after;
        this.documents.log.follow(before, after);
        if (STORED_SLICES.some((slice) => before[slice] !== after[slice])) void this.flush();
      });
    });
  }

  /** Reads the specimens and sessions, once. Nothing is written before this ends. */
  load(): Promise<void> {
    this.loading ??= this.queue.run(() => loadRecords(this.logbook, this.store));
    return this.loading;
  }

  /** Runs a task after loading, while nothing else touches the storage or the photo files. */
  runExclusive<T>(task: () => Promise<T>): Promise<T> {
    void this.load();
    return this.queue.run(task);
  }

  /** Writes all that has changed. Resolves to whether the state at the call is now stored. */
  flush(onProgress?: OnProgress): Promise<boolean> {
    this.onNextProgress ??= onProgress;
    this.nextFlush ??= this.runExclusive(async () => {
      const isStored = await this.write().then(
        () => true,
        () => false,
      );
      const faults = { ...this.logbook.faults(), ...this.documents.losses() };
      this.store.dispatch(storageReported({ ...faults, hasWriteFailed: !isStored }));
      return isStored;
    });
    return this.nextFlush;
  }

  /** Reads again what could not be read, then writes what could not be written. */
  async retry(): Promise<boolean> {
    await this.runExclusive(async () => {
      await loadSettingsAndDraft(this.logbook, this.store);
      await loadRecords(this.logbook, this.store);
    });
    return this.flush();
  }

  /** Removes the sessions, or everything but the settings, including keys that cannot be read. */
  async clear(scope: 'history' | 'all'): Promise<boolean> {
    const isCleared = await this.runExclusive(async () => {
      await loadRecords(this.logbook, this.store);
      this.logbook.requireEveryKey(scope);
      if (scope === 'all') await this.documents.safetyCopy.remove();
      this.logbook.allowOverwrite(scope);
      this.store.dispatch(scope === 'all' ? allDataCleared() : historyCleared());
      if (scope === 'all') {
        // With the copy gone they need no log, for which a full disk would have no room.
        this.documents.log.specimens.clear();
        this.isClearing = true;
      }
      // A full store has room for what is waiting only after this. The flush reports a failure.
      await this.logbook.removeSessions().catch(() => undefined);
      return true;
    }).catch(() => false);
    return (await this.flush()) && isCleared;
  }

  /** Has a new photo file deleted at the next save, unless a specimen or the form has it by then. */
  discardUnlessUsed(photo: string): void {
    this.documents.log.photos.add(photo);
  }

  /** Writes the safety copy now, and not when its delay is up. */
  refreshSafetyCopy(): Promise<void> {
    return this.documents.safetyCopy.refresh();
  }

  /** The specimens that the storage lost and the user did not delete. */
  missingSpecimens(): Specimen[] {
    return this.documents.safetyCopy.missingFrom(this.store.getState().specimens.list);
  }

  setAsideTexts(): string[] {
    return [...this.logbook.setAside.texts];
  }

  canStoreSettings(): boolean {
    return this.logbook.settings.isWritable;
  }

  /** Whether the user has never changed a setting. */
  hasDefaultSettings(): boolean {
    return this.canStoreSettings() && this.logbook.isDefault(this.store.getState().settings);
  }

  private async write(): Promise<void> {
    // Files that cannot be read stop no save, and are tried again at the next.
    const numbers = await this.documents.check().catch(() => []);
    if (numbers.length > 0) this.store.dispatch(numbersRetired(numbers));

    const [state, onProgress] = [this.store.getState(), this.onNextProgress];
    this.nextFlush = this.onNextProgress = undefined;
    await this.documents.save(state, () => this.logbook.save(state, onProgress));
    if (this.isClearing) await this.documents.removeUnused();
    this.isClearing = false;
  }
}
