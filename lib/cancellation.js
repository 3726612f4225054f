import {createCodedError, ERROR_CODES} from './errors';

const createCancellationError = () =>
  createCodedError(ERROR_CODES.CANCELLED, 'signal was aborted');

/**
 * @param {AbortSignal} [signal]
 * @throws An error with the code `CANCELLED` if `signal` is aborted.
 */
export function throwIfCancelled(signal) {
  if (signal?.aborted) {
    throw createCancellationError();
  }
}

const rejectorsBySignal = new WeakMap();

/** A job can wait for dozens of requests at once, so they share one listener on `signal`. */
function getRejectors(signal) {
  if (!rejectorsBySignal.has(signal)) {
    const rejectors = new Set();
    rejectorsBySignal.set(signal, rejectors);
    signal.addEventListener('abort', () =>
      rejectors.forEach((reject) => reject(createCancellationError())),
    );
  }
  return rejectorsBySignal.get(signal);
}

/**
 * Settles as `promise` does, but rejects with the code `CANCELLED` as soon as `signal` is aborted.
 * @template T
 * @param {Promise<T>} promise
 * @param {AbortSignal} [signal]
 * @returns {Promise<T>}
 */
export async function waitForResult(promise, signal) {
  const result = await new Promise((resolve, reject) => {
    const rejectors = signal && getRejectors(signal);
    rejectors?.add(reject);
    promise.then(resolve, reject).finally(() => rejectors?.delete(reject));
    throwIfCancelled(signal);
  });
  throwIfCancelled(signal);
  return result;
}

/**
 * Resolves after `durationMs`, or rejects with the code `CANCELLED` once `signal` is aborted.
 * @param {number} durationMs
 * @param {AbortSignal} [signal]
 * @returns {Promise<void>}
 */
export function waitForDuration(durationMs, signal) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, durationMs);
  });
  return waitForResult(timeout, signal).finally(() => clearTimeout(timer));
}

/**
 * @typedef {object} PauseController
 * @property {() => void} pause
 * @property {() => void} resume
 * @property {() => boolean} isPaused
 * @property {(signal?: AbortSignal) => Promise<void>} waitUntilResumed Rejects with the code
 *   `CANCELLED` once `signal` is aborted.
 */

/** @returns {PauseController} */
export function createPauseController() {
  let resumption = null;
  let resolveResumption = null;
  return {
    pause() {
      resumption ??= new Promise((resolve) => {
        resolveResumption = resolve;
      });
    },
    resume() {
      resolveResumption?.();
      resumption = null;
    },
    isPaused: () => resumption !== null,
    async waitUntilResumed(signal) {
      throwIfCancelled(signal);
      // `pause` can be called again between `resume` and this continuation.
      while (resumption) {
        await waitForResult(resumption, signal);
      }
    },
  };
}
