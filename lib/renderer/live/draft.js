import {adaptWorkSize} from '../request-size';
import {scaleSize} from '../image-size';

/** Leaves room for the transfer within one display frame at 60 Hz. */
const TARGET_DRAFT_MS = 14;

/** Below this a draft is not a picture, so a slow device takes longer instead. */
const MIN_SAMPLE_COUNT = 12000;

/** The first draft's samples, before any frame time is known. */
export const INITIAL_DRAFT_SAMPLE_COUNT = 30000;

/** Samples for each pixel of the central square. The resolution follows from it. */
export const DRAFT_DENSITY = 2;

/**
 * @param {import('../../engine/camera').Size} viewSize In physical pixels.
 * @param {number} sampleCount
 * @returns {import('../../engine/camera').Size} The largest size that `sampleCount` fills.
 */
export function getDraftSize(viewSize, sampleCount) {
  const shortSide = Math.sqrt(sampleCount / DRAFT_DENSITY);
  const scale = shortSide / Math.min(viewSize.width, viewSize.height);
  return scaleSize(viewSize, Math.min(scale, 1));
}

/**
 * @param {number} sampleCount Of the last draft.
 * @param {number} durationMs Of the last draft.
 * @returns {number} The samples of the next draft.
 */
export function adaptDraftSampleCount(sampleCount, durationMs) {
  return Math.max(
    MIN_SAMPLE_COUNT,
    adaptWorkSize(sampleCount, durationMs, TARGET_DRAFT_MS),
  );
}
