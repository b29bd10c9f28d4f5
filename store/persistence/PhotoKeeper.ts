import { PHOTO_EDGE, PHOTO_FOLDER, THUMBNAIL_EDGE } from '@/constants/photos';
import type { Services } from '@/types/services';
import { photoPath, thumbnailOf } from '@/utils/collection/photoPaths';

export interface PhotoHolder {
  photos: readonly string[];
}

export class NotAnImage extends Error {}

/** Makes photo files with their thumbnails, and deletes those that no record needs any more. */
export class PhotoKeeper {
  /** The photos that were made, or seen in a record or in the folder, since the launch. */
  private readonly known = new Set<string>();

  constructor(private readonly services: Services) {}

  /** Stores a picked image as an upright JPEG without metadata, and gives its path. */
  async importPicked(uri: string): Promise<string> {
    const { device, files } = this.services;
    const path = photoPath(`${device.newId()}.jpg`);
    this.known.add(path);
    try {
      await this.saveEncoded(path, uri, PHOTO_EDGE);
      await this.addThumbnail(path);
      return path;
    } finally {
      await files.release(uri);
    }
  }

  /** Stores an exported photo byte for byte. */
  async importExported(path: string, uri: string): Promise<void> {
    this.known.add(path);
    await this.services.files.save(path, uri);
    await this.addThumbnail(path);
  }

  async addThumbnail(path: string): Promise<void> {
    await this.saveEncoded(
      thumbnailOf(path),
      await this.services.files.locate(path),
      THUMBNAIL_EDGE,
    );
  }

  track(holders: readonly PhotoHolder[]): void {
    for (const { photos } of holders) for (const path of photos) this.known.add(path);
  }

  /** Takes in the files that an interrupted change left behind. */
  async trackFolder(): Promise<void> {
    this.track([{ photos: await this.services.files.list(PHOTO_FOLDER) }]);
  }

  /** Deletes each known photo that is neither in a record nor named in a damaged text. */
  async sweep(holders: readonly PhotoHolder[], damagedTexts: readonly string[]): Promise<void> {
    const unused = new Set(this.known);
    for (const { photos } of holders) for (const path of photos) unused.delete(path);
    for (const path of unused) {
      if (!damagedTexts.some((text) => text.includes(path))) {
        await this.services.files.remove(thumbnailOf(path));
        await this.services.files.remove(path);
      }
      this.known.delete(path);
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
