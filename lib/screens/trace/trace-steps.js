import {createSymmetryAffines} from '../../engine/symmetry';
import {formatCount} from '../../project/describe-project';
import {LENS_ID} from '../../project/limits';
import {getMoveProbability} from '../../project/targets';
import {describeFrequency} from './describe-frequency';
import {describeTarget} from './describe-target';

/**
 * @typedef {object} TraceStep
 * @property {string} title
 * @property {string} message
 * @property {import('../../engine/trace-orbit').Segment[]} [segments] The last step has none.
 * @property {string} [targetId] The frame to highlight.
 */

function createIntroductionStep(project, trace) {
  return {
    title: 'One point draws it all',
    message: `This piece has ${formatCount(project.moves.length, 'Move')}. A point picks one at random, hops to where it is sent, leaves a dot, and picks again.`,
    segments: trace.orbitSegments,
  };
}

function createMoveStep(project, trace, moveIndex) {
  const move = project.moves[moveIndex];
  const {summary, sentence} = describeTarget(move);
  return {
    title: `Move ${moveIndex + 1} ${summary}`,
    message: `The point picks this Move ${describeFrequency(getMoveProbability(project, move.id))}. ${sentence}`,
    segments: trace.moveSegments[moveIndex],
    targetId: move.id,
  };
}

function createSymmetryStep(project, trace) {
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
      segments: trace.symmetrySegments,
    }
  );
}

function createLensStep({lens}, trace) {
  if (!lens?.enabled) {
    return null;
  }
  const {summary, sentence} = describeTarget(lens);
  return {
    title: `The Lens ${summary}`,
    message: `Every dot passes through the Lens on its way to the canvas. ${sentence}`,
    segments: trace.lensSegments,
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
 * @param {import('../../engine/trace-orbit').Trace} trace
 * @returns {TraceStep[]} In the order in which the engine applies them.
 */
export function createTraceSteps(project, trace) {
  const symmetryStep = createSymmetryStep(project, trace);
  const lensStep = createLensStep(project, trace);
  return [
    createIntroductionStep(project, trace),
    ...project.moves.map((_, moveIndex) =>
      createMoveStep(project, trace, moveIndex),
    ),
    ...(project.symmetryMode === 'iterated'
      ? [symmetryStep, lensStep]
      : [lensStep, symmetryStep]),
    ACCUMULATION_STEP,
  ].filter(Boolean);
}
