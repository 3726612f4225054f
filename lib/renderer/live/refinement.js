import pLimit from 'p-limit';

import {throwIfCancelled, waitForDuration} from '../../cancellation';
import {getCentralSquare} from '../../engine/camera';
import {createSymmetryAffines} from '../../engine/symmetry';
import {createAccumulator} from '../accumulator';
import {hasConverged, MAX_SAMPLING_MS} from './stop-rule';

/** Iterations for each second, across all workers, by live quality. */
const LIVE_ITERATION_RATES = {low: 200e3, med: 1e6, high: 4e6};

/** The workers take the samples of this much time at once, and are idle for the rest of it. */
const SAMPLING_INTERVAL_MS = 400;

/** Each frame has this many times the samples of the one before it, because a read is slow. */
const SAMPLE_GROWTH = 2.5;

/** The divisors of the view's width and height at which a histogram can be read. */
const REDUCTIONS = [1, 2, 4, 8, 16];

/** The fewest samples for each pixel of a frame's central square. */
const MIN_DENSITY = 1.5;

/** At these reductions, a read reuses the density estimate of the previous one. */
const PREVIEW_REDUCTIONS = {fine: 4, coarse: 8};

/** A slider gets coarse previews until their duration predicts a fine one within this time. */
const MAX_PREVIEW_MS = 80;

/** @typedef {import('.').LiveScene} LiveScene */
/** @typedef {import('.').RenderedFrame} RenderedFrame */

/**
 * The histogram of a scene. Its methods accept that scene with any tone.
 * @typedef {object} Refinement
 * @property {(scene: LiveScene, signal: AbortSignal, onFrame: (result: RenderedFrame) => void) =>
 *   Promise<void>} refineScene Adds samples until the image has converged. After `signal` is
 *   aborted, another call continues.
 * @property {() => boolean} canReadPreview
 * @property {(scene: LiveScene, signal: AbortSignal) => Promise<RenderedFrame>} readPreview Reads
 *   the existing samples at a reduced size. `signal` cancels only a read that has not started.
 * @property {() => void} close Frees the histogram.
 */

/**
 * @param {import('../../workers/worker-pool').WorkerPool} workerPool
 * @param {LiveScene} scene
 * @param {number} draftSampleCount The samples of the frame on display.
 * @returns {Refinement}
 */
export function createRefinement(
  workerPool,
  {project, size},
  draftSampleCount,
) {
  const controller = new AbortController();
  const limitRefinements = pLimit(1);
  const limitPreviews = pLimit(1);
  let sampleCount = 0;
  let elapsedMs = 0;
  let nextSamplingTime = 0;
  let previewReduction = PREVIEW_REDUCTIONS.coarse;
  let isConverged = false;
  let lastResult = null;
  let startPromise = null;
  const accumulator = createAccumulator(workerPool, project, {
    signal: controller.signal,
    streamCount: workerPool.workerCount + 1,
    onBatch(batchSampleCount) {
      sampleCount += batchSampleCount;
    },
  });

  function getReduction() {
    const density = sampleCount / getCentralSquare(size).side ** 2;
    return (
      REDUCTIONS.find((reduction) => density * reduction ** 2 >= MIN_DENSITY) ??
      REDUCTIONS.at(-1)
    );
  }

  /** Samples at the rate of `liveQuality`, until `endSampleCount` or `endTime`. */
  async function sampleUntil(endSampleCount, {liveQuality, endTime, signal}) {
    const samplesPerMs =
      (LIVE_ITERATION_RATES[liveQuality] *
        createSymmetryAffines(project).length) /
      1000;
    const shouldStop = () => signal.aborted || performance.now() >= endTime;
    while (sampleCount < endSampleCount && !shouldStop()) {
      await waitForDuration(
        Math.max(0, nextSamplingTime - performance.now()),
        signal,
      );
      const addedCount = Math.min(
        endSampleCount - sampleCount,
        samplesPerMs * SAMPLING_INTERVAL_MS,
      );
      nextSamplingTime = performance.now() + addedCount / samplesPerMs;
      await accumulator.sampleUntil(sampleCount + addedCount, {shouldStop});
    }
    throwIfCancelled(signal);
  }

  async function readReducedFrame(scene, reduction, signal) {
    const result = await accumulator.readFrame({
      project: scene.project,
      isTransparent: scene.isTransparent,
      reduction,
      bloomReduction: 2,
      isStaleAllowed: true,
      signal,
    });
    // Its resolution limits a preview, however many samples it has.
    return {...result, sampleCount: 0};
  }

  async function refineScene(scene, signal, onFrame) {
    const {isTransparent, liveQuality} = scene;
    const startTime = performance.now() - elapsedMs;

    async function showFrame() {
      throwIfCancelled(signal);
      const options = {
        project: scene.project,
        isTransparent,
        reduction: getReduction(),
        signal,
      };
      lastResult = {
        ...(await accumulator.readFrame(options)),
        scene,
        sampleCount,
      };
      elapsedMs = performance.now() - startTime;
      onFrame(lastResult);
    }

    startPromise ??= accumulator.start(size);
    await startPromise;
    if (lastResult && lastResult.scene !== scene) {
      throwIfCancelled(signal);
      onFrame(await readReducedFrame(scene, PREVIEW_REDUCTIONS.fine, signal));
      await showFrame();
    }
    while (!isConverged) {
      const previousFrame = lastResult?.frame;
      await sampleUntil(
        SAMPLE_GROWTH * (lastResult?.sampleCount ?? draftSampleCount),
        {
          liveQuality,
          endTime: startTime + MAX_SAMPLING_MS,
          signal,
        },
      );
      await showFrame();
      isConverged = hasConverged({
        elapsedMs,
        frame: lastResult.frame,
        previousFrame,
      });
    }
  }

  async function readPreview(scene, signal) {
    throwIfCancelled(signal);
    const {fine, coarse} = PREVIEW_REDUCTIONS;
    const startTime = performance.now();
    const result = await readReducedFrame(scene, previewReduction);
    const fineMs =
      (performance.now() - startTime) * (previewReduction / fine) ** 2;
    previewReduction = fineMs > MAX_PREVIEW_MS ? coarse : fine;
    return result;
  }

  return {
    refineScene: (...args) => limitRefinements(refineScene, ...args),
    canReadPreview: () => lastResult !== null,
    readPreview: (...args) => limitPreviews(readPreview, ...args),
    close() {
      controller.abort();
      accumulator.close();
    },
  };
}
