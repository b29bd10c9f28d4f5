import { expect, test } from './support/fixtures';
import { expectPhotoIn } from './support/images';
import { openWith, session } from './support/logbook';
import { storedPaths, storedRecords } from './support/stored';

test('the demo sample fills an empty preview', async ({ app, page }) => {
  await page.goto('/?sample=demo');
  await page.waitForURL('/');
  await app.tab('History').click();
  await expect(app.sessions.first()).toBeVisible();
  await app.tab('Collection').click();
  await expectPhotoIn(app.specimens.filter({ has: page.locator('img') }).first());
  expect(await storedRecords(page, 'specimens')).toHaveLength(16);
});

test('no sample touches a store that has data', async ({ app, page }) => {
  await openWith(app, { sessions: [session(1)] });
  const before = await storedRecords(page, 'sessions');
  for (const sample of ['demo', 'large']) {
    await page.goto(`/?sample=${sample}`);
    await expect(app.heading('Identify')).toBeVisible();
    expect(await storedRecords(page, 'sessions')).toEqual(before);
    expect(await storedRecords(page, 'specimens')).toEqual([]);
    expect(await storedPaths(page)).toEqual([]);
  }
});
