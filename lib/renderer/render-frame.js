import {getBurnInRoundCount} from '../engine/burn-in';
import {createFullBand} from '../engine/plotter';
import {createAccumulator} from './accumulator';

/**
 * Renders a small or medium image, such as a tile or a frame of a clip, from a single stream. It
 * keeps about one worker busy, so render several at once. Equal inputs give equal pixels.
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {object} options
 * @param {number} options.width
 * @param {number} options.height
 * @param {number} options.passes Samples for each pixel; every symmetric copy is plotted.
 * @param {AbortSignal} [options.signal]
 * @returns {Promise<import('../service-types').Frame>}
 */
export async function renderFrame(
  workerPool,
  project,
  {width, height, passes, signal},
) {
  const sampleCount = width * height * passes;
  const accumulator = createAccumulator(workerPool, project, {
    burnInRoundCount: getBurnInRoundCount(sampleCount),
    signal,
    streamCount: 1,
    isEveryCopyPlotted: true,
  });
  try {
    await accumulator.startBand(createFullBand({width, height}));
    await accumulator.sampleUntil(sampleCount);
    const {frame} = await accumulator.readFrame({isFiltered: true});
    return frame;
  } finally {
    accumulator.close();
  }
}
