export class NotUtf8 extends Error {}

/**
 * Makes a strict decoder for one file that arrives in pieces. It drops a byte order mark, and
 * throws `NotUtf8` where a lenient one would put in U+FFFD.
 */
export function utf8Decoder(): (bytes: Uint8Array, isLast: boolean) => string {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return (bytes, isLast) => {
    try {
      return decoder.decode(bytes, { stream: !isLast });
    } catch {
      throw new NotUtf8();
    }
  };
}

/** The text of a whole file. Throws `NotUtf8`. */
export function decodeUtf8(bytes: Uint8Array): string {
  return utf8Decoder()(bytes, true);
}
