import {createSelector} from '@reduxjs/toolkit';

import {getBends} from '../../engine/transform';
import {LENS_ID} from '../../project/limits';
import {findTarget} from '../../project/targets';

/** The project last opened, with its edits; `null` before the first. */
export const selectProject = (state) => state.history.snapshots.present;

/** The project as it was when it was opened. */
export const selectOpenedProject = (state) => state.history.openedProject;

export const selectMoves = (state) => selectProject(state).moves;

export const selectCanUndo = (state) => state.history.snapshots.past.length > 0;

export const selectCanRedo = (state) =>
  state.history.snapshots.future.length > 0;

export const selectIsLensEnabled = (state) =>
  Boolean(selectProject(state).lens?.enabled);

/** The ids of the Moves, then of the Lens if it is on. Compare the result with `shallowEqual`. */
export function selectTargetIds(state) {
  const moveIds = selectMoves(state).map((move) => move.id);
  return selectIsLensEnabled(state) ? [...moveIds, LENS_ID] : moveIds;
}

/** Falls back to the first Move if the selected target was deleted, undone or switched off. */
export function selectSelectedTargetId(state) {
  const targetIds = selectTargetIds(state);
  const {targetId} = state.selection;
  return targetIds.includes(targetId) ? targetId : targetIds[0];
}

export const selectIsPostSelected = (state) => state.selection.isPost;

export const selectTarget = (state, targetId) =>
  findTarget(selectProject(state), targetId);

/** The index of the bend last opened on the target, else 0. */
export function selectCurrentBendIndex(state, targetId) {
  const type = state.selection.currentBendTypes[targetId];
  const bends = getBends(selectTarget(state, targetId));
  return Math.max(
    0,
    bends.findIndex((bend) => bend.type === type),
  );
}

/** The project as the canvas shows it: with a solo Move, the others are not plotted. */
export const selectDisplayedProject = createSelector(
  [selectProject, (state) => state.selection.soloMoveId],
  (project, soloMoveId) => {
    if (soloMoveId === null) {
      return project;
    }
    const moves = project.moves.map((move) => ({
      ...move,
      opacity: move.id === soloMoveId ? 1 : 0,
    }));
    return {...project, moves};
  },
);
