const versions = new WeakMap();

/** A record's whole content as text, whatever the order of its fields. No record is null. */
function versionOf(record) {
  if (!record) return null;
  if (!versions.has(record)) {
    const fields = Object.entries(record).sort(([a], [b]) => (a < b ? -1 : 1));
    versions.set(record, JSON.stringify(fields));
  }
  return versions.get(record);
}

function recordsIn(text) {
  try {
    return JSON.parse(text).records ?? [];
  } catch {
    return [];
  }
}

/**
 * The model: what the app owes the user. A claim lists the versions that a record has had, and
 * any from the last acknowledged one on may be what a relaunch finds.
 */
export class Ledger {
  private claims = [];
  private changedThisLaunch = new Set();
  private corruptions = [];
  private deleted = new Set();
  /** Records that were added again while a page was unread, and so may be stored twice. */
  private twins = new Set();

  relaunched() {
    this.changedThisLaunch = new Set();
  }

  /** An edit replaces only the version that the user saw. A deletion may reach every version. */
  changed(kind, id, before, after) {
    if (!after) {
      this.deleted.add(id);
      this.lost([before]);
    }
    const seen = versionOf(before);
    const claims = this.claims.filter((claim) => claim.id === id && owed(claim).includes(seen));
    if (claims.length === 0) {
      claims.push({ kind, id, history: [seen], acknowledged: 0 });
      this.claims.push(claims[0]);
    }
    for (const claim of claims) {
      claim.latest = claim.history.push(versionOf(after)) - 1;
      this.changedThisLaunch.add(claim);
    }
  }

  /** Gives the function to call if the app says that all the changes so far are stored. */
  awaitAcknowledgement() {
    const marks = [...this.changedThisLaunch].map((claim) => [claim, claim.latest]);
    return () => {
      for (const [claim, mark] of marks) claim.acknowledged = Math.max(claim.acknowledged, mark);
    };
  }

  /** A clear also reaches records that are out of sight, and one that failed may have begun. */
  cleared(kinds, isAcknowledged) {
    const isHit = ({ kind }) => kinds.includes(kind);
    for (const claim of this.claims.filter(isHit)) {
      claim.history.push(null);
      if (isAcknowledged) this.twins.delete(claim.id);
    }
    if (isAcknowledged) this.claims = this.claims.filter((claim) => !isHit(claim));
  }

  corrupted(mark, records) {
    this.corruptions.push({ mark, records });
  }

  corruptedIn(text) {
    return this.corruptions.flatMap(({ mark, records }) => (text.includes(mark) ? records : []));
  }

  /** The storage no longer owes these records, or with none given, any. `Safeguards` takes over. */
  lost(records) {
    const isLost = ({ id }) => records?.some((record) => record.id === id) ?? true;
    for (const claim of this.claims.filter(isLost)) claim.history.push(null);
  }

  addedWhileUnread(id) {
    if (this.claims.some((claim) => claim.id === id)) this.twins.add(id);
  }

  /** What is wrong with an app that read everything and has these records and set-aside texts. */
  audit(records, setAside) {
    const damaged = this.corruptions.flatMap(({ mark, records: lost }) => {
      // Deleting a record also deletes what is left of it, which may be where the mark is.
      const isKept = String(setAside).includes(mark) || lost.some(({ id }) => this.deleted.has(id));
      return isKept ? lost.map(versionOf) : [];
    });
    const spare = setAside.flatMap(recordsIn).filter(({ id }) => this.twins.has(id));
    const kept = new Set([null, ...damaged, ...[...records, ...spare].map(versionOf)]);
    const expected = new Set(this.claims.flatMap(owed));
    const lost = this.claims.filter((claim) => !owed(claim).some((each) => kept.has(each)));
    const stale = records.filter(
      (record) => !expected.has(versionOf(record)) && !this.twins.has(record.id),
    );
    return [
      ...lost.map(({ id }) => `${id} was saved, and is neither there nor set aside`),
      ...stale.map(({ id }) => `${id} is back as it was before a delete or an edit`),
    ];
  }
}

function owed({ history, acknowledged }) {
  return history.slice(acknowledged);
}
