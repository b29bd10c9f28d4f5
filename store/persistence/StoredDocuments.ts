import { lruMemoize } from '@reduxjs/toolkit';

import { PHOTO_FOLDER, THUMBNAIL_FOLDER } from '@/constants/photos';
import type { AppState } from '@/store/rootReducer';
import { selectLogbook, selectPhotos, selectSpecimen } from '@/store/selectors';
import type { StoredFiles } from '@/types/services';
import type { Losses, NumberRange } from '@/types/storage';
import { rangesOf } from '@/utils/collection/catalogNumbers';
import { photosOf, thumbnailOf } from '@/utils/collection/photoPaths';
import { lostSpecimensIn } from '@/utils/storage/damagedText';
import { fingerprintOf } from '@/utils/storage/recordLists';

import { DeletionLog } from './DeletionLog';
import type { Deletions } from './DeletionLog';
import { SafetyCopy } from './SafetyCopy';
import type { StoredLogbook } from './StoredLogbook';

/** Keeps the document directory in step with the records: the safety copy, and deleted photos. */
export class StoredDocuments {
  readonly safetyCopy: SafetyCopy;
  readonly log: DeletionLog;
  /** The photos that were found beside an empty collection. */
  private strayPhotos: string[] = [];
  private readonly photosMissing = lruMemoize(photosOf);
  private readonly markOf = lruMemoize(fingerprintOf);

  constructor(
    private readonly files: StoredFiles,
    private readonly logbook: StoredLogbook,
    private readonly getState: () => AppState,
  ) {
    this.safetyCopy = new SafetyCopy(files);
    this.log = new DeletionLog(files);
  }

  /** Compares the loaded records with the files, once. Gives the numbers that only the files know. */
  async check(): Promise<NumberRange[]> {
    await this.log.load();
    if (this.safetyCopy.isChecked) return [];
    const { list } = this.getState().specimens;
    if (list.length === 0 && !this.logbook.mayHideRecords()) {
      this.strayPhotos = await this.files.list(PHOTO_FOLDER);
    }
    const salvaged = [...this.logbook.setAside.texts].flatMap(lostSpecimensIn);
    const retired = await this.safetyCopy.check(list, salvaged);
    this.pendingDeletions(this.getState());
    this.strayPhotos = this.unused(this.strayPhotos).filter((path) => !this.log.photos.has(path));
    return [...retired, ...rangesOf(this.safetyCopy.missingFrom(list))];
  }

  /** Logs what the user deleted, stores the records, and only then deletes photos. */
  async save(state: AppState, storeRecords: () => Promise<void>): Promise<void> {
    const deletions = this.pendingDeletions(state);
    await this.log.save(deletions).catch((error: unknown) => {
      if (this.isLogMisleading(deletions, state)) throw error;
    });
    await storeRecords();
    this.safetyCopy.schedule(selectLogbook(state));
    // A file that stays behind fails no save, and the log keeps it for the next.
    await this.removePhotos(deletions).catch(() => undefined);
  }

  /** The end of Clear all data: every photo that is not in use by now, and the caches. */
  async removeUnused(): Promise<void> {
    this.strayPhotos = [];
    const photos = await this.files.list(PHOTO_FOLDER);
    const thumbnails = await this.files.list(THUMBNAIL_FOLDER);
    const used = photos.filter((path) => this.isInUse(path, this.getState()));
    const kept = new Set([...used, ...used.map(thumbnailOf)]);
    for (const path of [...thumbnails, ...photos]) {
      if (!kept.has(path)) await this.files.remove(path);
    }
    await this.files.clearCaches();
    await this.log.save({ specimens: [...this.log.specimens], photos: [] });
  }

  losses(): Losses {
    const missing = this.safetyCopy.missingFrom(this.getState().specimens.list);
    const strayPhotos = this.unused(this.strayPhotos).length;
    const lossMark = missing.length + strayPhotos > 0 ? this.markOf(missing) : null;
    return { missing: missing.length, strayPhotos, lossMark };
  }

  /** Strikes from the log what is in use, and takes deleted specimens out of every spare copy. */
  private pendingDeletions(state: AppState): Deletions {
    const { specimens, photos } = this.log;
    for (const id of specimens) if (selectSpecimen(state, id)) specimens.delete(id);
    this.safetyCopy.forget(specimens);
    this.logbook.setAside.dropRecords(specimens);
    const isGone =
      this.safetyCopy.copied === state.specimens.list && this.logbook.setAside.isStored();
    if (isGone) specimens.clear();
    for (const path of photos) if (this.isOnRecord(path, state)) photos.delete(path);
    return { specimens: [...specimens], photos: [...photos] };
  }

  /** Whether the stored log would bring a deleted specimen back, or give up something in use. */
  private isLogMisleading(due: Deletions, state: AppState): boolean {
    if (this.log.stored.length === 0) return due.specimens.length > 0;
    return this.log.stored.some(({ specimens, photos }) => {
      const logged = new Set(specimens);
      return (
        due.specimens.some((id) => !logged.has(id)) ||
        specimens.some((id) => selectSpecimen(state, id)) ||
        photos.some((path) => this.isOnRecord(path, state))
      );
    });
  }

  private async removePhotos(deletions: Deletions): Promise<void> {
    // A value or a copy that was not read may name any photo.
    if (this.logbook.mayHideRecords() || !this.safetyCopy.isChecked) return;
    for (const path of deletions.photos) {
      if (this.isInUse(path, this.getState())) continue;
      await this.files.remove(thumbnailOf(path));
      await this.files.remove(path);
      this.log.photos.delete(path);
    }
    // One that damaged text still names waits in the log until that text is gone.
    const photos = deletions.photos.filter((path) => this.logbook.setAside.mentions(path));
    await this.log.save({ ...deletions, photos });
  }

  private unused(paths: string[]): string[] {
    return paths.filter((path) => !this.isInUse(path, this.getState()));
  }

  private isInUse(path: string, state: AppState): boolean {
    return this.isOnRecord(path, state) || this.logbook.setAside.mentions(path);
  }

  private isOnRecord(path: string, state: AppState): boolean {
    return (
      selectPhotos(state).has(path) ||
      !!state.draft?.form.photos.includes(path) ||
      this.photosMissing(this.safetyCopy.missingFrom(state.specimens.list)).has(path)
    );
  }
}
