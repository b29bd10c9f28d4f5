import { recoverDraft } from '@/store/actions/photoActions';
import { clearStored, retryStorage } from '@/store/actions/storageActions';
import { image } from '@/test/standIns/memoryPhotos';
import { createMemoryServices } from '@/test/standIns/memoryServices';
import { thumbnailOf } from '@/utils/collection/photoPaths';

import { launch } from '../support/app';
import { bareSession, bareSpecimen, exportFile, exportFolder, times } from '../support/records';
import { ACTIONS } from './actions';
import { corruptValue, loseValues } from './damage';
import { FaultyPhone } from './FaultyPhone';
import { Ledger } from './Ledger';
import { Safeguards } from './Safeguards';

const KINDS = ['specimens', 'sessions'];

/** More than a page of each kind. */
const OLD_EXPORT = {
  specimens: times(11, (i) => bareSpecimen(i, { photos: i % 9 ? [] : [`photos/old-${i}.jpg`] })),
  sessions: times(21, (i) => bareSession(i, { specimenId: i % 2 ? null : `specimen-${i}` })),
};
const OLD_FILE = exportFile(OLD_EXPORT);
const OLD_FOLDER = exportFolder(OLD_EXPORT, { 'old-0.jpg': image('0'), 'old-9.jpg': image('9') });

/** One sequence of steps on one phone. `problems` lists each rule that the app broke. */
export class Trial {
  problems = [];
  private phone = createMemoryServices();
  private ledger = new Ledger();
  private safeguards = new Safeguards();
  private faulty;
  private app;

  constructor() {
    this.phone.exchange.shared.push(OLD_FILE);
    this.phone.exchange.folders.push(OLD_FOLDER);
  }

  async take({ name, choice, fault, hurry, nextLaunch }) {
    this.faulty.arm(fault);
    if (name === 'clear') await this.clear(choice % 2 ? 'history' : 'all');
    else if (name === 'retry') await this.retry();
    else if (name === 'corrupt') this.corrupt(choice);
    else if (name === 'loseKey' || name === 'emptyStore') this.lose(choice, name === 'emptyStore');
    else if (name === 'rest') await this.rest(choice % 3 === 1);
    else if (name !== 'relaunch') await this.act(name, choice);

    // A user in a hurry goes on while the writes are under way.
    if (hurry === null) await this.app.idle();
    else for (let tick = 0; tick < hurry; tick += 1) await undefined;
    if (name === 'relaunch' || this.faulty.isKilled) await this.relaunch(nextLaunch);
    else this.checkPhotos();
  }

  async relaunch({ fault, unreadable } = {}) {
    if (this.faulty) this.faulty.isKilled = true;
    this.phone.storage.failReads = (key) => unreadable?.test(key) ?? false;
    this.faulty = new FaultyPhone(this.phone, this.problems);
    this.faulty.arm(fault);
    this.ledger.relaunched();
    this.app = await launch(this.phone, this.faulty.services);
    await this.app.dispatch(recoverDraft());

    const { storage, specimens, sessions } = this.app.getState();
    this.safeguards.shown(this.app.getState());
    this.require(storage.isOpen && specimens.isLoaded && sessions.isLoaded, 'The app did not open');
    this.checkPhotos();
    if (this.faulty.isKilled) await this.relaunch();
    else if (!storage.unread && !storage.hasWriteFailed) this.audit();
  }

  /** A last launch, on a phone that works. */
  async finish() {
    await this.relaunch();
    const { unread, hasWriteFailed } = this.app.getState().storage;
    this.require(!unread && !hasWriteFailed, 'A fault outlived its cause');
  }

  private async act(name, choice) {
    const before = this.app.getState();
    if (name === 'restore') this.safeguards.restoring();
    const outcome = await ACTIONS[name](this.app, choice);
    for (const { kind, id, from, to } of this.changesSince(before)) {
      this.require(outcome?.allows(from, to), `${name} changed ${id}`);
      if (!from && before.storage.unread) this.ledger.addedWhileUnread(id);
      this.ledger.changed(kind, id, from, to);
    }
    void this.acknowledge(
      outcome?.stored,
      this.safeguards.userChanged(before, this.app.getState()),
    );
  }

  private async retry() {
    this.phone.storage.failReads = false;
    await this.acknowledge(this.app.dispatch(retryStorage()));
    this.safeguards.shown(this.app.getState());
  }

  private async clear(scope) {
    const before = this.app.getState();
    const kinds = scope === 'all' ? KINDS : ['sessions'];
    this.faulty.giveUp(scope === 'all' ? /^(?!.*settings)/ : /sessions/);
    const isCleared = (await this.app.dispatch(clearStored(scope))) && !this.faulty.isKilled;
    for (const { kind, id, from, to } of this.changesSince(before)) {
      if (!to && kinds.includes(kind)) this.ledger.changed(kind, id, from, to);
    }
    this.ledger.cleared(kinds, isCleared);
    if (scope === 'all') this.safeguards.cleared();
    await this.acknowledge(isCleared, this.safeguards.userChanged(before, this.app.getState()));
    if (!isCleared || scope !== 'all') return;
    const { storage, files } = this.phone;
    const left = [...storage.values.keys(), ...files.stored.keys(), ...files.texts.keys()];
    this.require(
      left.every((key) => key.endsWith('settings')),
      `Clear left ${left}`,
    );
  }

  /** With or without a crash. */
  private corrupt(choice) {
    const mark = `corrupt ${this.phone.device.newId()}`;
    this.ledger.corrupted(mark, corruptValue(this.phone.storage.values, choice, mark));
    if (choice % 2) this.faulty.isKilled = true;
  }

  private lose(choice, isAll) {
    this.faulty.isKilled = true;
    const { text, records } = loseValues(this.phone.storage.values, choice, isAll);
    this.ledger.lost(isAll ? undefined : records);
    this.ledger.lost(this.ledger.corruptedIn(text));
    this.safeguards.lost(records.filter(({ photos }) => photos));
  }

  /** The safety copy's delay runs out. On a phone that works, it then has every specimen. */
  private async rest(isInHurry) {
    if (isInHurry) return void this.app.persistence.refreshSafetyCopy();
    const { isCalm } = this.faulty;
    const isStored = await this.app.persistence.flush();
    await this.app.rest();
    if (isCalm && isStored) this.safeguards.rested(this.app.specimens());
  }

  private async acknowledge(answer, confirmFiles) {
    const { faulty } = this;
    const confirm = this.ledger.awaitAcknowledgement();
    if (!(await answer) || faulty.isKilled) return;
    confirm();
    confirmFiles?.();
  }

  private changesSince(before) {
    return KINDS.flatMap((kind) => {
      const [old, now] = [before, this.app.getState()].map(
        (state) => new Map(state[kind].list.map((record) => [record.id, record])),
      );
      return [...new Set([...old.keys(), ...now.keys()])]
        .map((id) => ({ kind, id, from: old.get(id), to: now.get(id) }))
        .filter(({ from, to }) => from !== to);
    });
  }

  private audit() {
    const setAside = [...this.phone.storage.values].filter(([key]) => key.includes('set-aside'));
    const records = [...this.app.specimens(), ...this.app.sessions()];
    const texts = setAside.map(([, text]) => text);
    const offered = this.app.persistence.missingSpecimens();
    this.problems.push(...this.ledger.audit(records, texts));
    if (this.faulty.hasFailed) return;
    const { stored } = this.phone.files;
    this.problems.push(...this.safeguards.audit(this.app.specimens(), offered, stored, texts));
  }

  private photos() {
    const inForm = this.app.getState().draft?.form.photos ?? [];
    return [...inForm, ...this.app.specimens().flatMap(({ photos }) => photos)];
  }

  private checkPhotos() {
    const { stored } = this.phone.files;
    for (const path of this.photos()) {
      this.require(stored.has(path) && stored.has(thumbnailOf(path)), `${path} is gone`);
    }
  }

  private require(condition, problem) {
    if (!condition) this.problems.push(problem);
  }
}
