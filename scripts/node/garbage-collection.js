import {getHeapStatistics, setFlagsFromString} from 'node:v8';
import {runInNewContext} from 'node:vm';

const MAX_BUFFER_GROWTH = 12e6;

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

let baselineByteCount = 0;

/**
 * Frees this thread's unused buffers once they may have piled up. Left alone, V8 keeps about 64 MB
 * of them in every thread, which would be most of the memory of a long render.
 * @param {object | null} reply The reply just sent or received. Sample batches are short-lived, so
 *   V8 frees them unaided.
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
