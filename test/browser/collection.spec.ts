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
