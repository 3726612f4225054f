import {createCodedError, ERROR_CODES} from '../errors';

/**
 * Cancels or pauses a job. The worker pool consults it before it sends each request of the job.
 * @typedef {object} JobControl
 * @property {() => void} cancel
 * @property {() => void} pause
 * @property {() => void} resume
 * @property {() => boolean} isCancelled
 * @property {() => void} throwIfCancelled Throws an error with the code `CANCELLED`.
 * @property {() => Promise<void>} waitUntilRunnable Waits while paused; rejects once cancelled.
 * @property {(durationMs: number) => Promise<void>} waitForDuration Rejects as soon as cancelled.
 */

/** @returns {JobControl} */
export function createJobControl() {
  let isCancelled = false;
  let pausePromise = null;
  let resolvePause = null;
  const timerCallbacks = new Set();

  function resume() {
    resolvePause?.();
    pausePromise = null;
  }

  function throwIfCancelled() {
    if (isCancelled) {
      throw createCodedError(ERROR_CODES.CANCELLED, 'The job was cancelled');
    }
  }

  return {
    cancel() {
      isCancelled = true;
      resume();
      timerCallbacks.forEach((endTimer) => endTimer());
    },
    pause() {
      pausePromise ??= new Promise((resolve) => {
        resolvePause = resolve;
      });
    },
    resume,
    isCancelled: () => isCancelled,
    throwIfCancelled,
    async waitUntilRunnable() {
      await pausePromise;
      throwIfCancelled();
    },
    async waitForDuration(durationMs) {
      throwIfCancelled();
      await new Promise((resolve) => {
        let timer;
        const endTimer = () => {
          clearTimeout(timer);
          timerCallbacks.delete(endTimer);
          resolve();
        };
        timer = setTimeout(endTimer, durationMs);
        timerCallbacks.add(endTimer);
      });
      throwIfCancelled();
    },
  };
}
