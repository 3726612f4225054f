import {shallowEqual} from 'react-redux';

import {createSimilarity, translateAffine} from '../../math/affine';
import {TAU} from '../../math/scalar';
import {createPolarVector} from '../../math/vector';
import {clampZoom} from '../../project/camera-edits';
import {createMove} from '../../project/create-project';
import {createMoveId} from '../../project/move-ids';
import {requestFitCamera} from '../../workers/requests';
import {showNotice} from '../notice-slice';
import {insertMove, setTargetAffine, updateProject} from './project-slice';
import {
  selectIsPostEdited,
  selectMoves,
  selectProject,
  selectTarget,
} from './selectors';

/** Multiples of this fraction spread evenly, so each new Move gets its own position and color. */
const GOLDEN_FRACTION = (3 - Math.sqrt(5)) / 2;

/** Separates a duplicate's handles from the original's. */
const DUPLICATE_OFFSET = {x: 0.15, y: 0.15};

const insertNewMove = (fields) =>
  insertMove(createMove({...fields, id: createMoveId()}));

/** Adds a half-size linear Move and selects it. */
export const addMove = () => (dispatch, getState) => {
  const fraction = (selectMoves(getState()).length * GOLDEN_FRACTION) % 1;
  const origin = createPolarVector(0.5, TAU * fraction);
  dispatch(
    insertNewMove({
      ...createSimilarity({scale: 0.5, ...origin}),
      colorIndex: fraction,
    }),
  );
};

/** Adds a copy of the Move `moveId` beside it and selects the copy. */
export const duplicateMove = (moveId) => (dispatch, getState) => {
  const move = selectTarget(getState(), moveId);
  dispatch(
    insertNewMove({...move, ...translateAffine(move, DUPLICATE_OFFSET)}),
  );
};

/** Sets the affine that the target's handles show: its main one, or its post affine. */
export const updateEditedAffine =
  (targetId, affine) => (dispatch, getState) => {
    const isPost = selectIsPostEdited(getState(), targetId);
    dispatch(setTargetAffine({targetId, isPost, affine}));
  };

/** Frames the image, unless the project changes while the worker measures it. */
export const fitView =
  () =>
  async (dispatch, getState, {workerPool}) => {
    const project = selectProject(getState());
    try {
      const camera = await requestFitCamera(workerPool, {project});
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
