import {requestMeasureBounds, requestMeasureMotion} from '../workers/requests';
import {detectOverflow} from './detect-overflow';
import {findStarters} from './find-starters';
import {createLiveRender} from './live';
import {measurePassMultiplier} from './measure-pass-multiplier';
import {measureRenderSpeed} from './measure-render-speed';
import {renderFrame} from './render-frame';
import {renderThumbnail} from './render-thumbnail';
import {createTileRenderer} from './tile-renderer';

/** @typedef {ReturnType<typeof createRenderer>} Renderer */

/**
 * Binds the jobs that draw on screen to `workerPool`. Screen tests hand in a fake instead.
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 */
export function createRenderer(workerPool) {
  const bindJob = (runJob) => runJob.bind(null, workerPool);
  return {
    createLiveRender: bindJob(createLiveRender),
    detectOverflow: bindJob(detectOverflow),
    findStarters: bindJob(findStarters),
    measureBounds: (project, signal) =>
      requestMeasureBounds(workerPool, {project}, signal),
    measureMotion: (project, change, signal) =>
      requestMeasureMotion(workerPool, {project, change}, signal),
    measurePassMultiplier: bindJob(measurePassMultiplier),
    measureRenderSpeed: bindJob(measureRenderSpeed),
    renderFrame: bindJob(renderFrame),
    renderThumbnail: renderThumbnail.bind(null, workerPool.background),
    renderTile: createTileRenderer(workerPool),
  };
}
