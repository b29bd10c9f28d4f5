import { expect, test } from './support/fixtures';

/** Whether a finger at the middle of the control, and at its lower edge, would land on it. */
const isUncovered = (control) =>
  control.evaluate((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return [height / 2, height - 2].every((down) =>
      element.contains(document.elementFromPoint(left + width / 2, top + down)),
    );
  });

const group = (page, name) => page.getByRole('group', { name, exact: true });

async function enterAmethyst(app, fields) {
  await app.page.goto('/');
  await app.useRange('RI');
  await app.fill({ 'Refractive Index min': '1.544', 'Refractive Index max': '1.553', ...fields });
  await app.button('Uniaxial').click();
  await app.button('Purple').click();
}

test('all twelve colors and More tests are in reach without scrolling', async ({ app, page }) => {
  await enterAmethyst(app, {});
  await expect(app.heading('Identify')).toBeInViewport({ ratio: 1 });
  const controls = [
    ...(await group(page, 'Color').getByRole('button').all()),
    app.button('More tests'),
  ];
  expect(await Promise.all(controls.map(isUncovered))).toEqual(Array(13).fill(true));
});

test('the first candidate shows under a full verdict and its next step', async ({ app }) => {
  await enterAmethyst(app, { Birefringence: '0.009', 'Specific Gravity': '3.65' });
  await app.identify({});
  await expect(app.button(/^Take the SG again/)).toBeVisible();
  expect(await isUncovered(app.candidates.first())).toBe(true);
});

test('the verdict leads to the row of a likeliest stone that is far down', async ({ app }) => {
  await enterAmethyst(app, { Birefringence: '0.009', 'Specific Gravity': '2.69' });
  await app.identify({});
  const row = app.button(/^Quartz, amethyst.*Likeliest$/);
  await expect(row).toBeAttached();
  await expect(row).not.toBeInViewport();
  await app.button(/^Quartz is row \d+/).click();
  await expect.poll(() => isUncovered(row)).toBe(true);
});

test('the Save toast leaves the input that the next test asks for in sight', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.button('Red').click();
  await app.identify({
    'Refractive Index': '1.762',
    Birefringence: '0.008',
    'Specific Gravity': '4.00',
  });
  await app.holdCountdowns();
  await app.button(/^Next test: Loupe/).click();
  await expect(app.button('Save')).toBeVisible();
  await expect.poll(() => isUncovered(group(page, 'Loupe'))).toBe(true);
});
