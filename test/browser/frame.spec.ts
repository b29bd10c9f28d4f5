import { expect, test } from './support/fixtures';
import { restingBox } from './support/gestures';

test.use({ viewport: { width: 320, height: 568 } });

async function scrollDown(app, title) {
  await restingBox(app.heading(title));
  await app.heading(title).hover();
  await app.page.mouse.wheel(0, 600);
  await expect(app.heading(title)).not.toBeInViewport();
}

test('a field stays in its place when it is tapped after Clear all', async ({ app, page }) => {
  await page.goto('/');
  await app.fill({ 'Refractive Index': '1.762' });
  await scrollDown(app, 'Identify');
  await app.button('Clear all').click();
  const place = await restingBox(app.field('Birefringence'));
  await app.field('Birefringence').click();
  expect(await restingBox(app.field('Birefringence'))).toEqual(place);
});

for (const section of ['Identify', 'Reference']) {
  test(`a tap on the current tab returns ${section} to its top`, async ({ app, page }) => {
    await page.goto('/settings');
    await app.tab(section).click();
    await scrollDown(app, section);
    await app.tab('Settings').click();
    await app.tab(section).click();
    expect((await restingBox(app.heading(section))).y).toBeLessThan(0);
    await app.tab(section).click();
    await expect(app.heading(section)).toBeInViewport({ ratio: 1 });
  });
}

test('a toast leaves the input that the next test asks for in sight', async ({ app, page }) => {
  await page.goto('/');
  await app.identify({ 'Specific Gravity': '4.00' });
  await app.holdCountdowns();
  await app.button(/Next test: Refractive Index/).click();
  await expect(app.field('Refractive Index')).toBeFocused();
  await expect(app.field('Refractive Index')).toBeInViewport({ ratio: 1 });

  const toast = await restingBox(page.getByRole('status').filter({ has: app.button('Save') }));
  const form = await restingBox(page.locator('[tabindex="0"]', { has: app.heading('Identify') }));
  expect(toast.top).toBeGreaterThanOrEqual(form.bottom);
});

test('a dialog gives its first input the focus', async ({ app, page }) => {
  await page.goto('/');
  await app.button('From weights').click();
  await expect(app.field('Weight in air')).toBeFocused();
});
