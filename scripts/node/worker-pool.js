import {availableParallelism} from 'node:os';
import path from 'node:path';
import {Worker} from 'node:worker_threads';

import {createWorkerPool} from '../../lib/workers/worker-pool';
import {getTransferList} from './transfer-list';

/** One worker accumulates all samples, so more than 6 workers add memory but no throughput. */
export const DEFAULT_WORKER_COUNT = Math.min(availableParallelism(), 6);

/** V8's default adds about 10 MB for each thread, and no speed. */
const RESOURCE_LIMITS = {maxYoungGenerationSizeMb: 4};

function createThreadWorker() {
  // run-bundled.js writes the worker's bundle beside the script's.
  const thread = new Worker(path.join(__dirname, 'worker.js'), {
    resourceLimits: RESOURCE_LIMITS,
  });
  const pendingRequests = [];
  thread.on('message', (reply) => pendingRequests.shift().resolve(reply));
  thread.on('error', (error) =>
    pendingRequests.forEach(({reject}) => reject(error)),
  );
  return {
    sendRequest: (request) =>
      new Promise((resolve, reject) => {
        pendingRequests.push({resolve, reject});
        thread.postMessage(request, getTransferList(request));
      }),
    terminate: () => thread.terminate(),
  };
}

/**
 * Runs `task` with a pool of Node threads, and terminates the pool afterwards.
 * @template T
 * @param {(workerPool: import('../../lib/workers/worker-pool').WorkerPool) => Promise<T>} task
 * @param {number} [workerCount]
 * @returns {Promise<T>}
 */
export async function runWithWorkerPool(
  task,
  workerCount = DEFAULT_WORKER_COUNT,
) {
  const workerPool = createWorkerPool(createThreadWorker, workerCount);
  workerPool.start();
  try {
    return await task(workerPool);
  } finally {
    workerPool.terminate();
  }
}
