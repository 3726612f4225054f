import {createRandomSource} from '../../math/random-source';
import {clampToRange, interpolateLinear} from '../../math/scalar';
import {LIMITS} from '../limits';
import {extendSingleMove, isDegenerateSingleMove} from './extend-single-move';
import {computeBrightness, fitProjectCamera} from './fit-view';
import {measureDistance, measureImage} from './measure-image';
import {mutateBends} from './mutations/mutate-bends';
import {mutateColor} from './mutations/mutate-color';
import {mutateShape} from './mutations/mutate-shape';
import {selectCandidate} from './select-candidate';

/** @typedef {import('../types').Project} Project */

/**
 * Returns the fields that change. `magnitude` is above 0 and at most 1.
 * @typedef {(project: Project, magnitude: number,
 *   randomSource: import('../../math/random-source').RandomSource,
 *   seed: number) => Partial<Project>} Mutation
 */

const MUTATIONS_BY_ASPECT = new Map([
  ['shape', mutateShape],
  ['bends', mutateBends],
  ['color', mutateColor],
]);

/** The magnitude at strength 0, which must still make a visible difference. */
const MIN_MAGNITUDE = 0.2;

/** Scales the magnitude after a candidate that is too similar to the original. */
const MAGNITUDE_GROWTH = 1.5;

const MAX_ATTEMPT_COUNT = 4;

/** The least distance from the original at strength 0 and 1. */
const DISTANCE_BOUND_RANGE = {min: 0.15, max: 0.3};

/** A candidate must keep this fraction of the original's coverage, detail and visible samples. */
const MIN_RETAINED_FRACTION = 0.6;

/** Keeps a few samples outside the view from counting as lost framing. */
const NOISE_MARGIN = 0.998;

/** The bounds are relative, so that a deliberately sparse, soft or cropped image can vary. */
function getMinMetrics(originalMetrics, strength) {
  const getBound = (name, max) =>
    clampToRange(MIN_RETAINED_FRACTION * (originalMetrics?.[name] ?? 1), {
      min: 0.01,
      max,
    });
  return {
    coverage: getBound('coverage', 0.2),
    detail: getBound('detail', 0.15),
    visibleFraction: getBound('visibleFraction', 0.3),
    distance: interpolateLinear(
      DISTANCE_BOUND_RANGE.min,
      DISTANCE_BOUND_RANGE.max,
      strength,
    ),
  };
}

/**
 * Detects an image that shrank, or that has about twice as many samples outside the view: squaring
 * a visible fraction near 1 doubles its complement.
 */
function isFramingLost(metrics, originalMetrics) {
  return (
    !metrics ||
    !originalMetrics ||
    metrics.coverage < MIN_RETAINED_FRACTION * originalMetrics.coverage ||
    metrics.visibleFraction <
      NOISE_MARGIN * originalMetrics.visibleFraction ** 2
  );
}

function createCandidate(draft, originalMetrics) {
  const draftMetrics = measureImage(draft);
  const project = isFramingLost(draftMetrics, originalMetrics)
    ? fitProjectCamera(draft)
    : draft;
  const metrics = project === draft ? draftMetrics : measureImage(project);
  if (!metrics) {
    return {project: draft, metrics: null};
  }
  if (!originalMetrics) {
    return {project, metrics: {...metrics, distance: 1}};
  }
  // Scaling, instead of replacing, keeps a deliberately dim or bright image that way.
  const brightness = clampToRange(
    (project.brightness * computeBrightness(metrics)) /
      computeBrightness(originalMetrics),
    LIMITS.brightness,
  );
  return {
    project: {...project, brightness},
    metrics: {...metrics, distance: measureDistance(metrics, originalMetrics)},
  };
}

function sampleMutation(project, {seed, strength, aspect}) {
  const mutateFields = MUTATIONS_BY_ASPECT.get(aspect);
  const randomSource = createRandomSource(seed);
  let magnitude = interpolateLinear(MIN_MAGNITUDE, 1, strength);
  const sampleDraft = () => ({
    ...project,
    ...mutateFields(project, magnitude, randomSource, seed),
  });
  if (aspect === 'color') {
    // Colors do not affect the density, so there is nothing to measure.
    return sampleDraft();
  }
  const originalMetrics = measureImage(project);
  const minMetrics = getMinMetrics(originalMetrics, strength);
  const sampleCandidate = (rejected) => {
    if (rejected?.metrics && rejected.metrics.distance < minMetrics.distance) {
      magnitude = Math.min(1, MAGNITUDE_GROWTH * magnitude);
    }
    return createCandidate({...sampleDraft(), framings: {}}, originalMetrics);
  };
  return selectCandidate(sampleCandidate, {
    minMetrics,
    maxAttemptCount: MAX_ATTEMPT_COUNT,
  }).project;
}

/**
 * Creates a random variation of `project` with the same id, name, Move ids, transition weights and
 * clip. A change of shape or bends also resets `framings` and corrects the brightness, and the
 * camera if the image left the view. A single Move that plots too little gets more Moves. It
 * iterates, so the app calls it on a worker.
 * @param {Project} project Not modified.
 * @param {object} options
 * @param {number} options.seed An integer. Equal arguments give equal results, and eight consecutive
 *   seeds give distinct colors.
 * @param {number} options.strength Ranges from 0 (subtle) to 1.
 * @param {'shape' | 'bends' | 'color'} options.aspect
 * @returns {Project}
 * @throws {RangeError} If `strength` or `aspect` is invalid.
 */
export function mutateProject(project, options) {
  const {strength, aspect} = options;
  if (!MUTATIONS_BY_ASPECT.has(aspect)) {
    throw new RangeError(`aspect must be shape, bends or color, got ${aspect}`);
  }
  if (!(strength >= 0 && strength <= 1)) {
    throw new RangeError(`strength must be from 0 to 1, got ${strength}`);
  }
  const mutated = sampleMutation(project, options);
  return isDegenerateSingleMove(mutated)
    ? sampleMutation(extendSingleMove(project), options)
    : mutated;
}
