import { createSubfolder, wrapFile, wrapFolder } from '@/dev/standIns/browserFolders';
import type { FileExchange, PhotoFiles } from '@/types/services';

type Access = 'read' | 'readwrite';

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

function askForFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.json,application/json';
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

export function createBrowserExchange(files: PhotoFiles): FileExchange {
  return {
    async shareJson(name, text) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },

    async createExportFolder(name) {
      const parent = await askForFolder('readwrite');
      return parent && createSubfolder(parent, name, files);
    },

    async pickFile() {
      const file = await askForFile();
      return file && wrapFile(file.name, async () => file);
    },

    async pickFolder() {
      const folder = await askForFolder('read');
      return folder && wrapFolder(folder);
    },
  };
}
