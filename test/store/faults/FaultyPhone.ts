import { THUMBNAIL_FOLDER } from '@/constants/photos';
import { joined } from '@/test/standIns/memoryFiles';

const STEPS = {
  storage: ['get', 'set', 'remove'],
  files: ['save', 'locate', 'list', 'remove', 'clearCaches'],
  encoder: ['toJpeg'],
};

/**
 * The phone as one launch sees it. Any storage or file step can fail, and each is checked as it
 * happens. The app catches errors, so what it does wrong is listed and not thrown.
 */
export class FaultyPhone {
  services;
  /** Once the app is killed, nothing that it goes on to do reaches the phone. */
  isKilled = false;
  hasFailed = false;
  private fault = null;
  private wasRead = new Map();
  private vanished = new Set();
  private givenUp = [];

  constructor(
    private phone,
    private problems,
  ) {
    this.services = { ...phone, storage: {}, encoder: {} };
    this.services.files = { release: (uri) => phone.files.release(uri) };
    for (const [service, methods] of Object.entries(STEPS)) {
      for (const method of methods) {
        this.services[service][method] = (...args) => this.step(service, method, args);
      }
    }
    this.services.files.write = async (path, text) =>
      this.step('files', 'write', [path, [await joined(text)]]);
    this.services.files.open = (path) => {
      const reach = () => this.step('files', 'open', [path]);
      const size = async () => (await reach()).size();
      return { ...phone.files.open(path), size, bytes: async () => (await reach()).bytes() };
    };
  }

  /** After `after` more steps, the next `length` steps meet the fault. */
  arm(fault) {
    if (fault) this.fault = { ...fault };
  }

  get isCalm() {
    return !this.isKilled && !(this.fault?.length > 0);
  }

  /** The user's Clear gives these keys up, read or not. */
  giveUp(pattern) {
    this.givenUp.push(pattern);
  }

  private async step(service, method, args) {
    const isWrite = service === 'storage' && method !== 'get';
    const kind = this.nextFault(isWrite);
    if (kind) this.hasFailed = true;
    if (kind === 'kill') this.isKilled = true;
    const [target] = args;
    if (method === 'get' && !this.wasRead.has(target)) this.wasRead.set(target, false);
    if (method === 'get' && this.vanished.has(target)) return null;
    // As on iOS: the read rejects, and for the rest of the launch the key reads null.
    if (method === 'get' && kind === 'vanish') this.vanished.add(target);
    if (this.isKilled || kind === 'fail' || kind === 'vanish') throw new Error('Injected fault');

    if (isWrite) this.checkWrite(target);
    if (service === 'files' && method === 'remove') this.checkDeletion(target);
    const result = await this.phone[service][method](...args);
    if (kind === 'landThenFail') throw new Error('Injected fault');
    if (method === 'get') this.wasRead.set(target, true);
    return result;
  }

  private nextFault(isWrite) {
    const { fault } = this;
    if (!fault || (fault.onlyWrites && !isWrite)) return null;
    return fault.after-- <= 0 && fault.length-- > 0 ? fault.kind : null;
  }

  private checkWrite(key) {
    const isKnown = this.wasRead.get(key) ?? !this.phone.storage.values.has(key);
    if (isKnown || this.givenUp.some((pattern) => pattern.test(key))) this.wasRead.set(key, true);
    else this.problems.push(`${key} was written though it was not read`);
  }

  private checkDeletion(path) {
    const name = path.replace(THUMBNAIL_FOLDER, '');
    for (const [key, value] of this.phone.storage.values) {
      // A draft's `initial` is only compared with its form, and never shown.
      if (value.split('"initial"')[0].includes(name)) {
        this.problems.push(`${path} was deleted while ${key} points to it`);
      }
    }
  }
}
