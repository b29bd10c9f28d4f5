import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printAsync } from 'expo-print';
import type { FilePrintOptions } from 'expo-print';

import { PAGE_MARGIN_PT as MARGIN } from '@/constants/print';
import { hasErrorCode } from '@/services/errorCode';
import type { Printer } from '@/types/print';

// iOS rejects when its dialog is closed without printing. Android resolves as its dialog opens.
const CANCEL_CODES = ['ERR_PRINT_INCOMPLETE'];

const LETTER_REGIONS = /^(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)$/;
const LETTER = { width: 612, height: 792 };
const A4 = { width: 595, height: 842 };

function pageSetup(): FilePrintOptions {
  return {
    // iOS makes the pages from these before its dialog opens. Android follows the dialog's paper.
    ...(LETTER_REGIONS.test(getLocales()[0].regionCode ?? '') ? LETTER : A4),
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
    // Android's web view would otherwise print at the phone's text size.
    textZoom: 100,
  };
}

async function readFont(font: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(font).downloadAsync();
  return printer.base64(localUri ?? uri);
}

export const printer: Printer = {
  fonts: async () => ({
    regular: await readFont(Manrope_500Medium),
    strong: await readFont(Manrope_700Bold),
  }),

  base64: (uri) => new File(uri).base64(),

  async print(html) {
    try {
      await printAsync({ ...pageSetup(), html });
    } catch (error) {
      if (!hasErrorCode(error, CANCEL_CODES)) throw error;
    }
  },
};
