import type { AppState } from '@/store/rootReducer';
import { selectGivenNumbers } from '@/store/selectors';
import { NO_BACKUP } from '@/store/slices/backupSlice';
import type { OnProgress } from '@/types/progress';
import type { KeyValueStorage } from '@/types/services';
import type { Session } from '@/types/session';
import type { Settings } from '@/types/settings';
import type { SpecimenDraft } from '@/types/specimen';
import type { StorageFaults } from '@/types/storage';
import { serializeRecords } from '@/utils/storage/envelope';
import { storableDraft } from '@/utils/storage/storableDraft';

import { BATCH } from './KeySeries';
import { PagedRecords } from './PagedRecords';
import { RecordKey } from './RecordKey';
import type { KeyContext } from './RecordKey';
import { SetAside } from './SetAside';
import type { StoredKey } from './StoredKey';

type Scope = 'history' | 'all';

/** Every key that the app keeps, and the order in which they are safe to write. */
export class StoredLogbook {
  readonly setAside: SetAside;
  readonly settings: RecordKey<'settings'>;
  readonly backup: RecordKey<'backup'>;
  readonly catalog: RecordKey<'catalog'>;
  readonly specimens: PagedRecords<'specimens'>;
  readonly sessions: PagedRecords<'sessions'>;
  readonly draft: RecordKey<'draft'>;
  readonly hints: RecordKey<'hints'>;
  private readonly context: KeyContext;

  constructor(
    storage: KeyValueStorage,
    private readonly defaultSettings: Settings,
    onSetAside: () => void,
  ) {
    this.setAside = new SetAside(storage);
    this.context = {
      storage,
      setAside: (text: string): void => {
        this.setAside.texts.add(text);
        onSetAside();
      },
    };
    this.settings = new RecordKey(this.context, 'settings');
    this.backup = new RecordKey(this.context, 'backup');
    this.catalog = new RecordKey(this.context, 'catalog');
    this.specimens = new PagedRecords(this.context, 'specimens');
    this.sessions = new PagedRecords(this.context, 'sessions');
    this.draft = new RecordKey(this.context, 'draft');
    // The hints hold nothing of the user's, so no fault in them is worth a word.
    this.hints = new RecordKey({ storage, setAside: () => undefined }, 'hints');
  }

  /**
   * Stops at the first failure. Damaged text is safe before its key is rewritten, a number is
   * used up before a specimen takes it, and a form is dropped only after its specimen is stored.
   */
  async save(state: AppState, onProgress?: OnProgress): Promise<void> {
    const { settings, backup, specimens, sessions, draft } = state;
    const catalog = { retired: specimens.retiredNumbers, given: selectGivenNumbers(state) };
    const total = specimens.list.length + sessions.list.length;
    const report = (done: number): void => onProgress?.({ done, total, isPercent: true });

    this.forgetDeletedSessions(sessions.list);
    await this.setAside.write();
    await this.settings.saveOnly(this.isDefault(settings) ? null : settings);
    await this.backup.saveOnly(backup === NO_BACKUP ? null : backup);
    await this.catalog.saveOnly(catalog.retired.length + catalog.given.length ? catalog : null);
    await this.specimens.save(specimens.list, report);
    await this.sessions.save(sessions.list, (done) => report(specimens.list.length + done));
    await this.draft.saveOnly(draft && storableDraft(draft));
    await this.saveHints();
  }

  async removeSessions(): Promise<void> {
    this.forgetDeletedSessions([]);
    await this.sessions.save([]);
  }

  /** Settings are stored only once the user has changed one, which is how a restore can tell. */
  isDefault(settings: Settings): boolean {
    return settings === this.defaultSettings;
  }

  setDraftAside(draft: SpecimenDraft): void {
    this.context.setAside(serializeRecords([draft]));
  }

  faults(): StorageFaults {
    const keys = [this.settings, ...this.dataKeys()];
    const unread = keys.filter(({ condition }) => condition === 'unread');
    return {
      unread: unread.length,
      needsRestart: unread.some(({ hasVanished }) => hasVanished),
      newer: keys.filter(({ condition }) => condition === 'newer').length,
      setAside: this.setAside.texts.size,
    };
  }

  /** Whether a key that is unread, or from a newer format, may hold records. */
  mayHideRecords(): boolean {
    return this.dataKeys().some(({ isWritable }) => !isWritable);
  }

  /** Throws if some keys may not be known at all, and so could not be cleared. */
  requireEveryKey(scope: Scope): void {
    const parts =
      scope === 'all' ? [this.sessions, this.specimens, this.setAside] : [this.sessions];
    for (const { series } of parts) series.requireEnd();
  }

  /** Lets the next save remove keys that were not read. */
  allowOverwrite(scope: Scope): void {
    const keys = scope === 'all' ? [this.hints, ...this.dataKeys()] : this.sessions.series.keys;
    for (const key of keys) key.allowOverwrite();
    if (scope === 'all') this.setAside.texts.clear();
  }

  private async saveHints(): Promise<void> {
    const hints = { specimens: this.specimens.hint(), sessions: this.sessions.hint() };
    const isLarge = Math.max(hints.specimens.pageCount, hints.sessions.pageCount) > BATCH;
    await this.hints.saveOnly(isLarge ? hints : null);
  }

  private forgetDeletedSessions(sessions: readonly Session[]): void {
    if (this.setAside.texts.size > 0) this.setAside.dropRecords(this.sessions.absentFrom(sessions));
  }

  private dataKeys(): StoredKey[] {
    const parts = [this.specimens, this.sessions, this.setAside];
    const paged = parts.flatMap<StoredKey>(({ series }) => series.keys);
    return [this.backup, this.catalog, this.draft, ...paged];
  }
}
