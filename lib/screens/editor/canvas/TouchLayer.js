import {memo, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector, useStore} from 'react-redux';

import {TouchArea, useCameraListeners, useUndoStep} from '../../../components';
import {createFrameView} from '../../../components/frames';
import {
  selectProject,
  selectSelectedTargetId,
  updateProject,
} from '../../../store/editor';
import SelectedFrame from './SelectedFrame';
import UnselectedFrames from './UnselectedFrames';
import {useShapeListeners} from './use-shape-listeners';

const selectCamera = (state) => selectProject(state).camera;

/** Takes the canvas's touches: for the frames, which it draws, or in View mode for the camera. */
function TouchLayer({size, handleInsets, isViewMode}) {
  const store = useStore();
  const camera = useSelector(selectCamera);
  const selectedTargetId = useSelector(selectSelectedTargetId);
  const view = useMemo(
    () => createFrameView(camera, size, handleInsets),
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
          <UnselectedFrames selectedTargetId={selectedTargetId} view={view} />
          <SelectedFrame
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
