import {availableParallelism} from 'node:os';
import path from 'node:path';
import {Worker} from 'node:worker_threads';

import {createWorkerPool} from '../../lib/renderer/worker-pool';

function createThreadWorker() {
  // run-bundled.js writes the worker's bundle beside the script's.
  const thread = new Worker(path.join(__dirname, 'worker.js'));
  const pendingRequests = [];
  thread.on('message', (reply) => pendingRequests.shift().resolve(reply));
  thread.on('error', (error) =>
    pendingRequests.forEach(({reject}) => reject(error)),
  );
  return {
    sendRequest: (request) =>
      new Promise((resolve, reject) => {
        pendingRequests.push({resolve, reject});
        thread.postMessage(request);
      }),
    terminate: () => thread.terminate(),
  };
}

/**
 * Runs `task` with a pool of Node threads, and terminates the pool afterwards.
 * @template T
 * @param {(workerPool: import('../../lib/renderer/worker-pool').WorkerPool) => Promise<T>} task
 * @param {number} [workerCount]
 * @returns {Promise<T>}
 */
export async function runWithWorkerPool(
  task,
  workerCount = availableParallelism(),
) {
  const workerPool = createWorkerPool(createThreadWorker, workerCount);
  try {
    return await task(workerPool);
  } finally {
    workerPool.terminate();
  }
}
