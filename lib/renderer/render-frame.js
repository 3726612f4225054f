import {createAccumulator} from './accumulator';

/**
 * Renders a small or medium image, such as a tile or a frame of a clip. Unless `isParallel`, it
 * keeps only one worker busy, so render several at once. Equal inputs give equal pixels.
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {object} options
 * @param {number} options.width
 * @param {number} options.height
 * @param {object} [options.viewport] See `Size`.
 * @param {number} options.passes Samples for each pixel.
 * @param {number} [options.maxCount] See `ReadOptions`.
 * @param {boolean} [options.isParallel] See `createAccumulator`.
 * @param {AbortSignal} [options.signal]
 * @returns {Promise<import('../service-types').Frame>}
 */
export async function renderFrame(
  workerPool,
  project,
  {width, height, viewport, passes, maxCount, isParallel = false, signal},
) {
  const accumulator = createAccumulator(workerPool, project, {
    signal,
    isParallel,
  });
  try {
    await accumulator.start({width, height, viewport});
    await accumulator.sampleUntil(width * height * passes);
    const {frame} = await accumulator.readFrame({maxCount});
    return frame;
  } finally {
    accumulator.close();
  }
}
