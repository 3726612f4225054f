import {getMoveProbabilities} from '../engine/transitions';
import {extractAffine, IDENTITY_AFFINE} from '../math/affine';
import {LENS_ID} from './limits';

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
 * @returns {string} Such as "Move 2" or "Lens".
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
 * @param {Target} target
 * @param {boolean} isPost
 * @returns {import('../math/affine').Affine} A missing post affine is the identity.
 */
export function getTargetAffine(target, isPost) {
  return isPost ? (target.post ?? IDENTITY_AFFINE) : extractAffine(target);
}
