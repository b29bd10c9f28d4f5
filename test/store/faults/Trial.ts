import { recoverDraft } from '@/store/actions/photoActions';
import { clearStored, retryStorage } from '@/store/actions/storageActions';
import { image } from '@/test/standIns/memoryPhotos';
import { createMemoryServices } from '@/test/standIns/memoryServices';
import { thumbnailOf } from '@/utils/collection/photoPaths';

import { launch } from '../support/app';
import { bareSession, bareSpecimen, exportFile, exportFolder, times } from '../support/records';
import { ACTIONS, choose } from './actions';
import { FaultyPhone } from './FaultyPhone';
import { Ledger } from './Ledger';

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
    this.require(storage.isOpen && specimens.isLoaded && sessions.isLoaded, 'The app did not open');
    this.checkPhotos();
    if (this.faulty.isKilled) await this.relaunch();
    else if (!storage.unread && !storage.hasWriteFailed) this.audit();
  }

  /** A last launch, on a phone that works. */
  async finish() {
    await this.relaunch();
    const { unread, hasWriteFailed, setAside } = this.app.getState().storage;
    this.require(!unread && !hasWriteFailed, 'A fault outlived its cause');
    const isTidy = this.phone.files.stored.size === 2 * new Set(this.photos()).size;
    this.require(isTidy || setAside > 0, 'Files that no record needs were left behind');
  }

  private async act(name, choice) {
    const before = this.app.getState();
    const outcome = await ACTIONS[name](this.app, choice);
    for (const { kind, id, from, to } of this.changesSince(before)) {
      this.require(outcome?.allows(from, to), `${name} changed ${id}`);
      if (!from && before.storage.unread) this.ledger.addedWhileUnread(id);
      this.ledger.changed(kind, id, from, to);
    }
    void this.acknowledge(outcome?.stored);
  }

  private async retry() {
    this.phone.storage.failReads = false;
    await this.acknowledge(this.app.dispatch(retryStorage()));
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
    await this.acknowledge(isCleared);
    if (!isCleared || scope !== 'all') return;
    const left = [...this.phone.storage.values.keys(), ...this.phone.files.stored.keys()];
    this.require(
      left.every((key) => key.endsWith('settings')),
      `Clear left ${left}`,
    );
  }

  /** Cuts a value off, overwrites it, or spoils one record, with or without a crash. */
  private corrupt(choice) {
    const { values } = this.phone.storage;
    const sound = [...values].filter(([key, text]) => !/set-aside|corrupt/.test(key + text));
    if (sound.length === 0) return;
    const [key, text] = choose(sound, Math.floor(choice / 3));
    const { version, records } = JSON.parse(text);
    const mark = `corrupt ${this.phone.device.newId()}`;
    const [damaged, lost] = [
      [text.slice(0, text.trimEnd().length / 2) + mark, records],
      [mark, records],
      [JSON.stringify({ version, records: [{ mark }, ...records.slice(1)] }), records.slice(0, 1)],
    ][choice % 3];
    values.set(key, damaged);
    if (choice % 2) this.faulty.isKilled = true;
    this.ledger.corrupted(
      damaged,
      lost.filter((record) => record.id),
    );
  }

  private async acknowledge(answer) {
    const { faulty } = this;
    const confirm = this.ledger.awaitAcknowledgement();
    if ((await answer) && !faulty.isKilled) confirm();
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
    this.problems.push(...this.ledger.audit(records, texts));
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
