import type { AppState } from '@/store/rootReducer';
import type { KeyValueStorage } from '@/types/services';
import type { SpecimenDraft } from '@/types/specimen';
import type { StorageFaults } from '@/types/storage';
import { sealRecords } from '@/utils/storage/envelope';
import { storableDraft } from '@/utils/storage/storableDraft';

import { PagedRecords } from './PagedRecords';
import { RecordKey } from './RecordKey';
import type { Shelf } from './RecordKey';
import { SetAside } from './SetAside';
import type { StoredKey } from './StoredKey';

/** Every key that the app keeps, and the order in which they are safe to write. */
export class StoredLogbook {
  readonly setAside: SetAside;
  readonly settings: RecordKey<'settings'>;
  readonly catalog: RecordKey<'catalog'>;
  readonly specimens: PagedRecords<'specimens'>;
  readonly sessions: PagedRecords<'sessions'>;
  readonly draft: RecordKey<'draft'>;
  private readonly shelf: Shelf;

  constructor(storage: KeyValueStorage, onSetAside: () => void) {
    this.setAside = new SetAside(storage);
    this.shelf = {
      storage,
      setAside: (text: string): void => {
        this.setAside.texts.add(text);
        onSetAside();
      },
    };
    this.settings = new RecordKey(this.shelf, 'settings');
    this.catalog = new RecordKey(this.shelf, 'catalog');
    this.specimens = new PagedRecords(this.shelf, 'specimens');
    this.sessions = new PagedRecords(this.shelf, 'sessions');
    this.draft = new RecordKey(this.shelf, 'draft');
  }

  /**
   * Stops at the first failure. Damaged text is safe before its key is rewritten, a number is
   * used up before a specimen takes it, and a form is dropped only after its specimen is stored.
   */
  async save({ settings, specimens, sessions, draft }: AppState): Promise<void> {
    await this.setAside.write();
    await this.settings.saveOnly(settings);
    await this.catalog.saveOnly(specimens.lastCatalogNumber || null);
    await this.specimens.save(specimens.list);
    await this.sessions.save(sessions.list);
    await this.draft.saveOnly(draft && storableDraft(draft));
  }

  setDraftAside(draft: SpecimenDraft): void {
    this.shelf.setAside(sealRecords([draft]));
  }

  faults(): StorageFaults {
    const keys = [this.settings, ...this.dataKeys()];
    const count = (condition: StoredKey['condition']): number =>
      keys.filter((key) => key.condition === condition).length;
    return { unread: count('unread'), newer: count('newer'), setAside: this.setAside.texts.size };
  }

  /** Whether a key that is unread, or from a newer format, may hold records. */
  mayHideRecords(): boolean {
    return this.dataKeys().some(({ isWritable }) => !isWritable);
  }

  /** Lets the next save remove keys that were not read. Throws if some may not be known at all. */
  forfeit(scope: 'history' | 'all'): void {
    const parts =
      scope === 'all' ? [this.sessions, this.specimens, this.setAside] : [this.sessions];
    for (const { series } of parts) series.requireEnd();
    for (const key of scope === 'all' ? this.dataKeys() : this.sessions.series.keys) key.forfeit();
    if (scope === 'all') this.setAside.clear();
  }

  private dataKeys(): StoredKey[] {
    const parts = [this.specimens, this.sessions, this.setAside];
    return [this.catalog, this.draft, ...parts.flatMap<StoredKey>(({ series }) => series.keys)];
  }
}
