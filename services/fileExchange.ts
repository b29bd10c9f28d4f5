import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharingOptions } from 'expo-sharing';

import { hasErrorCode } from '@/services/errorCode';
import { createExportFolderIn } from '@/services/exportFolder';
import { writeText } from '@/services/fileStreams';
import { toPickedFile, toPickedFolder } from '@/services/pickedEntries';
import { discard, exportCache, transferCache } from '@/services/places';
import type { FileExchange, FileKind, FileType } from '@/types/services';

// iOS, then Android.
const CANCEL_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

// Older Android versions and some providers label a file only as text, or not at all.
const UNLABELLED = ['text/plain', 'application/octet-stream'];

const PICKED_TYPES: Record<FileKind, string[]> = {
  export: ['application/json', ...UNLABELLED],
  // Workbooks can be picked, so that the app can say how to save one as CSV.
  spreadsheet: [
    'text/*',
    'application/csv',
    'application/vnd.ms-excel',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'application/vnd.oasis.opendocument.spreadsheet',
    ...UNLABELLED,
  ],
};

const SHARED_TYPES: Record<FileType, SharingOptions> = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

async function askForFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, CANCEL_CODES)) return null;
    throw error;
  }
}

export const fileExchange: FileExchange = {
  async shareFile(name, type, text) {
    discard(exportCache());
    // The file stays in the cache, since the receiving app may read it after the sheet has closed.
    const file = new File(exportCache(), name);
    await writeText(file, text);
    await shareAsync(file.uri, SHARED_TYPES[type]);
  },

  async discardCopies() {
    discard(exportCache());
    discard(transferCache());
  },

  async createExportFolder(name) {
    const parent = await askForFolder();
    return parent && createExportFolderIn(parent, name);
  },

  async pickFile(kind) {
    // The library also reports a picker that failed to open as canceled.
    const { result } = await File.pickFileAsync({ mimeTypes: PICKED_TYPES[kind] });
    return result && toPickedFile(result);
  },

  async pickFolder() {
    const folder = await askForFolder();
    return folder && toPickedFolder(folder);
  },
};
