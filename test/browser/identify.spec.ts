import { expect, test } from './support/fixtures';
import { storedRecords } from './support/stored';

test('the three modules and Identify show without scrolling', async ({ app, page }) => {
  await page.goto('/');
  const fields = ['Refractive Index', 'Birefringence', 'Specific Gravity'].map(app.field);
  for (const control of [...fields, app.button('From weights'), app.button('Identify')]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
  const button = await app.button('Identify').boundingBox();
  expect(button.y + button.height).toBeLessThan((await app.tab('Identify').boundingBox()).y);
});

test('a saved session survives a reload', async ({ app, page }) => {
  await page.goto('/');
  await app.identify();
  await app.saveSession();
  await expect.poll(() => storedRecords(page, 'sessions')).toHaveLength(1);
  await page.goto('/history');
  await expect(app.sessions).toHaveText([/^Corundum100%RI\s1\.762\s·\sSG\s4\.00/]);
});

test('Next test leads to its field, with the readings kept', async ({ app, page }) => {
  await page.goto('/');
  await app.identify({ 'Specific Gravity': '4.00' });
  await app.button(/Next test: Refractive Index/).click();
  await expect(app.field('Refractive Index')).toBeFocused();
  await expect(app.field('Specific Gravity')).toHaveValue('4.00');
});

test('Next test scrolls to an input that is out of sight', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await app.identify({ 'Refractive Index': '1.762' });
  await app.button(/Next test: Optic character/).click();
  await expect(app.button('Uniaxial')).toBeInViewport({ ratio: 1 });
});

test('Add to collection links the session and clears the bench', async ({ app, page }) => {
  await page.goto('/');
  await app.button('Red').click();
  await app.identify();
  await app.button('Add to collection').click();
  await expect(app.button(/Identified mineral/)).toContainText(/ruby/i);
  await app.saveSpecimen();
  await expect(app.heading('Latest readings')).toBeVisible();
  await app.button('Back').click();
  await expect(app.field('Refractive Index')).toBeEmpty();
});
