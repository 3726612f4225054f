import {createSelector} from '@reduxjs/toolkit';

import {getBends} from '../../engine/transform';
import {LENS_ID} from '../../project/limits';
import {isolateMove} from '../../project/move-edits';
import {
  findTarget,
  getTargetAffine,
  isSensitiveTarget,
} from '../../project/targets';
import {projectReducer} from './project-slice';
import {VIEW_MODE_SHEETS} from './selection-slice';

/** The project last opened, with its edits; `null` before the first. */
export const selectProject = (state) => state.history.snapshots.present;

/** Returns the snapshot `stepCount` undo steps back, not counting an unfinished gesture. */
function getSettledSnapshot(
  {snapshots, isGestureActive, gestureCount},
  stepCount,
) {
  const hasOpenStep = isGestureActive && snapshots.group === gestureCount;
  const offset = hasOpenStep ? stepCount + 1 : stepCount;
  return offset === 0 ? snapshots.present : snapshots.past.at(-offset);
}

/** The project without the edits of an unfinished gesture, for views that need not follow a drag. */
export const selectSettledProject = (state) =>
  getSettledSnapshot(state.history, 0);

/**
 * The `previousProject` and the `project` of the latest finished undo step if it changed a Move or
 * the Lens under the same camera, else `null`. Compare the result with `shallowEqual`.
 */
export function selectLastShapeEdit(state) {
  const project = selectSettledProject(state);
  const previousProject = getSettledSnapshot(state.history, 1);
  const isShapeEdit =
    previousProject?.camera === project.camera &&
    (previousProject.moves !== project.moves ||
      previousProject.lens !== project.lens);
  return isShapeEdit ? {previousProject, project} : null;
}

/** The project as it was when it was opened. */
export const selectOpenedProject = (state) => state.history.openedProject;

/** The Moves of the open project. */
export const selectMoves = (state) => selectProject(state).moves;

/** Whether an earlier snapshot exists. */
export const selectCanUndo = (state) => state.history.snapshots.past.length > 0;

/** Whether an undone snapshot exists. */
export const selectCanRedo = (state) =>
  state.history.snapshots.future.length > 0;

/** False if the project has no Lens, or its Lens is off. */
export const selectIsLensEnabled = (state) =>
  Boolean(selectProject(state).lens?.enabled);

/** The name of the open bottom sheet, or `null`. */
export const selectOpenSheet = (state) => state.selection.openSheet;

/** Whether touches on the canvas move the camera, by the user's choice or for the open sheet. */
export const selectIsViewMode = (state) =>
  state.selection.isViewMode ||
  VIEW_MODE_SHEETS.includes(selectOpenSheet(state));

/** Whether the Editor shows the image alone. */
export const selectAreControlsHidden = (state) =>
  state.selection.areControlsHidden;

/** Whether a drag of a handle applies only a fraction of the pointer's motion. */
export const selectIsFineDragEnabled = (state) =>
  state.selection.isFineDragEnabled;

/** Whether the selected Move's row shows its controls. */
export const selectIsMoveExpanded = (state) => state.selection.isMoveExpanded;

/** The Moves and the Lens that the open sheet can edit. Compare the result with `shallowEqual`. */
export const selectTargetIds = createSelector(
  [selectMoves, selectIsLensEnabled, selectOpenSheet],
  (moves, isLensEnabled, openSheet) => {
    const moveIds = moves.map((move) => move.id);
    const lensIds = isLensEnabled ? [LENS_ID] : [];
    switch (openSheet) {
      case 'moves':
      case 'color':
        return moveIds;
      case 'lens':
        return lensIds;
      default:
        return [...moveIds, ...lensIds];
    }
  },
);

/** Falls back to the first of `selectTargetIds`, if there is one. */
export function selectSelectedTargetId(state) {
  const targetIds = selectTargetIds(state);
  const {targetId} = state.selection;
  return targetIds.includes(targetId) ? targetId : targetIds[0];
}

/** Whether small drags of the selected target change the image greatly. */
export const selectIsSelectionSensitive = createSelector(
  [selectSettledProject, selectSelectedTargetId],
  isSensitiveTarget,
);

/** Whether the target's handles show its post affine. */
export const selectIsPostEdited = (state, targetId) =>
  state.selection.postTargetId === targetId;

/** The Move or the Lens that `targetId` addresses. */
export const selectTarget = (state, targetId) =>
  findTarget(selectProject(state), targetId);

/** The affine that the target's handles show. Compare the result with `shallowEqual`. */
export const selectEditedAffine = (state, targetId) =>
  getTargetAffine(
    selectTarget(state, targetId),
    selectIsPostEdited(state, targetId),
  );

/** A `{targetId, affine}` for each of `selectTargetIds`, with the affine that its handles show. */
export const selectEditedAffines = createSelector(
  [selectProject, selectTargetIds, (state) => state.selection.postTargetId],
  (project, targetIds, postTargetId) =>
    targetIds.map((targetId) => ({
      targetId,
      affine: getTargetAffine(
        findTarget(project, targetId),
        targetId === postTargetId,
      ),
    })),
);

/** Compare the result with `shallowEqual`. */
export const selectBends = (state, targetId) =>
  getBends(selectTarget(state, targetId));

/** The index of the bend last opened on the target, else 0. */
export function selectCurrentBendIndex(state, targetId) {
  const type = state.selection.currentBendTypes[targetId];
  const bends = selectBends(state, targetId);
  return Math.max(
    0,
    bends.findIndex((bend) => bend.type === type),
  );
}

const selectPreviewProject = createSelector(
  [selectProject, (state) => state.selection.previewEdits],
  (project, edits) => edits?.reduce(projectReducer, project) ?? project,
);

/** The project as the canvas shows it: with the preview edits, and with only the solo Move plotted. */
export const selectDisplayedProject = createSelector(
  [selectPreviewProject, (state) => state.selection.soloMoveId],
  (project, soloMoveId) =>
    soloMoveId === null ? project : isolateMove(project, soloMoveId),
);
