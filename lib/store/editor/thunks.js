import {shallowEqual} from 'react-redux';

import {clampZoom} from '../../project/camera-edits';
import {requestFitCamera} from '../../workers/requests';
import {showNotice} from '../notice-slice';
import {setTargetAffine, updateProject} from './project-slice';
import {selectIsPostEdited, selectProject} from './selectors';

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
