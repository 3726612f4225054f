import {clampToRange} from '../engine/math';

/** Bounds each adjustment, so that one outlier, such as a garbage collection, has little effect. */
const ADJUSTMENT_RANGE = {min: 0.7, max: 1.6};

/**
 * Scales the amount of work in a request toward the amount that takes `targetMs`.
 * @param {number} workSize Of the last request.
 * @param {number} durationMs Of the last request.
 * @param {number} targetMs
 * @returns {number} A positive integer.
 */
export function adaptWorkSize(workSize, durationMs, targetMs) {
  const factor = clampToRange(targetMs / durationMs, ADJUSTMENT_RANGE);
  return Math.max(1, Math.round(workSize * factor));
}
