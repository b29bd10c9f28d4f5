/** FNV-1a, 32 bits. Another multiplier gives a second, unrelated hash of the same text. */
export function hashText(text: string, multiplier: number = 0x01000193): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at += 1)
    hash = Math.imul(hash ^ text.charCodeAt(at), multiplier);
  return hash >>> 0;
}
