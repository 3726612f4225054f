import {memo, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSelector, useStore} from 'react-redux';

import {TouchArea} from '../../../components';
import {createHandleView} from '../../../components/handles';
import {useCameraListeners, useUndoStep} from '../../../hooks';
import {
  selectAreControlsHidden,
  selectIsViewMode,
  selectProject,
  selectSelectedTargetId,
  setControlsHidden,
  updateProject,
} from '../../../store/editor';
import SelectedHandles from './SelectedHandles';
import UnselectedHandles from './UnselectedHandles';
import {useShapeListeners} from './use-shape-listeners';

const ACTIVATE_ACTIONS = [{name: 'activate'}];

const styles = StyleSheet.create({
  handles: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});

const selectCamera = (state) => selectProject(state).camera;

/**
 * Takes the canvas's touches: for the handles, which it draws with the animated `handlesStyle`, or
 * in View mode for the camera. There a single tap hides or shows the controls.
 */
function TouchLayer({size, handleInsets, handlesStyle}) {
  const {dispatch, getState} = useStore();
  const camera = useSelector(selectCamera);
  const isViewMode = useSelector(selectIsViewMode);
  const selectedTargetId = useSelector(selectSelectedTargetId);
  const view = useMemo(
    () => createHandleView(camera, size, handleInsets),
    [camera, handleInsets, size],
  );
  const {beginUndoStep, endUndoStep} = useUndoStep();
  const {
    listeners: shapeListeners,
    pinnedProjection,
    cornerOffset,
  } = useShapeListeners(view);

  function toggleControls() {
    // A single tap is reported after a delay, during which the mode can change.
    if (selectIsViewMode(getState())) {
      dispatch(setControlsHidden(!selectAreControlsHidden(getState())));
    }
  }

  const cameraListeners = useCameraListeners({
    size,
    getCamera: () => selectCamera(getState()),
    onChange: (nextCamera) => dispatch(updateProject({camera: nextCamera})),
    onSingleTap: toggleControls,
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
      {...(isViewMode && {
        accessibilityHint: 'Hides or shows the controls',
        accessibilityActions: ACTIVATE_ACTIONS,
        onAccessibilityAction: toggleControls,
      })}
      listeners={{
        ...(isViewMode ? cameraListeners : shapeListeners),
        onBegin: beginUndoStep,
        onEnd: endTouch,
      }}
      style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.handles, handlesStyle]}>
        {!isViewMode && selectedTargetId !== undefined && (
          <>
            <UnselectedHandles
              selectedTargetId={selectedTargetId}
              view={view}
              pinnedProjection={pinnedProjection}
            />
            <SelectedHandles
              targetId={selectedTargetId}
              view={view}
              pinnedProjection={pinnedProjection}
              cornerOffset={cornerOffset}
            />
          </>
        )}
      </Animated.View>
    </TouchArea>
  );
}

export default memo(TouchLayer);
