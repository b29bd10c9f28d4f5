import { z } from 'zod/v3';

import type { AppState } from '@/store/rootReducer';
import type { StoredFiles } from '@/types/services';
import { PHOTO_PATH } from '@/types/specimen';
import { parseJson } from '@/utils/storage/jsonText';

import { VersionedFile } from './VersionedFile';

const logSchema = z
  .object({ specimens: z.array(z.string()), photos: z.array(z.string().regex(PHOTO_PATH)) })
  .catch({ specimens: [], photos: [] });

export type Deletions = z.infer<typeof logSchema>;

/**
 * What the user removed, until it is gone from the files too: specimens that the safety copy may
 * still hold, and photos. It is kept in a file, so it outlives a kill and an emptied storage.
 */
export class DeletionLog {
  readonly specimens = new Set<string>();
  readonly photos = new Set<string>();
  /** What the file may hold: nothing is known until it is read, and a failed write may have landed. */
  stored: Deletions[] = [];
  private readonly file: VersionedFile;

  constructor(private readonly files: StoredFiles) {
    this.file = new VersionedFile(files, 'deletions');
  }

  async load(): Promise<void> {
    if (this.stored.length > 0) return;
    const path = await this.file.latestPath();
    const text = path ? new TextDecoder().decode(await this.files.open(path).bytes()) : '';
    const logged = logSchema.parse(parseJson(text));
    this.stored = [logged];
    for (const id of logged.specimens) this.specimens.add(id);
    for (const photo of logged.photos) this.photos.add(photo);
  }

  /** Notes all that a change may have removed. Each save strikes out what is still in use. */
  follow(before: AppState, after: AppState): void {
    if (before.specimens.list !== after.specimens.list && before.specimens.list.length > 0) {
      const kept = new Set(after.specimens.list);
      for (const specimen of before.specimens.list) {
        if (kept.has(specimen)) continue;
        this.specimens.add(specimen.id);
        for (const photo of specimen.photos) this.photos.add(photo);
      }
    }
    const { draft } = before;
    if (draft && draft.form.photos !== after.draft?.form.photos) {
      // A form owns only the photos that were added in it. Its specimen may be out of sight.
      for (const photo of draft.form.photos) {
        if (!draft.initial.photos.includes(photo)) this.photos.add(photo);
      }
    }
  }

  async save(deletions: Deletions): Promise<void> {
    const text = JSON.stringify(deletions);
    const isEmpty = deletions.specimens.length + deletions.photos.length === 0;
    if (this.stored.length === 0) {
      if (isEmpty) return;
      throw new Error('The log of deletions could not be read.');
    }
    const others = this.stored.filter((each) => JSON.stringify(each) !== text);
    if (others.length === 0) return;
    this.stored = [...others, deletions];
    await (isEmpty ? this.file.remove() : this.file.replace([text]));
    this.stored = [deletions];
  }
}
