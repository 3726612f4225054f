import pLimit from 'p-limit';

import {waitForDuration} from '../../lib/cancellation';

/** The time of a render request on Hermes, as a multiple of its time on V8. Drafts range from 5 to 9. */
const HERMES_SLOWDOWN = 7;

/** @returns {import('../../lib/service-types').WorkerHandle} A Web Worker. */
export function createWebWorker() {
  const worker = new Worker(new URL('./worker.js', import.meta.url));
  const pendingRequests = [];
  worker.onmessage = ({data}) => pendingRequests.shift().resolve(data);
  worker.onerror = (event) => {
    event.preventDefault();
    pendingRequests.shift()?.reject(new Error(event.message));
  };
  return {
    sendRequest(request) {
      const pendingRequest = Promise.withResolvers();
      pendingRequests.push(pendingRequest);
      worker.postMessage(request);
      return pendingRequest.promise;
    },
    terminate: () => worker.terminate(),
  };
}

/** @returns {import('../../lib/service-types').WorkerHandle} A Web Worker that replies at Hermes's rate. */
export function createSlowWorker() {
  const worker = createWebWorker();
  const runInOrder = pLimit(1);
  return {
    ...worker,
    sendRequest: (request) =>
      runInOrder(async () => {
        const startTime = performance.now();
        const reply = await worker.sendRequest(request);
        const durationMs = reply?.durationMs ?? performance.now() - startTime;
        await waitForDuration(
          request.type === 'loadModules'
            ? 0
            : (HERMES_SLOWDOWN - 1) * durationMs,
        );
        return reply?.durationMs
          ? {...reply, durationMs: HERMES_SLOWDOWN * durationMs}
          : reply;
      }),
  };
}

/** @returns {import('../../lib/service-types').WorkerHandle} A worker that rejects every request. */
export function createFailingWorker() {
  return {
    sendRequest: () => Promise.reject(new Error('The URL has worker=failing')),
    terminate() {},
  };
}
