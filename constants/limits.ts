export const MAX_RESULTS = 25;
export const MIN_MATCH_PCT = 30;

export const MAX_CARAT = 100_000;
export const MAX_DIMENSION_MM = 10_000;

export const MAX_ASSOCIATES = 20;

/** The most characters in the name of a mineral or a variety. */
export const MAX_MINERAL_NAME = 80;

/** The most characters that each text field of a specimen takes. */
export const TEXT_LIMITS = {
  name: 200,
  catalogNumber: 40,
  storagePlace: 200,
  originNotes: 5_000,
  notes: 10_000,
  source: 200,
  price: 40,
} as const;

/** The most characters that a session's label and note take. */
export const SESSION_TEXT_LIMITS = { label: 100, note: 2_000 } as const;
