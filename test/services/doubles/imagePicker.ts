import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import type { ImagePickerOptions } from 'expo-image-picker';

import { codedError } from './codedError';
import { disk } from './disk';

interface PickerState {
  allowsCamera: boolean;
  /** Android 9 and older ask for storage when the camera opens. */
  allowsStorage: boolean;
  permissionRequests: number;
  /** The content of each file that the user chooses, none to cancel, or how the picker fails. */
  answer: string[] | Error;
  /** What Android holds for an app that it killed while the picker was open. */
  pending: string[] | null;
  launches: ImagePickerOptions[];
}

const initialState = (): PickerState => ({
  allowsCamera: true,
  allowsStorage: true,
  permissionRequests: 0,
  answer: [],
  pending: null,
  launches: [],
});

export const imagePicker = {
  ...initialState(),

  reset(): void {
    Object.assign(imagePicker, initialState());
  },
};

function resultOf(contents: string[]) {
  if (contents.length === 0) return { canceled: true, assets: null };
  const assets = contents.map((content) => ({
    uri: disk.put(disk.cache, `ImagePicker/${randomUUID()}.jpeg`, content),
  }));
  return { canceled: false, assets };
}

async function launch(options: ImagePickerOptions) {
  imagePicker.launches.push(options);
  if (!Array.isArray(imagePicker.answer)) throw imagePicker.answer;
  const limit = options.allowsMultipleSelection ? options.selectionLimit || Infinity : 1;
  return resultOf(imagePicker.answer.slice(0, limit));
}

async function launchCameraAsync(options: ImagePickerOptions) {
  const { allowsCamera, allowsStorage } = imagePicker;
  if (Platform.OS === 'ios' && !allowsCamera) throw codedError('ERR_MISSING_CAMERA_PERMISSION');
  if (Platform.OS === 'android' && !(allowsCamera && allowsStorage)) {
    throw codedError('ERR_USER_REJECTED_PERMISSIONS');
  }
  return launch(options);
}

async function requestCameraPermissionsAsync() {
  imagePicker.permissionRequests += 1;
  const granted = imagePicker.allowsCamera;
  return { granted, status: granted ? 'granted' : 'denied' };
}

async function getPendingResultAsync() {
  const { pending } = imagePicker;
  imagePicker.pending = null;
  return pending && resultOf(pending);
}

export const imagePickerModule = {
  requestCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync: launch,
  ...(Platform.OS === 'android' && { getPendingResultAsync }),
};
