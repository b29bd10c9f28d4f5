import type { FileExchange, FileType, PickedFile, PickedFolder, TextParts } from '@/types/services';

import { joined, readable } from './memoryFiles';
import type { MemoryFile, MemoryFiles } from './memoryFiles';

/** Each entry is a file's bytes or another folder. */
interface FolderEntries {
  [name: string]: string | FolderEntries;
}

interface MemoryFolder {
  name: string;
  entries: FolderEntries;
}

export class MemoryExchange implements FileExchange {
  /** What went to the share sheet. Each can be offered back as `nextFile`. */
  readonly shared: MemoryFile[] = [];
  /** The export folders that were made. Each can be offered back as `nextFolder`. */
  readonly folders: MemoryFolder[] = [];
  /** What the next pick gives. Null is a cancel. */
  nextFile: MemoryFile | null = null;
  nextFolder: MemoryFolder | null = null;
  cancelExportFolder = false;
  failWrites = false;

  constructor(private readonly files: MemoryFiles) {}

  async shareFile(name: string, type: FileType, text: TextParts) {
    this.requireRoom();
    this.shared.push({ name, type, text: await joined(text) });
  }

  async discardCopies() {}

  async createExportFolder(name: string) {
    if (this.cancelExportFolder) return null;
    const entries: FolderEntries = {};
    this.folders.push({ name, entries });
    return {
      addPhoto: async (path: string) => {
        this.requireRoom();
        const [folder, file] = path.split('/');
        const bytes = this.files.read(await this.files.locate(path));
        Object.assign((entries[folder] ??= {}), { [file]: bytes });
      },
      addJson: async (fileName: string, text: TextParts) => {
        this.requireRoom();
        entries[fileName] = await joined(text);
      },
    };
  }

  async pickFile() {
    const file = this.nextFile;
    this.nextFile = null;
    return file && this.pickedFile(file);
  }

  async pickFolder() {
    const folder = this.nextFolder;
    this.nextFolder = null;
    return folder && this.pickedFolder(folder);
  }

  private pickedFile(file: MemoryFile): PickedFile {
    const uri = async () => this.files.add('outside', file.text);
    return { ...readable(file.name, () => file), kind: 'file', uri };
  }

  private pickedFolder({ name, entries }: MemoryFolder): PickedFolder {
    const list = async () =>
      Object.entries(entries).map(([child, value]) =>
        typeof value === 'string'
          ? this.pickedFile({ name: child, text: value })
          : this.pickedFolder({ name: child, entries: value }),
      );
    return { kind: 'folder', name, list };
  }

  private requireRoom() {
    if (this.failWrites) throw new Error('No space left on device');
  }
}
