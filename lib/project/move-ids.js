import {LENS_ID} from './limits';

/**
 * @param {string[]} usedIds
 * @returns {string} The first id of the form `move-N` that is not in `usedIds`.
 */
export function createMoveId(usedIds) {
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
    if (
      move.id !== '' &&
      move.id !== LENS_ID &&
      usedIds.indexOf(move.id) === index
    ) {
      return move;
    }
    const id = createMoveId(usedIds);
    usedIds.push(id);
    return {...move, id};
  });
}
