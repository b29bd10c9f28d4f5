import { expect, test } from './support/fixtures';
import { expectPhotoIn, smallPhotos } from './support/images';
import { exportText, jsonFile, openWith, session, specimen } from './support/logbook';
import { storedFiles, storedPaths, storedRecords } from './support/stored';

const REFUSALS = [
  ['', 'This file is empty.'],
  ['name,carat', 'This file is not a Loupebook export: it is not JSON in UTF-8.'],
  ['{"recipes":[]}', 'This file is not a Loupebook export.'],
  [exportText({ specimens: [specimen(2)] }).slice(0, -20), 'its JSON is incomplete.'],
  [exportText({ specimens: [specimen(2)], appSchema: 2 }), 'Update the app first.'],
];

async function storedLogbook(page) {
  return {
    specimens: await storedRecords(page, 'specimens'),
    sessions: await storedRecords(page, 'sessions'),
    photos: await storedFiles(page, 'photos/'),
  };
}

test('Export, Clear all data and Restore give the same records and photos', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.showDirectoryPicker = () => navigator.storage.getDirectory();
  });
  await page.goto('/');
  await app.identify();
  await app.button('Add to collection').click();
  await app.fill({ Name: 'Rubí “Aurora”', 'Length (mm)': '12.04 × 8.88 × 7.53 mm' });
  await app.addPhotos(await smallPhotos('red', 'green'));
  await app.saveSpecimen();
  await page.goto('/settings');
  const before = await storedLogbook(page);
  expect(before.sessions).toMatchObject([{ specimenId: before.specimens[0].id }]);

  expect((await app.exportJson()).specimens).toEqual(before.specimens);
  await app.button('Choose folder').click();
  await expect(app.alert('Saved the records and 2 photos')).toBeVisible();

  await app.tapTwice('Clear all data');
  await expect(app.text('All data cleared')).toBeVisible();
  expect(await storedLogbook(page)).toEqual({ specimens: [], sessions: [], photos: {} });
  expect(await storedPaths(page)).toEqual([]);

  await app.button('Restore folder').click();
  await expect(app.dialog('Restore this export?')).toContainText('1 specimen and 1 session');
  await app.confirmRestore();
  expect(await storedLogbook(page)).toEqual(before);
  await app.tab('Collection').click();
  await expectPhotoIn(app.specimens);
});

test('a restore’s outcome stands clear of the tab bar', async ({ app, page }) => {
  await openWith(app, { specimens: [specimen(1, { photos: ['photos/gone.jpg'] })] });
  await expect(async () => {
    const outcome = await app.alert(/^Restored /).boundingBox();
    expect(outcome.y + outcome.height).toBeLessThan(
      (await page.getByRole('tablist').boundingBox()).y,
    );
  }).toPass();
});

test('an emptied store is noticed, and its specimen comes back with its photo', async ({
  app,
  page,
}) => {
  await page.goto('/collection');
  await app.button('Add specimen').click();
  await app.addPhotos(await smallPhotos('red'));
  await app.saveSpecimen();
  await expect.poll(() => storedFiles(page, 'safety/specimens')).not.toEqual({});

  // The deletion goes ahead once the page lets go of the database.
  await page.evaluate(() => void indexedDB.deleteDatabase('loupebook-records'));
  await page.goto('/collection');
  await expect(app.alert(/storage has lost 1 specimen/)).toBeVisible();
  await app.button('Recover').click();
  await expectPhotoIn(app.specimens);
});

test('a refused file names its cause and changes nothing', async ({ app, page }) => {
  await openWith(app, { specimens: [specimen(1)], sessions: [session(1)] });
  const before = await storedLogbook(page);
  for (const [text, cause] of REFUSALS) {
    await app.chooseFiles('Restore file', jsonFile(text));
    await expect(app.alert(`${cause} Nothing was changed.`)).toBeVisible();
  }
  expect(await storedLogbook(page)).toEqual(before);
});

test('a photo entry that is an address or an outside path is never read', async ({
  app,
  page,
  baseURL,
}) => {
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  const photos = [`${baseURL}/stray.jpg`, 'photos/../stray.jpg'];
  await openWith(app, { specimens: [specimen(1, { photos })] });
  await expect(app.alert('2 photos could not be found')).toBeVisible();
  await app.tab('Collection').click();
  await app.specimens.click();
  await expect(app.heading('Stone 1')).toBeVisible();
  expect(await storedRecords(page, 'specimens')).toMatchObject([{ photos: [] }]);
  expect(requested.filter((url) => url.includes('stray'))).toEqual([]);
});
