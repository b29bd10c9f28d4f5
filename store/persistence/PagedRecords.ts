import type { PageHint } from '@/types/storage';
import { serializeRecords } from '@/utils/storage/envelope';
import { PAGE_SIZES } from '@/utils/storage/pageSizes';
import type { PagedKind } from '@/utils/storage/pageSizes';
import { indexById } from '@/utils/storage/recordLists';
import { checkRecord } from '@/utils/storage/storedRecords';
import type { StoredRecords } from '@/utils/storage/storedRecords';

import { BATCH, KeySeries } from './KeySeries';
import { RecordKey } from './RecordKey';
import type { KeyContext } from './RecordKey';

/** More than the first screen of a list shows. */
const NEWEST_COUNT = 12;

/**
 * Records spread over numbered pages. A record stays on its page for life, so saving it rewrites
 * that page alone and no interruption can catch it between two.
 */
export class PagedRecords<K extends PagedKind> {
  readonly series: KeySeries<RecordKey<K>>;
  private readonly pageOf = new Map<string, RecordKey<K>>();
  private written: readonly StoredRecords[K][] | null = null;

  constructor(
    private readonly context: KeyContext,
    private readonly kind: K,
  ) {
    this.series = new KeySeries((index) => new RecordKey(context, kind, `${kind}:${index}`));
  }

  /** Reads the pages that held the newest records at the last save, ahead of the others. */
  async loadNewest({ pageCount, newestPages }: PageHint): Promise<StoredRecords[K][]> {
    this.series.extendTo(pageCount);
    const pages = this.series.keys.filter((_, index) => newestPages.includes(index));
    const found = new Map<string, StoredRecords[K]>();
    await Promise.all(pages.map((page) => this.loadPage(page, found, new Map())));
    return [...found.values()];
  }

  /** Reads the pages that had not been read, and gives what they add to the `known` records. */
  async load(known: readonly StoredRecords[K][]): Promise<StoredRecords[K][]> {
    const shown = indexById(known);
    const found = new Map<string, StoredRecords[K]>();
    await this.series.scan((page) => this.loadPage(page, found, shown));
    this.written = null;
    return [...found.values()];
  }

  /** Whether no page is unread, damaged or from a newer format. */
  isWhole(): boolean {
    return this.series.keys.every(({ isWhole }) => isWhole);
  }

  /** The ids that have a place on a page, and are not among these records. */
  absentFrom(records: readonly StoredRecords[K][]): Set<string> {
    if (records === this.written) return new Set();
    const ids = new Set(this.pageOf.keys());
    for (const { id } of records) ids.delete(id);
    return ids;
  }

  /** Describes the pages as they were last saved. */
  hint(): PageHint {
    const { keys } = this.series;
    const newest = new Set(
      this.written?.slice(0, NEWEST_COUNT).map(({ id }) => this.pageOf.get(id)),
    );
    return {
      pageCount: keys.findLastIndex(({ condition }) => condition !== 'absent') + 1,
      newestPages: keys.flatMap((key, index) => (newest.has(key) ? index : [])),
    };
  }

  /** `onStored` is told about how many of the records are stored so far. */
  async save(
    records: readonly StoredRecords[K][],
    onStored?: (count: number) => void,
  ): Promise<void> {
    if (records === this.written) return;
    this.written = null;
    const contents = this.place(records);
    const { keys } = this.series;

    // An empty page below a used one stays, and pages go from the end, so no gap ever opens.
    const spare = keys.slice(keys.findLastIndex((key) => !key.isWritable || contents.has(key)) + 1);
    const recordsOn = (page: RecordKey<K>): StoredRecords[K][] => contents.get(page) ?? [];
    const due = this.series
      .usable()
      .filter((page) => !page.holds(recordsOn(page)) && !spare.includes(page));
    // Failures among pages that are written together leave a gap too short to end the series,
    // unless unread keys lengthen it.
    const step = keys.every(({ isWritable }) => isWritable) ? BATCH : 1;
    let saved = 0;
    for (let at = 0; at < due.length; at += step) {
      const writes = due.slice(at, at + step).map(async (page) => {
        await page.save(recordsOn(page));
        saved += 1;
        onStored?.((records.length * saved) / due.length);
      });
      await Promise.allSettled(writes);
      await Promise.all(writes);
    }
    for (const page of spare.reverse()) await page.saveOnly(null);
    this.written = records;
  }

  private async loadPage(
    page: RecordKey<K>,
    found: Map<string, StoredRecords[K]>,
    shown: ReadonlyMap<string | null, StoredRecords[K]>,
  ): Promise<void> {
    for (const record of await page.load()) {
      // A record added again while its page was unread exists twice. The later version stays,
      // and the other is set aside, since each may have changes that the other lacks.
      const twin = found.get(record.id) ?? shown.get(record.id);
      const isLater = !twin || record.updatedAt > twin.updatedAt;
      const differs = twin && this.serialized(twin) !== this.serialized(record);
      if (differs) this.context.setAside(this.serialized(isLater ? twin : record));
      if (isLater) found.set(record.id, record);
      if (isLater || !differs) this.pageOf.set(record.id, page);
    }
  }

  /** Sorts the records onto their pages, giving each new one the first free place. */
  private place(records: readonly StoredRecords[K][]): Map<RecordKey<K>, StoredRecords[K][]> {
    const contents = new Map<RecordKey<K>, StoredRecords[K][]>();
    const put = (page: RecordKey<K>, record: StoredRecords[K]): void => {
      if (!contents.get(page)?.push(record)) contents.set(page, [record]);
    };

    const unplaced: StoredRecords[K][] = [];
    for (const record of records) {
      const page = this.pageOf.get(record.id);
      if (page) put(page, record);
      else unplaced.push(record);
    }
    if (this.pageOf.size > records.length - unplaced.length) {
      for (const id of this.absentFrom(records)) this.pageOf.delete(id);
    }

    const hasRoom = (page: RecordKey<K>): boolean =>
      (contents.get(page)?.length ?? 0) < PAGE_SIZES[this.kind];
    let page: RecordKey<K> | undefined;
    for (const record of unplaced) {
      if (!page || !hasRoom(page)) page = this.series.findRoom(hasRoom);
      this.pageOf.set(record.id, page);
      put(page, record);
    }
    return contents;
  }

  /** The record as a stored value. Checking it puts its fields in one order, for comparing. */
  private serialized(record: StoredRecords[K]): string {
    return serializeRecords([checkRecord(this.kind, record) ?? record]);
  }
}
