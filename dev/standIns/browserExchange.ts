import { blobOf } from '@/dev/standIns/blobs';
import { createSubfolder, wrapFile, wrapFolder } from '@/dev/standIns/browserFolders';
import type { FileExchange, FileKind, FileType, StoredFiles } from '@/types/services';

type Access = 'read' | 'readwrite';

const ACCEPTED: Record<FileKind, string> = {
  export: '.json,application/json',
  spreadsheet: '.csv,.tsv,.txt,.xls,.xlsx,.ods,text/*',
};

const MIME_TYPES: Record<FileType, string> = { json: 'application/json', csv: 'text/csv' };

declare global {
  interface Window {
    /** Only Chromium has it, so TypeScript's DOM types leave it out. */
    showDirectoryPicker(options: { mode: Access }): Promise<FileSystemDirectoryHandle>;
  }
}

async function askForFolder(mode: Access): Promise<FileSystemDirectoryHandle | null> {
  try {
    return await window.showDirectoryPicker({ mode });
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return null;
    throw error;
  }
}

function askForFile(kind: FileKind): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = ACCEPTED[kind];
    input.hidden = true;
    const finish = (): void => {
      resolve(input.files?.item(0) ?? null);
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}

export function createBrowserExchange(files: StoredFiles): FileExchange {
  return {
    async shareFile(name, type, text) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await blobOf(text, MIME_TYPES[type]));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },

    // A download leaves no copy behind.
    async discardCopies() {},

    async createExportFolder(name) {
      const parent = await askForFolder('readwrite');
      return parent && createSubfolder(parent, name, files);
    },

    async pickFile(kind) {
      const file = await askForFile(kind);
      return file && wrapFile(file.name, async () => file);
    },

    async pickFolder() {
      const folder = await askForFolder('read');
      return folder && wrapFolder(folder);
    },
  };
}
