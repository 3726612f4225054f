import {createSymmetryAffines} from '../../engine/symmetry';
import {
  getTransitionProbabilities,
  getTransitionWeight,
} from '../../engine/transitions';
import {formatCount} from '../../project/describe-project';
import {describeTarget, formatProbability} from '../../project/describe-target';
import {LENS_ID} from '../../project/limits';
import {getMoveProbability} from '../../project/targets';

/**
 * @typedef {object} TraceStep
 * @property {string} title
 * @property {string} message
 * @property {(trace: import('../../engine/trace-orbit').Trace) =>
 *   import('../../engine/trace-orbit').Segment[]} [getSegments] The last step has none.
 * @property {string} [targetId] The target whose handles are shown.
 */

function createIntroductionStep(project) {
  return {
    title: 'One point draws it all',
    message: `This piece has ${formatCount(project.moves.length, 'Move')}. A point picks one at random, hops to where it is sent, leaves a dot, and picks again.`,
    getSegments: (trace) => trace.orbitSegments,
  };
}

/** Returns a sentence about the transition weights of `move`, if it has any. */
function describeTransitions(moves, move) {
  if (moves.every((nextMove) => getTransitionWeight(move, nextMove) === 1)) {
    return null;
  }
  const probabilities = getTransitionProbabilities(moves, move);
  const maxProbability = Math.max(...probabilities);
  const nextLabel = `Move ${probabilities.indexOf(maxProbability) + 1}`;
  return maxProbability === 1
    ? `${nextLabel} always comes next.`
    : `${nextLabel} comes next ${formatProbability(maxProbability)} of the time.`;
}

function createMoveStep(project, moveIndex) {
  const {moves, camera} = project;
  const move = moves[moveIndex];
  const {summary, sentence} = describeTarget(move, camera.rotation);
  const sentences = [
    `The point picks this Move ${formatProbability(getMoveProbability(project, move.id))} of the time.`,
    sentence,
    move.opacity === 0 && 'It leaves no dot.',
    describeTransitions(moves, move),
  ];
  return {
    title: `Move ${moveIndex + 1} ${summary}`,
    message: sentences.filter(Boolean).join(' '),
    getSegments: (trace) => trace.moveSegments[moveIndex],
    targetId: move.id,
  };
}

function createSymmetryStep(project) {
  const {symmetry, symmetryMode, isMirrored} = project;
  const copyCount = createSymmetryAffines(project).length;
  const subject =
    symmetryMode === 'iterated'
      ? 'After each hop, the point'
      : 'Each finished dot';
  const actions = [
    symmetry > 1 &&
      `turns around the center by a random multiple of ${Math.round(360 / symmetry)}°`,
    isMirrored && 'is mirrored half of the time',
  ];
  return (
    copyCount > 1 && {
      title: `Symmetry makes ${copyCount} copies`,
      message: `${subject} ${actions.filter(Boolean).join(', and ')}.`,
      getSegments: (trace) => trace.symmetrySegments,
    }
  );
}

function createLensStep({lens, camera}) {
  if (!lens?.enabled) {
    return null;
  }
  const {summary, sentence} = describeTarget(lens, camera.rotation);
  return {
    title: `The Lens ${summary}`,
    message: `Every dot passes through the Lens on its way into the picture. ${sentence}`,
    getSegments: (trace) => trace.lensSegments,
    targetId: LENS_ID,
  };
}

const ACCUMULATION_STEP = {
  title: 'The dots pile up',
  message:
    'After millions of hops, the places the point visits most glow brightest. Its latest Moves choose the color.',
};

/**
 * @param {import('../../project/types').Project} project
 * @returns {TraceStep[]} In the order in which the engine applies them.
 */
export function createTraceSteps(project) {
  const symmetryStep = createSymmetryStep(project);
  const lensStep = createLensStep(project);
  return [
    createIntroductionStep(project),
    ...project.moves.map((_, moveIndex) => createMoveStep(project, moveIndex)),
    ...(project.symmetryMode === 'iterated'
      ? [symmetryStep, lensStep]
      : [lensStep, symmetryStep]),
    ACCUMULATION_STEP,
  ].filter(Boolean);
}
