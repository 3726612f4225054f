import pLimit from 'p-limit';

import {throwIfCancelled, waitForDuration} from '../../cancellation';
import {requestRenderFrameSync} from '../../workers/requests';
import {scaleSize} from '../image-size';
import {adaptSampleCount} from '../request-size';

/** The workers take turns, so that a drag gets a draft at least this often. */
const DRAFT_INTERVAL_MS = 40;

/** Bounds the time by which the image trails the pointer. */
const MAX_DRAFT_MS = 120;

/**
 * Samples for each pixel of the largest square that fits in a draft. It sets the resolution. In
 * equal time on Hermes, densities from 12 to 16 come closest to the converged image.
 */
const DRAFT_DENSITY = 12;

/** The samples of a draft before any duration is known. */
const INITIAL_SAMPLE_COUNT = 90e3;

/** After a longer pause, the next project need not resemble the last one. */
const MAX_DRAG_PAUSE_MS = 500;

/** Returns the largest size, up to `viewSize`, that `sampleCount` fills. */
function getDraftSize(viewSize, sampleCount) {
  const side = Math.sqrt(sampleCount / DRAFT_DENSITY);
  return scaleSize(
    viewSize,
    Math.min(side / Math.min(viewSize.width, viewSize.height), 1),
  );
}

/**
 * Renders each draft in one request. During a drag, every worker has a draft of its own.
 * @param {import('../../workers/worker-pool').WorkerPool} workerPool
 * @returns {(scene: import('.').LiveScene, signal: AbortSignal) =>
 *   Promise<import('.').RenderedFrame>} `signal` cancels only a draft that no worker has started.
 */
export function createDraftRenderer(workerPool) {
  const {workerCount} = workerPool;
  const targetMs = Math.min(DRAFT_INTERVAL_MS * workerCount, MAX_DRAFT_MS);
  const limitConcurrency = pLimit(workerCount);
  let nextSampleCount = INITIAL_SAMPLE_COUNT;
  let nextSeed = 0;
  const lastDraft = {startTime: -Infinity, endTime: -Infinity, durationMs: 0};
  // Each draft continues the stream of the last one, because a burn-in can take five drafts' time.
  let lastStream;

  /** Spreads the starts evenly, so that the drafts do not arrive in bursts. */
  async function waitForTurn(signal) {
    const delayMs =
      lastDraft.startTime +
      Math.min(lastDraft.durationMs, targetMs) / workerCount -
      performance.now();
    if (delayMs > 0) {
      await waitForDuration(delayMs, signal);
    }
    throwIfCancelled(signal);
  }

  async function renderDraft({project, size, isTransparent}, signal) {
    await waitForTurn(signal);
    lastDraft.startTime = performance.now();
    const sampleCount = nextSampleCount;
    const {frame, durationMs, stream} = await requestRenderFrameSync(
      workerPool,
      {
        project,
        options: {
          ...getDraftSize(size, sampleCount),
          sampleCount,
          stream: lastStream,
          isSmallChange:
            lastDraft.startTime - lastDraft.endTime < MAX_DRAG_PAUSE_MS,
          seed: nextSeed++,
          isTransparent,
          bloomReduction: 2,
        },
      },
    );
    lastStream = stream;
    lastDraft.endTime = performance.now();
    lastDraft.durationMs = durationMs;
    nextSampleCount = adaptSampleCount(sampleCount, durationMs, targetMs);
    return {frame, sampleCount};
  }

  return (scene, signal) => limitConcurrency(renderDraft, scene, signal);
}
