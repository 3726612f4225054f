import {clampToRange} from '../math/scalar';
import {scaleSize} from '../renderer/image-size';
import {discardingClipEncoder} from './discarding-encoder';
import {planOutput} from './output-plan';

/** Enough for one full request to read rows. */
const TRIAL_PIXELS_PER_WORKER = 2 ** 16;
const TRIAL_PASSES = 2;
const TRIAL_TIME_LAPSE_SEC = 0.1;

/** Keeps each side of a trial within `IMAGE_DIMENSION_RANGE`. */
const ASPECT_RATIO_RANGE = {min: 1 / 16, max: 16};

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

/** Returns the smallest version of `request` that keeps `workerCount` workers busy. */
function createTrialRequest(request, workerCount) {
  const {project, outputType} = request;
  const isClip = outputType === 'clip';
  const aspectRatio = clampToRange(
    request.width / request.height,
    ASPECT_RATIO_RANGE,
  );
  const pixelCount = TRIAL_PIXELS_PER_WORKER * (isClip ? 1 : workerCount);
  const clip = isClip
    ? {...project.clip, durationSec: workerCount / project.clip.fps}
    : null;
  return {
    ...request,
    ...scaleSize(
      {width: aspectRatio, height: 1},
      Math.sqrt(pixelCount / aspectRatio),
    ),
    project: {...project, clip},
    passes: TRIAL_PASSES,
    durationSec: TRIAL_TIME_LAPSE_SEC,
  };
}

/** A GIF's palette takes as long for a trial as for a whole clip, so it is the trial's setup. */
function createTrialRunner(trialRequest, signal) {
  let palette;
  let setupMs = 0;
  return async function runTrial(workerPool) {
    let startTime = performance.now();
    async function encodeClip(source, options) {
      if (options.format === 'gif' && !palette) {
        palette = await source.createPalette();
        setupMs = performance.now() - startTime;
        startTime += setupMs;
      }
      await discardingClipEncoder.encodeClip(
        {...source, createPalette: () => palette},
        options,
      );
    }
    await planOutput(trialRequest).renderOutput(
      workerPool,
      trialRequest.project,
      {
        ...trialRequest,
        signal,
        clipEncoder: {encodeClip},
        writeBytes() {},
        onPreview() {},
      },
    );
    return {setupMs, durationMs: performance.now() - startTime};
  };
}

/**
 * Times a small render of `request` that writes no file.
 * @param {Pick<import('../app-services').AppServices, 'renderer' | 'workerPool'>} services
 * @param {RenderRequest} request
 * @param {{pauseMs?: number, signal?: AbortSignal}} [options] See `measureRenderSpeed`.
 * @returns {Promise<import('../renderer/measure-render-speed').RenderSpeed>}
 */
export function measureOutputSpeed(
  {renderer, workerPool},
  request,
  options = {},
) {
  const trialRequest = createTrialRequest(request, workerPool.workerCount);
  return renderer.measureRenderSpeed(request.project, {
    width: request.width,
    height: request.height,
    isParallel: request.outputType !== 'clip',
    runTrial: createTrialRunner(trialRequest, options.signal),
    trialWorkload: planOutput(trialRequest).workload,
    ...options,
  });
}
