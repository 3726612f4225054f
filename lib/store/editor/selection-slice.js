import {createSlice} from '@reduxjs/toolkit';

import {openProject} from './history';

const initialState = {
  targetId: null,
  isPost: false,
  /** The Move whose points alone are shown, while its button is held. */
  soloMoveId: null,
  /** The type of the bend last opened on each target, by target id. */
  currentBendTypes: {},
};

/** What the Editor's controls act on. It is not part of the project or the undo history. */
const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    setSelectedTarget(selection, {payload: targetId}) {
      selection.targetId = targetId;
      selection.isPost = false;
    },
    setPostSelected(selection, {payload: isPost}) {
      selection.isPost = isPost;
    },
    setSoloMove(selection, {payload: moveId}) {
      selection.soloMoveId = moveId;
    },
    setCurrentBend(selection, {payload: {targetId, type}}) {
      selection.currentBendTypes[targetId] = type;
    },
  },
  extraReducers: (builder) => builder.addCase(openProject, () => initialState),
});

export const {setCurrentBend, setPostSelected, setSelectedTarget, setSoloMove} =
  selectionSlice.actions;

export const selectionReducer = selectionSlice.reducer;
