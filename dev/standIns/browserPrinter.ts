import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Asset } from 'expo-asset';

import { base64Of, blobAt } from '@/dev/standIns/blobs';
import type { Printer } from '@/types/print';

const FRAME_ID = 'printed-document';

const readFont = (font: number): Promise<string> =>
  browserPrinter.base64(Asset.fromModule(font).uri);

/** In a browser expo-print would print the app's own page, so the document gets a frame. */
export const browserPrinter: Printer = {
  fonts: async () => ({
    regular: await readFont(Manrope_500Medium),
    strong: await readFont(Manrope_700Bold),
  }),

  base64: async (uri) => base64Of(await blobAt(uri)),

  async print(html) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      hidden: true,
      srcdoc: html,
    });
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    // A hidden frame lays nothing out, and so loads no font by itself.
    await Promise.all(Array.from(frame.contentDocument?.fonts ?? [], (font) => font.load()));
    frame.contentWindow?.print();
  },
};
