import { Platform } from 'react-native';

import { disk, imagePicker } from './doubles/phone';
import { photoPicker } from '@/services/photoPicker';

const read = (uris: string[] | 'denied') =>
  uris === 'denied' ? uris : uris.map((uri) => disk.open(uri).content);

describe('the gallery', () => {
  it('returns the chosen images in order, up to the limit', async () => {
    imagePicker.answer = ['crown', 'pavilion', 'girdle'];
    expect(read(await photoPicker.pick('gallery', 2))).toEqual(['crown', 'pavilion']);
    expect(imagePicker.launches).toMatchObject([{ mediaTypes: ['images'] }]);
  });

  it('asks for no permission', async () => {
    imagePicker.allowsCamera = false;
    imagePicker.answer = ['crown'];
    expect(read(await photoPicker.pick('gallery', 6))).toEqual(['crown']);
    expect(imagePicker.permissionRequests).toBe(0);
  });

  it('stays shut when no photo fits', async () => {
    imagePicker.answer = ['crown'];
    expect(await photoPicker.pick('gallery', 0)).toEqual([]);
    expect(imagePicker.launches).toEqual([]);
  });
});

describe('the camera', () => {
  it('asks for permission and returns the photo', async () => {
    imagePicker.answer = ['crown'];
    expect(read(await photoPicker.pick('camera', 6))).toEqual(['crown']);
    expect(imagePicker.permissionRequests).toBe(1);
  });

  it('reports a denial', async () => {
    imagePicker.allowsCamera = false;
    expect(await photoPicker.pick('camera', 6)).toBe('denied');
  });

  it('reports refused storage as a denial where the camera needs it', async () => {
    imagePicker.allowsStorage = false;
    imagePicker.answer = ['crown'];
    const expected = Platform.OS === 'android' ? 'denied' : ['crown'];
    expect(read(await photoPicker.pick('camera', 6))).toEqual(expected);
  });
});

describe.each(['camera', 'gallery'] as const)('leaving the %s without a photo', (origin) => {
  it('returns nothing on cancel', async () => {
    expect(await photoPicker.pick(origin, 6)).toEqual([]);
  });

  it('rejects on a failure', async () => {
    imagePicker.answer = new Error('Failed to write a file');
    await expect(photoPicker.pick(origin, 6)).rejects.toThrow('Failed to write a file');
  });
});

it('recovers, once, the photo that Android held for a killed app', async () => {
  imagePicker.pending = ['crown'];
  expect(read(await photoPicker.recover())).toEqual(Platform.OS === 'android' ? ['crown'] : []);
  expect(await photoPicker.recover()).toEqual([]);
});
