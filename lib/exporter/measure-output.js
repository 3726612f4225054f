import {IMAGE_DIMENSION_RANGE} from '../renderer/image-size';
import {discardingClipEncoder} from './discarding-encoder';
import {planOutput} from './output-plan';

const TRIAL_PASSES = 2;
const TRIAL_TIME_LAPSE_SEC = 1 / 6;

/** @typedef {import('./output-plan').RenderRequest} RenderRequest */
/** @typedef {import('../renderer').Renderer} Renderer */

/**
 * @param {Renderer} renderer
 * @param {RenderRequest} request Its `passes` are those of a quality level.
 * @param {AbortSignal} [signal]
 * @returns {Promise<RenderRequest>} `request`, with more passes if many samples miss its view.
 */
export async function compensatePasses(renderer, request, signal) {
  const {project, width, height, passes, outputType} = request;
  const isClip = outputType === 'clip';
  const multiplier = await renderer.measurePassMultiplier(project, {
    width,
    height,
    isClip,
    signal,
  });
  return {...request, passes: Math.round(passes * multiplier)};
}

/** A clip gets one frame for each worker. */
function createTrialRequest(request, pixelCount, workerCount) {
  const {project, outputType, width, height} = request;
  const isClip = outputType === 'clip';
  const scale = Math.sqrt(pixelCount / (width * height));
  const scaleSide = (side) =>
    Math.max(IMAGE_DIMENSION_RANGE.min, Math.round(side * scale));
  const clip = isClip
    ? {...project.clip, durationSec: workerCount / project.clip.fps}
    : null;
  return {
    ...request,
    width: scaleSide(width),
    height: scaleSide(height),
    project: {...project, clip},
    passes: TRIAL_PASSES,
    durationSec: TRIAL_TIME_LAPSE_SEC,
  };
}

/**
 * Times a small render of `request` that writes no file.
 * @param {Renderer} renderer
 * @param {RenderRequest} request
 * @param {{pauseMs?: number, signal?: AbortSignal}} [options] See `measureRenderSpeed`.
 * @returns {Promise<import('../renderer/measure-render-speed').RenderSpeed>}
 */
export async function measureOutputSpeed(renderer, request, options = {}) {
  let palette;
  let setupMs;

  async function runTrial(sender, pixelCount) {
    const trialRequest = createTrialRequest(
      request,
      pixelCount,
      sender.workerCount,
    );
    const {workload, renderOutput} = planOutput(trialRequest);
    let startTime = performance.now();
    // The exposure and the palette take as long for a trial as for a whole clip.
    async function encodeClip(source, encodeOptions) {
      if (request.outputType === 'clip') {
        palette ??=
          encodeOptions.format === 'gif' && (await source.createPalette());
        setupMs ??= performance.now() - startTime;
      } else {
        // The histogram is left out, because the variance of its duration outweighs a few frames.
        workload.histogramCount = 0;
      }
      startTime = performance.now();
      await discardingClipEncoder.encodeClip(
        {...source, createPalette: () => palette},
        encodeOptions,
      );
    }
    await renderOutput(sender, trialRequest.project, {
      ...trialRequest,
      signal: options.signal,
      clipEncoder: {encodeClip},
      writeBytes() {},
      onPreview() {},
    });
    return {workload, durationMs: performance.now() - startTime};
  }

  const speed = await renderer.measureRenderSpeed(request.project, {
    ...options,
    width: request.width,
    height: request.height,
    isParallel: request.outputType !== 'clip',
    runTrial,
  });
  return {...speed, setupMs};
}
