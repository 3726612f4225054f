import {listStarterCandidates, STARTER_PARAMS} from '../project/clip';
import {requestMeasureMotion} from '../workers/requests';

/** A smaller `distance` is easy to miss, which a starter must not be. */
const MIN_STARTER_DISTANCE = 0.12;

/**
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {AbortSignal} [signal]
 * @returns {Promise<import('../project/types').Change[]>} For each of `STARTER_PARAMS`, the first
 *   candidate, if there is one, that moves the image clearly and steadily.
 */
export async function findStarters(workerPool, project, signal) {
  async function findStarter(param) {
    for (const change of listStarterCandidates(project, param)) {
      const motion = await requestMeasureMotion(
        workerPool,
        {project, change},
        signal,
      );
      if (motion.isSteady && motion.distance >= MIN_STARTER_DISTANCE) {
        return change;
      }
    }
    return null;
  }
  return (await Promise.all(STARTER_PARAMS.map(findStarter))).filter(Boolean);
}
