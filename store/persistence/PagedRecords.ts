import { sealRecords } from '@/utils/storage/envelope';
import { indexById } from '@/utils/storage/recordLists';
import { checkRecord } from '@/utils/storage/storedRecords';
import type { StoredRecords } from '@/utils/storage/storedRecords';

import { KeySeries } from './KeySeries';
import { RecordKey } from './RecordKey';
import type { Shelf } from './RecordKey';

/** Few enough that a page stays under 1 MB at the text limits, at JSON's six bytes a character. */
const PAGE_SIZES = { specimens: 10, sessions: 20 } as const;

type PagedKind = keyof typeof PAGE_SIZES;

/**
 * Records spread over numbered pages. A record stays on its page for life, so saving it rewrites
 * that page alone and no interruption can catch it between two.
 */
export class PagedRecords<K extends PagedKind> {
  readonly series: KeySeries<RecordKey<K>>;
  private readonly homes = new Map<string, RecordKey<K>>();
  private written: readonly StoredRecords[K][] | null = null;

  constructor(
    private readonly shelf: Shelf,
    private readonly kind: K,
  ) {
    this.series = new KeySeries((index) => new RecordKey(shelf, kind, `${kind}:${index}`));
  }

  /** Reads the pages that had not been read, and gives what they add to the `known` records. */
  async load(known: readonly StoredRecords[K][]): Promise<StoredRecords[K][]> {
    const shown = indexById(known);
    const found = new Map<string, StoredRecords[K]>();
    await this.series.scan(async (page) => {
      for (const record of await page.load()) {
        // A record added again while its page was unread exists twice. The later version stays,
        // and the other is set aside, since each may have changes that the other lacks.
        const twin = found.get(record.id) ?? shown.get(record.id);
        const isLater = !twin || record.updatedAt > twin.updatedAt;
        const differs = twin && this.sealed(twin) !== this.sealed(record);
        if (differs) this.shelf.setAside(this.sealed(isLater ? twin : record));
        if (isLater) found.set(record.id, record);
        if (isLater || !differs) this.homes.set(record.id, page);
      }
    });
    this.written = null;
    return [...found.values()];
  }

  async save(records: readonly StoredRecords[K][]): Promise<void> {
    if (records === this.written) return;
    this.written = null;
    const contents = this.place(records);
    const { keys } = this.series;

    // An empty page below a used one stays, and pages go from the end, so no gap ever opens.
    const spare = keys.slice(keys.findLastIndex((key) => !key.isWritable || contents.has(key)) + 1);
    for (const page of this.series.usable()) {
      const due = contents.get(page) ?? [];
      if (!page.holds(due) && !spare.includes(page)) await page.save(due);
    }
    for (const page of spare.reverse()) await page.saveOnly(null);
    this.written = records;
  }

  /** Sorts the records onto their pages, giving each new one the first free place. */
  private place(records: readonly StoredRecords[K][]): Map<RecordKey<K>, StoredRecords[K][]> {
    const contents = new Map<RecordKey<K>, StoredRecords[K][]>();
    const put = (page: RecordKey<K>, record: StoredRecords[K]): void => {
      if (!contents.get(page)?.push(record)) contents.set(page, [record]);
    };

    const homeless: StoredRecords[K][] = [];
    for (const record of records) {
      const home = this.homes.get(record.id);
      if (home) put(home, record);
      else homeless.push(record);
    }
    if (this.homes.size > records.length - homeless.length) {
      const ids = new Set(records.map(({ id }) => id));
      for (const id of this.homes.keys()) if (!ids.has(id)) this.homes.delete(id);
    }

    const hasRoom = (page: RecordKey<K>): boolean =>
      (contents.get(page)?.length ?? 0) < PAGE_SIZES[this.kind];
    let page: RecordKey<K> | undefined;
    for (const record of homeless) {
      if (!page || !hasRoom(page)) page = this.series.findRoom(hasRoom);
      this.homes.set(record.id, page);
      put(page, record);
    }
    return contents;
  }

  /** The record as a stored value. Checking it puts its fields in one order, for comparing. */
  private sealed(record: StoredRecords[K]): string {
    return sealRecords([checkRecord(this.kind, record) ?? record]);
  }
}
