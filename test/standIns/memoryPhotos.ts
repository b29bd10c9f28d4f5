import type { ImageEncoder, PhotoOrigin, PhotoPicker } from '@/types/services';

import type { MemoryFiles } from './memoryFiles';

const IMAGE_MARK = 'image:';

/** Like a phone's decoder, it takes anything that starts as a JPEG does, even if it is cut off. */
const DECODABLE = new RegExp(`^(${IMAGE_MARK}|\xff\xd8)`);

/** The bytes of an image file. */
export const image = (subject: string) => IMAGE_MARK + subject;

/** What the encoder makes of an image. */
export const encoded = (bytes: string, maxEdge: number) => `${bytes}|jpeg ${maxEdge}`;

export function createMemoryEncoder(files: MemoryFiles): ImageEncoder {
  return {
    async toJpeg(uri, maxEdge) {
      const bytes = files.read(uri);
      if (!DECODABLE.test(bytes)) throw new Error('Could not decode the image');
      return files.add('cache', encoded(bytes, maxEdge));
    },
  };
}

export class MemoryPicker implements PhotoPicker {
  /** The bytes of the files that the next pick gives, whatever its limit. None is a cancel. */
  next: string[] | 'denied' = [];
  /** The bytes of what was picked while the app was killed. */
  pending: string[] = [];
  readonly requests: { origin: PhotoOrigin; limit: number }[] = [];

  constructor(private readonly files: MemoryFiles) {}

  async pick(origin: PhotoOrigin, limit: number) {
    const { next } = this;
    this.next = [];
    this.requests.push({ origin, limit });
    return next === 'denied' ? next : next.map((bytes) => this.files.add('cache', bytes));
  }

  async recover() {
    return this.pending.splice(0).map((bytes) => this.files.add('cache', bytes));
  }
}
