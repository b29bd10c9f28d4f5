import { disk, heldImages, imageFile } from './doubles/phone';
import { imageEncoder } from '@/services/imageEncoder';

async function encode(content: string): Promise<unknown> {
  const uri = await imageEncoder.toJpeg(disk.put(disk.cache, 'picked.jpeg', content), 2048);
  return JSON.parse(disk.open(uri).content);
}

it.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [3001, 2000, 2048, 1365],
  [2048, 2048, 2048, 2048],
  [640, 480, 640, 480],
  [9000, 1, 2048, 1],
])('turns %i × %i into %i × %i', async (fromWidth, fromHeight, width, height) => {
  const source = imageFile({ width: fromWidth, height: fromHeight, format: 'png' });
  expect(await encode(source)).toEqual({ width, height, format: 'jpeg' });
  expect(heldImages.size).toBe(0);
});

it('sizes a photo stored on its side by its upright shape', async () => {
  const source = imageFile({ width: 4032, height: 3024, format: 'heic', exif: { orientation: 6 } });
  expect(await encode(source)).toEqual({ width: 1536, height: 2048, format: 'jpeg' });
});

it('re-encodes a JPEG that already fits, which drops its location', async () => {
  const source = imageFile({ width: 800, height: 600, format: 'jpeg', exif: { gps: '6.7,80.4' } });
  expect(await encode(source)).toEqual({ width: 800, height: 600, format: 'jpeg' });
});

it('rejects a file that is no image, and holds no native memory', async () => {
  await expect(encode('%PDF-1.7')).rejects.toThrow('ERR_IMAGE_LOADING_FAILED');
  expect(heldImages.size).toBe(0);
});

it('rejects on a full disk, and holds no native memory', async () => {
  disk.isFull = true;
  const source = imageFile({ width: 800, height: 600, format: 'jpeg' });
  await expect(encode(source)).rejects.toThrow('ERR_IMAGE_WRITE_FAILED');
  expect(heldImages.size).toBe(0);
});
