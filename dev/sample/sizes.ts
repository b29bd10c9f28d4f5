/** How many records each generated sample holds. */
export const SAMPLE_SIZES = {
  usual: { specimens: 500, sessions: 1_000 },
  large: { specimens: 5_000, sessions: 10_000 },
};
