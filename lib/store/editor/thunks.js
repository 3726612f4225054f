import {shallowEqual} from 'react-redux';

import {createSimilarity, translateAffine} from '../../engine/affine';
import {TAU} from '../../engine/math';
import {createPolarVector} from '../../engine/vector';
import {clampZoom} from '../../project/camera-edits';
import {createMove} from '../../project/create-project';
import {createMoveId} from '../../project/move-ids';
import {showNotice} from '../notice-slice';
import {insertMove, setFrameAffine, updateProject} from './project-slice';
import {
  selectIsPostEdited,
  selectMoves,
  selectProject,
  selectTarget,
} from './selectors';

/** Multiples of this fraction spread evenly, so each new Move gets its own position and color. */
const GOLDEN_FRACTION = (3 - Math.sqrt(5)) / 2;

/** Separates a duplicate's frame from the original's. */
const DUPLICATE_OFFSET = {x: 0.15, y: 0.15};

const insertMoveWithNewId = (fields) => (dispatch, getState) => {
  const id = createMoveId(selectMoves(getState()).map((move) => move.id));
  dispatch(insertMove(createMove({...fields, id})));
};

/** Adds a half-size linear Move and selects it. */
export const addMove = () => (dispatch, getState) => {
  const fraction = (selectMoves(getState()).length * GOLDEN_FRACTION) % 1;
  const origin = createPolarVector(0.5, TAU * fraction);
  dispatch(
    insertMoveWithNewId({
      ...createSimilarity({scale: 0.5, ...origin}),
      colorIndex: fraction,
    }),
  );
};

/** Adds a copy of the Move `moveId` beside it and selects the copy. */
export const duplicateMove = (moveId) => (dispatch, getState) => {
  const move = selectTarget(getState(), moveId);
  dispatch(
    insertMoveWithNewId({...move, ...translateAffine(move, DUPLICATE_OFFSET)}),
  );
};

/** Sets the affine that the target's frame shows: its main one, or its post affine. */
export const updateFrame = (targetId, affine) => (dispatch, getState) => {
  const isPost = selectIsPostEdited(getState(), targetId);
  dispatch(setFrameAffine({targetId, isPost, affine}));
};

/** Frames the picture, unless the project changes while the worker measures it. */
export const fitView =
  () =>
  async (dispatch, getState, {workerPool}) => {
    const project = selectProject(getState());
    try {
      const camera = await workerPool.sendRequest({type: 'fitCamera', project});
      if (!camera) {
        dispatch(
          showNotice('There is nothing to fit. Try Undo, or shorter arrows.'),
        );
        return;
      }
      const fittedCamera = clampZoom(camera);
      if (
        project === selectProject(getState()) &&
        !shallowEqual(fittedCamera, project.camera)
      ) {
        dispatch(updateProject({camera: fittedCamera}));
      }
    } catch {
      dispatch(showNotice('Fit didn’t work. Try again.'));
    }
  };
