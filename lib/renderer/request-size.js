import {clampToRange} from '../math/scalar';

/** A running request cannot be interrupted, so each one is kept about this short. */
const TARGET_REQUEST_MS = 20;

/** Bounds each adjustment, so that one outlier, such as a garbage collection, has little effect. */
const ADJUSTMENT_RANGE = {min: 0.7, max: 1.6};

/** Below `min` samples a draft is mostly noise, and above `max` a reply exceeds 1 MB. */
const SAMPLE_COUNT_RANGE = {min: 12000, max: 2 ** 18};

/** The samples of a first request, before any duration is known. */
export const INITIAL_SAMPLE_COUNT = 24000;

/**
 * Scales the samples of a request toward the number that takes `targetMs`.
 * @param {number} sampleCount The samples of the last request.
 * @param {number} durationMs The duration of the last request.
 * @param {number} [targetMs]
 * @returns {number}
 */
export function adaptSampleCount(
  sampleCount,
  durationMs,
  targetMs = TARGET_REQUEST_MS,
) {
  const factor = clampToRange(targetMs / durationMs, ADJUSTMENT_RANGE);
  return clampToRange(Math.round(sampleCount * factor), SAMPLE_COUNT_RANGE);
}
