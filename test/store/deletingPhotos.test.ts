import { deleteSpecimen, editSpecimen } from '@/store/actions/specimenActions';
import { retryStorage } from '@/store/actions/storageActions';
import { draftClosed, draftEdited } from '@/store/slices/draftSlice';
import { image } from '@/test/standIns/memoryPhotos';
import { thumbnailOf } from '@/utils/collection/photoPaths';

import { launch } from './support/app';

let app;
let specimen;
const storedFiles = () => [...app.phone.files.stored.keys()];
const filesOf = ({ photos }) => photos.flatMap((path) => [path, thumbnailOf(path)]);

beforeEach(async () => {
  app = await launch();
  specimen = await app.add({}, [image('crown'), image('pavilion')]);
});

test('a removed photo is deleted only after the record is written', async () => {
  app.phone.storage.failWrites = (key) => key.includes('specimens');
  const edited = await app.edit(specimen, { photos: specimen.photos.slice(1) });
  expect(storedFiles()).toEqual(filesOf(specimen));

  app.phone.storage.failWrites = false;
  await app.dispatch(retryStorage());
  expect(storedFiles()).toEqual(filesOf(edited));
});

test('discarding a form deletes the photos it added and keeps those it removed', async () => {
  app.dispatch(editSpecimen(specimen));
  app.dispatch(draftEdited({ photos: [] }));
  await app.pick([image('girdle')]);
  app.dispatch(draftClosed());
  await app.idle();
  expect(storedFiles()).toEqual(filesOf(specimen));
});

test('deleting a specimen deletes its files and unlinks its sessions', async () => {
  const session = await app.addSession('1.762', { specimenId: specimen.id });
  await app.dispatch(deleteSpecimen(specimen.id));
  expect(storedFiles()).toEqual([]);
  expect((await launch(app.phone)).sessions()).toEqual([{ ...session, specimenId: null }]);
});

test('a file that cannot be deleted fails no save, and goes at the next launch', async () => {
  app.phone.files.failRemoves = true;
  expect(await app.dispatch(deleteSpecimen(specimen.id))).toBe(true);
  app.phone.files.failRemoves = false;
  await launch(app.phone);
  expect(storedFiles()).toEqual([]);
});

test.each([
  ['unread', (storage, page) => (storage.failReads = (key) => key === page)],
  ['missing', (storage, page) => storage.values.delete(page)],
  ['set aside', (storage, page) => storage.values.set(page, 'garbage')],
  ['from a newer format', (storage, page) => storage.values.set(page, '{"version":2}')],
])('no photo is deleted because its page is %s', async (_, spoil) => {
  spoil(app.phone.storage, 'loupebook:specimens:0');
  await launch(app.phone);
  await (await launch(app.phone)).add();
  expect(storedFiles()).toEqual(filesOf(specimen));
});

test('discarding a form keeps the photos of its specimen, though the storage has lost that', async () => {
  app.dispatch(editSpecimen(specimen));
  await app.idle();
  app.phone.storage.values.delete('loupebook:specimens:0');

  const next = await launch(app.phone);
  next.dispatch(draftClosed());
  await next.idle();
  expect(storedFiles()).toEqual(filesOf(specimen));
});

test('a deleted photo that damaged text names goes once that text has gone', async () => {
  const { values } = app.phone.storage;
  values.set('loupebook:set-aside:0', `garbage ${specimen.photos}`);
  await (await launch(app.phone)).dispatch(deleteSpecimen(specimen.id));
  expect(storedFiles()).toEqual(filesOf(specimen));

  values.delete('loupebook:set-aside:0');
  await launch(app.phone);
  expect(storedFiles()).toEqual([]);
});
