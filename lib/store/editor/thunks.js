import {shallowEqual} from 'react-redux';

import {clampZoom} from '../../project/camera-edits';
import {hasSymmetry} from '../../project/fit-symmetry';
import {requestFitCamera, requestFitSymmetry} from '../../workers/requests';
import {showNotice} from '../notice-slice';
import {amendProject} from './history';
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
      const isFitted = [project.camera, project.exposureView].every((view) =>
        shallowEqual(view, fittedCamera),
      );
      if (project === selectProject(getState()) && !isFitted) {
        dispatch(
          updateProject({camera: fittedCamera, exposureView: fittedCamera}),
        );
      }
    } catch {
      dispatch(showNotice('Fit didn’t work. Try again.'));
    }
  };

/**
 * Applies the symmetry `fields` at once. A worker then chooses a mode and a view that show the
 * symmetry, which join the same undo step.
 * @param {Partial<import('../../project/types').Project>} fields
 * @param {{previousProject?: import('../../project/types').Project, isModeFixed?: boolean}} [options]
 *   The options of `fitSymmetry`. `previousProject` defaults to the project before this edit.
 */
export const updateSymmetry =
  (fields, options = {}) =>
  async (dispatch, getState, {workerPool}) => {
    const {previousProject = selectProject(getState()), isModeFixed = false} =
      options;
    dispatch(updateProject(fields));
    const project = selectProject(getState());
    if (!hasSymmetry(project)) {
      return;
    }
    // The live view reports a failed worker, and the edit is valid without a new view.
    const fit = await requestFitSymmetry(workerPool, {
      project,
      previousProject,
      isModeFixed,
    }).catch(() => null);
    if (!fit || project !== selectProject(getState())) {
      return;
    }
    if (!shallowEqual(fit.camera, project.camera)) {
      dispatch(amendProject({...fit, exposureView: fit.camera}));
    } else if (fit.symmetryMode !== project.symmetryMode) {
      dispatch(amendProject({symmetryMode: fit.symmetryMode}));
    }
  };
