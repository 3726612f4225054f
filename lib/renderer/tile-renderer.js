import pLimit from 'p-limit';

import {throwIfCancelled} from '../cancellation';
import {getImageFields} from './image-fields';
import {renderFrame} from './render-frame';

const TILE_PASSES = 8;

/** Holds about 160 tiles of 56 points. */
const MAX_CACHE_BYTES = 8e6;

/**
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @returns {(project: import('../project/types').Project, options: {side: number,
 *   signal?: AbortSignal}) => Promise<import('../service-types').Frame>} Renders a square image of
 *   `side` pixels at background priority. Tiles start in the order of the calls, and the most
 *   recently used ones are cached by content.
 */
export function createTileRenderer(workerPool) {
  const limitConcurrency = pLimit(workerPool.workerCount);
  // A Map iterates in insertion order, so its first key is the least recently used.
  const framesByKey = new Map();
  let cacheByteCount = 0;

  function deleteFrame(key) {
    cacheByteCount -= framesByKey.get(key)?.pixels.length ?? 0;
    framesByKey.delete(key);
  }

  function cacheFrame(key, frame) {
    deleteFrame(key);
    framesByKey.set(key, frame);
    cacheByteCount += frame.pixels.length;
    while (cacheByteCount > MAX_CACHE_BYTES) {
      deleteFrame(framesByKey.keys().next().value);
    }
  }

  return async function renderTile(project, {side, signal}) {
    const key = JSON.stringify([side, getImageFields(project)]);
    const frame =
      framesByKey.get(key) ??
      (await limitConcurrency(() => {
        throwIfCancelled(signal);
        return renderFrame(workerPool.background, project, {
          width: side,
          height: side,
          passes: TILE_PASSES,
          signal,
        });
      }));
    cacheFrame(key, frame);
    return frame;
  };
}
