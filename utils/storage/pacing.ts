const SLICE_MS = 40;

/** For long work: awaiting the result lets the screen draw, whenever a slice of time has passed. */
export function createPacer(): () => Promise<void> {
  let startedAt = performance.now();
  return async () => {
    if (performance.now() - startedAt < SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    startedAt = performance.now();
  };
}
