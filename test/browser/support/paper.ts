import { readFileSync } from 'node:fs';

import sharp from 'sharp';

const font = (weight) =>
  readFileSync(`node_modules/@expo-google-fonts/manrope/${weight}/Manrope_${weight}.ttf`, 'base64');

export const FONTS = { regular: font('500Medium'), strong: font('700Bold') };

export async function plainJpeg() {
  const picture = sharp({ create: { width: 300, height: 400, channels: 3, background: 'brown' } });
  return (await picture.jpeg().toBuffer()).toString('base64');
}

/** Renders a document to PDF, and counts its pages. */
export async function countPages(page, html, format, scale = 1) {
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  const pdf = await page.pdf({ format, scale });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

/** Stands in for the browser's print dialog, and gathers each document as it would get it. */
export async function watchPrinting(page) {
  const printed = [];
  await page.exposeFunction('onPrinted', (each) => printed.push(each));
  await page.addInitScript(() => {
    window.print = () =>
      window.top.onPrinted({
        title: document.title,
        text: document.body.textContent,
        html: `<!doctype html>${document.documentElement.outerHTML}`,
        fonts: Array.from(document.fonts, ({ status }) => status),
        photoHeights: Array.from(document.images, ({ naturalHeight }) => naturalHeight),
      });
  });
  return printed;
}
