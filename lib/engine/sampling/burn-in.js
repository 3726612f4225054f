import {createRandomState} from '../../math/random';
import {clampToRange} from '../../math/scalar';
import {createSampler, createSamplerState} from './sampler';
import {SKIPPED_ITERATION_COUNT, WALKER_COUNT} from './walkers';

/** The rounds between two tests for convergence. */
const TEST_INTERVAL = 8;

const ROUND_COUNT_RANGE = {
  min: TEST_INTERVAL * Math.ceil(SKIPPED_ITERATION_COUNT / TEST_INTERVAL),
  max: 2048,
};

/** The bound of a burn-in's iterations, as a multiple of the samples that follow it. */
const MAX_RELATIVE_COST = 4;

/** The initial distance along each axis between a walker and its perturbed copy. */
const PERTURBATION = 1e-6;

/** While the distance is in this range, a walker still depends on its starting point. */
const DEPENDENT_DISTANCE_RANGE = {min: 1e-10, max: 1e-2};

const MAX_DEPENDENT_FRACTION = 0.05;

function isConverged({walkers: first}, {walkers: second}) {
  const {min, max} = DEPENDENT_DISTANCE_RANGE;
  let dependentCount = 0;
  for (let index = 0; index < WALKER_COUNT; index++) {
    const deltaX = first.x[index] - second.x[index];
    const deltaY = first.y[index] - second.y[index];
    const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    if (distance > min && distance < max) {
      dependentCount++;
    }
  }
  return dependentCount <= MAX_DEPENDENT_FRACTION * WALKER_COUNT;
}

/**
 * Runs at least `roundCount` rounds, in segments whose random numbers depend only on their distance
 * from the end. Burn-ins of different lengths then end alike, so the frames of a clip share their
 * noise. The last segment has the random numbers of the shortest burn-in.
 */
function runSharedRounds(project, {walkers, randomState}, roundCount) {
  const segmentLength = ROUND_COUNT_RANGE.min;
  let state = {walkers};
  for (
    let index = Math.ceil(roundCount / segmentLength) - 1;
    index >= 0;
    index--
  ) {
    const sampler = createSampler(project, {
      walkers: state.walkers,
      randomState:
        index === 0
          ? randomState
          : createRandomState(randomState.carry + index),
    });
    sampler.runRounds(segmentLength);
    state = sampler.getState();
  }
  return state;
}

/**
 * Iterates new walkers until they are on the attractor, which takes from 20 rounds to thousands. A
 * perturbed copy of each walker takes the same Moves. Once the two have merged, or have separated
 * under chaotic Moves, the walker's position no longer depends on its starting point.
 * @param {import('../../project/types').Project} project
 * @param {{seed?: number, sampleCount?: number}} options `sampleCount` is the number of samples
 *   that will follow, and bounds the rounds.
 * @returns {{state: import('./sampler').SamplerState, roundCount: number}}
 */
export function runBurnIn(project, {seed = 0, sampleCount = Infinity}) {
  const maxRoundCount = clampToRange(
    (MAX_RELATIVE_COST * sampleCount) / WALKER_COUNT,
    ROUND_COUNT_RANGE,
  );
  const {walkers, randomState} = createSamplerState(project, seed);
  const perturbValues = (values) => values.map((value) => value + PERTURBATION);
  const samplers = [
    walkers,
    {...walkers, x: perturbValues(walkers.x), y: perturbValues(walkers.y)},
  ].map((initial) => createSampler(project, {walkers: initial, randomState}));
  const getStates = () => samplers.map((sampler) => sampler.getState());

  let roundCount = 0;
  while (
    roundCount < ROUND_COUNT_RANGE.min ||
    (roundCount < maxRoundCount && !isConverged(...getStates()))
  ) {
    samplers.forEach((sampler) => sampler.runRounds(TEST_INTERVAL));
    roundCount += TEST_INTERVAL;
  }
  const [state] = getStates();
  return {
    state:
      roundCount === ROUND_COUNT_RANGE.min
        ? state
        : runSharedRounds(project, {...state, randomState}, roundCount),
    roundCount,
  };
}
