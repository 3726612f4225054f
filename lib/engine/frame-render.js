import {readColorSums} from './color-sums';
import {measureCoverage} from './coverage';
import {measureExposure} from './exposure';
import {addBatch, createBand, createHistogram} from './histogram';
import {
  createRowExtractor,
  renderRows,
  summarizeHistogram,
} from './render-rows';
import {sampleBatch} from './sampling/sample-batch';
import {createStreams} from './sampling/stream';
import {getToneSettings} from './tone';

/** Bounds the memory of the records. */
const MAX_BATCH_SAMPLE_COUNT = 2 ** 18;

/** The longer side and the samples of the image on which a visible fraction is measured. */
const PROBE_SIDE = 64;
const PROBE_SAMPLE_COUNT = 2 ** 15;

/**
 * @typedef {object} SamplingOptions
 * @property {number} width
 * @property {number} height
 * @property {import('./camera').Viewport} [viewport]
 * @property {number} sampleCount
 * @property {import('./sampling/stream').Stream} [stream] The stream of an earlier result. It
 *   saves the burn-in.
 * @property {boolean} [isSmallChange] See `createStreams`.
 * @property {number} [seed]
 */

/**
 * Runs the first two stages in one call, on the current thread.
 * @param {import('../project/types').Project} project
 * @param {SamplingOptions & {jitterWidth?: number, isSingleCopy?: boolean}} options
 * @returns {{histogram: import('./histogram').Histogram, stream: import('./sampling/stream').Stream}}
 */
export function sampleHistogram(project, options) {
  const {sampleCount, jitterWidth} = options;
  const band = createBand(options);
  let [stream] = createStreams(project, options);
  const histogram = createHistogram({project, band, stream});
  while (stream.sampleCount < sampleCount) {
    const result = sampleBatch({
      project,
      stream,
      band,
      sampleCount: Math.min(
        sampleCount - stream.sampleCount,
        MAX_BATCH_SAMPLE_COUNT,
      ),
      jitterWidth,
      hasBloom: project.bloom > 0,
    });
    addBatch(histogram, result.batch);
    stream = result.stream;
  }
  return {histogram, stream};
}

/**
 * Samples a small image for analysis, on the current thread. It has no anti-aliasing, and each
 * iteration yields one random symmetric copy, so that its samples are independent.
 * @param {import('../project/types').Project} project
 * @param {SamplingOptions} options
 * @returns {{sums: Float32Array, hitCounts: Float32Array, sampleCount: number,
 *   visibleFraction: number, exposure: import('./exposure').Exposure}} `sums` holds the summed red,
 *   green and blue, and the count, of each pixel. `hitCounts` holds the counts alone.
 */
export function sampleImage(project, options) {
  const {histogram} = sampleHistogram(project, {
    ...options,
    jitterWidth: 0,
    isSingleCopy: true,
  });
  const sums = readColorSums(histogram.imageSums).values;
  return {
    sums,
    hitCounts: new Float32Array(sums.length / 4).map(
      (_, index) => sums[4 * index + 3],
    ),
    sampleCount: histogram.imageSums.sampleCount,
    visibleFraction: measureCoverage(histogram).visibleFraction,
    exposure: measureExposure(histogram),
  };
}

/**
 * @param {import('../project/types').Project} project
 * @param {import('./camera').Size} size Only its aspect ratio matters.
 * @returns {number} The fraction of the samples that are plotted in an image of `size`.
 */
export function measureVisibleFraction(project, {width, height}) {
  const scale = PROBE_SIDE / Math.max(width, height);
  return sampleImage(project, {
    width: Math.ceil(scale * width),
    height: Math.ceil(scale * height),
    sampleCount: PROBE_SAMPLE_COUNT,
  }).visibleFraction;
}

/**
 * Runs every stage for a small image in one call, on the current thread.
 * @param {import('../project/types').Project} project
 * @param {SamplingOptions & {isTransparent?: boolean, bloomReduction?: 1 | 2}} options
 * @returns {{frame: import('../service-types').Frame, coverage: import('./coverage').Coverage,
 *   visibleFraction: number, stream: import('./sampling/stream').Stream}}
 */
export function renderFrameSync(project, options) {
  const {width, height, isTransparent, bloomReduction} = options;
  const {histogram, stream} = sampleHistogram(project, options);
  const summary = summarizeHistogram(histogram);
  const extractRows = createRowExtractor(
    histogram,
    summary,
    getToneSettings(project, isTransparent),
    {bloomReduction},
  );
  const pixels = renderRows(extractRows(histogram.band));
  return {frame: {width, height, pixels}, ...summary.status, stream};
}
