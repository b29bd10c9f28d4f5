const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

/** Decoders draw as much of a cut-off JPEG as there is, without an error, so its end is checked here. */
export function jpegCondition(bytes: Uint8Array): 'whole' | 'cutOff' | 'notJpeg' {
  if (bytes[0] !== MARKER || bytes[1] !== START_OF_IMAGE) return 'notJpeg';
  // The headers are stepped over, since a thumbnail in them has an end marker of its own.
  let scan = 2;
  while (scan + 3 < bytes.length && bytes[scan] === MARKER && bytes[scan + 1] !== START_OF_SCAN) {
    scan += bytes[scan + 1] === MARKER ? 1 : 2 + bytes[scan + 2] * 256 + bytes[scan + 3];
  }
  // Some cameras put more data after the end.
  for (let at = bytes.length - 2; at > scan; at -= 1) {
    if (bytes[at] === MARKER && bytes[at + 1] === END_OF_IMAGE) return 'whole';
  }
  return 'cutOff';
}
