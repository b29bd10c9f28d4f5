import { shallowEqual } from 'react-redux';

import type { AppThunk } from '@/store/createAppStore';
import { logbookRestored } from '@/store/events';
import type { AppState } from '@/store/rootReducer';
import { selectLogbook } from '@/store/selectors';
import { backupChanged } from '@/store/slices/backupSlice';
import type { OnProgress } from '@/types/progress';
import { findExport } from '@/utils/export/findExport';
import type { FoundExport } from '@/utils/export/findExport';
import { takePhotoStock } from '@/utils/export/photoStock';
import type { PhotoStock } from '@/utils/export/photoStock';
import { planRestore, planSpecimens } from '@/utils/export/planRestore';
import type { PhotoSupply, RestoreMode } from '@/utils/export/planRestore';
import { NO_CONTENTS } from '@/utils/export/readExport';
import type { RestoreSummary } from '@/utils/export/restoreWording';
import { createPacer } from '@/utils/storage/pacing';

import { changeSettings } from './storageActions';

export type RestoreSource = 'file' | 'folder' | 'safetyCopy';

export interface RestoreOffer {
  found: FoundExport;
  /** What updating would do. */
  plan: RestoreSummary;
}

interface RestoreOutcome extends RestoreSummary {
  isStored: boolean;
}

function isEmpty({ specimens, sessions, storage }: AppState): boolean {
  // An app whose records could not be read only looks empty.
  return specimens.list.length + sessions.list.length + storage.unread + storage.newer === 0;
}

function supplyOf({ photos }: FoundExport, { present, ready }: PhotoStock): PhotoSupply {
  return { ready, offered: new Set([...photos.keys(), ...present]), damaged: new Set() };
}

function planFor(
  { contents }: FoundExport,
  supply: PhotoSupply,
  mode: RestoreMode,
): AppThunk<RestoreSummary> {
  return (_dispatch, getState, { persistence }) => {
    const state = getState();
    const hasSettings =
      isEmpty(state) &&
      persistence.hasDefaultSettings() &&
      !shallowEqual(contents.settings ?? state.settings, state.settings);
    return {
      ...planRestore(contents, selectLogbook(state), supply, mode),
      hasSettings,
      rejectedCount: contents.rejected.length,
    };
  };
}

function findMissing(): AppThunk<Promise<FoundExport>> {
  return async (_dispatch, _getState, { persistence }) => {
    // The save is what strikes out specimens that were deleted a moment ago.
    await persistence.flush();
    const contents = { ...NO_CONTENTS, specimens: persistence.missingSpecimens() };
    return { contents, photos: new Map(), passedOver: [] };
  };
}

function findIn(
  source: RestoreSource,
  onProgress?: OnProgress,
): AppThunk<Promise<FoundExport | null>> {
  return async (dispatch, getState, { exchange }) => {
    if (source === 'safetyCopy') return dispatch(findMissing());
    const picked = await (source === 'file' ? exchange.pickFile('export') : exchange.pickFolder());
    return picked && findExport(picked, getState().settings, onProgress);
  };
}

/** Reads an export and works out what it would change, changing nothing. Null on cancel. */
export function inspectExport(
  source: RestoreSource,
  onProgress?: OnProgress,
): AppThunk<Promise<RestoreOffer | null>> {
  return async (dispatch, _getState, { persistence, files }) => {
    const found = await dispatch(findIn(source, onProgress));
    if (!found) return null;
    await persistence.load();
    const supply = supplyOf(found, await takePhotoStock(files, found.photos));
    return { found, plan: dispatch(planFor(found, supply, 'update')) };
  };
}

/** Copies or mends the photos that the restore needs, and gives what there then is. */
function bringPhotos(
  found: FoundExport,
  mode: RestoreMode,
  onProgress?: OnProgress,
): AppThunk<Promise<PhotoSupply>> {
  return async (_dispatch, getState, { photoImporter, files }) => {
    const stock = await takePhotoStock(files, found.photos);
    const phone = selectLogbook(getState());
    const wanted = [
      ...planSpecimens(found.contents, phone, supplyOf(found, stock), mode).photosToCopy,
    ];
    const [offered, damaged] = [new Set<string>(), new Set<string>()];
    for (const [done, path] of wanted.entries()) {
      onProgress?.({ done, total: wanted.length });
      const file = found.photos.get(path);
      const isSound = await (file && !stock.present.has(path)
        ? photoImporter.importExported(path, file)
        : photoImporter.mend(path, file));
      (isSound ? offered : damaged).add(path);
    }
    return { ready: stock.ready, offered, damaged };
  };
}

/** Copies the photos, then adds the records. Rejects, with no record changed, when a copy fails. */
export function restoreExport(
  found: FoundExport,
  mode: RestoreMode,
  onProgress?: OnProgress,
): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, getState, { persistence }) => {
    const { exportedAt, settings, retiredNumbers } = found.contents;
    const pace = createPacer();
    const restoring = persistence.runExclusive(async () => {
      const supply = await dispatch(bringPhotos(found, mode, onProgress));
      await pace();
      // Planned again from the files that arrived, and from the records as they are by now.
      const plan = dispatch(planFor(found, supply, mode));
      if (exportedAt && isEmpty(getState()) && !getState().backup.lastExport) {
        dispatch(backupChanged({ lastExport: { at: exportedAt, to: null } }));
      }
      if (settings && plan.hasSettings) void dispatch(changeSettings(settings));
      dispatch(
        logbookRestored({ specimens: plan.specimens, sessions: plan.sessions, retiredNumbers }),
      );
      await pace();
      return plan;
    });
    // After a failure too: the write is what deletes the photos that were copied for nothing.
    const plan = await restoring.finally(() => void persistence.flush(onProgress));
    return { ...plan, isStored: await persistence.flush() };
  };
}

/** Restores the specimens that the storage lost, from the safety copy. */
export function recoverSpecimens(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch) => dispatch(restoreExport(await dispatch(findMissing()), 'update'));
}
