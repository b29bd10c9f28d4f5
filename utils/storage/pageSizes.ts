import { SESSION_TEXT_LIMITS, TEXT_LIMITS } from '@/constants/limits';

/** Half of what Android can read back under one key. */
export const MAX_PAGE_BYTES = 1024 * 1024;

/** JSON writes a control character as `\u0001`. */
export const MAX_CHARACTER_BYTES = 6;

/** How many records fit a page with each text at its limit, and `otherBytes` for all else. */
function pageSize(textLimits: Record<string, number>, otherBytes: number): number {
  const characters = Object.values(textLimits).reduce((sum, limit) => sum + limit);
  return Math.floor(MAX_PAGE_BYTES / (characters * MAX_CHARACTER_BYTES + otherBytes));
}

export const PAGE_SIZES = {
  specimens: pageSize(TEXT_LIMITS, 15_000),
  sessions: pageSize(SESSION_TEXT_LIMITS, 39_000),
};

export type PagedKind = keyof typeof PAGE_SIZES;
