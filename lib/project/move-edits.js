import {getTransitionWeight} from '../engine/transitions';
import {
  createSimilarity,
  IDENTITY_AFFINE,
  translateAffine,
} from '../math/affine';
import {TAU} from '../math/scalar';
import {createPolarVector} from '../math/vector';
import {createMove} from './create-project';

/** @typedef {import('./types').Move} Move */

/** Multiples of this fraction spread evenly, so each new Move gets its own position and color. */
const GOLDEN_FRACTION = (3 - Math.sqrt(5)) / 2;

/** Separates a duplicate's handles from the original's. */
const DUPLICATE_OFFSET = {x: 0.15, y: 0.15};

/**
 * @param {Move} move
 * @param {string} nextMoveId
 * @param {number} weight The default of 1 is not stored.
 * @returns {Move}
 */
export function setTransitionWeight(move, nextMoveId, weight) {
  const entries = Object.entries({
    ...move.transitionWeights,
    [nextMoveId]: weight,
  });
  return {
    ...move,
    transitionWeights: Object.fromEntries(
      entries.filter(([, value]) => value !== 1),
    ),
  };
}

const getNextMoves = (moves, move) =>
  moves.filter((nextMove) => getTransitionWeight(move, nextMove) > 0);

/**
 * @param {Move[]} moves
 * @param {Move} move
 * @returns {Move | null} The other Move that always follows `move`, if there is one.
 */
export function findLinkedMove(moves, move) {
  const nextMoves = getNextMoves(moves, move);
  return nextMoves.length === 1 && nextMoves[0].id !== move.id
    ? nextMoves[0]
    : null;
}

/**
 * Appends a half-size linear Move, which can follow every Move that has no linked Move.
 * @param {Move[]} moves
 * @param {string} id The id of the new Move.
 * @returns {Move[]}
 */
export function appendMove(moves, id) {
  const fraction = (moves.length * GOLDEN_FRACTION) % 1;
  const origin = createPolarVector(0.5, TAU * fraction);
  const affine = createSimilarity({scale: 0.5, ...origin});
  return [
    ...moves.map((move) =>
      findLinkedMove(moves, move) ? setTransitionWeight(move, id, 0) : move,
    ),
    createMove({...affine, id, colorIndex: fraction}),
  ];
}

/**
 * @param {Move[]} moves
 * @param {Move} source The copy has its transition weights, in both directions.
 * @param {string} id The id of the copy.
 * @returns {Move[]}
 */
export function appendDuplicateMove(moves, source, id) {
  const copy = {...source, ...translateAffine(source, DUPLICATE_OFFSET), id};
  return [...moves, copy].map((move) =>
    setTransitionWeight(move, id, getTransitionWeight(move, source)),
  );
}

/**
 * Appends an identity Move that always follows `source`, and only `source`. It takes over the
 * opacity and the transition weights of `source`, so the image is unchanged until it is edited.
 * @param {Move[]} moves
 * @param {Move} source
 * @param {string} id The id of the linked Move.
 * @returns {Move[]}
 */
export function appendLinkedMove(moves, source, id) {
  // A Move that allows no Move falls back to the weights, which would include the linked Move.
  const excludeLinkedMove = (move) =>
    setTransitionWeight(
      getNextMoves(moves, move).length > 0
        ? move
        : {...move, transitionWeights: {}},
      id,
      0,
    );
  const linkedMove = createMove({
    ...IDENTITY_AFFINE,
    id,
    colorIndex: source.colorIndex,
    colorSpeed: 0,
    opacity: source.opacity,
    transitionWeights: source.transitionWeights,
  });
  const hiddenSource = {
    ...source,
    opacity: 0,
    transitionWeights: Object.fromEntries(moves.map((move) => [move.id, 0])),
  };
  return [...moves, linkedMove].map((move) =>
    move.id === source.id ? hiddenSource : excludeLinkedMove(move),
  );
}

/**
 * Removes `removedMove` and every reference to it. A Move to which it was linked takes its
 * transition weights, and its opacity if that Move was hidden, which reverses `appendLinkedMove`.
 * @param {Move[]} moves
 * @param {Move} removedMove
 * @returns {Move[]}
 */
export function removeMove(moves, removedMove) {
  const {id, opacity, transitionWeights} = removedMove;
  return moves
    .filter((move) => move.id !== id)
    .map((move) =>
      findLinkedMove(moves, move)?.id === id
        ? {...move, opacity: move.opacity || opacity, transitionWeights}
        : move,
    )
    .map((move) => setTransitionWeight(move, id, 1));
}

/**
 * @param {import('./types').Project} project
 * @param {string} moveId
 * @returns {import('./types').Project} The same iteration, with only the points of `moveId` plotted.
 */
export function isolateMove(project, moveId) {
  const moves = project.moves.map((move) => ({
    ...move,
    opacity: move.id === moveId ? 1 : 0,
  }));
  return {...project, moves};
}
