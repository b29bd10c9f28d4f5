import { expect, test } from './support/fixtures';
import { restingBox } from './support/gestures';
import { openWith, several, specimen } from './support/logbook';

test('the collection keeps its scroll position', async ({ app, page }) => {
  await openWith(app, { specimens: several(80, specimen) });
  await app.tab('Collection').click();
  const first = await restingBox(app.button(/^Stone 1,/));
  const rowHeight = (await restingBox(app.button(/^Stone 3,/))).y - first.y;
  await app.button(/^Stone 1,/).hover();
  await page.mouse.wheel(0, 15 * rowHeight);
  const card = app.button(/^Stone 31,/);
  await restingBox(card);
  await card.hover();
  const before = await restingBox(card);

  await card.click();
  await expect(app.heading('Stone 31')).toBeVisible();
  await app.button('Back').click();
  await restingBox(app.specimens.first());
  expect(await card.count()).toBe(1);
  expect(await restingBox(card)).toEqual(before);
});

test('four cards fit whole on the first screen of a phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openWith(app, {
    specimens: several(6, (number) => specimen(number, { storagePlace: 'Safe' })),
  });
  await app.tab('Collection').click();
  const card = await restingBox(app.button(/^Stone 4,/));
  expect(card.y + card.height).toBeLessThan((await restingBox(app.tab('Collection'))).y);
});

test('a long press selects without opening, and the move outlasts a reload', async ({
  app,
  page,
}) => {
  await openWith(app, { specimens: several(3, specimen) });
  await app.tab('Collection').click();
  await app.button(/^Stone 1,/).click({ delay: 900 });
  await app.button(/^Stone 2,/).click();
  await expect(app.text('2 selected')).toBeVisible();
  await app.button('Move').click();
  await app.fill({ 'Search or name a place': 'Box 1' });
  await app.button(/New place/).click();
  await expect(app.text('2 specimens moved to Box 1')).toBeVisible();

  await page.reload();
  await app.fill({ 'Search specimens': 'box 1' });
  await expect(app.text('2 of 3')).toBeVisible();
});
