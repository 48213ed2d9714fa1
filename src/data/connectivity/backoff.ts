const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential delay with jitter, so that the phones of one club do not retry together. */
export function getBackoffDelayMs(
  failureCount: number,
  maxDelayMs = MAX_DELAY_MS,
): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, maxDelayMs);
  return delayMs * (0.5 + Math.random() / 2);
}
