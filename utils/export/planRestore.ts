import { MAX_PHOTOS } from '@/constants/photos';
import type { Session } from '@/types/session';
import type { Specimen } from '@/types/specimen';
import { isPhotoPath } from '@/utils/collection/photoPaths';
import { indexById } from '@/utils/storage/recordLists';

import type { ExportContents } from './readExport';
import { settleNumbers } from './settleNumbers';
import type { NumberChange } from './settleNumbers';
import type { Logbook } from './writeExport';

/** Whether a record that the export has in a later version replaces the phone's. */
export type RestoreMode = 'add' | 'update';

export interface PhotoSupply {
  /** The photos that the phone has, ready to show. */
  ready: ReadonlySet<string>;
  /** The others that there is a file for, in the export or on the phone. */
  offered: ReadonlySet<string>;
  /** Those that turned out to be cut off or no image. */
  damaged: ReadonlySet<string>;
}

const NO_COUNTS = {
  specimens: 0,
  sessions: 0,
  links: 0,
  photos: 0,
  /** Records that the phone has in an earlier version, whether or not they are updated. */
  newerSpecimens: 0,
  newerSessions: 0,
  missingPhotos: 0,
  /** Photos that a full specimen has no room for. */
  surplusPhotos: 0,
};

export type RestoreCounts = typeof NO_COUNTS;

export interface RestorePlan {
  mode: RestoreMode;
  /** New records, and the phone's own where they are updated or gain a photo or a link. */
  specimens: Specimen[];
  sessions: Session[];
  photosToCopy: Set<string>;
  /** The specimen of each damaged photo. */
  damagedPhotos: Specimen[];
  renumbered: NumberChange[];
  counts: RestoreCounts;
}

/** The specimen's own photos, followed by those of its exported version that can be had. */
function gatherPhotos(
  own: string[],
  exported: Specimen,
  supply: PhotoSupply,
  plan: RestorePlan,
): string[] {
  const photos = [...own];
  for (const path of new Set(exported.photos)) {
    const [isOwn, isReady] = [own.includes(path), supply.ready.has(path)];
    if (isOwn && isReady) continue;
    if (supply.damaged.has(path)) plan.damagedPhotos.push(exported);
    else if (!isPhotoPath(path) || !(isReady || supply.offered.has(path))) {
      plan.counts.missingPhotos += 1;
    } else if (!isOwn && photos.length >= MAX_PHOTOS) plan.counts.surplusPhotos += 1;
    else {
      plan.counts.photos += 1;
      if (!isReady) plan.photosToCopy.add(path);
      if (!isOwn) photos.push(path);
    }
  }
  return photos;
}

function planSpecimen(
  exported: Specimen,
  own: Specimen | undefined,
  supply: PhotoSupply,
  plan: RestorePlan,
): void {
  const gathered = gatherPhotos(own?.photos ?? [], exported, supply, plan);
  if (!own) {
    plan.counts.specimens += 1;
    const hasAll = gathered.length === exported.photos.length;
    plan.specimens.push(hasAll ? exported : { ...exported, photos: gathered });
    return;
  }

  const isNewer = exported.updatedAt > own.updatedAt;
  const isUpdated = isNewer && plan.mode === 'update';
  if (isNewer) plan.counts.newerSpecimens += 1;
  if (!isUpdated && gathered.length === own.photos.length) return;

  // The version that stays decides which photo is the cover.
  const order = isUpdated || exported.updatedAt === own.updatedAt ? exported.photos : [];
  const photos = [...new Set([...order.filter((path) => gathered.includes(path)), ...gathered])];
  const formerNumbers = [...new Set([...own.formerNumbers, ...exported.formerNumbers])];
  plan.specimens.push(
    isUpdated ? { ...own, ...exported, photos, formerNumbers } : { ...own, photos },
  );
}

/** The specimens' part of a plan, before their numbers are settled. It tells which photos to copy. */
export function planSpecimens(
  contents: ExportContents,
  phone: Logbook,
  supply: PhotoSupply,
  mode: RestoreMode,
): RestorePlan {
  const plan: RestorePlan = {
    mode,
    specimens: [],
    sessions: [],
    photosToCopy: new Set(),
    damagedPhotos: [],
    renumbered: [],
    counts: { ...NO_COUNTS },
  };

  const ownSpecimens = indexById(phone.specimens);
  for (const each of contents.specimens)
    planSpecimen(each, ownSpecimens.get(each.id), supply, plan);
  return plan;
}

/** Works out what a restore would change. It deletes no record and no photo. */
export function planRestore(
  contents: ExportContents,
  phone: Logbook,
  supply: PhotoSupply,
  mode: RestoreMode,
): RestorePlan {
  const plan = planSpecimens(contents, phone, supply, mode);
  const retired = [...phone.retiredNumbers, ...contents.retiredNumbers];
  Object.assign(plan, settleNumbers(plan.specimens, phone.specimens, retired));

  const [ownSpecimens, fileSpecimens] = [indexById(phone.specimens), indexById(contents.specimens)];
  const exists = (id: string | null): boolean => ownSpecimens.has(id) || fileSpecimens.has(id);
  const ownSessions = indexById(phone.sessions);
  for (const exported of contents.sessions) {
    const own = ownSessions.get(exported.id);
    const specimenId = exists(exported.specimenId) ? exported.specimenId : null;
    const isNewer = !!own && exported.updatedAt > own.updatedAt;
    if (isNewer) plan.counts.newerSessions += 1;

    if (!own) {
      plan.counts.sessions += 1;
      plan.sessions.push(
        specimenId === exported.specimenId ? exported : { ...exported, specimenId },
      );
    } else if (isNewer && mode === 'update')
      plan.sessions.push({ ...own, ...exported, specimenId });
    else if (specimenId && !exists(own.specimenId)) {
      plan.counts.links += 1;
      plan.sessions.push({ ...own, specimenId });
    }
  }
  return plan;
}
