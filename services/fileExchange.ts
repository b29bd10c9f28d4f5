import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { hasErrorCode } from '@/services/errorCode';
import { createExportFolderIn } from '@/services/exportFolder';
import { toPickedFile, toPickedFolder } from '@/services/pickedEntries';
import { createParentOf, exportCache } from '@/services/places';
import type { FileExchange } from '@/types/services';

// iOS, then Android.
const CANCEL_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

// Older Android versions and some providers don't label a .json file as JSON.
const EXPORT_MIME_TYPES = ['application/json', 'text/plain', 'application/octet-stream'];

async function askForFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, CANCEL_CODES)) return null;
    throw error;
  }
}

export const fileExchange: FileExchange = {
  async shareJson(name, text) {
    // The file stays in the cache, since the receiving app may read it after the sheet has closed.
    const file = new File(exportCache(), name);
    createParentOf(file);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async createExportFolder(name) {
    const parent = await askForFolder();
    return parent && createExportFolderIn(parent, name);
  },

  async pickFile() {
    // The library also reports a picker that failed to open as canceled.
    const { result } = await File.pickFileAsync({ mimeTypes: EXPORT_MIME_TYPES });
    return result && toPickedFile(result);
  },

  async pickFolder() {
    const folder = await askForFolder();
    return folder && toPickedFolder(folder);
  },
};
