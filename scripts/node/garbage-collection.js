import {setFlagsFromString} from 'node:v8';
import {runInNewContext} from 'node:vm';

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

/**
 * Frees the buffers of the request that has just ended, with a minor collection. By default V8
 * keeps about 64 MB of unreachable buffers on each thread, most of a large render's memory.
 */
export function freeRequestBuffers() {
  collectGarbage({type: 'minor'});
}
