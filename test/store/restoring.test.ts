import { inspectExport } from '@/store/actions/restoreActions';
import { linkSession } from '@/store/actions/sessionActions';
import { deleteSpecimen } from '@/store/actions/specimenActions';
import { changeSettings, clearStored, retryStorage } from '@/store/actions/storageActions';
import { selectLogbook } from '@/store/selectors';
import { image } from '@/test/standIns/memoryPhotos';

import { contentsOf, launch } from './support/app';
import { exportFolder } from './support/records';

const NOTHING = { specimens: 0, sessions: 0, links: 0, photos: 0, missingPhotos: 0, renumbered: 0 };
const EVERYTHING = { ...NOTHING, specimens: 1, sessions: 1, photos: 2 };

let app;
let specimen;
let file;
let folder;
let exported;

/** The records, settings and photo bytes that a relaunch finds. */
const logbookOn = async (phone) => ({
  ...selectLogbook((await launch(phone)).getState()),
  files: contentsOf(phone).files,
});

beforeEach(async () => {
  app = await launch();
  await app.dispatch(changeSettings({ units: 'imperial' }));
  specimen = await app.add({ name: 'Ruby', carat: '2.15' }, [image('crown'), image('pavilion')]);
  await app.addSession('1.762', { specimenId: specimen.id, color: 'red' });
  ({ file, folder } = await app.exportAll());
  exported = await logbookOn(app.phone);
});

test('export, Clear all data and restore give back the records and the photo bytes', async () => {
  await app.dispatch(clearStored('all'));
  expect(await app.restore(folder)).toEqual({ counts: EVERYTHING, isStored: true });
  expect(await logbookOn(app.phone)).toEqual(exported);
});

test('it says what it found before it changes anything', async () => {
  const other = await launch();
  const before = contentsOf(other.phone);
  expect((await other.inspect(folder)).plan.counts).toEqual(EVERYTHING);
  await other.idle();
  expect(contentsOf(other.phone)).toEqual(before);
});

test.each(['file', 'folder'])('cancelling the %s picker is no error', async (source) => {
  expect(await app.dispatch(inspectExport(source))).toBeNull();
});

test('restoring twice is harmless, at once or later', async () => {
  const other = await launch();
  await Promise.all([other.restore(folder), other.restore(folder)]);
  other.phone.storage.writes = [];
  expect((await other.restore(folder)).counts).toEqual(NOTHING);
  expect(other.phone.storage.writes).toEqual([]);
  expect(await logbookOn(other.phone)).toEqual(exported);
});

test('the JSON alone reports its photos as missing, and the folder adds them later', async () => {
  const other = await launch();
  expect((await other.restore(file)).counts).toEqual({
    ...EVERYTHING,
    photos: 0,
    missingPhotos: 2,
  });
  expect(other.specimens()[0].photos).toEqual([]);
  expect((await other.restore(folder)).counts).toEqual({ ...NOTHING, photos: 2 });
  expect(await logbookOn(other.phone)).toEqual(exported);
});

test('it overwrites no edit, link or setting, and deletes nothing', async () => {
  await app.dispatch(changeSettings({ units: 'metric' }));
  await app.edit(specimen, { name: 'Spinel after all' }, [image('girdle')]);
  await app.dispatch(linkSession(app.sessions()[0], (await app.add()).id));
  const before = await logbookOn(app.phone);
  expect((await app.restore(folder)).counts).toEqual(NOTHING);
  expect(await logbookOn(app.phone)).toEqual(before);
});

test('an app whose records are unread is not empty, and keeps its settings', async () => {
  await app.dispatch(changeSettings({ units: 'metric' }));
  app.phone.storage.failReads = (key) => key.endsWith('s:0');
  const blind = await launch(app.phone);
  await blind.restore(file);
  expect(blind.getState().settings.units).toBe('metric');
});

test('a deleted specimen comes back with its photos and its link', async () => {
  await app.dispatch(deleteSpecimen(specimen.id));
  expect((await app.restore(folder)).counts).toEqual({ ...EVERYTHING, sessions: 0, links: 1 });
  expect(await logbookOn(app.phone)).toEqual(exported);
});

test('a photo file that the phone lost is put back', async () => {
  app.phone.files.stored.delete(specimen.photos[0]);
  expect((await app.restore(folder)).counts).toEqual({ ...NOTHING, photos: 1 });
  expect(await logbookOn(app.phone)).toEqual(exported);
});

test('a photo that only lost its thumbnail is not overwritten', async () => {
  const [name] = Object.keys(folder.entries.photos);
  folder.entries.photos[name] = 'damaged in the backup';
  app.phone.files.stored.delete(`thumbnails/${name}`);
  await app.restore(folder);
  expect(await logbookOn(app.phone)).toEqual(exported);
});

test('an exported photo that is no image counts as missing, and is not kept', async () => {
  const { photos } = folder.entries;
  photos[Object.keys(photos)[0]] = '';
  const other = await launch();
  expect((await other.restore(folder)).counts).toMatchObject({ photos: 1, missingPhotos: 1 });
  expect(other.specimens()[0].photos).toEqual(specimen.photos.slice(1));
  expect(await other.phone.files.list('photos')).toEqual(specimen.photos.slice(1));
});

test('a copy that fails adds no record and leaves no files', async () => {
  const other = await launch();
  const { files } = other.phone;
  Object.defineProperty(files, 'failSaves', { get: () => files.stored.size > 2 });
  const before = contentsOf(other.phone);
  await expect(other.restore(folder)).rejects.toThrow('No space');
  await other.idle();
  expect(contentsOf(other.phone)).toEqual(before);
});

test('a restore that cannot be stored says so, and Retry stores it', async () => {
  const other = await launch();
  other.phone.storage.failWrites = true;
  expect((await other.restore(folder)).isStored).toBe(false);
  other.phone.storage.failWrites = false;
  await other.dispatch(retryStorage());
  expect(await logbookOn(other.phone)).toEqual(exported);
});

test('the folder above several exports gives the latest finished one', async () => {
  const entries = {
    photos: { 'holiday.jpg': image('beach') },
    'loupebook-export-2001-01-01-000000': exportFolder({}, {}).entries,
    'loupebook-export-2002-01-01-000000': folder.entries,
    'loupebook-export-2003-01-01-000000': { photos: {} },
  };
  const other = await launch();
  await other.restore({ name: 'Documents', entries });
  expect(await logbookOn(other.phone)).toEqual(exported);
});
