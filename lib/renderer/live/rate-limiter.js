import {waitForDuration} from '../../cancellation';

/** Idle time that later batches may make up for, in milliseconds. */
const MAX_CREDIT_MS = 250;

/**
 * @param {number} iterationsPerSecond
 * @param {AbortSignal} signal
 * @returns {(iterationCount: number) => Promise<void>} Counts a finished batch, and resolves when
 *   the next one may start.
 */
export function createRateLimiter(iterationsPerSecond, signal) {
  let nextBatchTime = -Infinity;
  return async (iterationCount) => {
    const now = performance.now();
    nextBatchTime =
      Math.max(nextBatchTime, now - MAX_CREDIT_MS) +
      (1000 * iterationCount) / iterationsPerSecond;
    if (nextBatchTime > now) {
      await waitForDuration(nextBatchTime - now, signal);
    }
  };
}
