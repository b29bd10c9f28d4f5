import { specimen } from '@/test/logic/builders';
import {
  CONTEXT,
  EVERY_INPUT,
  longSpecimen,
  RUBY,
  RUBY_READINGS,
  sessionOn,
  wide,
} from '@/test/logic/printFixtures';
import { inventoryDocument } from '@/utils/print/inventoryDocument';
import { labelsDocument } from '@/utils/print/labelsDocument';
import { recordDocument } from '@/utils/print/recordDocument';
import { sessionRecord, stoneRecord } from '@/utils/print/stoneRecord';

import { expect, test } from './support/fixtures';
import { cameraPhoto } from './support/images';
import { several } from './support/logbook';
import { countPages, FONTS, plainJpeg, watchPrinting } from './support/paper';

const context = { ...CONTEXT, fonts: FONTS };

/** A session whose verdict and choice are at this share of the longest that can be stored. */
function longSession(day, given, share) {
  const session = sessionOn(day, given);
  const titles = Array(3).fill(wide(200 * share));
  return {
    ...session,
    verdict: { ...session.verdict, confidence: 'open', titles, detail: wide(600 * share) },
    isChosen: true,
    topTitle: wide(160 * share),
    libraryVersion: wide(80 * share),
  };
}

for (const [paper, labelsPerPage] of [
  ['A4', 24],
  ['Letter', 21],
]) {
  test(`a record of any length is one ${paper} page`, async ({ page }) => {
    const photo = await plainJpeg();
    const records = [
      stoneRecord(specimen({}), [], context.notation),
      stoneRecord(RUBY, [sessionOn(2, RUBY_READINGS)], context.notation),
      stoneRecord(RUBY, [sessionOn(2, { ri: 1.76 }), sessionOn(1, EVERY_INPUT)], context.notation),
      ...[0.05, 0.2, 0.5, 1].flatMap((share) => {
        const sessions = [longSession(2, { ri: 1.54 }, share), longSession(1, EVERY_INPUT, share)];
        return [
          stoneRecord(longSpecimen(share), sessions, context.notation),
          sessionRecord(sessions[1], longSpecimen(share), sessions, context.notation),
        ];
      }),
    ];
    const counts = [];
    for (const record of records) {
      // WebKit prints a pixel as 0.8 points, where Chromium prints it as 0.75.
      counts.push(
        await countPages(page, recordDocument(record, photo, context), paper, 0.8 / 0.75),
      );
    }
    expect(counts).toEqual(records.map(() => 1));
  });

  test(`each ${paper} page takes ${labelsPerPage} whole labels`, async ({ page }) => {
    const pagesOf = (count) =>
      countPages(page, labelsDocument(Array(count).fill(longSpecimen()), context), paper);
    expect(await pagesOf(labelsPerPage)).toBe(1);
    // Labels that ran on from page to page would need fewer.
    expect(await pagesOf(5 * labelsPerPage + 1)).toBe(6);
  });

  test(`an inventory on ${paper} keeps each row on one page`, async ({ page }) => {
    const pagesOf = (specimens) => {
      const inventory = { specimens, collectionSize: specimens.length, thumbnails: new Map() };
      return countPages(page, inventoryDocument(inventory, context), paper);
    };
    expect(await pagesOf(several(12, () => RUBY))).toBe(1);
    // Two such rows fit a page with room to spare, which a split row would fill.
    const longest = (count) => pagesOf(several(count, () => longSpecimen()));
    expect((await longest(22)) - (await longest(2))).toBe(10);
  });
}

test('long text never pushes the size and weight off a label', async ({ page }) => {
  const specimens = several(50, (step) => longSpecimen(step / 50)).flatMap((long) => [
    long,
    { ...long, associates: [], originNotes: long.name },
  ]);
  await page.setContent(labelsDocument(specimens, context));
  await page.evaluate(() => document.fonts.ready);
  const overflows = await page
    .locator('article')
    .evaluateAll((labels) => labels.map((label) => label.scrollHeight - label.clientHeight));
  expect(overflows).toEqual(specimens.map(() => 0));
});

test('the app prints its documents with the photo and the typeface inside', async ({
  app,
  page,
}) => {
  const printed = await watchPrinting(page);
  await page.goto('/');
  await app.startSpecimen({ Name: '<b>Brooch</b>' });
  await app.addPhotos([await cameraPhoto()]);
  await app.saveSpecimen();
  await app.button('Print').click();
  await expect.poll(() => printed.length).toBe(1);

  await app.button('Back').click();
  await app.button('More actions').click();
  await app.button('Print an inventory').click();
  const shared = { text: expect.stringContaining('<b>Brooch</b>'), fonts: ['loaded', 'loaded'] };
  await expect
    .poll(() => printed)
    .toMatchObject([
      { ...shared, title: 'Stone record 0001', photoHeights: [2048] },
      { ...shared, title: 'Inventory', photoHeights: [144] },
    ]);
  expect(await countPages(page, printed[0].html, 'A4')).toBe(1);
});
