import {createRandomState} from '../../math/random';
import {measureCore, resolveExposureView} from '../exposure-view';
import {collectPoints} from '../sample-points';
import {createSymmetryAffines} from '../symmetry';
import {runBurnIn} from './burn-in';
import {createSampler} from './sampler';
import {WALKER_COUNT} from './walkers';

/** The rounds that move the walkers of an earlier project onto the new attractor, by the change. */
const CONTINUATION_ROUND_COUNTS = {small: 4, large: 24};

/** Streams that share a burn-in become independent within this fraction of its rounds. */
const DECORRELATION_FRACTION = 1 / 3;

/**
 * The hits after which the exposure grid takes no more samples. A continued stream renders a frame
 * of a drag, where speed matters more than precision.
 */
const EXPOSURE_HIT_QUOTAS = {
  total: 2 ** 21,
  stream: 2 ** 19,
  continuedStream: 2 ** 15,
};

/** The bloom grid is blurred, so it needs only this fraction of those hits. */
const BLOOM_HIT_FRACTION = 1 / 3;

/**
 * What all streams of a project know about it before the first sample.
 * @typedef {object} Attractor
 * @property {import('../exposure-view').Core | null} core
 * @property {number} plottedFraction The fraction of the samples that are not hidden or skipped.
 * @property {import('../camera').Camera} exposureView The result of `resolveExposureView`.
 */

/**
 * An independent, serializable sequence of samples. Code outside the engine reads only
 * `sampleCount` and `granularity`.
 * @typedef {object} Stream
 * @property {number} sampleCount The samples taken so far.
 * @property {number} granularity The samples of one round. Every batch is a multiple of it.
 * @property {import('./sampler').SamplerState} state
 * @property {Attractor} attractor
 * @property {boolean} isSingleCopy
 * @property {boolean} isSorted See `createStepAssigner`.
 * @property {number} pendingRoundCount Rounds that must run before the next sample.
 * @property {Record<'exposure' | 'bloom', number>} hitQuotas The hits that each small grid still needs.
 */

function measureAttractor(project, sampler) {
  const points = collectPoints(sampler, 1);
  const core = measureCore(points);
  return {
    core,
    plottedFraction: points.length / WALKER_COUNT,
    exposureView: resolveExposureView(project.exposureView, core),
  };
}

function prepareSampler(project, {stream, isSmallChange, ...options}) {
  const isContinuable = stream?.state.walkers.moveIndex.every(
    (moveIndex) => moveIndex < project.moves.length,
  );
  const {state, roundCount} = isContinuable
    ? {
        state: {
          ...stream.state,
          randomState: createRandomState(options.seed ?? 0),
        },
        roundCount: 0,
      }
    : runBurnIn(project, options);
  const sampler = createSampler(project, state);
  const {small, large} = CONTINUATION_ROUND_COUNTS;
  sampler.runRounds(isContinuable && !isSmallChange ? large : small);
  return {sampler, roundCount};
}

/**
 * @param {import('../../project/types').Project} project
 * @param {object} [options]
 * @param {number} [options.streamCount]
 * @param {boolean} [options.isSingleCopy] An iteration yields one sample for a random symmetric
 *   copy, instead of one sample for each copy.
 * @param {Stream} [options.stream] A stream of an earlier project, which replaces the burn-in.
 * @param {boolean} [options.isSmallChange] Whether that project is nearly the same.
 * @param {number} [options.seed]
 * @param {number} [options.sampleCount] The samples that will be taken, if they are few.
 * @returns {Stream[]}
 */
export function createStreams(project, options = {}) {
  const {streamCount = 1, isSingleCopy = false} = options;
  const {sampler, roundCount} = prepareSampler(project, options);
  const attractor = measureAttractor(project, sampler);
  const {walkers, randomState} = sampler.getState();
  const copyCount = isSingleCopy ? 1 : createSymmetryAffines(project).length;
  const hitQuota = options.stream
    ? EXPOSURE_HIT_QUOTAS.continuedStream
    : Math.min(
        EXPOSURE_HIT_QUOTAS.stream,
        EXPOSURE_HIT_QUOTAS.total / streamCount,
      );
  return Array.from({length: streamCount}, (_, index) => ({
    sampleCount: 0,
    granularity: WALKER_COUNT * copyCount,
    state: {walkers, randomState: createRandomState(randomState.carry + index)},
    attractor,
    isSingleCopy,
    // A single stream renders each frame of a clip, whose noise must survive a change of a weight.
    isSorted: streamCount > 1,
    hitQuotas: {exposure: hitQuota, bloom: BLOOM_HIT_FRACTION * hitQuota},
    pendingRoundCount:
      index === 0 ? 0 : Math.ceil(DECORRELATION_FRACTION * roundCount),
  }));
}
