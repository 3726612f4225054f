import {memo, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector, useStore} from 'react-redux';

import {TouchArea} from '../../../components';
import {createHandleView} from '../../../components/handles';
import {useCameraListeners, useUndoStep} from '../../../hooks';
import {
  selectProject,
  selectSelectedTargetId,
  updateProject,
} from '../../../store/editor';
import SelectedHandles from './SelectedHandles';
import UnselectedHandles from './UnselectedHandles';
import {useShapeListeners} from './use-shape-listeners';

const selectCamera = (state) => selectProject(state).camera;

/** Takes the canvas's touches: for the affines, which it draws, or in View mode for the camera. */
function TouchLayer({size, handleInsets, isViewMode}) {
  const store = useStore();
  const camera = useSelector(selectCamera);
  const selectedTargetId = useSelector(selectSelectedTargetId);
  const view = useMemo(
    () => createHandleView(camera, size, handleInsets),
    [camera, handleInsets, size],
  );
  const {beginUndoStep, endUndoStep} = useUndoStep();
  const {listeners: shapeListeners, ...dragProps} = useShapeListeners(view);
  const cameraListeners = useCameraListeners({
    size,
    getCamera: () => selectCamera(store.getState()),
    onChange: (nextCamera) =>
      store.dispatch(updateProject({camera: nextCamera})),
  });

  function endTouch() {
    shapeListeners.onEnd();
    endUndoStep();
  }

  return (
    <TouchArea
      testID="canvas"
      accessible
      role="img"
      aria-label="Your piece"
      listeners={{
        ...(isViewMode ? cameraListeners : shapeListeners),
        onBegin: beginUndoStep,
        onEnd: endTouch,
      }}
      style={StyleSheet.absoluteFill}>
      {!isViewMode && selectedTargetId !== undefined && (
        <>
          <UnselectedHandles selectedTargetId={selectedTargetId} view={view} />
          <SelectedHandles
            targetId={selectedTargetId}
            view={view}
            {...dragProps}
          />
        </>
      )}
    </TouchArea>
  );
}

export default memo(TouchLayer);
