import { PHOTO_EDGE, THUMBNAIL_EDGE } from '@/constants/photos';
import { addPhotos } from '@/store/actions/photoActions';
import { editSpecimen, revertDraft, startSpecimen } from '@/store/actions/specimenActions';
import { draftClosed } from '@/store/slices/draftSlice';
import { encoded, image } from '@/test/standIns/memoryPhotos';
import { thumbnailOf } from '@/utils/collection/photoPaths';

import { launch } from './support/app';
import { times } from './support/records';

const NONE_LEFT_OUT = { notImages: 0, notSaved: 0, overLimit: 0 };

let app;
let files;
const photos = () => app.getState().draft.form.photos;

beforeEach(async () => {
  app = await launch();
  files = app.phone.files;
  await app.dispatch(startSpecimen());
});

test('a photo is stored re-encoded with a thumbnail, and the picked file is not kept', async () => {
  expect(await app.pick([image('ruby')])).toEqual(NONE_LEFT_OUT);
  const [path] = photos();
  const photo = encoded(image('ruby'), PHOTO_EDGE);
  expect(Object.fromEntries(files.stored)).toEqual({
    [path]: photo,
    [thumbnailOf(path)]: encoded(photo, THUMBNAIL_EDGE),
  });
  expect(files.cache.size).toBe(0);
});

test('a photo is still found after the document directory moves', async () => {
  await app.submit({}, [image('ruby')]);
  files.documentDirectory = 'file:///after-update/';
  const [path] = (await launch(app.phone)).specimens()[0].photos;
  expect(path).toMatch(/^photos\/[\w-]+\.jpg$/);
  expect(files.read(await files.locate(path))).toContain('ruby');
});

test('photos are prepared one at a time, in order, with progress', async () => {
  const save = jest.spyOn(files, 'save');
  const onProgress = jest.fn();
  app.phone.picker.next = [image('first'), image('second')];
  await app.dispatch(addPhotos('gallery', onProgress));
  expect(save.mock.calls.map(([path]) => path)).toEqual(
    photos().flatMap((path) => [path, thumbnailOf(path)]),
  );
  expect(files.stored.get(photos()[0])).toContain('first');
  expect(onProgress.mock.calls.flat()).toEqual(times(2, (done) => ({ done, total: 2 })));
});

test('the first photos that fit are kept, and at six the picker does not open', async () => {
  await app.pick(times(4, image));
  expect(await app.pick(['e', 'f', 'g'].map(image))).toEqual({ ...NONE_LEFT_OUT, overLimit: 1 });
  await app.pick([image('h')]);
  expect(app.phone.picker.requests.map(({ limit }) => limit)).toEqual([6, 2]);
  expect(photos()).toHaveLength(6);
  expect(files.stored.get(photos()[5])).toContain(image('f'));
  expect(files.cache.size).toBe(0);
});

test('a file that is no image is reported, and the others are kept', async () => {
  const report = await app.pick([image('a'), '%PDF-1.7', image('b')]);
  expect(report).toEqual({ ...NONE_LEFT_OUT, notImages: 1 });
  expect([photos().length, files.stored.size, files.cache.size]).toEqual([2, 4, 0]);
});

test('a full disk is not blamed on the file', async () => {
  files.failSaves = true;
  expect(await app.pick([image('a')])).toEqual({ ...NONE_LEFT_OUT, notSaved: 1 });
  expect([photos().length, files.stored.size, files.cache.size]).toEqual([0, 0, 0]);
});

test('a denial is passed on, and a cancel changes nothing', async () => {
  expect(await app.pick('denied', 'camera')).toBe('denied');
  expect(await app.pick([])).toEqual(NONE_LEFT_OUT);
  expect(photos()).toEqual([]);
});

test('leaving the form while its photos are prepared leaves no files', async () => {
  app.phone.picker.next = times(3, image);
  await app.dispatch(addPhotos('gallery', () => app.dispatch(draftClosed())));
  expect([files.stored.size, files.cache.size]).toEqual([0, 0]);
});

describe.each([
  ['picked', 'picker', 'pick'],
  ['prepared', 'encoder', 'toJpeg'],
])('a photo still being %s', (_, service, method) => {
  test.each([
    ['a discarded form', () => [revertDraft()]],
    ['the same specimen’s next form', (specimen) => [draftClosed(), editSpecimen(specimen)]],
    ['a new specimen’s form', () => [draftClosed(), startSpecimen()]],
  ])('does not turn up in %s', async (_, leave) => {
    const specimen = await app.submit({ name: 'Ruby' });
    app.dispatch(editSpecimen(specimen));
    const work = app.phone[service][method].bind(app.phone[service]);
    jest.spyOn(app.phone[service], method).mockImplementationOnce((...args) => {
      for (const action of leave(specimen)) app.dispatch(action);
      return work(...args);
    });
    expect(await app.pick([image('late'), image('later')])).toEqual(NONE_LEFT_OUT);
    expect([photos(), files.stored.size, files.cache.size]).toEqual([[], 0, 0]);
  });
});
