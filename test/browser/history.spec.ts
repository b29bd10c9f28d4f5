import { expect, test } from './support/fixtures';
import { restingBox, swipe } from './support/gestures';
import { openWith, session, several, specimen } from './support/logbook';
import { storedRecords } from './support/stored';

const rowOf = (app, ri) => app.sessions.filter({ hasText: ri });

async function openHistory(app, logbook) {
  await openWith(app, logbook);
  await app.tab('History').click();
}

for (const device of ['mouse', 'touch']) {
  test.describe(`by ${device}`, () => {
    test.use({ hasTouch: device === 'touch' });

    test.beforeEach(({ app }) => openHistory(app, { sessions: several(3, session) }));

    test('a swipe deletes a session, and Undo brings it back', async ({ app, page }) => {
      const before = await storedRecords(page, 'sessions');
      const place = await restingBox(rowOf(app, '1.762'));
      await app.holdCountdowns();
      await swipe(rowOf(app, '1.762'), device, { x: -240 });
      await expect.poll(() => storedRecords(page, 'sessions')).toEqual([before[0], before[2]]);
      await expect(app.sessions).toHaveCount(2);
      expect(await restingBox(rowOf(app, '1.763'))).toEqual(place);

      await app.button('Undo').click();
      await expect.poll(() => storedRecords(page, 'sessions')).toEqual(before);
      expect(await restingBox(rowOf(app, '1.762'))).toEqual(place);
      await rowOf(app, '1.762').click();
      await expect(page).toHaveURL('/session/session-2');
    });

    test('a short swipe neither deletes nor opens', async ({ app, page }) => {
      const row = rowOf(app, '1.762');
      const place = await restingBox(row);
      await swipe(row, device, { x: -30 });
      expect(await restingBox(row)).toEqual(place);
      await expect(page).toHaveURL('/history');
      expect(await storedRecords(page, 'sessions')).toHaveLength(3);

      await (device === 'touch' ? row.tap() : row.click());
      await expect(page).toHaveURL('/session/session-2');
    });

    test('a swipe to the right neither deletes nor opens', async ({ app, page }) => {
      await swipe(rowOf(app, '1.762'), device, { x: 200 });
      await restingBox(page.getByRole('heading').first());
      expect(await app.sessions.count()).toBe(3);
    });
  });
}

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('dragging up on a row scrolls the list', async ({ app, page }) => {
    await openHistory(app, { sessions: several(30, session) });
    await swipe(rowOf(app, '1.765'), 'touch', { x: -8, y: -360 });
    await expect(app.heading('History')).not.toBeInViewport();
    await expect(page).toHaveURL('/history');
    expect(await storedRecords(page, 'sessions')).toHaveLength(30);
  });
});

test('Re-run uses the current library and leaves the snapshot alone', async ({ app, page }) => {
  const results = [{ mineralId: 'retired', name: 'Retired stone', matchPct: 90, riDistance: 0 }];
  await openHistory(app, { sessions: [session(2, { results, topMineralId: 'retired' })] });
  const [stored] = await storedRecords(page, 'sessions');
  await app.sessions.click();
  await app.button('Re-run').click();
  await expect(app.button(/^Input Summary/)).toContainText(/1\.762.*4\.00/);
  await expect(app.candidates.first()).toHaveAccessibleName(/^Corundum, 100%/);
  await app.saveSession();
  await app.button('Back').click();
  await expect(app.button('Retired stone, 90%')).toBeVisible();
  await expect.poll(() => storedRecords(page, 'sessions')).toHaveLength(2);
  expect(await storedRecords(page, 'sessions')).toContainEqual(stored);
});

test('a session can be linked to a specimen', async ({ app }) => {
  await openHistory(app, { specimens: several(2, specimen), sessions: [session(1)] });
  await app.sessions.click();
  await app.button('Link to specimen').click();
  await app.dialogButton(/^Stone 2/).click();
  await expect(app.button(/^Stone 2 Linked specimen/)).toBeVisible();
  await app.button('Back').click();
  await expect(app.sessions).toHaveText([/Stone 2$/]);
});
