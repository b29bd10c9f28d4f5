import { expect, test } from './support/fixtures';
import { expectPhotoIn, smallPhotos } from './support/images';
import { storedPaths, storedRecords } from './support/stored';

test.beforeEach(async ({ app, page }) => {
  await page.goto('/');
  await app.startSpecimen({ Name: 'Parcel stone', Carat: '1.25' });
});

test('a blocked Save brings the first error into view', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.fill({ Carat: '0', 'Kept in': 'x'.repeat(201) });
  const error = app.alert('Carat must be greater than 0');
  for (const elsewhere of ['Notes', 'Name']) {
    await app.field(elsewhere).click();
    await expect(error).not.toBeInViewport();
    await app.button('Save').click();
    await expect(error).toBeInViewport({ ratio: 1 });
    await expect(app.field('Carat')).toBeInViewport({ ratio: 1 });
  }
});

test.describe('with photos', () => {
  test.beforeEach(async ({ app }) => app.addPhotos(await smallPhotos('red', 'green')));

  test('discarding leaves no files', async ({ app, page }) => {
    expect(await storedPaths(page)).toHaveLength(4);
    await app.button('Back').click();
    await app.button('Discard').click();
    await expect(app.heading(/^No specimens yet/)).toBeVisible();
    await expect.poll(() => storedPaths(page)).toEqual([]);
    expect(await storedRecords(page, 'draft')).toEqual([]);
  });

  for (const link of ['/edit-specimen', '/']) {
    test(`a draft survives the app reopening at ${link}`, async ({ app, page }) => {
      const [draft] = await storedRecords(page, 'draft');
      expect(draft.form.photos).toHaveLength(2);
      await page.goto(link);
      await expect(app.field('Name')).toHaveValue('Parcel stone');
      await expect(app.heading('Photos (2 of 6)')).toBeVisible();
      await app.saveSpecimen();
      await expectPhotoIn(app.button('Open photo 1 of 2'));
      await app.button('Back').click();
      await app.tab('Collection').click();
      await expectPhotoIn(app.specimens);
    });
  }

  test('Duplicate gives a new number, no photos and no authenticity', async ({ app, page }) => {
    await app.switch('Authenticity confirmed').check();
    await app.saveSpecimen();
    await app.button('Duplicate').click();
    await expect(app.field('Catalog number')).toHaveValue('0002');
    await app.saveSpecimen();
    await expect(app.text('0002')).toBeVisible();

    const stored = await storedRecords(page, 'specimens');
    const shared = { name: 'Parcel stone', carat: 1.25 };
    expect(stored.sort((a, b) => a.catalogNumber - b.catalogNumber)).toMatchObject([
      { ...shared, authenticityConfirmed: true, photos: [expect.any(String), expect.any(String)] },
      { ...shared, authenticityConfirmed: false, photos: [] },
    ]);
  });

  test('Delete from a changed Edit form asks once and leaves nothing', async ({ app, page }) => {
    await app.saveSpecimen();
    await app.button('Edit').click();
    await app.addPhotos(await smallPhotos('blue'), 3);
    await app.remove('specimen');
    await expect(app.heading(/^No specimens yet/)).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect.poll(() => storedPaths(page)).toEqual([]);
    expect(await storedRecords(page, 'specimens')).toEqual([]);
    expect(await storedRecords(page, 'draft')).toEqual([]);
  });
});
