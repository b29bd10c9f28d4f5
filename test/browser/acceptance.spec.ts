import { minerals } from '../../assets/data/minerals.json';
import { expect, test } from './support/fixtures';
import { restingBox } from './support/gestures';
import { openWith, session, several, specimen } from './support/logbook';
import { storedRecords } from './support/stored';

async function listedMinerals(app) {
  const labels = await app.radio(/^Choose /).evaluateAll((all) => all.map((one) => one.ariaLabel));
  return labels.map((label) => minerals.find(({ name }) => label === `Choose ${name}`));
}

test('Acceptance 1: single-value identification', async ({ app, page }) => {
  await page.goto('/');
  await app.identify({ 'Refractive Index': '1.762', 'Specific Gravity': '4.00' });
  await expect(app.candidates.first()).toHaveAccessibleName(/^Corundum, 100%/);
  await expect(app.button(/^Input Summary/)).toContainText(/1\.762.*4\.00/);
});

test('Acceptance 2: invalid range', async ({ app, page }) => {
  await page.goto('/');
  await app.useRange('RI');
  await app.fill({ 'Refractive Index min': '1.70', 'Refractive Index max': '1.60' });
  await expect(app.alert('Min must not exceed max')).toBeVisible();
  await expect(app.button('Identify')).toBeDisabled();
});

test('Acceptance 3: comma decimals', async ({ app, page }) => {
  await page.goto('/settings');
  await app.radio('Comma').click();
  await app.tab('Identify').click();
  await app.identify({ 'Refractive Index': '1,544' });
  await expect(app.button(/^Input Summary/)).toContainText('1,544');
  await expect(app.button(/^Quartz, 100%/)).toBeVisible();
});

test('Acceptance 4: sorting', async ({ app, page }) => {
  const distanceOf = ({ riMin, riMax }) => Math.abs(Math.round(1000 * (riMin + riMax)) - 2 * 1762);
  await page.goto('/');
  await app.identify();
  await expect(app.candidates.nth(5)).toBeVisible();
  const ranked = await listedMinerals(app);

  await app.button('A–Z').click();
  const byName = [...ranked].sort((a, b) => a.name.localeCompare(b.name));
  await expect.poll(() => listedMinerals(app)).toEqual(byName);

  await app.button('Best RI').click();
  const byDistance = [...ranked].sort((a, b) => distanceOf(a) - distanceOf(b));
  await expect.poll(() => listedMinerals(app)).toEqual(byDistance);
});

test('Acceptance 5: reference filters', async ({ app, page }) => {
  const wanted = minerals.filter((each) => each.crystalSystem === 'cubic' && each.isSynthetic);
  await page.goto('/reference');
  await app.button('Filters').click();
  await restingBox(app.dialogButton('Reset'));
  await app.button('Cubic').click();
  await app.radio('Synthetic').click();
  await app.button(`Show ${wanted.length} minerals`).click();

  // The list mounts only the rows in sight.
  await page.setViewportSize({ width: 390, height: 3000 });
  await expect(app.minerals).toHaveText(
    wanted.map(() => /(Synthetic|Imitation|Assembled)RI .* Cubic$/),
  );

  await app.button('Reset').click();
  await expect(app.text(`${minerals.length} minerals`)).toBeVisible();
  await expect(app.minerals.filter({ hasNotText: 'Cubic' }).first()).toBeVisible();
});

test('Acceptance 6: auto-save on', async ({ app, page }) => {
  await page.goto('/settings');
  await app.switch('Auto-save Sessions').check();
  await app.tab('Identify').click();
  await app.identify();
  await expect(app.button('Saved')).toBeVisible();
  await app.button('Back').click();
  await app.tab('History').click();
  await expect(app.sessions).toHaveText([/^Corundum100%/]);
});

test('Acceptance 7: auto-save off', async ({ app, page }) => {
  await page.goto('/');
  await app.identify();
  await app.button('Back').click();
  await app.tab('History').click();
  await expect(app.heading('No sessions yet')).toBeVisible();
  expect(await storedRecords(page, 'sessions')).toEqual([]);
});

test('Acceptance 8: Needs Testing tab', async ({ app, page }) => {
  await page.goto('/');
  await app.startSpecimen({ Carat: '2.15' });
  await app.radio('Needs Testing').click();
  await app.saveSpecimen();
  await app.button('Back').click();
  await expect(app.specimens).toHaveText([/^Unidentified2\.15 ct/]);
  await app.tab(/^Unknown/).click();
  await expect(app.heading('No unknown specimens')).toBeVisible();
  await expect(app.specimens).toHaveCount(0);
  await app.tab(/^Needs Testing/).click();
  await expect(app.specimens).toHaveText([/^Unidentified2\.15 ct/]);
});

test('Acceptance 9: Imperial units', async ({ app, page }) => {
  await openWith(app, { specimens: [specimen(1, { lengthMm: 25.4 })] });
  for (const [units, length] of Object.entries({ Imperial: '1.000 in', Metric: '25.40 mm' })) {
    await app.tab('Settings').click();
    await app.radio(units).click();
    await app.tab('Collection').click();
    await app.specimens.click();
    await expect(app.text(length)).toBeVisible();
    await app.button('Back').click();
  }
  expect(await storedRecords(page, 'specimens')).toMatchObject([{ lengthMm: 25.4 }]);
});

test('Acceptance 10: carat validation', async ({ app, page }) => {
  await page.goto('/');
  await app.startSpecimen({ Name: 'Chip', Carat: '0' });
  await app.button('Save').click();
  await expect(app.alert('Carat must be greater than 0')).toBeVisible();
  await expect(app.heading('New specimen')).toBeVisible();
  expect(await storedRecords(page, 'specimens')).toEqual([]);
});

test('Acceptance 11: Clear All History', async ({ app, page }) => {
  await openWith(app, { specimens: several(2, specimen), sessions: several(3, session) });
  await app.tapTwice('Clear All History');
  await expect(app.text('History cleared')).toBeVisible();
  await app.tab('History').click();
  await expect(app.heading('No sessions yet')).toBeVisible();
  await app.tab('Collection').click();
  await expect(app.specimens).toHaveCount(2);
  expect(await storedRecords(page, 'sessions')).toEqual([]);
  expect(await storedRecords(page, 'specimens')).toHaveLength(2);
});

test('Acceptance 12: export', async ({ app }) => {
  const records = { specimens: [specimen(1)], sessions: [session(1)] };
  await openWith(app, records);
  expect(await app.exportJson()).toMatchObject({ appSchema: 1, ...records });
});
