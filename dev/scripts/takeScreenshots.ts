import { chromium } from '@playwright/test';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { PALETTE } from '@/constants/tokens';

import { findChromium } from './preview';
import { serve } from './serve';

const VIEWPORT = { width: 390, height: 844 };
const SCALE = 2;
const GAP = 40;
/** Long enough for photos to decode and match bars to grow. */
const SETTLE_MS = 1500;

async function tour(page: Page): Promise<Buffer[]> {
  const shots: Buffer[] = [];
  const shoot = async (): Promise<void> => {
    await page.waitForTimeout(SETTLE_MS);
    shots.push(await page.screenshot());
  };
  const tap = (name: string | RegExp): Promise<void> =>
    page.getByRole('button', { name, exact: true }).first().click();

  await page.getByRole('textbox', { name: 'Refractive Index' }).fill('1.762');
  await page.getByRole('textbox', { name: 'Specific Gravity' }).fill('4.00');
  await tap('Red');
  await shoot();
  await tap('Identify');
  await shoot();
  await tap('Save session');
  await tap(/^Corundum/);
  await shoot();
  await tap('Choose this candidate');
  await tap(/^Input Summary/);
  await page.getByRole('tab', { name: 'Collection' }).click();
  await shoot();
  await tap(/ ct · #/);
  await shoot();
  return shots;
}

/** Remakes the README's strip from the built preview and its demo sample. */
async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: VIEWPORT, deviceScaleFactor: SCALE });
  await page.goto(`${await serve('dev/dist')}/?sample=demo`);
  const shots = await tour(page).finally(() => browser.close());

  const step = VIEWPORT.width * SCALE + GAP;
  const [width, height] = [shots.length * step + GAP, VIEWPORT.height * SCALE + 2 * GAP];
  await sharp({ create: { width, height, channels: 3, background: PALETTE.champagne } })
    .composite(shots.map((input, index) => ({ input, left: GAP + index * step, top: GAP })))
    .webp({ quality: 88 })
    .toFile('docs/screens.webp');
}

void main();
