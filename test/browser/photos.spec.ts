import { expect, test } from './support/fixtures';
import { pinchOpen, restingBox, swipe } from './support/gestures';
import {
  cameraPhoto,
  CORRUPT_JPEG,
  describeImage,
  expectPhotoIn,
  smallPhotos,
  TEXT_FILE,
} from './support/images';
import { storedFiles, storedPaths, storedRecords } from './support/stored';

test('a stone is photographed, identified and deleted', async ({ app, page }) => {
  await test.step('add it with a camera photo', async () => {
    const photo = await cameraPhoto();
    expect(await describeImage(photo.buffer)).toMatchObject({ orientation: 6, hasGps: true });
    await page.goto('/');
    await app.startSpecimen({ Name: 'Red oval' });
    await app.addPhotos([photo, CORRUPT_JPEG, ...(await smallPhotos('green'))], 2);
    await expect(app.alert('1 file could not be read as an image')).toBeVisible();
    await app.saveSpecimen();
  });

  await test.step('after a reload the photo is upright, smaller and free of GPS', async () => {
    await expect(page).toHaveURL(/\/specimen\//);
    await page.reload();
    await expectPhotoIn(app.button('Open photo 1 of 2'));
    const [{ photos }] = await storedRecords(page, 'specimens');
    const files = await storedFiles(page);
    const stored = (path) => describeImage(Buffer.from(files[path], 'base64'));
    const clean = { format: 'jpeg', hasExif: false, hasGps: false, top: 'red', bottom: 'blue' };
    expect(Object.keys(files)).toHaveLength(4);
    expect(await stored(photos[0])).toMatchObject({ ...clean, width: 1536, height: 2048 });
    expect(await stored(photos[0].replace('photos', 'thumbnails'))).toMatchObject(clean);
  });

  await test.step('identify it and use the result', async () => {
    await app.button('Identify this specimen').click();
    await app.identify();
    await app.button('Accept as Identified').click();
    await app.button('Use this identification').click();
    await expect(app.heading('Red oval')).toBeVisible();
    await expect(app.text('Identified')).toBeVisible();
    await expect(app.text('Authenticity not confirmed')).toBeVisible();
    const [{ id, mineralId }] = await storedRecords(page, 'specimens');
    expect(mineralId).toBe('corundum');
    expect(await storedRecords(page, 'sessions')).toMatchObject([{ specimenId: id }]);
  });

  await test.step('deleting it removes its files and unlinks its session', async () => {
    await app.remove('specimen');
    await app.tab('History').click();
    await expect(app.sessions).toHaveText([/^Corundum/]);
    await expect.poll(() => storedPaths(page)).toEqual([]);
    expect(await storedRecords(page, 'specimens')).toEqual([]);
    expect(await storedRecords(page, 'sessions')).toMatchObject([{ specimenId: null }]);
  });
});

test('a text file and a corrupt JPEG do not cost the photos picked with them', async ({
  app,
  page,
}) => {
  await page.goto('/edit-specimen');
  await app.chooseFiles('Gallery', [TEXT_FILE, ...(await smallPhotos('red')), CORRUPT_JPEG]);
  expect(await app.alert(/./).textContent()).toBe('2 files could not be read as an image.');
  await expect(app.heading('Photos (1 of 6)')).toBeVisible();
});

test('only the first six photos are kept', async ({ app, page }) => {
  await page.goto('/edit-specimen');
  await app.addPhotos(await smallPhotos(...Array(7).fill('red')), 6);
  await expect(app.alert('only the first that fit were added')).toBeVisible();
  await expect(app.button('Gallery')).toBeDisabled();
});

test.describe('looking at photos', () => {
  const viewed = (page, number) => page.getByRole('img', { name: `Photo ${number}`, exact: true });

  test.use({ hasTouch: true });

  test.beforeEach(async ({ app, page }) => {
    await page.goto('/edit-specimen');
    await app.addPhotos(await smallPhotos('red', 'green'));
    await app.saveSpecimen();
  });

  test('the pager swipes, and opens the viewer at the photo in sight', async ({ app, page }) => {
    await swipe(app.button('Open photo 1 of 2'), 'touch', { x: -300 });
    await expect(app.text('2 / 2')).toBeVisible();
    await restingBox(app.button('Open photo 2 of 2'));
    await app.button('Open photo 2 of 2').click();
    await expect(viewed(page, 2)).toBeInViewport({ ratio: 0.99 });
    expect(await restingBox(viewed(page, 2))).toMatchObject(page.viewportSize());

    await app.button('Previous photo').click();
    await expect(viewed(page, 1)).toBeInViewport({ ratio: 0.99 });
    await swipe(viewed(page, 1), 'touch', { x: -340 });
    await expect(app.dialog('Photos')).toContainText('2 / 2');
    await app.button('Close').click();
    await expect(app.dialog('Photos')).toBeHidden();
  });

  test('a pinch zooms the viewer, and the next photo starts unzoomed', async ({ app, page }) => {
    await app.button('Open photo 1 of 2').click();
    const { width } = await restingBox(viewed(page, 1));
    await pinchOpen(viewed(page, 1));
    expect((await restingBox(viewed(page, 1))).width).toBeGreaterThan(1.5 * width);
    await app.button('Next photo').click();
    await expect(viewed(page, 2)).toBeInViewport({ ratio: 0.99 });
  });
});

test('a specimen’s page shows its photos whole, and opens on a new cover', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.startSpecimen();
  await app.addPhotos(await smallPhotos('red', 'green'));
  await app.saveSpecimen();
  const [first, second] = [1, 2].map((place) => app.button(`Open photo ${place} of 2`));
  await expect(first.locator('img')).toHaveCSS('object-fit', 'contain');
  await second.scrollIntoViewIfNeeded();
  await expect(app.text('2 / 2')).toBeVisible();

  await app.button('Edit').click();
  await app.button('Make photo 2 the cover').click();
  await app.saveSpecimen();
  await expect(app.text('1 / 2')).toBeVisible();
  await expect(first).toBeInViewport({ ratio: 0.9 });
});
