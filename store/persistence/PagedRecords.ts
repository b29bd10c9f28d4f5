import type { StoredRecords } from '@/utils/storage/storedRecords';

import { KeySeries } from './KeySeries';
import { RecordKey } from './RecordKey';
import type { Shelf } from './RecordKey';

/** Few enough that a page of records at their text limits stays under 1 MB. */
const PAGE_SIZES = { specimens: 20, sessions: 50 } as const;

type PagedKind = keyof typeof PAGE_SIZES;

/**
 * Records spread over numbered pages. A record stays on its page for life, so saving it rewrites
 * that page alone and no interruption can catch it between two.
 */
export class PagedRecords<K extends PagedKind> {
  readonly series: KeySeries<RecordKey<K>>;
  private readonly homes = new Map<string, { page: RecordKey<K>; updatedAt: string }>();
  private written: readonly StoredRecords[K][] | null = null;

  constructor(
    shelf: Shelf,
    private readonly kind: K,
  ) {
    this.series = new KeySeries((index) => new RecordKey(shelf, kind, `${kind}:${index}`));
  }

  /** The records on the pages that had not been read before. */
  async load(): Promise<StoredRecords[K][]> {
    const found = new Map<string, StoredRecords[K]>();
    await this.series.scan(async (page) => {
      for (const record of await page.load()) {
        // A record restored while its page was unreadable is on two pages. The later one stays.
        const { id, updatedAt } = record;
        if (updatedAt <= (this.homes.get(id)?.updatedAt ?? '')) continue;
        this.homes.set(id, { page, updatedAt });
        found.set(id, record);
      }
    });
    this.written = null;
    return [...found.values()];
  }

  async save(records: readonly StoredRecords[K][]): Promise<void> {
    if (records === this.written) return;
    this.written = null;
    const contents = this.place(records);
    const pages = this.series.keys;

    // An empty page below a used one stays, and pages go from the end, so no gap ever opens.
    let end = pages.length;
    while (end > 0 && pages[end - 1].isWritable && !contents.has(pages[end - 1])) end -= 1;
    for (const page of pages.slice(0, end)) await page.save(contents.get(page) ?? []);
    for (const page of pages.slice(end).reverse()) await page.saveOnly(null);
    this.written = records;
  }

  /** Sorts the records onto their pages, giving each new one the first free place. */
  private place(records: readonly StoredRecords[K][]): Map<RecordKey<K>, StoredRecords[K][]> {
    const contents = new Map<RecordKey<K>, StoredRecords[K][]>();
    const put = (page: RecordKey<K>, record: StoredRecords[K]): void => {
      if (!contents.get(page)?.push(record)) contents.set(page, [record]);
    };

    const homeless = records.filter((record) => {
      const home = this.homes.get(record.id);
      if (!home) return true;
      home.updatedAt = record.updatedAt;
      put(home.page, record);
      return false;
    });
    if (this.homes.size > records.length - homeless.length) {
      const ids = new Set(records.map(({ id }) => id));
      for (const id of this.homes.keys()) if (!ids.has(id)) this.homes.delete(id);
    }

    const hasRoom = (page: RecordKey<K>): boolean =>
      page.isWritable && (contents.get(page)?.length ?? 0) < PAGE_SIZES[this.kind];
    for (const record of homeless) {
      const page = this.series.keys.find(hasRoom) ?? this.series.append();
      this.homes.set(record.id, { page, updatedAt: record.updatedAt });
      put(page, record);
    }
    return contents;
  }
}
