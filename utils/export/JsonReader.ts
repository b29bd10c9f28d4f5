import { endOfValue } from '@/utils/storage/jsonText';
import { NotUtf8, utf8Decoder } from '@/utils/text/utf8';

import { FileRefusal } from './RestoreRefusal';
import type { RefusalReason } from './RestoreRefusal';

const SPACE = /\s*/y;

interface JsonValue {
  value: unknown;
  /** Of its text. */
  length: number;
}

/**
 * Reads JSON one value at a time from a file's chunks, and keeps only the text that it has not yet
 * given out. It finds where each value ends, and leaves the parsing to `parse`.
 */
export class JsonReader {
  bytesRead = 0;
  private text = '';
  private at = 0;
  private readonly decode = utf8Decoder();

  constructor(
    private readonly chunks: AsyncIterator<Uint8Array>,
    /** Gives undefined for text that is not JSON. */
    private readonly parse: (text: string) => unknown,
  ) {}

  /** The next character that is not white space, or '' at the end of the file. */
  async peek(): Promise<string> {
    do {
      SPACE.lastIndex = this.at;
      SPACE.test(this.text);
      this.at = SPACE.lastIndex;
    } while (this.at === this.text.length && (await this.readMore()));
    return this.text.charAt(this.at);
  }

  /** Steps over this character if it is next. */
  async skip(character: string): Promise<boolean> {
    const isNext = (await this.peek()) === character;
    if (isNext) this.at += 1;
    return isNext;
  }

  async expect(character: string): Promise<void> {
    if (await this.skip(character)) return;
    throw new FileRefusal((await this.peek()) ? 'malformed' : 'cutOff');
  }

  /** The next value. One longer than `limit` refuses the file. */
  async value(limit: number, ifLonger: RefusalReason): Promise<JsonValue> {
    await this.peek();
    const line = this.objectOnLine();
    if (line) return line;
    for (;;) {
      const end = endOfValue(this.text, this.at);
      const length = (end === -1 ? this.text.length : end) - this.at;
      if (length > limit) throw new FileRefusal(ifLonger);
      if (end === -1 && (await this.readMore())) continue;
      if (end === -1) throw new FileRefusal('cutOff');

      const value = this.parse(this.text.slice(this.at, end));
      if (value === undefined) throw new FileRefusal('malformed');
      this.at = end;
      return { value, length };
    }
  }

  /** The app writes a record to a line, which spares it the search for the record's end. */
  private objectOnLine(): JsonValue | null {
    const comma = this.text.indexOf('\n', this.at) - 1;
    if (comma < 1 || !this.text.startsWith('},', comma - 1)) return null;
    const [value, length] = [this.parse(this.text.slice(this.at, comma)), comma - this.at];
    if (value === undefined) return null;
    this.at = comma;
    return { value, length };
  }

  private async readMore(): Promise<boolean> {
    const { done, value: bytes } = await this.chunks.next();
    if (done) return false;
    try {
      // Never told of the end: a file that stops inside a character is cut off, not misencoded.
      this.text = this.text.slice(this.at) + this.decode(bytes, false);
    } catch (error) {
      throw error instanceof NotUtf8 ? new FileRefusal('notUtf8') : error;
    }
    this.at = 0;
    this.bytesRead += bytes.length;
    return true;
  }
}
