import {createSlice} from '@reduxjs/toolkit';

import {openProject} from './history';

/** These sheets put the canvas in View mode while they are open, so that no handle covers the image. */
export const VIEW_MODE_SHEETS = ['color', 'symmetry'];

const initialState = {
  targetId: null,
  /** The target whose post affine is edited instead of its main one. */
  postTargetId: null,
  /** `moves`, `bends`, `color`, `symmetry`, `lens`, `camera` or `null`. */
  openSheet: null,
  /** The Move whose points alone are shown, during a long press on its button. */
  soloMoveId: null,
  /** Edit actions that the canvas shows without applying them to the project, or `null`. */
  previewEdits: null,
  /** The type of the bend last opened on each target, by target id. */
  currentBendTypes: {},
  /** Whether the selected Move's row shows its controls. */
  isMoveExpanded: false,
  /** The opacity that each Move had before it was hidden, by Move id. */
  visibleOpacities: {},
  /** Whether the user chose View mode instead of Shape mode. */
  isViewMode: false,
  /** Whether the image is shown alone. */
  areControlsHidden: false,
  /** Whether a drag of a handle applies only a fraction of the pointer's motion. */
  isFineDragEnabled: false,
};

const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    setSelectedTarget(selection, {payload: targetId}) {
      selection.targetId = targetId;
    },
    setPostTarget(selection, {payload: targetId}) {
      selection.postTargetId = targetId;
    },
    setOpenSheet(selection, {payload: sheetName}) {
      selection.openSheet = sheetName;
    },
    setSoloMove(selection, {payload: moveId}) {
      selection.soloMoveId = moveId;
    },
    setPreviewEdits(selection, {payload: edits}) {
      selection.previewEdits = edits;
    },
    setCurrentBend(selection, {payload: {targetId, type}}) {
      selection.currentBendTypes[targetId] = type;
    },
    setMoveExpanded(selection, {payload: isExpanded}) {
      selection.isMoveExpanded = isExpanded;
    },
    setVisibleOpacity(selection, {payload: {moveId, opacity}}) {
      selection.visibleOpacities[moveId] = opacity;
    },
    setViewMode(selection, {payload: isViewMode}) {
      selection.isViewMode = isViewMode;
      selection.areControlsHidden = false;
      if (!isViewMode && VIEW_MODE_SHEETS.includes(selection.openSheet)) {
        selection.openSheet = null;
      }
    },
    setControlsHidden(selection, {payload: areHidden}) {
      selection.areControlsHidden = areHidden;
    },
    setFineDragEnabled(selection, {payload: isEnabled}) {
      selection.isFineDragEnabled = isEnabled;
    },
  },
  extraReducers: (builder) => builder.addCase(openProject, () => initialState),
});

/** Each sets one field of the selection. */
export const {
  setControlsHidden,
  setCurrentBend,
  setFineDragEnabled,
  setMoveExpanded,
  setOpenSheet,
  setPostTarget,
  setPreviewEdits,
  setSelectedTarget,
  setSoloMove,
  setViewMode,
  setVisibleOpacity,
} = selectionSlice.actions;

/** Holds what the Editor's controls act on. It is not part of the project or the undo history. */
export const selectionReducer = selectionSlice.reducer;
