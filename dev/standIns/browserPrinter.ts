import type { Printer } from '@/types/services';

const FRAME_ID = 'printed-document';

/** In a browser expo-print would print the app's own page, so the document gets a frame. */
export const browserPrinter: Printer = {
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
    frame.contentWindow?.print();
  },
};
