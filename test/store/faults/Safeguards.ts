import { photosOf } from '@/utils/collection/photoPaths';

/** The model of what the files owe the user when the storage loses values. */
export class Safeguards {
  /** The version of each specimen that had time to reach the safety copy. */
  private copied = new Map();
  /** Each deletion since which the specimen was not added again, and whether it was acknowledged. */
  private deletions = new Map();
  private removedPhotos = new Set();
  private photosOfLost = new Set();

  rested(specimens) {
    for (const { id, updatedAt } of specimens) this.copied.set(id, updatedAt);
  }

  /** A key that was unread at a deletion may bring back the specimen, or a form with its photos. */
  shown({ specimens, draft }) {
    for (const { id } of specimens.list) this.deletions.delete(id);
    Object.assign(this.deletions.get(draft?.form.id) ?? {}, { photos: [] });
  }

  lost(specimens) {
    for (const path of photosOf(specimens)) this.photosOfLost.add(path);
  }

  /** Notes what a step of the user's removed. Gives the function to call if it is acknowledged. */
  userChanged(before, after) {
    const inSight = ({ specimens, draft }) =>
      photosOf([...specimens.list, ...(draft ? [draft.form] : [])]);
    const [kept, shown] = [inSight(after), photosOf(before.specimens.list)];
    for (const path of inSight(before)) {
      const isOwn = shown.has(path) || !before.draft.initial.photos.includes(path);
      if (isOwn && !kept.has(path)) this.removedPhotos.add(path);
    }

    const ids = new Set(after.specimens.list.map(({ id }) => id));
    this.shown(after);
    const deletions = before.specimens.list
      .filter(({ id }) => !ids.has(id))
      .map(({ id, photos }) => ({ id, photos, isAcknowledged: false }));
    for (const deletion of deletions) {
      this.deletions.set(deletion.id, deletion);
      this.copied.delete(deletion.id);
    }
    return () => deletions.forEach((deletion) => (deletion.isAcknowledged = true));
  }

  /** A restore that is cut short may leave the photos that it copied. */
  restoring() {
    for (const deletion of this.deletions.values()) deletion.photos = [];
  }

  cleared() {
    this.copied.clear();
    this.photosOfLost.clear();
  }

  /** What is wrong with an app that read everything, and offers these specimens. */
  audit(shown, offered, files, setAside) {
    const acknowledged = [...this.deletions.values()].filter((each) => each.isAcknowledged);
    const within = (list, id, version = '') =>
      list.some((each) => each.id === id && each.updatedAt >= version);
    return [
      ...[...this.copied]
        .filter(([id, version]) => !within([...shown, ...offered], id, version))
        .map(([id]) => `${id} is lost, and is not offered back`),
      ...acknowledged
        .filter(({ id }) => within(offered, id))
        .map(({ id }) => `${id} was deleted, and is offered back`),
      ...acknowledged
        .flatMap(({ id, photos }) => (within(shown, id) || setAside.length > 0 ? [] : photos))
        .filter((path) => files.has(path))
        .map((path) => `${path} outlived its specimen`),
      ...[...this.photosOfLost]
        .filter((path) => !files.has(path) && !this.removedPhotos.has(path))
        .map((path) => `${path} was deleted, though not by the user`),
    ];
  }
}
