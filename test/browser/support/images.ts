import { expect } from '@playwright/test';
import sharp from 'sharp';

const plain = (width, height, background) => ({
  create: { width, height, channels: 3, background },
});

export const TEXT_FILE = {
  name: 'receipt.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from('One ruby'),
};

export const CORRUPT_JPEG = {
  name: 'corrupt.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('ffd8ffe000104a464946', 'hex'),
};

export function smallPhotos(...colors) {
  return Promise.all(
    colors.map(async (color) => ({
      name: `${color}.png`,
      mimeType: 'image/png',
      buffer: await sharp(plain(640, 480, color))
        .png()
        .toBuffer(),
    })),
  );
}

/** 12 megapixels, on its side and with GPS tags, as a phone takes it. Upright, red is over blue. */
export async function cameraPhoto() {
  const buffer = await sharp(plain(4000, 3000, 'blue'))
    .composite([{ input: plain(2000, 3000, 'red'), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '6/1 41/1 0/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '80/1 24/1 0/1',
      },
    })
    .jpeg()
    .toBuffer();
  return { name: 'camera.jpg', mimeType: 'image/jpeg', buffer };
}

/** The tag that points to EXIF's GPS block, in either byte order. */
const GPS_TAGS = ['88250004', '25880400'];

export async function describeImage(bytes) {
  const { format, width, height, orientation, exif } = await sharp(bytes).metadata();
  const colorAt = async (top) => {
    const pixel = await sharp(bytes)
      .extract({ left: 0, top, width: 1, height: 1 })
      .raw()
      .toBuffer();
    return ['red', 'green', 'blue'][pixel.indexOf(Math.max(...pixel))];
  };
  return {
    format,
    width,
    height,
    orientation: orientation ?? 1,
    hasExif: exif !== undefined,
    hasGps: GPS_TAGS.some((tag) => exif?.includes(tag, 0, 'hex')),
    top: await colorAt(0),
    bottom: await colorAt(height - 1),
  };
}

/** Waits until the photo inside a control has been decoded. */
export async function expectPhotoIn(control) {
  await expect
    .poll(() => control.locator('img').evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(0);
}
