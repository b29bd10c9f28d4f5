import { lruMemoize } from '@reduxjs/toolkit';

import type { StoredFiles } from '@/types/services';
import type { Specimen } from '@/types/specimen';
import type { NumberRange } from '@/types/storage';
import { readSafetyCopy } from '@/utils/export/readExport';
import { writeExport } from '@/utils/export/writeExport';
import type { Logbook } from '@/utils/export/writeExport';
import { fingerprintOf, lackedBy, withRecords } from '@/utils/storage/recordLists';
import { timestamp } from '@/utils/text/dates';

import { TaskQueue } from './TaskQueue';
import { VersionedFile } from './VersionedFile';

/** Changes that come within this time share one refresh. */
const REFRESH_DELAY_MS = 2000;

const endingFor = (specimens: readonly Specimen[]): string => `-${fingerprintOf(specimens)}.json`;

/**
 * A copy of the specimens in the document directory, in the export's format. It is written in a
 * queue of its own, so no save waits for it. A specimen leaves it only when the user deletes it.
 */
export class SafetyCopy {
  isChecked = false;
  /** The stored specimens that the file is known to agree with. */
  copied: readonly Specimen[] | null = null;
  /** What the storage lacked at the check, and still does. */
  private lost: readonly Specimen[] = [];
  private due: Logbook | null = null;
  private timer?: ReturnType<typeof setTimeout>;
  private readonly findLacking = lruMemoize(lackedBy<Specimen>);
  private readonly queue = new TaskQueue();
  private readonly file: VersionedFile;

  constructor(private readonly files: StoredFiles) {
    this.file = new VersionedFile(files, 'specimens');
  }

  /**
   * Finds what `stored` lacks of the copy and of `salvaged`, and gives the copy's retired numbers.
   * The file's name tells when there is no need to read it.
   */
  async check(stored: readonly Specimen[], salvaged: Specimen[]): Promise<NumberRange[]> {
    const path = await this.file.latestPath();
    const agrees = path ? path.endsWith(endingFor(stored)) : stored.length === 0;
    const copy = path && !agrees ? await readSafetyCopy(this.files.open(path)) : null;
    this.lost = lackedBy(stored, withRecords(salvaged, copy?.specimens ?? []));
    if (agrees) this.copied = stored;
    this.isChecked = true;
    return copy?.retiredNumbers ?? [];
  }

  /** The specimens that can be recovered: those that the list lacks, or has in an earlier version. */
  missingFrom(specimens: readonly Specimen[]): Specimen[] {
    return this.findLacking(specimens, this.lost);
  }

  forget(deletedIds: ReadonlySet<string>): void {
    const kept = this.lost.filter(({ id }) => !deletedIds.has(id));
    if (kept.length < this.lost.length) this.lost = kept;
  }

  /** Has a logbook that is now stored copied soon. */
  schedule(logbook: Logbook): void {
    if (!this.isChecked || logbook.specimens === this.copied) return;
    this.due = logbook;
    const missing = this.missingFrom(logbook.specimens);
    if (missing.length < this.lost.length) this.lost = missing;
    this.timer ??= setTimeout(() => void this.refresh(), REFRESH_DELAY_MS);
  }

  /** Writes what is due. After a failure the earlier copy stays, until the next save tries again. */
  refresh(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.queue.run(() => this.write()).catch(() => undefined);
  }

  remove(): Promise<void> {
    this.due = null;
    return this.queue.run(async () => {
      this.copied = null;
      await this.file.remove();
      this.lost = [];
      this.isChecked = true;
    });
  }

  private async write(): Promise<void> {
    const { due } = this;
    this.due = null;
    if (!due || due.specimens === this.copied) return;
    const specimens = withRecords(due.specimens, this.missingFrom(due.specimens));
    const text = writeExport({ ...due, specimens, sessions: [] }, timestamp());
    await (specimens.length ? this.file.replace(text, endingFor(specimens)) : this.file.remove());
    this.copied = due.specimens;
  }
}
