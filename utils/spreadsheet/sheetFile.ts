import type { ReadableFile } from '@/types/services';
import { decodeUtf8, NotUtf8 } from '@/utils/text/utf8';

export const SHEET_LIMITS = { megabytes: 20, rows: 50_000, columns: 200 } as const;

/** A file that cannot be imported. The message tells the user why, and what to do. */
export class SheetRefusal extends Error {}

const HOW_TO_SAVE =
  'In Excel, choose File › Save As › “CSV UTF-8”. In Numbers or Google Sheets, export or download it as CSV.';

const NOT_UTF8 = `This file is not UTF-8 text, so its letters would be misread. ${HOW_TO_SAVE}`;

const WORKBOOK = /\.(xls[xmb]?|ods|numbers)$/i;

/** The text of a picked file. Throws a `SheetRefusal`. */
export async function readSheetFile(file: ReadableFile): Promise<string> {
  if (WORKBOOK.test(file.name)) {
    throw new SheetRefusal(`This is a workbook, not a CSV file. ${HOW_TO_SAVE}`);
  }
  if ((await file.size()) > SHEET_LIMITS.megabytes * 2 ** 20) {
    throw new SheetRefusal(
      `This file is over the limit of ${SHEET_LIMITS.megabytes} MB. Split it, and import the parts in turn.`,
    );
  }
  try {
    const text = decodeUtf8(await file.bytes());
    // Plain letters in UTF-16 are valid UTF-8, with a zero after each.
    if (text.includes('\0')) throw new NotUtf8();
    return text;
  } catch (error) {
    throw error instanceof NotUtf8 ? new SheetRefusal(NOT_UTF8) : error;
  }
}
