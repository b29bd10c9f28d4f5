import { saveExportFolder, shareExport } from '@/store/actions/exportActions';
import { image } from '@/test/standIns/memoryPhotos';

import { launch, start } from './support/app';
import { bareExport, bareSession, bareSpecimen, times } from './support/records';

let app;
let exchange;
let specimen;

beforeEach(async () => {
  app = await launch();
  exchange = app.phone.exchange;
  specimen = await app.add({ name: 'Ruby' }, [image('crown'), image('pavilion')]);
  await app.addSession('1.762', { specimenId: specimen.id });
});

async function saveFolder(onProgress) {
  await app.dispatch(shareExport());
  return app.dispatch(saveExportFolder(onProgress));
}

test('the JSON has every field of the base format, even straight after a launch', async () => {
  await start(app.phone).dispatch(shareExport());
  const [{ name, text }] = exchange.shared;
  const json = JSON.parse(text);
  expect(name).toMatch(/^loupebook-export-\d{4}-\d\d-\d\d-\d{6}\.json$/);
  expect(json).toMatchObject({
    appSchema: 1,
    specimens: [specimen],
    sessions: [{ specimenId: specimen.id }],
  });
  for (const [written, base] of [
    [json, bareExport()],
    [json.specimens[0], bareSpecimen(0)],
    [json.sessions[0], bareSession(0)],
    [json.sessions[0].results[0], bareSession(0).results[0]],
  ]) {
    expect(Object.keys(written)).toEqual(expect.arrayContaining(Object.keys(base)));
  }
});

test('the folder gets the photos, with progress, and then the same JSON', async () => {
  const onProgress = jest.fn();
  expect(await saveFolder(onProgress)).toMatchObject({ copied: 2, missing: 0 });
  const [{ name, text }] = exchange.shared;
  const [{ entries }] = exchange.folders;
  expect(Object.keys(entries)).toEqual(['photos', name]);
  expect(entries[name]).toBe(text);
  expect(Object.keys(entries.photos).map((file) => `photos/${file}`)).toEqual(specimen.photos);
  expect(onProgress.mock.calls.flat()).toEqual(times(2, (done) => ({ done, total: 2 })));
});

test('a photo whose file is gone is counted, and the rest are saved', async () => {
  app.phone.files.stored.delete(specimen.photos[0]);
  expect(await saveFolder()).toMatchObject({ copied: 1, missing: 1 });
});

test('cancelling the folder picker is no error, and the photos stay due until they are saved', async () => {
  exchange.cancelExportFolder = true;
  expect(await saveFolder()).toBeNull();
  await app.idle();

  const next = await launch(app.phone);
  expect(next.getState().backup).toMatchObject({ lastExport: { to: 'sheet' }, arePhotosDue: true });
  exchange.cancelExportFolder = false;
  await next.dispatch(saveExportFolder());
  expect(next.getState().backup).toMatchObject({
    lastExport: { to: 'folder' },
    arePhotosDue: false,
  });
});

test('a failed write rejects, and leaves no JSON in an unfinished folder', async () => {
  const fillDisk = ({ done }) => (exchange.failWrites = done > 0);
  await expect(saveFolder(fillDisk)).rejects.toThrow('No space');
  expect(Object.keys(exchange.folders[0].entries)).toEqual(['photos']);
  await expect(app.dispatch(shareExport())).rejects.toThrow('No space');
});

test('a record that could not be stored can still be exported', async () => {
  app.phone.storage.failWrites = true;
  const unsaved = await app.add();
  const { file } = await app.exportAll();
  expect(JSON.parse(file.text).specimens).toContainEqual(unsaved);
});
