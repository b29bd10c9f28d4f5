/**
 * Import this before anything that loads `services/`. It replaces the native half of each Expo
 * library, so that the library's own JavaScript still runs, and gives each test a fresh phone.
 */
import { randomUUID } from 'node:crypto';

import mockAppConfig from '@/app.config';

import { asyncStorage as mockAsyncStorage, storedValues } from './asyncStorage';
import { disk } from './disk';
import { documentPicker, fileSystemModule } from './fileSystem';
import { heldImages, imageFile, imageManipulatorModule } from './imageManipulator';
import { imagePicker, imagePickerModule } from './imagePicker';
import { assetModule, printDialog, printModule } from './print';
import { localizationModule, sharingModule, system } from './system';

const NATIVE_MODULES: Record<string, object> = {
  FileSystem: fileSystemModule,
  ExponentImagePicker: imagePickerModule,
  ExpoImageManipulator: imageManipulatorModule,
  ExpoPrint: printModule,
  ExpoAsset: assetModule,
  ExpoSharing: sharingModule,
  ExpoLocalization: localizationModule,
  ExpoCrypto: { randomUUID },
};

const core = jest.requireMock('expo-modules-core');
const requirePresetModule = core.requireNativeModule;
core.requireNativeModule = (name: string) => NATIVE_MODULES[name] ?? requirePresetModule(name);

jest.mock('@react-native-async-storage/async-storage', () => mockAsyncStorage);

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: mockAppConfig } };
});

beforeEach(() => {
  for (const part of [disk, documentPicker, imagePicker, printDialog, system]) part.reset();
  heldImages.clear();
  storedValues.clear();
});

export {
  disk,
  documentPicker,
  heldImages,
  imageFile,
  imagePicker,
  printDialog,
  storedValues,
  system,
};
