import {getBurnInRoundCount} from './burn-in';
import {DENSITY_HIT_QUOTA, measureExposure} from './exposure';
import {addBatch, createHistogram} from './histogram';
import {createFullBand} from './plotter';
import {getSamplesPerRound, sampleBatch} from './sample-batch';
import {createStream, getRemainingBurnIn} from './sampler';
import {createTone, toneMapRows} from './tone-mapping';

/**
 * The density grid's hit quota as a share of the samples, when the caller supplies `maxCount`. The
 * grid then yields only `countScale`, which needs few hits.
 */
const REDUCED_DENSITY_SHARE = 1 / 8;

/**
 * Samples a small image in one call, on the current thread, plotting every symmetric copy.
 * @param {import('../project/types').Project} project
 * @param {object} options
 * @param {number} options.width
 * @param {number} options.height
 * @param {import('./camera').Viewport} [options.viewport]
 * @param {number} options.sampleCount Rounded up to whole rounds.
 * @param {import('./sampler').Stream} [options.stream] A stream to continue. Defaults to a new one.
 * @param {number} [options.densityHitQuota]
 * @returns {{histogram: import('./histogram').Histogram, stream: import('./sampler').Stream}}
 */
export function sampleHistogram(project, options) {
  const {sampleCount, densityHitQuota = DENSITY_HIT_QUOTA} = options;
  const band = createFullBand(options);
  const roundCount = Math.ceil(sampleCount / getSamplesPerRound(project, true));
  const initialStream =
    options.stream ?? createStream(0, getBurnInRoundCount(sampleCount));
  const {batch, stream} = sampleBatch({
    project,
    stream: initialStream,
    band,
    roundCount: roundCount + getRemainingBurnIn(initialStream),
    densityHitQuota,
    isEveryCopyPlotted: true,
  });
  const histogram = createHistogram(band, project.palette);
  addBatch(histogram, batch);
  return {histogram, stream};
}

/**
 * Renders a small image in one call, on the current thread.
 * @param {import('../project/types').Project} project
 * @param {object} options Those of `sampleHistogram`, and:
 * @param {number} [options.maxCount] Replaces the estimate, which is noisy with few samples.
 * @param {boolean} [options.isFiltered]
 * @param {boolean} [options.isTransparent]
 * @returns {{frame: import('../service-types').Frame, exposure: import('./exposure').Exposure,
 *   stream: import('./sampler').Stream}}
 */
export function renderFrameSync(project, options) {
  const {width, height, sampleCount, maxCount, isFiltered, isTransparent} =
    options;
  const {histogram, stream} = sampleHistogram(project, {
    ...options,
    densityHitQuota: maxCount
      ? Math.ceil(REDUCED_DENSITY_SHARE * sampleCount)
      : DENSITY_HIT_QUOTA,
  });
  const exposure = measureExposure(histogram);
  const tone = createTone(
    project,
    {
      countScale: exposure.countScale,
      maxCount: maxCount ?? exposure.maxCount,
    },
    isTransparent,
  );
  const pixels = toneMapRows(histogram, tone, {
    startRow: 0,
    endRow: height,
    isFiltered,
  });
  return {frame: {width, height, pixels}, exposure, stream};
}
