import {createSlice} from '@reduxjs/toolkit';

import {openProject} from './history';
import {insertMove} from './project-slice';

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
  },
  extraReducers: (builder) =>
    builder
      .addCase(openProject, () => initialState)
      .addCase(insertMove, (selection, {payload: {id}}) => {
        selection.targetId = id;
      }),
});

/** Each sets one field of the selection. */
export const {
  setCurrentBend,
  setOpenSheet,
  setPostTarget,
  setPreviewEdits,
  setSelectedTarget,
  setSoloMove,
} = selectionSlice.actions;

/** Holds what the Editor's controls act on. It is not part of the project or the undo history. */
export const selectionReducer = selectionSlice.reducer;
