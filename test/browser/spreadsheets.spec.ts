import { readFile } from 'node:fs/promises';

import axe from 'axe-core';

import { expect, test } from './support/fixtures';

const SHEET = [
  'My minerals',
  'Cat. No.;Species;Locality;Size (cm);Weight (g);Acquired;Fluorescent?',
  'M-1;Fluorite on Quartz;Berbes, España;7 x 4,5 x 2;96;03/04/2020;yes',
  'M-2;Cubanite;Québec;thumbnail;12;2016;no',
].join('\r\n');

const csv = (buffer) => ({ name: 'minerals.csv', mimeType: 'text/csv', buffer });

test('a sheet comes in, goes out, and comes back with an edit', async ({ app, page }) => {
  await page.goto('/collection');
  await app.chooseFiles('Import a spreadsheet', csv(Buffer.from(SHEET)));
  await expect(app.button('Answer 1 question to import')).toBeDisabled();
  await page.addScriptTag({ content: axe.source });
  expect(
    await page.evaluate(
      async () => (await window.axe.run({ runOnly: ['wcag2a', 'wcag2aa'] })).violations,
    ),
  ).toEqual([]);
  await app.button('3 Apr 2020').click();
  await app.button('Import 2 specimens').click();
  await expect(app.text('Imported 2 specimens')).toBeVisible();

  // The browser changes its address a moment after the app has gone back.
  await expect(page).toHaveURL('/collection');
  await page.reload();
  await app.button('More actions').click();
  const started = page.waitForEvent('download');
  await app.button('Export a spreadsheet').click();
  const exported = await readFile(await (await started).path(), 'utf8');
  expect(exported.startsWith('\uFEFFCatalog number,')).toBe(true);
  expect(exported).toContain('96,70.00,45.00,20.00,,"Berbes, España",2020-04-03');

  await app.button('More actions').click();
  await app.chooseFiles('Import a spreadsheet', csv(Buffer.from(exported)));
  await expect(app.button('Nothing to import')).toBeDisabled();

  await app.chooseFiles('Another file', csv(Buffer.from(exported.replace('Cubanite', 'Pyrite'))));
  await expect(app.text('Mineral: Cubanite → Pyrite')).toBeVisible();
  await app.button('Update').click();
  await app.button('Update 1 specimen').click();
  await expect(app.button(/^Pyrite, /)).toBeVisible();
});

test('a file in another encoding is refused with the way to save it', async ({ app, page }) => {
  await page.goto('/collection');
  await app.chooseFiles('Import a spreadsheet', csv(Buffer.from(SHEET, 'latin1')));
  await expect(app.alert(/“CSV UTF-8”.*Nothing was changed/)).toBeVisible();
  await app.button('Back').click();
  await expect(app.heading('No specimens yet – add your first')).toBeVisible();
});
