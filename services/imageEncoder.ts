import { Platform } from 'react-native';
import { requireOptionalNativeModule } from 'expo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageManipulatorContext, ImageRef } from 'expo-image-manipulator';

import type { ImageEncoder } from '@/types/services';

const JPEG_QUALITY = 0.85;

/** The native module in `modules/light-ground`. Only the app's own Android build has it. */
interface LightGround {
  saveJpeg(image: ImageRef, quality: number): Promise<string>;
}

async function fitWithin(context: ImageManipulatorContext, maxEdge: number): Promise<void> {
  // Loading applies the EXIF orientation, so only a render knows the upright size.
  const original = await context.renderAsync();
  const scale = Math.min(1, maxEdge / Math.max(original.width, original.height));
  const size = {
    width: Math.max(1, Math.round(original.width * scale)),
    height: Math.max(1, Math.round(original.height * scale)),
  };
  original.release();

  if (scale < 1) context.resize(size);
  // Transparent pixels would turn black in a JPEG. The library has `extent` only on the web.
  if (Platform.OS === 'web') context.extent({ ...size, backgroundColor: 'white' });
}

async function saveJpeg(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync();
  try {
    const lightGround = requireOptionalNativeModule<LightGround>('LightGround');
    if (lightGround) return await lightGround.saveJpeg(image, JPEG_QUALITY);
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    image.release();
  }
}

export const imageEncoder: ImageEncoder = {
  async toJpeg(uri, maxEdge) {
    const context = ImageManipulator.manipulate(uri);
    try {
      await fitWithin(context, maxEdge);
      return await saveJpeg(context);
    } finally {
      // A decoded photo holds about 50 MB of native memory, too much to leave to the collector.
      context.release();
    }
  },
};
