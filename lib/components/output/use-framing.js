import {useCallback} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import {useJob, useServices} from '../../hooks';
import {getFramingKey} from '../../project/framing';
import {selectProject, updateProject} from '../../store/editor';

/** @typedef {import('../../engine/camera').Camera} Camera */
/** @typedef {import('../../project/types').Project} Project */

const NO_FRAMINGS = {};

const selectStillProject = (state) => ({
  ...selectProject(state),
  clip: null,
  framings: NO_FRAMINGS,
});

/**
 * @returns {Project} The open project without its clip and framings, so that it keeps its identity
 *   through the edits of Render and Animate.
 */
export function useStillProject() {
  return useSelector(selectStillProject, shallowEqual);
}

/**
 * The framing that the open project stores for the aspect ratio of `size`.
 * @param {import('../../engine/camera').Size} size
 * @returns {{
 *   storedCamera?: Camera,
 *   bounds?: import('../../engine/fit-camera').Bounds | null,
 *   storeCamera: (camera: Camera) => void,
 *   resetFraming: () => void,
 * }} `bounds` is `undefined` until it is measured, and `null` if nothing is plotted or the
 *   measurement failed.
 */
export function useFraming(size) {
  const dispatch = useDispatch();
  const {renderer} = useServices();
  const project = useStillProject();
  const key = getFramingKey(size);
  const framings = useSelector((state) => selectProject(state).framings);
  const {[key]: storedCamera, ...otherFramings} = framings;
  const {rotation} = storedCamera ?? project.camera;
  const {status, result} = useJob(
    useCallback(
      (signal) =>
        renderer.measureBounds(
          {...project, camera: {...project.camera, rotation}},
          signal,
        ),
      [project, renderer, rotation],
    ),
  );
  return {
    storedCamera,
    bounds: status === 'failed' ? null : result,
    storeCamera(camera) {
      if (!shallowEqual(camera, storedCamera)) {
        dispatch(updateProject({framings: {...framings, [key]: camera}}));
      }
    },
    resetFraming: () => dispatch(updateProject({framings: otherFramings})),
  };
}
