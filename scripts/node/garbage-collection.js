import {getHeapStatistics, setFlagsFromString} from 'node:v8';
import {runInNewContext} from 'node:vm';

const MAX_BUFFER_GROWTH = 12e6;

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

let baselineByteCount = 0;

/**
 * Forces a garbage collection once this thread's external memory has grown by `MAX_BUFFER_GROWTH`.
 * By default V8 keeps about 64 MB of unreachable buffers per thread, most of a long render's memory.
 * @param {object | null} reply The reply just sent or received. Sample batches are short-lived, so
 *   minor collections free them.
 */
export function limitBufferGarbage(reply) {
  if (!reply || reply.batch) {
    return;
  }
  const byteCount = getHeapStatistics().external_memory;
  if (byteCount > baselineByteCount + MAX_BUFFER_GROWTH) {
    collectGarbage();
    baselineByteCount = byteCount;
  }
  // Buffers are swept in the background, so the count falls some time after a collection.
  baselineByteCount = Math.min(baselineByteCount, byteCount);
}
