import { recoverSpecimens } from '@/store/actions/restoreActions';
import { deleteSpecimen } from '@/store/actions/specimenActions';
import { retryStorage } from '@/store/actions/storageActions';
import { image } from '@/test/standIns/memoryPhotos';

import { contentsOf, launch } from './support/app';
import { fileOf } from './support/records';

let first;
let phone;

const copies = () => [...phone.files.texts].filter(([path]) => path.includes('specimens'));
const copyText = () => copies()[0][1];

function launchEmptied() {
  phone.storage.values.clear();
  return launch(phone);
}

async function recovered() {
  const app = await launchEmptied();
  await app.dispatch(recoverSpecimens());
  return app.specimens();
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  first = await launch();
  phone = first.phone;
  for (let index = 0; index < 30; index += 1) {
    await first.add({ name: `Stone ${index}` }, [image(String(index))]);
  }
  await jest.advanceTimersByTimeAsync(2000);
});

afterEach(() => jest.useRealTimers());

test('an emptied storage costs no photo, and every specimen comes back, launches later', async () => {
  const { files } = contentsOf(phone);
  await (await launchEmptied()).rest();

  const app = await launch(phone);
  expect(app.getState().storage).toMatchObject({ missing: 30, strayPhotos: 0 });
  expect((await app.dispatch(recoverSpecimens())).counts).toMatchObject({
    specimens: 30,
    photos: 30,
  });
  expect(app.getState().storage.lossMark).toBeNull();
  expect((await launch(phone)).specimens()).toEqual(first.specimens());
  expect(contentsOf(phone).files).toEqual(files);
});

test('without a copy the photos are kept and reported, and a JSON file re-attaches them', async () => {
  const { file } = await first.exportAll();
  phone.files.texts.clear();
  const app = await launchEmptied();
  expect(app.getState().storage).toMatchObject({ missing: 0, strayPhotos: 30 });
  await app.restore(file);
  expect(app.specimens()).toEqual(first.specimens());
  expect(app.getState().storage.lossMark).toBeNull();
});

test('the copy is an export that another phone can restore', async () => {
  expect((await (await launch()).restore(fileOf(copyText()))).counts.specimens).toBe(30);
});

test('a specimen added after a loss joins the copy, under a number that no lost one has', async () => {
  const app = await launchEmptied();
  const added = await app.add();
  await app.rest();
  expect(added.catalogNumber).toBe('0031');
  expect(await recovered()).toEqual([added, ...first.specimens()]);
});

test('an older export restored after a loss does not displace the copy’s later edit', async () => {
  const { file } = await first.exportAll();
  await first.edit(first.specimens()[0], { notes: 'Later' });
  await first.rest();
  const app = await launchEmptied();
  await app.restore(file);
  await app.rest();
  expect(app.getState().storage.missing).toBe(1);
  expect(await recovered()).toEqual(first.specimens());
});

test('an unread page stays in the copy', async () => {
  phone.storage.failReads = (key) => key.endsWith('specimens:1');
  await (await launch(phone)).rest();
  phone.storage.failReads = false;
  expect(await recovered()).toEqual(first.specimens());
});

test('a deleted specimen does not return, though the copy was not refreshed', async () => {
  await first.dispatch(deleteSpecimen(first.specimens()[3].id));
  expect(JSON.parse(copyText()).specimens).toHaveLength(30);
  expect(await recovered()).toEqual(first.specimens());
});

test('a deleted specimen soon leaves every file', async () => {
  const { id } = first.specimens()[3];
  await first.dispatch(deleteSpecimen(id));
  await jest.advanceTimersByTimeAsync(2000);
  await launch(phone);
  expect(phone.files.texts.size).toBe(1);
  expect(copyText()).not.toContain(id);
});

test('a deletion that cannot be logged is not claimed as saved', async () => {
  phone.files.failSaves = true;
  expect(await first.dispatch(deleteSpecimen(first.specimens()[3].id))).toBe(false);
  phone.files.failSaves = false;
  expect(await first.dispatch(retryStorage())).toBe(true);
  expect(await recovered()).toHaveLength(29);
});

test.each([
  ['hangs', () => new Promise(() => {})],
  ['fails', () => Promise.reject(new Error('No space left on device'))],
])('a refresh that %s holds up no save, and leaves the earlier copy', async (_, write) => {
  const before = copies();
  jest.spyOn(phone.files, 'write').mockImplementation(write);
  await first.add();
  await jest.advanceTimersByTimeAsync(2000);
  await first.add();
  expect((await launch(phone)).specimens()).toHaveLength(32);
  expect(copies()).toEqual(before);
});

test('a copy that cannot be read is not replaced', async () => {
  const open = jest.spyOn(phone.files, 'open').mockImplementation(() => {
    throw new Error('Input/output error');
  });
  const app = await launchEmptied();
  await app.add();
  await app.rest();
  open.mockRestore();
  expect(await recovered()).toEqual(first.specimens());
});

test('a copy that is cut off gives what it still holds', async () => {
  const [[path, text]] = copies();
  phone.files.texts.set(path, text.slice(0, -100));
  expect(await recovered()).toHaveLength(29);
});

test('a stored specimen that the form would refuse opens, and comes back too', async () => {
  const { values } = phone.storage;
  const page = 'loupebook:specimens:0';
  values.set(page, values.get(page).replace('"carat":null', '"carat":1e9'));
  phone.files.texts.clear();
  await (await launch(phone)).rest();
  expect(await recovered()).toContainEqual(expect.objectContaining({ carat: 1e9 }));
});

test('an ordinary launch neither reads nor rewrites the copy', async () => {
  const touches = ['open', 'write'].map((name) => jest.spyOn(phone.files, name));
  await (await launch(phone)).rest();
  expect(touches.flatMap(({ mock }) => mock.calls)).toEqual([]);
});
