import {createAction} from '@reduxjs/toolkit';
import undoable, {ActionCreators, newHistory} from 'redux-undo';

import {projectReducer} from './project-slice';

const MAX_UNDO_COUNT = 100;

/** Starts a history whose only snapshot is the payload. */
export const openProject = createAction('history/openProject');

/** The edits between `beginGesture` and `endGesture` form one undo step. */
export const beginGesture = createAction('history/beginGesture');

/** Makes each following edit its own undo step again. */
export const endGesture = createAction('history/endGesture');

/** Restore the previous and the next snapshot. */
export const {undo: undoEdit, redo: redoEdit} = ActionCreators;

const snapshotsReducer = undoable(projectReducer, {
  // The limit includes the present snapshot.
  limit: MAX_UNDO_COUNT + 1,
  groupBy: (action) => action.gestureId,
});

function createHistory(project) {
  return {
    openedProject: project,
    snapshots: newHistory([], project, []),
    gestureCount: 0,
    isGestureActive: false,
  };
}

const INITIAL_STATE = createHistory(null);

/** Holds the open project and its undo history. */
export function historyReducer(previousState, action) {
  const state = previousState ?? INITIAL_STATE;
  if (openProject.match(action)) {
    return createHistory(action.payload);
  }
  if (beginGesture.match(action)) {
    return {
      ...state,
      gestureCount: state.gestureCount + 1,
      isGestureActive: true,
    };
  }
  if (endGesture.match(action)) {
    return {...state, isGestureActive: false};
  }
  const gestureId = state.isGestureActive ? state.gestureCount : null;
  const snapshots = snapshotsReducer(state.snapshots, {...action, gestureId});
  return snapshots === state.snapshots ? state : {...state, snapshots};
}
