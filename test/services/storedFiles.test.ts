import { Image } from 'expo-image';

import { disk } from './doubles/phone';
import { storedFiles } from '@/services/storedFiles';

const encoded = (content: string) => disk.put(disk.cache, `ImageManipulator/${content}`, content);

describe('save', () => {
  it('makes the folder, copies the bytes and leaves the source', async () => {
    const source = encoded('ruby');
    await storedFiles.save('photos/a.jpg', source);
    expect(disk.contents(disk.documents)).toEqual({ 'photos/a.jpg': 'ruby' });
    expect(disk.open(source).content).toBe('ruby');
  });

  it('replaces a file at the same path', async () => {
    await storedFiles.save('photos/a.jpg', encoded('ruby'));
    await storedFiles.save('photos/a.jpg', encoded('opal'));
    expect(disk.contents(disk.documents)).toEqual({ 'photos/a.jpg': 'opal' });
  });

  it('leaves no partial file, and keeps an earlier one, when the disk fills up', async () => {
    await storedFiles.save('photos/a.jpg', encoded('ruby'));
    disk.isFull = true;
    await expect(storedFiles.save('photos/a.jpg', encoded('opal'))).rejects.toThrow('No space');
    await expect(storedFiles.save('photos/b.jpg', encoded('jade'))).rejects.toThrow('No space');
    expect(disk.contents(disk.documents)).toEqual({ 'photos/a.jpg': 'ruby' });
  });

  it('shows no half of a photo after a kill, and can save it again', async () => {
    const source = encoded('ruby');
    disk.diesDuringCopy = true;
    void storedFiles.save('photos/a.jpg', source);
    await new Promise((resolve) => setTimeout(resolve));
    expect(Object.values(disk.contents(disk.documents))).toEqual(['ru']);
    expect(await storedFiles.list('photos')).toEqual([]);

    disk.diesDuringCopy = false;
    await storedFiles.save('photos/a.jpg', source);
    expect(disk.contents(disk.documents)).toEqual({ 'photos/a.jpg': 'ruby' });
  });

  it('rejects when the source is gone', async () => {
    await expect(storedFiles.save('photos/a.jpg', `${disk.cache}/gone`)).rejects.toThrow('No such');
    expect(disk.contents(disk.documents)).toEqual({});
  });
});

it('finds a photo after the document directory has moved', async () => {
  await storedFiles.save('photos/a.jpg', encoded('ruby'));
  const before = await storedFiles.locate('photos/a.jpg');
  disk.moveContainer();
  expect(disk.find(before)).toBeUndefined();
  expect(disk.open(await storedFiles.locate('photos/a.jpg')).content).toBe('ruby');
  expect(await storedFiles.list('photos')).toEqual(['photos/a.jpg']);
});

it("lists only a folder's own files, and none for a missing folder", async () => {
  expect(await storedFiles.list('photos')).toEqual([]);
  for (const path of ['photos/a b.jpg', 'photos/old/c.jpg', 'thumbnails/d.jpg']) {
    disk.put(disk.documents, path, 'ruby');
  }
  expect(await storedFiles.list('photos')).toEqual(['photos/a b.jpg']);
});

it('removes a file, also when it is already gone', async () => {
  disk.put(disk.documents, 'photos/a.jpg', 'ruby');
  disk.put(disk.documents, 'photos/b.jpg', 'opal');
  await storedFiles.remove('photos/a.jpg');
  await storedFiles.remove('photos/a.jpg');
  expect(disk.contents(disk.documents)).toEqual({ 'photos/b.jpg': 'opal' });
});

describe('release', () => {
  it('deletes a temporary file', async () => {
    await storedFiles.release(encoded('ruby'));
    expect(disk.contents(disk.cache)).toEqual({});
  });

  it("spares a stored photo and the user's own file", async () => {
    for (const folder of [disk.documents, disk.userFolder()]) {
      await storedFiles.release(disk.put(folder, 'photos/a.jpg', 'ruby'));
      expect(disk.contents(folder)).toEqual({ 'photos/a.jpg': 'ruby' });
    }
  });

  it.each(['', 'ph://asset', 'file:///gone.jpg'])('does not reject "%s"', async (uri) => {
    await expect(storedFiles.release(uri)).resolves.toBeUndefined();
  });
});

it('clears every temporary copy and the image caches, and nothing else', async () => {
  const clearMemory = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  const clearDisk = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  for (const path of ['ImagePicker/a', 'ImageManipulator/b', 'exports/c.json', 'font.ttf']) {
    disk.put(disk.cache, path, 'cached');
  }
  disk.put(disk.documents, 'staging/photos/b.jpg', 'op');
  disk.put(disk.documents, 'photos/a.jpg', 'ruby');

  await storedFiles.clearCaches();

  expect(disk.contents(disk.cache)).toEqual({ 'font.ttf': 'cached' });
  expect(disk.contents(disk.documents)).toEqual({ 'photos/a.jpg': 'ruby' });
  expect(clearMemory).toHaveBeenCalled();
  expect(clearDisk).toHaveBeenCalled();
  await expect(storedFiles.clearCaches()).resolves.toBeUndefined();
});

describe('a text file', () => {
  it('is written from its pieces, and read back as bytes or base64', async () => {
    await storedFiles.write('safety/a.json', ['"Para', 'íba"']);
    const bytes = Buffer.from(await storedFiles.open('safety/a.json').bytes());
    expect(bytes.toString()).toBe('"Paraíba"');
    expect(await storedFiles.base64('safety/a.json')).toBe(bytes.toString('base64'));
  });

  it('that does not fit on the disk leaves nothing', async () => {
    disk.isFull = true;
    await expect(storedFiles.write('safety/a.json', ['{}'])).rejects.toThrow('No space');
    expect(disk.contents(disk.documents)).toEqual({});
  });
});
