import { expect, test } from './support/fixtures';
import { doubleTap, restingBox, swipe } from './support/gestures';
import { openWith, session, several, specimen } from './support/logbook';
import { storedRecords } from './support/stored';

const rowOf = (app, ri) => app.sessions.filter({ hasText: ri });

for (const device of ['mouse', 'touch']) {
  test.describe(`by ${device}`, () => {
    test.use({ hasTouch: device === 'touch' });

    test('a double tap on Add to collection leaves the form open', async ({ app, page }) => {
      await page.goto('/');
      await app.identify();
      await doubleTap(app.button('Add to collection'), device, app.button('Save'));
      await expect(app.heading('New specimen')).toBeVisible();
      expect(await storedRecords(page, 'specimens')).toEqual([]);
    });

    test('a double tap on Re-run does not use the identification', async ({ app }) => {
      const sessions = [session(1, { specimenId: 'specimen-1' })];
      await openWith(app, { specimens: [specimen(1)], sessions });
      await app.tab('History').click();
      await app.sessions.click();
      await doubleTap(app.button('Re-run'), device, app.button('Use this identification'));
      await expect(app.heading('Results')).toBeVisible();
    });

    test('in a long History every row opens after two swipes, which one Undo takes back', async ({
      app,
      page,
    }) => {
      await openWith(app, { sessions: several(30, session) });
      await app.tab('History').click();
      await app.holdCountdowns();
      for (const ri of ['1.763', '1.761']) await swipe(rowOf(app, ri), device, { x: -240 });
      await expect(app.text('2 sessions deleted')).toBeVisible();

      // The list hands the swiped rows on to sessions further down.
      for (let number = 4; number <= 18; number += 1) {
        const row = rowOf(app, `1.${760 + number}`);
        await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
        expect((await restingBox(row)).x).toBe(20);
        await (device === 'touch' ? row.tap() : row.click());
        await expect(page).toHaveURL(`/session/session-${number}`);
        await app.button('Back').click();
      }
      await app.button('Undo').click();
      await expect.poll(() => storedRecords(page, 'sessions')).toHaveLength(30);
    });
  });
}
