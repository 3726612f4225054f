import {createCodedError, ERROR_CODES} from '../errors';

/**
 * Cancels or pauses a job. Once it is cancelled, every wait rejects at once with the code
 * `CANCELLED`.
 * @typedef {object} JobControl
 * @property {() => void} cancel
 * @property {() => void} pause
 * @property {() => void} resume
 * @property {() => boolean} isCancelled
 * @property {() => void} throwIfCancelled
 * @property {<T>(promise: Promise<T>) => Promise<T>} waitForResult
 * @property {() => Promise<void>} waitUntilRunnable Waits while the job is paused.
 * @property {(durationMs: number) => Promise<void>} waitForDuration
 */

/** @returns {JobControl} */
export function createJobControl() {
  const pendingRejectors = new Set();
  let cancellation = null;
  let pausePromise = null;
  let resolvePause = null;

  function throwIfCancelled() {
    if (cancellation) {
      throw cancellation;
    }
  }

  async function waitForResult(promise) {
    const result = await new Promise((resolve, reject) => {
      pendingRejectors.add(reject);
      promise
        .then(resolve, reject)
        .finally(() => pendingRejectors.delete(reject));
      throwIfCancelled();
    });
    throwIfCancelled();
    return result;
  }

  async function waitUntilRunnable() {
    throwIfCancelled();
    // The job can be paused again between `resume` and this continuation.
    while (pausePromise) {
      await waitForResult(pausePromise);
    }
  }

  async function waitForDuration(durationMs) {
    let timer;
    const timeout = new Promise((resolve) => {
      timer = setTimeout(resolve, durationMs);
    });
    await waitForResult(timeout).finally(() => clearTimeout(timer));
  }

  return {
    cancel() {
      cancellation = createCodedError(
        ERROR_CODES.CANCELLED,
        'The job was cancelled',
      );
      pendingRejectors.forEach((reject) => reject(cancellation));
    },
    pause() {
      pausePromise ??= new Promise((resolve) => {
        resolvePause = resolve;
      });
    },
    resume() {
      resolvePause?.();
      pausePromise = null;
    },
    isCancelled: () => cancellation !== null,
    throwIfCancelled,
    waitForResult,
    waitUntilRunnable,
    waitForDuration,
  };
}
