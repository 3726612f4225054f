import {formatCount} from '../../project/describe-project';
import {LIMITS} from '../../project/limits';
import {
  appendDuplicateMove,
  appendLinkedMove,
  appendMove,
  removeMove,
  setTransitionWeight,
} from '../../project/move-edits';
import {createMoveId} from '../../project/move-ids';
import {showNotice} from '../notice-slice';
import {updateMove, updateProject} from './project-slice';
import {setSelectedTarget, setVisibleOpacity} from './selection-slice';
import {selectMoves, selectProject, selectTarget} from './selectors';

/** Sets the Moves to `createMoves(state, id)` and selects the new Move `id`, if there is room. */
const insertMove = (createMoves) => (dispatch, getState) => {
  if (selectMoves(getState()).length < LIMITS.moveCount.max) {
    const id = createMoveId();
    dispatch(updateProject({moves: createMoves(getState(), id)}));
    dispatch(setSelectedTarget(id));
  }
};

/** Adds a half-size linear Move and selects it. */
export const addMove = () =>
  insertMove((state, id) => appendMove(selectMoves(state), id));

/** Adds a copy of the Move `moveId` beside it and selects the copy. */
export const duplicateMove = (moveId) =>
  insertMove((state, id) =>
    appendDuplicateMove(selectMoves(state), selectTarget(state, moveId), id),
  );

/** Adds a Move that always follows the Move `moveId`, and selects it. */
export const addLinkedMove = (moveId) =>
  insertMove((state, id) =>
    appendLinkedMove(selectMoves(state), selectTarget(state, moveId), id),
  );

/** Deletes the Move `moveId` with its clip changes, unless it is the only one, and selects a neighbor. */
export const deleteMove = (moveId) => (dispatch, getState) => {
  const {moves, clip} = selectProject(getState());
  const index = moves.findIndex((move) => move.id === moveId);
  if (index === -1 || moves.length === LIMITS.moveCount.min) {
    return;
  }
  const changes = clip?.changes.filter(({targetId}) => targetId !== moveId);
  dispatch(setSelectedTarget((moves[index + 1] ?? moves[index - 1]).id));
  dispatch(
    updateProject({
      moves: removeMove(moves, moves[index]),
      clip: clip && {...clip, changes},
    }),
  );
  if (clip && changes.length < clip.changes.length) {
    const countText = formatCount(
      clip.changes.length - changes.length,
      'Animate change',
    );
    dispatch(
      showNotice(
        `Deleted Move ${index + 1} and its ${countText}. Undo brings them back.`,
      ),
    );
  }
};

/** Sets the opacity of the Move `moveId` to 0, or back to the value that it had before. */
export const toggleMoveVisibility = (moveId) => (dispatch, getState) => {
  const {opacity} = selectTarget(getState(), moveId);
  if (opacity > 0) {
    dispatch(setVisibleOpacity({moveId, opacity}));
    dispatch(updateMove({moveId, opacity: 0}));
  } else {
    const {visibleOpacities} = getState().selection;
    const visibleOpacity = Object.hasOwn(visibleOpacities, moveId)
      ? visibleOpacities[moveId]
      : 1;
    dispatch(updateMove({moveId, opacity: visibleOpacity}));
  }
};

/** Gives every Move an opacity of 1. */
export const showAllMoves = () => (dispatch, getState) => {
  const moves = selectMoves(getState()).map((move) => ({...move, opacity: 1}));
  dispatch(updateProject({moves}));
};

/** Sets the multiplier of the weight of the Move `nextMoveId` when it follows the Move `moveId`. */
export const updateTransitionWeight =
  ({moveId, nextMoveId, weight}) =>
  (dispatch, getState) => {
    const moves = selectMoves(getState()).map((move) =>
      move.id === moveId ? setTransitionWeight(move, nextMoveId, weight) : move,
    );
    dispatch(updateProject({moves}));
  };
