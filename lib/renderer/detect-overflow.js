import {getMoveProbabilities} from '../engine/transitions';
import {requestMeasureVisibleFraction} from '../workers/requests';

/** An edit overflows if less than this fraction of the samples in view remains there. */
const MIN_RETAINED_FRACTION = 0.72;

const CENTRAL_SQUARE = {width: 1, height: 1};

/** Resolves with the fraction of the plotted samples in view, which hiding a Move does not lower. */
async function measureFractionInView(workerPool, project, signal) {
  const {visibleFraction} = await requestMeasureVisibleFraction(
    workerPool,
    {project, size: CENTRAL_SQUARE},
    signal,
  );
  const plottedFraction = getMoveProbabilities(project.moves).reduce(
    (sum, probability, index) =>
      sum + probability * project.moves[index].opacity,
    0,
  );
  return visibleFraction / plottedFraction;
}

/**
 * An image that an edit has scattered beyond the view looks like a close-up to `measureCoverage`,
 * so this compares it with the image before the edit.
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {Record<'previousProject' | 'project', import('../project/types').Project>} edit
 * @param {AbortSignal} [signal]
 * @returns {Promise<boolean>} Whether the edit moved much of the image out of view.
 */
export async function detectOverflow(
  workerPool,
  {previousProject, project},
  signal,
) {
  const [previousFraction, fraction] = await Promise.all([
    measureFractionInView(workerPool, previousProject, signal),
    measureFractionInView(workerPool, project, signal),
  ]);
  return fraction < MIN_RETAINED_FRACTION * previousFraction;
}
