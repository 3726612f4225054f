import {getPassMultiplier} from '../engine/coverage';
import {getMean} from '../math/statistics';
import {sampleFrameProjects} from '../project/clip';
import {requestMeasureVisibleFraction} from '../workers/requests';

const MEASURED_FRAME_COUNT = 5;

/**
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {{width: number, height: number, isClip: boolean, signal?: AbortSignal}} options
 * @returns {Promise<number>} The factor on a quality level's passes that makes up for the samples
 *   outside the view. All frames of a clip share one, because a varying sample count would flicker.
 */
export async function measurePassMultiplier(
  workerPool,
  project,
  {width, height, isClip, signal},
) {
  const stills = isClip
    ? sampleFrameProjects(project, MEASURED_FRAME_COUNT)
    : [project];
  const replies = await Promise.all(
    stills.map((still) =>
      requestMeasureVisibleFraction(
        workerPool,
        {project: still, size: {width, height}},
        signal,
      ),
    ),
  );
  return getMean(
    replies.map(({visibleFraction}) => getPassMultiplier(visibleFraction)),
  );
}
