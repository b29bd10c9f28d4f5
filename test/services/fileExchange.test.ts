import { Platform } from 'react-native';

import { codedError } from './doubles/codedError';
import { fileSystemModule } from './doubles/fileSystem';
import { disk, documentPicker, system } from './doubles/phone';
import { CHUNK_BYTES } from '@/constants/files';
import { fileExchange } from '@/services/fileExchange';
import { storedFiles } from '@/services/storedFiles';
import type { PickedFile, PickedFolder } from '@/types/services';

describe('sharing', () => {
  it('opens the sheet with the file, and keeps no earlier one', async () => {
    await fileExchange.shareFile('earlier.csv', 'csv', ['name']);
    await fileExchange.shareFile('export.json', 'json', ['{', '}']);
    expect(system.shared[0].options).toMatchObject({ mimeType: 'text/csv' });
    expect(system.shared[1]).toEqual({
      name: 'export.json',
      content: '{}',
      options: { mimeType: 'application/json', UTI: 'public.json' },
    });
    expect(disk.contents(disk.cache)).toEqual({ 'exports/export.json': '{}' });
  });

  it('opens no sheet and leaves no part of the file when the file cannot be written', async () => {
    disk.isFull = true;
    await expect(fileExchange.shareFile('export.json', 'json', ['{}'])).rejects.toThrow('No space');
    expect([system.shared, disk.contents(disk.cache)]).toEqual([[], {}]);
  });
});

describe.each([
  ['createExportFolder', () => fileExchange.createExportFolder('Export')],
  ['pickFolder', () => fileExchange.pickFolder()],
])('%s', (_name, ask) => {
  it('resolves to null on cancel', async () => {
    expect(await ask()).toBeNull();
  });

  it('rejects on any other failure', async () => {
    documentPicker.answer = codedError('ERR_PICKING_IN_PROGRESS');
    await expect(ask()).rejects.toThrow('ERR_PICKING_IN_PROGRESS');
  });
});

describe('pickFile', () => {
  it('resolves to null on cancel', async () => {
    expect(await fileExchange.pickFile('export')).toBeNull();
  });

  it('gives the size in bytes and the text', async () => {
    documentPicker.answer = disk.put(disk.userFolder(), 'export.json', '"Paraíba"');
    const file = (await fileExchange.pickFile('export'))!;
    expect(file.name).toBe('export.json');
    expect(await file.size()).toBe(10);
    expect(Buffer.from(await file.bytes()).toString()).toBe('"Paraíba"');
  });
});

describe.each(['storage', 'downloads'] as const)('a folder in %s', (provider) => {
  let picked: string;
  beforeEach(() => {
    picked = disk.userFolder(provider);
    documentPicker.answer = picked;
  });

  it('takes the photos, in one folder, and the JSON', async () => {
    disk.put(disk.documents, 'photos/a.jpg', 'ruby');
    disk.put(disk.documents, 'photos/b.jpg', 'opal');
    const folder = (await fileExchange.createExportFolder('My export'))!;
    await Promise.all([folder.addPhoto('photos/a.jpg'), folder.addPhoto('photos/b.jpg')]);
    await folder.addJson('export.json', ['{}']);
    expect(disk.contents(picked)).toEqual({
      'My export/photos/a.jpg': 'ruby',
      'My export/photos/b.jpg': 'opal',
      'My export/export.json': '{}',
    });
  });

  it('leaves earlier exports of the same name alone', async () => {
    for (const text of ['first', 'second', 'third']) {
      await (await fileExchange.createExportFolder('Export'))!.addJson('export.json', [text]);
    }
    expect(Object.entries(disk.contents(picked))).toEqual([
      ['Export/export.json', 'first'],
      [expect.stringMatching(/^Export \(\d\)\/export\.json$/), 'second'],
      [expect.stringMatching(/^Export \(\d\)\/export\.json$/), 'third'],
    ]);
  });

  it('gets no empty file for a photo that is missing', async () => {
    const folder = (await fileExchange.createExportFolder('Export'))!;
    await expect(folder.addPhoto('photos/gone.jpg')).rejects.toThrow('No such file');
    expect(disk.contents(picked)).toEqual({});
  });

  it('rejects when it is full', async () => {
    disk.put(disk.documents, 'photos/a.jpg', 'ruby');
    const folder = (await fileExchange.createExportFolder('Export'))!;
    disk.isFull = true;
    await expect(folder.addPhoto('photos/a.jpg')).rejects.toThrow('No space');
    await expect(folder.addJson('export.json', ['{}'])).rejects.toThrow('No space');
  });

  it('gives a large file in pieces, and keeps no copy even if reading stops early', async () => {
    const text = 'í'.repeat(CHUNK_BYTES);
    documentPicker.answer = disk.put(picked, 'export.json', text);
    const file = (await fileExchange.pickFile('export'))!;
    const chunks = [];
    for await (const chunk of file.chunks()) chunks.push(chunk);
    expect([chunks.length, Buffer.concat(chunks).toString() === text]).toEqual([2, true]);

    for await (const chunk of file.chunks()) if (chunk) break;
    expect(disk.contents(disk.cache)).toEqual({});
  });

  it('is listed by real names, and its photos can be copied in', async () => {
    disk.put(picked, 'My export.json', '{}');
    disk.put(picked, 'photos/a.jpg', 'ruby');

    const entries = await (await fileExchange.pickFolder())!.list();
    expect(entries).toMatchObject([
      { kind: 'file', name: 'My export.json' },
      { kind: 'folder', name: 'photos' },
    ]);

    const [photo] = (await (entries[1] as PickedFolder).list()) as PickedFile[];
    await storedFiles.save(`photos/${photo.name}`, await photo.uri());
    expect(disk.contents(disk.documents)).toEqual({ 'photos/a.jpg': 'ruby' });
  });
});

if (Platform.OS === 'android') {
  it('does not guess names when a Downloads folder changes between the two listings', async () => {
    documentPicker.answer = disk.userFolder('downloads');
    disk.put(documentPicker.answer, 'b.jpg', 'opal');
    jest
      .spyOn(fileSystemModule.FileSystemDirectory.prototype, 'info')
      .mockReturnValueOnce({ files: ['a.jpg', 'b.jpg'] });
    await expect((await fileExchange.pickFolder())!.list()).rejects.toThrow('folder changed');
  });
}
