import { PHOTO_EDGE, THUMBNAIL_EDGE } from '@/constants/photos';
import type { PickedFile, Services } from '@/types/services';
import { photoPath, thumbnailOf } from '@/utils/collection/photoPaths';
import { jpegCondition } from '@/utils/export/jpegCondition';

export class NotAnImage extends Error {}

/** Makes photo files with their thumbnails. */
export class PhotoImporter {
  constructor(
    private readonly services: Services,
    private readonly onNewFile: (path: string) => void,
  ) {}

  /** Stores a picked image as an upright JPEG without metadata, and gives its path. */
  async importPicked(uri: string): Promise<string> {
    const { device, files } = this.services;
    const path = photoPath(`${device.newId()}.jpg`);
    try {
      await this.saveEncoded(path, uri, PHOTO_EDGE);
      this.onNewFile(path);
      if (!(await this.addThumbnail(path))) throw new NotAnImage();
      return path;
    } finally {
      await files.release(uri);
    }
  }

  /** Stores an exported photo byte for byte. False when it is cut off or no image. */
  async importExported(path: string, file: PickedFile): Promise<boolean> {
    if (jpegCondition(await file.bytes()) === 'cutOff') return false;
    await this.services.files.save(path, await file.uri());
    this.onNewFile(path);
    return this.addThumbnail(path);
  }

  /** Makes a stored photo usable. Only a damaged one is replaced, and only by a whole JPEG. */
  async mend(path: string, spare: PickedFile | undefined): Promise<boolean> {
    const { files } = this.services;
    const isCutOff = jpegCondition(await files.open(path).bytes()) === 'cutOff';
    if (!isCutOff && (await this.addThumbnail(path))) return true;
    if (!spare || jpegCondition(await spare.bytes()) !== 'whole') return false;
    await files.save(path, await spare.uri());
    return this.addThumbnail(path);
  }

  /** False when the photo is no image. */
  async addThumbnail(path: string): Promise<boolean> {
    try {
      const uri = await this.services.files.locate(path);
      await this.saveEncoded(thumbnailOf(path), uri, THUMBNAIL_EDGE);
      return true;
    } catch (error) {
      if (error instanceof NotAnImage) return false;
      throw error;
    }
  }

  private async saveEncoded(path: string, uri: string, maxEdge: number): Promise<void> {
    const { encoder, files } = this.services;
    const encoded = await encoder.toJpeg(uri, maxEdge).catch(() => {
      throw new NotAnImage();
    });
    await files.save(path, encoded).finally(() => files.release(encoded));
  }
}
