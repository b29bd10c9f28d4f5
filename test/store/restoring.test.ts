import { inspectExport } from '@/store/actions/restoreActions';
import { linkSession } from '@/store/actions/sessionActions';
import { deleteSpecimen } from '@/store/actions/specimenActions';
import { changeSettings, clearStored, retryStorage } from '@/store/actions/storageActions';
import { selectLogbook } from '@/store/selectors';
import { image } from '@/test/standIns/memoryPhotos';

import { contentsOf, launch } from './support/app';
import { fileOf } from './support/records';

const NOTHING = {
  specimens: 0,
  sessions: 0,
  links: 0,
  photos: 0,
  missingPhotos: 0,
  surplusPhotos: 0,
  newerSpecimens: 0,
  newerSessions: 0,
};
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
  expect(await app.restore(folder)).toMatchObject({ counts: EVERYTHING, isStored: true });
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
  expect(await logbookOn(app.phone)).toEqual({ ...exported, retiredNumbers: expect.any(Array) });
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

test.each([
  ['never changed a setting takes the export’s', [], 'imperial'],
  ['chose a setting keeps them', [{ autoSave: true }], 'metric'],
  ['went back to a default keeps it', [{ units: 'imperial' }, { units: 'metric' }], 'metric'],
])('an empty app whose user %s', async (_, choices, units) => {
  const { phone, dispatch } = await launch();
  for (const choice of choices) await dispatch(changeSettings(choice));
  const other = await launch(phone);
  expect((await other.restore(file)).hasSettings).toBe(choices.length === 0);
  expect((await launch(phone)).getState().settings.units).toBe(units);
});

describe('an export with newer edits', () => {
  function editedElsewhere(fields) {
    const json = JSON.parse(file.text);
    const updatedAt = new Date(Date.now() + 60_000).toISOString();
    json.specimens.push({ ...json.specimens[0], id: 'new', catalogNumber: 'N-1', photos: [] });
    Object.assign(json.specimens[0], { ...fields, updatedAt });
    Object.assign(json.sessions[0], { note: 'Seen again', updatedAt });
    return fileOf(JSON.stringify(json));
  }
  const stored = async () =>
    (await launch(app.phone)).specimens().find(({ id }) => id === specimen.id);

  test('counts them, and only adding leaves them out', async () => {
    const newer = editedElsewhere({ name: 'Spinel' });
    const counts = { ...NOTHING, specimens: 1, newerSpecimens: 1, newerSessions: 1 };
    expect((await app.inspect(newer)).plan.counts).toEqual(counts);
    await app.restore(newer, 'add');
    expect(await stored()).toEqual(specimen);
    expect([app.specimens().length, app.sessions()[0].note]).toEqual([2, '']);
  });

  test('updates the records when asked, once, and deletes no photo', async () => {
    const [crown, pavilion] = specimen.photos;
    const newer = editedElsewhere({ name: 'Spinel', photos: [pavilion] });
    await app.restore(newer, 'update');
    expect(await stored()).toMatchObject({ name: 'Spinel', photos: [pavilion, crown] });
    expect(app.sessions()[0].note).toBe('Seen again');
    expect(contentsOf(app.phone).files).toEqual(exported.files);
    expect((await app.inspect(newer)).plan.counts).toEqual(NOTHING);
    expect((await app.restore(file, 'update')).counts).toEqual(NOTHING);
  });

  test('gives no specimen a number that another has', async () => {
    await app.add({ catalogNumber: 'MOG-17' });
    await app.restore(editedElsewhere({ catalogNumber: 'MOG-17' }), 'update');
    expect(await stored()).toMatchObject({ catalogNumber: '0001', formerNumbers: ['MOG-17'] });
  });
});
