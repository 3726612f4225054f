import {nanoid} from 'nanoid/non-secure';

import {CAMERA_ID, COLORS_ID, LENS_ID} from './limits';

const RESERVED_IDS = ['', LENS_ID, CAMERA_ID, COLORS_ID];

/** @returns {string} A random id, so that a new Move never has the id of a deleted one. */
export function createMoveId() {
  return `move-${nanoid()}`;
}

/** Returns the first `move-N` that is not in `usedIds`, so that parsing is deterministic. */
function findUnusedId(usedIds) {
  let number = 1;
  while (usedIds.includes(`move-${number}`)) {
    number++;
  }
  return `move-${number}`;
}

/**
 * @param {import('./types').Move[]} moves
 * @returns {import('./types').Move[]} The Moves, with each empty, repeated or reserved id replaced.
 */
export function assignUniqueMoveIds(moves) {
  const usedIds = moves.map((move) => move.id);
  return moves.map((move, index) => {
    if (!RESERVED_IDS.includes(move.id) && usedIds.indexOf(move.id) === index) {
      return move;
    }
    const id = findUnusedId(usedIds);
    usedIds.push(id);
    return {...move, id};
  });
}
