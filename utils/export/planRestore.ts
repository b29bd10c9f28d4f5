import { MAX_PHOTOS } from '@/constants/photos';
import type { Session } from '@/types/session';
import type { Settings } from '@/types/settings';
import type { Specimen } from '@/types/specimen';
import {
  advanceSequence,
  catalogKey,
  formatCatalogNumber,
} from '@/utils/collection/catalogNumbers';
import { isPhotoPath } from '@/utils/collection/photoPaths';
import { indexById } from '@/utils/storage/recordLists';
import { newestFirst } from '@/utils/text/dates';

import type { ExportContents } from './readExport';
import type { Logbook } from './writeExport';

interface PhotoSupply {
  /** The photo files that the phone has. */
  stored: ReadonlySet<string>;
  /** The photo files that can be copied from the export. */
  offered: ReadonlySet<string>;
}

export interface RestoreCounts {
  specimens: number;
  sessions: number;
  links: number;
  photos: number;
  missingPhotos: number;
  renumbered: number;
}

export interface RestorePlan {
  /** New records, and the phone's own records where they gain a photo or a link. */
  specimens: Specimen[];
  sessions: Session[];
  settings: Settings | null;
  lastCatalogNumber: number;
  photosToCopy: Set<string>;
  counts: RestoreCounts;
}

/** The specimen's photos, followed by those of the export that it lacks and that can be had. */
function gatherPhotos(
  own: string[],
  entries: string[],
  supply: PhotoSupply,
  plan: RestorePlan,
): string[] {
  const photos = [...own];
  for (const path of new Set(entries)) {
    const isStored = supply.stored.has(path);
    const isOwn = own.includes(path);
    if (isOwn ? isStored : photos.length >= MAX_PHOTOS) continue;
    if (!isPhotoPath(path) || !(isStored || supply.offered.has(path))) {
      plan.counts.missingPhotos += 1;
      continue;
    }
    plan.counts.photos += 1;
    if (!isStored) plan.photosToCopy.add(path);
    if (!isOwn) photos.push(path);
  }
  return photos;
}

/** Keeps each free number, then gives the rest the next ones in the sequence. */
function settleNumbers(added: Specimen[], phone: Logbook, plan: RestorePlan): void {
  const taken = new Set(phone.specimens.map(({ catalogNumber }) => catalogKey(catalogNumber)));
  const unnumbered: Specimen[] = [];
  for (const specimen of added) {
    const key = catalogKey(specimen.catalogNumber);
    if (!key || taken.has(key)) unnumbered.push(specimen);
    taken.add(key);
    plan.lastCatalogNumber = advanceSequence(plan.lastCatalogNumber, specimen.catalogNumber);
  }
  for (const specimen of unnumbered.sort(newestFirst).reverse()) {
    if (specimen.catalogNumber) plan.counts.renumbered += 1;
    do plan.lastCatalogNumber += 1;
    while (taken.has(String(plan.lastCatalogNumber)));
    specimen.catalogNumber = formatCatalogNumber(plan.lastCatalogNumber);
  }
}

/** Works out what the phone lacks. A restore overwrites and deletes nothing. */
export function planRestore(
  contents: ExportContents,
  phone: Logbook,
  supply: PhotoSupply,
): RestorePlan {
  const isEmpty = phone.specimens.length + phone.sessions.length === 0;
  const plan: RestorePlan = {
    specimens: [],
    sessions: [],
    settings: isEmpty ? contents.settings : null,
    lastCatalogNumber: Math.max(phone.lastCatalogNumber, contents.lastCatalogNumber),
    photosToCopy: new Set(),
    counts: { specimens: 0, sessions: 0, links: 0, photos: 0, missingPhotos: 0, renumbered: 0 },
  };

  const ownSpecimens = indexById(phone.specimens);
  const fileSpecimens = indexById(contents.specimens);
  const added: Specimen[] = [];
  for (const specimen of fileSpecimens.values()) {
    const own = ownSpecimens.get(specimen.id);
    const photos = gatherPhotos(own?.photos ?? [], specimen.photos, supply, plan);
    if (!own) added.push({ ...specimen, photos });
    else if (photos.length > own.photos.length) plan.specimens.push({ ...own, photos });
  }
  settleNumbers(added, phone, plan);
  plan.specimens = plan.specimens.concat(added);
  plan.counts.specimens = added.length;

  const exists = (id: string | null): boolean => ownSpecimens.has(id) || fileSpecimens.has(id);
  const ownSessions = indexById(phone.sessions);
  for (const session of indexById(contents.sessions).values()) {
    const own = ownSessions.get(session.id);
    const specimenId = exists(session.specimenId) ? session.specimenId : null;
    if (own && (!specimenId || exists(own.specimenId))) continue;
    plan.sessions.push({ ...(own ?? session), specimenId });
    plan.counts[own ? 'links' : 'sessions'] += 1;
  }
  return plan;
}
