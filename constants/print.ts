/** The most specimens in one inventory or run of labels, which is held in memory whole. */
export const MAX_PRINTED_SPECIMENS = 1_000;

export const PAGE_MARGIN_PT = 36;

/** The longer edge of an inventory's thumbnail, in pixels: about 300 to the inch. */
export const PRINTED_THUMBNAIL_EDGE = 144;
