import type { Printer } from './print';
import type { Decimal } from './settings';

export interface KeyValueStorage {
  /** Resolves to null for a key that holds nothing, and rejects when the key cannot be read. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export type PhotoOrigin = 'camera' | 'gallery';

export interface PhotoPicker {
  /** Temporary URIs of the chosen files: none on cancel, and possibly more than `limit`. */
  pick(origin: PhotoOrigin, limit: number): Promise<string[] | 'denied'>;
  /** What was picked while the system killed the app, if anything. */
  recover(): Promise<string[]>;
}

export interface ImageEncoder {
  /**
   * Re-encodes an image as an upright JPEG without metadata, no larger than `maxEdge` pixels and
   * never enlarged. Resolves to a temporary URI, and rejects when the file is no image.
   */
  toJpeg(uri: string, maxEdge: number): Promise<string>;
}

/** A file's text in pieces, so that a large one is never in memory whole. It is written as UTF-8. */
export type TextParts = readonly string[] | AsyncIterable<string>;

export interface ReadableFile {
  name: string;
  size(): Promise<number>;
  bytes(): Promise<Uint8Array>;
  /** The same bytes, a piece at a time. Each is valid only until the next is asked for. */
  chunks(): AsyncIterableIterator<Uint8Array>;
}

/** Files under the document directory. A path is relative to it, such as `photos/<id>.jpg`. */
export interface StoredFiles {
  /** Copies the bytes at `uri` to `path`. An interrupted copy leaves nothing at `path`. */
  save(path: string, uri: string): Promise<void>;
  /** Writes a new text file. An interrupted write leaves nothing at `path`. */
  write(path: string, text: TextParts): Promise<void>;
  /** Reading rejects when the file is missing. */
  open(path: string): ReadableFile;
  /** Rejects when the file is missing. */
  base64(path: string): Promise<string>;
  /** A URI that shows the file during this launch. It may reject when the file is missing. */
  locate(path: string): Promise<string>;
  /** The paths of the files in a folder; none when the folder does not exist. */
  list(folder: string): Promise<string[]>;
  /** Does nothing when the file is already gone. */
  remove(path: string): Promise<void>;
  /** Frees a temporary URI from the picker or the encoder. It never rejects. */
  release(uri: string): Promise<void>;
  /** Empties the picker, encoder, export and image caches. */
  clearCaches(): Promise<void>;
}

export interface PickedFile extends ReadableFile {
  kind: 'file';
  /** A URI that `StoredFiles.save` can copy. */
  uri(): Promise<string>;
}

export interface PickedFolder {
  kind: 'folder';
  name: string;
  list(): Promise<(PickedFile | PickedFolder)[]>;
}

export interface ExportFolder {
  /** Copies a stored photo to the same relative path inside this folder. */
  addPhoto(path: string): Promise<void>;
  addJson(name: string, text: TextParts): Promise<void>;
}

export type FileType = 'json' | 'csv';

export type FileKind = 'export' | 'spreadsheet';

/** The share sheet and the system pickers. Each picker resolves to null on cancel. */
export interface FileExchange {
  /** Writes a file and opens the share sheet, which reports a cancel as success. */
  shareFile(name: string, type: FileType, text: TextParts): Promise<void>;
  /** Deletes what earlier launches left: the last shared file, and any that a kill cut off. */
  discardCopies(): Promise<void>;
  /** Asks for a folder and makes a new subfolder called `name` in it. */
  createExportFolder(name: string): Promise<ExportFolder | null>;
  pickFile(kind: FileKind): Promise<PickedFile | null>;
  pickFolder(): Promise<PickedFolder | null>;
}

export interface DeviceInfo {
  appVersion: string;
  regionDecimal: Decimal;
  newId(): string;
}

/** All that the app needs from the device. An entry point builds it and hands it in. */
export interface Services {
  storage: KeyValueStorage;
  picker: PhotoPicker;
  encoder: ImageEncoder;
  files: StoredFiles;
  exchange: FileExchange;
  printer: Printer;
  device: DeviceInfo;
  openSystemSettings(): Promise<void>;
}
