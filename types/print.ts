import type { Notation } from './settings';

/** The app's typeface in the two weights that documents use, as base64. */
export interface PrintFonts {
  regular: string;
  strong: string;
}

/** A document can load nothing while it prints, so the printer also reads what it must embed. */
export interface Printer {
  fonts(): Promise<PrintFonts>;
  /** The content of a temporary file from the image encoder. */
  base64(uri: string): Promise<string>;
  /** Opens the system's print dialog with a whole HTML document. A cancel resolves. */
  print(html: string): Promise<void>;
}

/** What every document is built with. */
export interface PrintContext {
  notation: Notation;
  printedAt: string;
  /** Without them the document takes the system's typeface. */
  fonts: PrintFonts | null;
}
