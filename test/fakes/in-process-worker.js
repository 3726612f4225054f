import {setImmediate} from 'node:timers/promises';

import {handleRequest} from '../../lib/workers/handle-request';
import {createWorkerPool} from '../../lib/workers/worker-pool';

function mapChildren(value, mapChild) {
  if (ArrayBuffer.isView(value)) {
    return value.slice();
  }
  if (Array.isArray(value)) {
    return value.map(mapChild);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, mapChild(child)]),
  );
}

const isObject = (value) => typeof value === 'object' && value !== null;

const cloneValue = (value) =>
  isObject(value) ? mapChildren(value, cloneValue) : value;

const snapshots = new WeakMap();

function getSnapshot(value) {
  if (!isObject(value)) {
    return value;
  }
  if (!snapshots.has(value)) {
    snapshots.set(value, mapChildren(value, getSnapshot));
  }
  return snapshots.get(value);
}

/**
 * Copies a message as react-native-worklets does: buffers are copied, and an object that was sent
 * before is delivered with the contents it had then.
 * @param {unknown} message
 * @returns {unknown}
 */
export function transferMessage(message) {
  return cloneValue(getSnapshot(message));
}

const hasBuffer = (value) =>
  isObject(value) &&
  (ArrayBuffer.isView(value) || Object.values(value).some(hasBuffer));

/**
 * `transferMessage` after `serializeMessage`, which keeps buffers and the objects that hold them out
 * of the cache.
 * @param {unknown} message
 * @returns {unknown}
 */
export function deliverMessage(message) {
  return hasBuffer(message)
    ? mapChildren(message, deliverMessage)
    : transferMessage(message);
}

/** @returns {import('../../lib/service-types').WorkerHandle} A worker on the current thread. */
export function createInProcessWorker() {
  return {
    async sendRequest(request) {
      const receivedRequest = deliverMessage(request);
      await setImmediate();
      return deliverMessage(handleRequest(receivedRequest));
    },
    terminate() {},
  };
}

/**
 * @param {number} [workerCount]
 * @returns {import('../../lib/workers/worker-pool').WorkerPool}
 */
export function createInProcessPool(workerCount = 2) {
  return createWorkerPool(createInProcessWorker, workerCount);
}
