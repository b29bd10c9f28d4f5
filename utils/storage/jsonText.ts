const STRING = String.raw`"[^"\\]*(?:\\[^][^"\\]*)*"`;
const UP_TO_BRACKET = new RegExp(String.raw`[^"{}[\]]*(?:${STRING}[^"{}[\]]*)*`, 'y');
const SCALAR = new RegExp(String.raw`${STRING}|[^\s",\]}]*(?=[\s,\]}])`, 'y');

/**
 * Where the JSON value that begins at `start` ends, or -1 when the text ends first. It only matches
 * brackets and quotes: `parseJson` decides whether the value is sound.
 */
export function endOfValue(text: string, start: number): number {
  if (text[start] !== '{' && text[start] !== '[') {
    SCALAR.lastIndex = start;
    return SCALAR.test(text) ? SCALAR.lastIndex : -1;
  }
  let depth = 0;
  for (let at = start; at < text.length && text[at] !== '"'; at = UP_TO_BRACKET.lastIndex) {
    depth += text[at] === '{' || text[at] === '[' ? 1 : -1;
    if (depth === 0) return at + 1;
    UP_TO_BRACKET.lastIndex = at + 1;
    UP_TO_BRACKET.test(text);
  }
  return -1;
}

/** Undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
