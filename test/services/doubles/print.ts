import { Platform } from 'react-native';

import { codedError } from './codedError';
import { disk } from './disk';

interface DialogState {
  /** The options of each job whose dialog opened. */
  jobs: { html: string }[];
  /** The web view fails before any dialog opens. */
  failsToRender: boolean;
  /** Ends the open dialog. Only iOS tells the app how. */
  close: (outcome: 'printed' | 'cancelled' | 'failed') => void;
}

const initialState = (): DialogState => ({
  jobs: [],
  failsToRender: false,
  close: () => {},
});

export const printDialog = {
  ...initialState(),

  reset(): void {
    Object.assign(printDialog, initialState());
  },
};

const IOS_REJECTIONS = { cancelled: 'ERR_PRINT_INCOMPLETE', failed: 'ERR_PRINTING_JOB_FAILED' };

export const printModule = {
  Orientation: { portrait: 'portrait', landscape: 'landscape' },

  async print(options: { html: string }): Promise<void> {
    const isIos = Platform.OS === 'ios';
    if (printDialog.failsToRender) {
      throw codedError(isIos ? 'ERR_PDF_NOT_RENDERED' : 'ERR_UNEXPECTED_PRINT');
    }
    printDialog.jobs.push(options);
    if (!isIos) return;
    const outcome = await new Promise<string>((resolve) => (printDialog.close = resolve));
    if (outcome !== 'printed') throw codedError(IOS_REJECTIONS[outcome]);
  },
};

export const FONT_CONTENT = 'glyphs';

export const assetModule = {
  /** Gives a bundled asset as a local file. */
  async downloadAsync(_uri: string, hash: string, type: string): Promise<string> {
    const name = `ExponentAsset-${hash}.${type}`;
    return disk.find(`${disk.cache}/${name}`)?.uri ?? disk.put(disk.cache, name, FONT_CONTENT);
  },
};
