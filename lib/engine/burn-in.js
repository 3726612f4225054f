import {clampToRange} from './math';
import {SKIPPED_ITERATION_COUNT, WALKER_COUNT} from './walkers';

/** The iterations of a burn-in, as a share of the samples that follow it. */
const BURN_IN_SHARE = 1 / 4;

/**
 * Under a slowly contracting Move, walkers are still far from the picture after their skipped
 * iterations, and hundreds of them would show as haze. A longer burn-in removes it.
 * @type {import('./math').Range}
 */
export const BURN_IN_ROUND_RANGE = {min: SKIPPED_ITERATION_COUNT, max: 160};

/**
 * @param {number} sampleCount Samples that a stream will plot.
 * @returns {number} A burn-in that costs a small share of them.
 */
export function getBurnInRoundCount(sampleCount) {
  return clampToRange(
    Math.round((BURN_IN_SHARE * sampleCount) / WALKER_COUNT),
    BURN_IN_ROUND_RANGE,
  );
}
