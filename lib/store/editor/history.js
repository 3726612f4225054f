import {createAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import undoable, {ActionCreators, newHistory} from 'redux-undo';

import {isProjectEdit, projectReducer} from './project-slice';

const MAX_UNDO_COUNT = 100;

/** Starts a history whose only snapshot is the payload. */
export const openProject = createAction('history/openProject');

/** The edits between `beginGesture` and `endGesture` form one undo step. */
export const beginGesture = createAction('history/beginGesture');

/** Makes each following edit its own undo step again. */
export const endGesture = createAction('history/endGesture');

/** Until `endUndoScope`, undo and redo reach only the edits that follow. Scopes do not nest. */
export const beginUndoScope = createAction('history/beginUndoScope');

/** Appends the undo steps of the scope to the history that preceded it. */
export const endUndoScope = createAction('history/endUndoScope');

/** Adds the fields in the payload to the latest undo step, such as a worker's late result. */
export const amendProject = createAction('history/amendProject');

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
    /** The snapshots that precede the open undo scope, or `null` outside a scope. */
    outerSnapshots: null,
    gestureCount: 0,
    isGestureActive: false,
  };
}

const INITIAL_STATE = createHistory(null);

/** A scope that leaves no edit behind keeps the redo steps of `outer`. */
function mergeSnapshots(outer, inner) {
  if (inner.past.length === 0) {
    return outer;
  }
  const past = [...outer.past, ...inner.past].slice(-MAX_UNDO_COUNT);
  return newHistory(past, inner.present, []);
}

/**
 * A pan, a zoom or a fit keeps the redo steps of `previous`. Those that had the previous
 * camera take the new one, so that Redo does not move the view back.
 */
function keepRedoStepsAfterCameraEdit(previous, next) {
  const {camera, exposureView} = next.present;
  if (
    !shallowEqual({...previous.present, camera, exposureView}, next.present)
  ) {
    return next;
  }
  const future = previous.future.map((snapshot) =>
    snapshot.camera === previous.present.camera
      ? {...snapshot, camera, exposureView}
      : snapshot,
  );
  return newHistory(next.past, next.present, future, next.group);
}

function reduceSnapshots({snapshots, isGestureActive, gestureCount}, action) {
  const gestureId = isGestureActive ? gestureCount : null;
  const next = snapshotsReducer(snapshots, {...action, gestureId});
  return next !== snapshots && isProjectEdit(action)
    ? keepRedoStepsAfterCameraEdit(snapshots, next)
    : next;
}

/** Holds the open project and its undo history. */
export function historyReducer(previousState, action) {
  const state = previousState ?? INITIAL_STATE;
  const {snapshots, outerSnapshots, gestureCount} = state;
  switch (action.type) {
    case openProject.type:
      return createHistory(action.payload);
    case beginGesture.type:
      return {...state, gestureCount: gestureCount + 1, isGestureActive: true};
    case endGesture.type:
      return {...state, isGestureActive: false};
    case amendProject.type: {
      const {past, present, future, group} = snapshots;
      const amended = {...present, ...action.payload};
      return {...state, snapshots: newHistory(past, amended, future, group)};
    }
    case beginUndoScope.type:
      return {
        ...state,
        snapshots: newHistory([], snapshots.present, []),
        outerSnapshots: snapshots,
      };
    case endUndoScope.type:
      // `openProject` can have closed the scope already.
      return outerSnapshots
        ? {
            ...state,
            snapshots: mergeSnapshots(outerSnapshots, snapshots),
            outerSnapshots: null,
          }
        : state;
    default: {
      const next = reduceSnapshots(state, action);
      return next === snapshots ? state : {...state, snapshots: next};
    }
  }
}
