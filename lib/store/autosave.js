import {createSlice} from '@reduxjs/toolkit';

import {ERROR_CODES} from '../errors';
import {openProject, selectProject} from './editor';
import {storeEditedProject} from './library';

const DEBOUNCE_MS = 1000;

/** The longest time for which continuous edits postpone a save. */
const MAX_WAIT_MS = 2000;

/** `projectId` is `null` unless a project is being edited. */
const initialState = {projectId: null, status: 'saved', errorCode: null};

const autosaveSlice = createSlice({
  name: 'autosave',
  initialState,
  reducers: {
    trackProject: (_, {payload: projectId}) => ({...initialState, projectId}),
    setSaveStatus(autosave, {payload: {projectId, ...changes}}) {
      // A save can finish after its project was closed.
      if (projectId === autosave.projectId) {
        Object.assign(autosave, changes);
      }
    },
  },
});

const {setSaveStatus, trackProject} = autosaveSlice.actions;

/** Holds the id and the save status of the project that is being edited. */
export const autosaveReducer = autosaveSlice.reducer;

/** @returns {'saved' | 'pending' | 'failed'} `failed` lasts until a save succeeds. */
export const selectSaveStatus = (state) => state.autosave.status;

/** Whether the last save failed. */
export const selectHasSaveFailed = (state) =>
  selectSaveStatus(state) === 'failed';

/** Whether the last failed save failed for lack of space. */
export const selectIsDiskFull = (state) =>
  state.autosave.errorCode === ERROR_CODES.NO_SPACE;

/** Saves the open project if it has unsaved edits. Resolves with `false` if the save failed. */
const saveEdits = () => async (dispatch, getState) => {
  if (selectSaveStatus(getState()) === 'saved') {
    return true;
  }
  const {projectId} = getState().autosave;
  const project = selectProject(getState());
  try {
    await dispatch(storeEditedProject(project));
  } catch ({code: errorCode}) {
    dispatch(setSaveStatus({projectId, status: 'failed', errorCode}));
    return false;
  }
  const status = selectProject(getState()) === project ? 'saved' : 'pending';
  dispatch(setSaveStatus({projectId, status}));
  return true;
};

/** Saves at once, including edits made meanwhile. Resolves with whether nothing is unsaved. */
export const flushAutosave = () => async (dispatch, getState) => {
  while (selectSaveStatus(getState()) !== 'saved') {
    if (!(await dispatch(saveEdits()))) {
      return false;
    }
  }
  return true;
};

const setOpenProjectId =
  (id) =>
  (dispatch, _, {projectStore}) => {
    dispatch(trackProject(id));
    // The record only chooses the first screen of the next launch, so no edit depends on it.
    return projectStore.setOpenProjectId(id).catch(() => {});
  };

/** Opens a stored project for editing, and records it so that it reopens after a crash. */
export const startEditing = (project) => (dispatch) => {
  dispatch(saveEdits());
  dispatch(openProject(project));
  return dispatch(setOpenProjectId(project.id));
};

/**
 * Saves and closes the open project, if any. Resolves with `false`, and keeps it open, if the
 * save failed.
 */
export const stopEditing =
  ({shouldDiscardEdits = false} = {}) =>
  async (dispatch) => {
    if (!shouldDiscardEdits && !(await dispatch(flushAutosave()))) {
      return false;
    }
    await dispatch(setOpenProjectId(null));
    return true;
  };

/**
 * Saves the open project `DEBOUNCE_MS` after its last edit, and at most `MAX_WAIT_MS` after the
 * first unsaved one.
 * @param {Function} startListening The function of the store's listener middleware.
 */
export function startAutosave(startListening) {
  let debounceTimer = null;
  let maxWaitTimer = null;

  function saveNow(dispatch) {
    clearTimeout(debounceTimer);
    clearTimeout(maxWaitTimer);
    maxWaitTimer = null;
    dispatch(saveEdits());
  }

  startListening({
    predicate: (action, state, previousState) =>
      state.autosave.projectId !== null &&
      !openProject.match(action) &&
      selectProject(state) !== selectProject(previousState),
    effect(_, {dispatch, getState}) {
      const {projectId, status} = getState().autosave;
      if (status === 'saved') {
        dispatch(setSaveStatus({projectId, status: 'pending'}));
      }
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(saveNow, DEBOUNCE_MS, dispatch);
      maxWaitTimer ??= setTimeout(saveNow, MAX_WAIT_MS, dispatch);
    },
  });
}
