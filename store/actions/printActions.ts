import { PRINTED_THUMBNAIL_EDGE } from '@/constants/print';
import type { AppThunk } from '@/store/createAppStore';
import type { AppState } from '@/store/rootReducer';
import { selectSpecimen } from '@/store/selectors';
import type { PrintContext } from '@/types/print';
import type { OnProgress } from '@/types/progress';
import type { Services } from '@/types/services';
import type { Session } from '@/types/session';
import type { Specimen } from '@/types/specimen';
import { thumbnailOf } from '@/utils/collection/photoPaths';
import { inventoryDocument } from '@/utils/print/inventoryDocument';
import { labelsDocument } from '@/utils/print/labelsDocument';
import { recordDocument } from '@/utils/print/recordDocument';
import { sessionRecord, stoneRecord } from '@/utils/print/stoneRecord';
import { latestTakenFirst } from '@/utils/sessions/latestReadings';
import { timestamp } from '@/utils/text/dates';

export type PrintThunk = AppThunk<Promise<void>>;

function printBuilt(
  build: (context: PrintContext, state: AppState, services: Services) => Promise<string>,
): PrintThunk {
  return async (_dispatch, getState, tools) => {
    const { persistence, printer } = tools;
    await persistence.load();
    const fonts = await printer.fonts().catch(() => null);
    const state = getState();
    const context = { notation: state.settings, printedAt: timestamp(), fonts };
    await printer.print(await build(context, state, tools));
  };
}

function sessionsOf({ sessions }: AppState, specimen: Specimen | null): Session[] {
  return latestTakenFirst(sessions.list.filter(({ specimenId }) => specimenId === specimen?.id));
}

/** As on screen, a photo that cannot be read counts as none. */
async function coverOf(
  specimen: Specimen | null,
  read: (path: string) => Promise<string>,
): Promise<string | null> {
  const cover = specimen?.photos[0];
  return cover ? read(cover).catch(() => null) : null;
}

/** Hundreds of thumbnails at their stored size would make a document too large for a phone. */
async function smallThumbnail(
  photo: string,
  { files, encoder, printer }: Services,
): Promise<string> {
  const uri = await encoder.toJpeg(await files.locate(thumbnailOf(photo)), PRINTED_THUMBNAIL_EDGE);
  return printer.base64(uri).finally(() => files.release(uri));
}

export function printSpecimen(specimen: Specimen): PrintThunk {
  return printBuilt(async (context, state, { files }) => {
    const record = stoneRecord(specimen, sessionsOf(state, specimen), context.notation);
    return recordDocument(record, await coverOf(specimen, (path) => files.base64(path)), context);
  });
}

export function printSession(session: Session): PrintThunk {
  return printBuilt(async (context, state, { files }) => {
    const specimen = selectSpecimen(state, session.specimenId) ?? null;
    const record = sessionRecord(session, specimen, sessionsOf(state, specimen), context.notation);
    return recordDocument(record, await coverOf(specimen, (path) => files.base64(path)), context);
  });
}

export function printInventory(
  specimens: readonly Specimen[],
  onProgress?: OnProgress,
): PrintThunk {
  return printBuilt(async (context, state, services) => {
    const pictured = specimens.filter(({ photos }) => photos.length > 0);
    const thumbnails = new Map<string, string | null>();
    for (const each of pictured) {
      onProgress?.({ done: thumbnails.size, total: pictured.length });
      thumbnails.set(each.id, await coverOf(each, (path) => smallThumbnail(path, services)));
    }
    const collectionSize = state.specimens.list.length;
    return inventoryDocument({ specimens, collectionSize, thumbnails }, context);
  });
}

export function printLabels(specimens: readonly Specimen[]): PrintThunk {
  return printBuilt(async (context) => labelsDocument(specimens, context));
}
