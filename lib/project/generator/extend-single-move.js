import {sampleImage} from '../../engine/frame-render';
import {createSimilarity, getDeterminant} from '../../math/affine';
import {clampToRange} from '../../math/scalar';
import {createMove} from '../create-project';
import {LIMITS} from '../limits';
import {computeBrightness, fitProjectCamera} from './fit-view';
import {measureImage} from './measure-image';

/** A run long enough for a Move that contracts only slightly to collapse its points. */
const SAMPLING_OPTIONS = {
  width: 64,
  height: 64,
  sampleCount: 2 ** 17,
};

/** An image is degenerate unless this fraction of its cells has at least `MIN_HIT_COUNT` hits. */
const MIN_COVERAGE = 0.13;
const MIN_HIT_COUNT = 12;

/** These plot a fractal by themselves, so the result has an image whatever the original Move does. */
const ADDED_MOVES = [
  {x: 0, y: 0.55, colorIndex: 0.3},
  {x: -0.48, y: -0.28, colorIndex: 0.65},
  {x: 0.48, y: -0.28, colorIndex: 1},
].map(({x, y, colorIndex}) =>
  createMove({
    ...createSimilarity({scale: 0.48, angle: 0.5, x, y}),
    colorIndex,
  }),
);

/**
 * @param {import('../types').Project} project
 * @returns {boolean} Whether it has one Move, and its image is empty, a dot, a thin curve or dust.
 */
export function isDegenerateSingleMove(project) {
  if (project.moves.length > 1) {
    return false;
  }
  const {hitCounts} = sampleImage(project, SAMPLING_OPTIONS);
  const coveredCells = hitCounts.filter((count) => count >= MIN_HIT_COUNT);
  return coveredCells.length < MIN_COVERAGE * hitCounts.length;
}

/**
 * @param {import('../types').Project} project It has one Move.
 * @returns {import('../types').Project} `project` with three more Moves, and a fitted camera and
 *   brightness.
 */
export function extendSingleMove(project) {
  const [move] = project.moves;
  // An expanding Move runs less often than the others, or the points would diverge.
  const weight = clampToRange(1 / Math.abs(getDeterminant(move)), {
    ...LIMITS.weight,
    max: 1,
  });
  const extended = fitProjectCamera({
    ...project,
    moves: [
      {...move, weight},
      ...ADDED_MOVES.map((addedMove, index) => ({
        ...addedMove,
        id: `${move.id}-${index + 1}`,
      })),
    ],
    framings: {},
  });
  const metrics = measureImage(extended);
  return metrics
    ? {...extended, brightness: computeBrightness(metrics)}
    : extended;
}
