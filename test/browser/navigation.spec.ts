import { expect, test } from './support/fixtures';
import { storedRecords } from './support/stored';

const MISSING = {
  '/specimen/missing': 'Specimen',
  '/session/missing': 'Session',
  '/mineral/missing': 'Mineral',
  '/results?run=missing': 'Results',
  '/missing': 'Page',
};

for (const [link, noun] of Object.entries(MISSING)) {
  test(`${link} says so, and has a way back`, async ({ app, page }) => {
    await page.goto(link);
    await expect(app.heading(`${noun} not found`)).toBeVisible();
    await app.button('Go back').click();
    await expect(app.heading('Identify')).toBeVisible();
  });
}

test.describe('the browser’s Back button', () => {
  test('leaves Results with the readings kept, and offers to save', async ({ app, page }) => {
    await page.goto('/');
    await app.identify();
    await app.holdCountdowns();
    await page.goBack();
    await expect(app.field('Refractive Index')).toHaveValue('1.762');
    await app.button('Save').click();
    await app.tab('History').click();
    await expect(app.sessions).toHaveText([/^Corundum/]);
  });

  test('asks before leaving a changed form, each time', async ({ app, page }) => {
    // `page.goBack` would wait for a navigation that the form holds back.
    // Unlike page.goBack, this does not wait for a navigation that is meant not to happen.
    const devtools = await page.context().newCDPSession(page);
    const pressBack = async () => {
      const { entries, currentIndex } = await devtools.send('Page.getNavigationHistory');
      await devtools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
    };
    await page.goto('/');
    await app.startSpecimen({ Name: 'Half typed' });
    await pressBack();
    await expect(app.button('Keep editing').or(app.heading('My Collection'))).toBeVisible();
    expect(await app.button('Keep editing').count()).toBe(1);
    await app.button('Keep editing').click();
    await expect(app.field('Name')).toHaveValue('Half typed');
    await expect(page).toHaveURL('/edit-specimen');

    await pressBack();
    await app.button('Discard').click();
    await expect(app.heading('My Collection')).toBeVisible();
    await expect(page).toHaveURL('/collection');
    await expect.poll(() => storedRecords(page, 'draft')).toEqual([]);
  });

  test('leaves an unchanged form without asking', async ({ app, page }) => {
    await page.goto('/');
    await app.startSpecimen();
    await page.goBack();
    await expect(app.heading('My Collection')).toBeVisible();
  });

  test('goes from a specimen just saved to the collection', async ({ app, page }) => {
    await page.goto('/');
    await app.startSpecimen({ Name: 'Pebble' });
    await app.saveSpecimen();
    await expect(page).toHaveURL(/\/specimen\//);
    await page.goBack();
    await expect(app.specimens).toHaveText([/^Pebble/]);
  });
});
