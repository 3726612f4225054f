import {translateAffine} from '../../math/affine';
import {createBloomTarget} from '../bloom';
import {createViewAffine} from '../camera';
import {createExposureTarget} from '../exposure';
import {plotSamples} from './plotter';
import {createSampler} from './sampler';
import {WALKER_COUNT} from './walkers';

/** The side, in pixels, of the square over which the samples are jittered to anti-alias lines. */
const JITTER_WIDTH = 0.6;

/** The multiples of these fractions cover the unit square evenly (the R2 sequence). */
const JITTER_STEPS = {x: 0.7548776662, y: 0.569840291};

/**
 * @typedef {Record<'image' | 'exposure' | 'bloom', import('./plotter').Plot>} SampleBatch
 */

/** The batches of a worker share these, because fresh memory costs a page fault for every 4 KB. */
const scratchBuffers = {};

function createRecorder(name, target, capacity) {
  if (!(scratchBuffers[name]?.length >= capacity)) {
    // The headroom saves an allocation each time that the adaptive batch size grows.
    scratchBuffers[name] = new Int32Array(2 * capacity);
  }
  return {
    target,
    records: scratchBuffers[name],
    recordCount: 0,
    sampleCount: 0,
  };
}

function recordSamples(recorder, samples) {
  const {target, records, recordCount} = recorder;
  recorder.recordCount = plotSamples(samples, target, records, recordCount);
  recorder.sampleCount += Math.ceil(
    (WALKER_COUNT - samples.start) / samples.stride,
  );
}

const getPlot = ({records, recordCount, sampleCount}) => ({
  records: records.slice(0, recordCount),
  sampleCount,
});

function createImageTarget(
  viewAffine,
  {width, startRow, endRow},
  roundIndex,
  jitterWidth,
) {
  const getJitter = (step) =>
    jitterWidth * (((0.5 + roundIndex * step) % 1) - 0.5);
  return {
    width,
    height: endRow - startRow,
    affine: translateAffine(viewAffine, {
      x: getJitter(JITTER_STEPS.x),
      y: getJitter(JITTER_STEPS.y) - startRow,
    }),
  };
}

/**
 * The first stage: continues `stream`. The samples do not depend on the sizes of the batches.
 * @param {object} options
 * @param {import('../../project/types').Project} options.project
 * @param {import('./stream').Stream} options.stream
 * @param {import('../histogram').Band} options.band
 * @param {number} options.sampleCount Rounded up to a multiple of `stream.granularity`.
 * @param {boolean} [options.hasBloom] If false, the batch has no samples for the bloom grid.
 * @param {number} [options.jitterWidth] Replaces `JITTER_WIDTH`.
 * @returns {{batch: SampleBatch, stream: import('./stream').Stream, iterationCount: number}}
 */
export function sampleBatch({
  project,
  stream,
  band,
  sampleCount,
  hasBloom = true,
  jitterWidth = JITTER_WIDTH,
}) {
  const {granularity, hitQuotas, attractor} = stream;
  const roundCount = Math.ceil(sampleCount / granularity);
  const capacity = roundCount * granularity;
  const viewAffine = createViewAffine(project.camera, band);
  const image = createRecorder('image', null, capacity);
  const exposure = createRecorder(
    'exposure',
    createExposureTarget(attractor.exposureView),
    capacity,
  );
  const bloom = createRecorder(
    'bloom',
    createBloomTarget(viewAffine, band),
    capacity,
  );
  const sampler = createSampler(project, stream.state, stream);
  sampler.runRounds(stream.pendingRoundCount);

  for (let index = 0; index < roundCount; index++) {
    const roundIndex = stream.sampleCount / granularity + index;
    // A grid takes whole rounds, because a part of one holds only some of the symmetric copies.
    const recorders = [image];
    if (exposure.recordCount < hitQuotas.exposure) {
      recorders.push(exposure);
    }
    if (hasBloom && bloom.recordCount < hitQuotas.bloom) {
      recorders.push(bloom);
    }
    image.target = createImageTarget(viewAffine, band, roundIndex, jitterWidth);
    sampler.runRounds();
    sampler.visitSamples(
      (samples) =>
        recorders.forEach((recorder) => recordSamples(recorder, samples)),
      stream.isSingleCopy,
    );
  }
  return {
    batch: {
      image: getPlot(image),
      exposure: getPlot(exposure),
      bloom: getPlot(bloom),
    },
    stream: {
      ...stream,
      sampleCount: stream.sampleCount + capacity,
      state: sampler.getState(),
      pendingRoundCount: 0,
      hitQuotas: {
        exposure: hitQuotas.exposure - exposure.recordCount,
        bloom: hitQuotas.bloom - bloom.recordCount,
      },
    },
    iterationCount: roundCount * WALKER_COUNT,
  };
}
