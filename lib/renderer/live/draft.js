import {adaptSampleCount} from '../request-size';
import {scaleSize} from '../image-size';

/** Leaves room for the transfer within one display frame at 60 Hz. */
const TARGET_DRAFT_MS = 14;

/** Samples for each pixel of the central square. The resolution follows from it. */
export const DRAFT_DENSITY = 1;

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
  return adaptSampleCount(sampleCount, durationMs, TARGET_DRAFT_MS);
}
