import {compileTransform, transformPoints} from '../engine/transform';
import {getMoveProbabilities} from '../engine/transitions';
import {extractAffine, IDENTITY_AFFINE} from '../math/affine';
import {createRandom} from '../math/random';
import {getMean} from '../math/statistics';
import {createPolarVector, getLength} from '../math/vector';
import {LENS_ID} from './limits';

/** A Move whose probability times its scale reaches this amplifies an edit at least 5 times. */
const MIN_SENSITIVE_GAIN = 0.8;

/** The scale is measured far from the origin, where a bend with a bounded result has none. */
const DISTANT_RADIUS = 100;
const DISTANT_POINTS = [1, 2, 3].map((angle) =>
  createPolarVector(DISTANT_RADIUS, angle),
);

/** @typedef {import('./types').Move | import('./types').Lens} Target */

/** @typedef {{targetId: string, isPost: boolean}} AffineAddress One of a target's two affines. */

/**
 * @param {import('./types').Project} project
 * @param {string} targetId A Move's id, or `LENS_ID`.
 * @returns {Target | null | undefined}
 */
export function findTarget(project, targetId) {
  return targetId === LENS_ID
    ? project.lens
    : project.moves.find((move) => move.id === targetId);
}

/**
 * @param {import('./types').Project} project
 * @param {string} moveId
 * @returns {number} The number that the user sees, starting at 1.
 */
export function getMoveNumber(project, moveId) {
  return project.moves.findIndex((move) => move.id === moveId) + 1;
}

/**
 * @param {import('./types').Project} project
 * @param {string} targetId
 * @returns {string} A label such as "Move 2" or "Lens".
 */
export function getTargetLabel(project, targetId) {
  return targetId === LENS_ID
    ? 'Lens'
    : `Move ${getMoveNumber(project, targetId)}`;
}

/**
 * @param {import('./types').Project} project
 * @param {string} moveId
 * @returns {number} The probability that an iteration picks the Move.
 */
export function getMoveProbability(project, moveId) {
  return getMoveProbabilities(project.moves)[
    getMoveNumber(project, moveId) - 1
  ];
}

/**
 * A Move that is applied many times in a row and barely contracts compounds each of its edits.
 * @param {import('./types').Project} project
 * @param {string} targetId
 * @returns {boolean} False for the Lens, which is not iterated.
 */
export function isSensitiveTarget(project, targetId) {
  const move = project.moves.find(({id}) => id === targetId);
  if (!move) {
    return false;
  }
  const points = transformPoints(
    compileTransform(move, createRandom(0)),
    DISTANT_POINTS,
  );
  const scale = getMean(points.map(getLength)) / DISTANT_RADIUS;
  return scale * getMoveProbability(project, targetId) >= MIN_SENSITIVE_GAIN;
}

/**
 * @param {Target} target
 * @param {boolean} isPost
 * @returns {import('../math/affine').Affine} A missing post affine is the identity.
 */
export function getTargetAffine(target, isPost) {
  return isPost ? (target.post ?? IDENTITY_AFFINE) : extractAffine(target);
}
