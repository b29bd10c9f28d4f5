import { disk, heldImages, imageFile } from './doubles/phone';
import { imageEncoder } from '@/services/imageEncoder';

const mockSaveJpeg = jest.fn();

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: (name) => name === 'LightGround' && { saveJpeg: mockSaveJpeg },
}));

const encode = () =>
  imageEncoder.toJpeg(
    disk.put(disk.cache, 'cutout.png', imageFile({ width: 4096, height: 2048, format: 'png' })),
    2048,
  );

it('has a build with the light ground paint it under the sized image', async () => {
  mockSaveJpeg.mockImplementation(async (image, quality) => {
    await Promise.resolve();
    // A released image would throw here.
    return `file:///${image.width}x${image.height}-${quality}.jpg`;
  });
  expect(await encode()).toBe('file:///2048x1024-0.85.jpg');
  expect(heldImages.size).toBe(0);
});

it('rejects when the painted image cannot be written, and holds no native memory', async () => {
  mockSaveJpeg.mockRejectedValue(new Error('The JPEG could not be written.'));
  await expect(encode()).rejects.toThrow('could not be written');
  expect(heldImages.size).toBe(0);
});
