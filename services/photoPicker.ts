import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { ImagePickerResult } from 'expo-image-picker';

import { hasErrorCode } from '@/services/errorCode';
import type { PhotoPicker } from '@/types/services';

// Android 9 and older also ask for storage as the camera opens, and reject when that is refused.
const DENIAL_CODES = ['ERR_USER_REJECTED_PERMISSIONS'];

function urisOf(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

async function shootPhoto(): Promise<string[] | 'denied'> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  try {
    return urisOf(await launchCameraAsync({ mediaTypes: ['images'] }));
  } catch (error) {
    if (hasErrorCode(error, DENIAL_CODES)) return 'denied';
    throw error;
  }
}

async function chooseFromGallery(limit: number): Promise<string[]> {
  return urisOf(
    await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    }),
  );
}

export const photoPicker: PhotoPicker = {
  async pick(origin, limit) {
    // The library reads a limit of 0 as no limit.
    if (limit < 1) return [];
    return origin === 'camera' ? shootPhoto() : chooseFromGallery(limit);
  },

  async recover() {
    const pending = await getPendingResultAsync();
    return pending && 'assets' in pending ? urisOf(pending) : [];
  },
};
