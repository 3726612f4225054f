import {requestRenderFrameSync} from '../../workers/requests';
import {scaleSize} from '../image-size';
import {adaptSampleCount, INITIAL_SAMPLE_COUNT} from '../request-size';

/** Leaves room for the transfer within one display frame at 60 Hz. */
const TARGET_DRAFT_MS = 12;

/** Samples for each pixel of the largest square that fits in a draft. It sets the resolution. */
const DRAFT_DENSITY = 1;

/** @typedef {{frame: import('../../service-types').Frame, sampleCount: number}} Draft */

/**
 * @typedef {object} DraftRenderer
 * @property {(scene: import('.').LiveScene) => Promise<Draft>} renderDraft One call at a time.
 * @property {() => void} resetDrafts Makes the next draft start a new stream.
 */

/**
 * @param {import('../../engine/camera').Size} viewSize The size of the view in physical pixels.
 * @param {number} sampleCount
 * @returns {import('../../engine/camera').Size} The largest size that `sampleCount` fills.
 */
export function getDraftSize(viewSize, sampleCount) {
  const shortSide = Math.sqrt(sampleCount / DRAFT_DENSITY);
  const scale = shortSide / Math.min(viewSize.width, viewSize.height);
  return scaleSize(viewSize, Math.min(scale, 1));
}

/**
 * @param {number} sampleCount The samples of the last draft.
 * @param {number} durationMs The duration of the last draft.
 * @returns {number} The samples of the next draft.
 */
export function adaptDraftSampleCount(sampleCount, durationMs) {
  return adaptSampleCount(sampleCount, durationMs, TARGET_DRAFT_MS);
}

/**
 * Renders each draft in one request, with as many samples and pixels as fit in a display frame.
 * @param {import('../../workers/worker-pool').WorkerPool} workerPool
 * @returns {DraftRenderer}
 */
export function createDraftRenderer(workerPool) {
  let sampleCount = INITIAL_SAMPLE_COUNT;
  // The drafts of one drag share their walkers, which saves each draft the burn-in.
  let stream = null;

  return {
    async renderDraft({project, size, isTransparent = false}) {
      const reply = await requestRenderFrameSync(workerPool, {
        project,
        options: {
          ...getDraftSize(size, sampleCount),
          sampleCount,
          stream,
          isTransparent,
        },
      });
      const draft = {frame: reply.frame, sampleCount};
      // The duration of a new stream includes its burn-in, which the next draft does not repeat.
      if (stream) {
        sampleCount = adaptDraftSampleCount(sampleCount, reply.durationMs);
      }
      stream = reply.stream;
      return draft;
    },
    resetDrafts() {
      stream = null;
    },
  };
}
