import { randomUUID } from 'node:crypto';

import { codedError } from './codedError';
import { disk } from './disk';

interface Size {
  width: number;
  height: number;
}

interface Picture extends Size {
  format: string;
  /** Orientations 5 to 8 store the pixels on their side. */
  exif?: { orientation?: number; gps?: string };
}

/** The content of an image file on the disk double. */
export function imageFile(picture: Picture): string {
  return JSON.stringify(picture);
}

/** The native objects that were made and not yet released. */
export const heldImages = new Set<object>();

function decode(uri: string): Size {
  try {
    const { width, height, exif }: Picture = JSON.parse(disk.open(uri).content);
    return (exif?.orientation ?? 1) >= 5 ? { width: height, height: width } : { width, height };
  } catch {
    throw codedError('ERR_IMAGE_LOADING_FAILED');
  }
}

/** Like a native shared object, it throws on any use after `release`. */
function shared<T extends object>(members: T): T {
  const { proxy, revoke } = Proxy.revocable(
    {
      ...members,
      release() {
        heldImages.delete(members);
        revoke();
      },
    },
    {},
  );
  heldImages.add(members);
  return proxy;
}

function imageRef(size: Size) {
  return shared({
    ...size,
    async saveAsync({ format }: { format: string }) {
      if (disk.isFull) throw codedError('ERR_IMAGE_WRITE_FAILED');
      const path = `ImageManipulator/${randomUUID()}.jpg`;
      return { ...size, uri: disk.put(disk.cache, path, imageFile({ ...size, format })) };
    },
  });
}

function manipulate(uri: string) {
  let resized: Size | undefined;
  return shared({
    resize(size: Size) {
      resized = size;
      return this;
    },
    async renderAsync() {
      const size = { ...decode(uri), ...resized };
      if (size.width < 1 || size.height < 1) throw new Error('width and height must be > 0');
      return imageRef(size);
    },
  });
}

export const imageManipulatorModule = { manipulate };
