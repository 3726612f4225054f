import {clampToRange} from '../math/scalar';
import {SKIPPED_ITERATION_COUNT, WALKER_COUNT} from './walkers';

/** The iterations of a burn-in, as a share of the samples that follow it. */
const BURN_IN_SHARE = 1 / 4;

/**
 * Under a slowly contracting Move, walkers have not converged to the attractor after their skipped
 * iterations. A longer burn-in keeps their transient points out of the image.
 * @type {import('../math/scalar').Range}
 */
export const BURN_IN_ROUND_RANGE = {min: SKIPPED_ITERATION_COUNT, max: 160};

/**
 * @param {number} sampleCount Samples that a stream will plot.
 * @returns {number} The rounds of a burn-in that costs `BURN_IN_SHARE` of `sampleCount`.
 */
export function getBurnInRoundCount(sampleCount) {
  return clampToRange(
    Math.round((BURN_IN_SHARE * sampleCount) / WALKER_COUNT),
    BURN_IN_ROUND_RANGE,
  );
}
