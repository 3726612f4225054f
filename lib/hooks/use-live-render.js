import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {shallowEqual} from 'react-redux';

import {createViewAffine} from '../engine/camera';
import {getImageFields} from '../renderer/image-fields';
import {INITIAL_LIVE_STATUS} from '../renderer/live';
import {getRenderSize} from './render-scale';
import {useIsScreenVisible} from './use-is-screen-visible';
import {useServices} from './use-services';
import {useSetting} from './use-setting';
import {useViewTransition} from './use-view-transition';

/** Bounds the histogram of a tablet's screen to 32 MB. */
const MAX_PIXEL_COUNT = 2e6;

const isSameScene = (
  {project, ...view},
  {project: otherProject, ...otherView},
) =>
  shallowEqual(view, otherView) &&
  shallowEqual(getImageFields(project), getImageFields(otherProject));

/**
 * Runs a live render into a `LiveImage` while the screen is visible. Frames bypass React.
 * @param {import('../engine/camera').Size} viewSize The size of the view in points. A new viewport
 *   is passed once, with its final value, and the image moves there by itself.
 * @param {boolean} [isTransparent]
 * @param {boolean} [isPaused] Keeps the image, and leaves the workers to other jobs.
 * @returns {{
 *   imageProps: object,
 *   transitionStyle: object,
 *   status: import('../renderer/live').LiveStatus,
 *   showProject: (project: import('../project/types').Project) => void,
 *   retryRender: () => void,
 * }} `imageProps` are for the `LiveImage`. `transitionStyle` makes an `Animated.View` that is laid
 *   out for `viewSize` move with the image. `showProject` changes identity whenever it must be
 *   called again.
 */
export function useLiveRender(
  viewSize,
  isTransparent = false,
  isPaused = false,
) {
  const {renderer} = useServices();
  const [liveQuality] = useSetting('liveQuality');
  const isRunning = useIsScreenVisible() && !isPaused;
  const {displayedView, transitionStyle, setView} = useViewTransition();
  const isPlaceholderVisible = useSharedValue(true);
  const currentLayerRef = useRef(null);
  const retainedLayerRef = useRef(null);
  const sceneRef = useRef(null);
  const size = useMemo(
    () => getRenderSize(viewSize, MAX_PIXEL_COUNT),
    [viewSize],
  );
  const [status, setStatus] = useState(INITIAL_LIVE_STATUS);
  const [liveRender] = useState(() =>
    renderer.createLiveRender({
      onFrame(liveFrame) {
        currentLayerRef.current?.showFrame(liveFrame);
        if (liveFrame.frame.width === liveFrame.scene.size.width) {
          isPlaceholderVisible.set(false);
        }
      },
      onRetainedFrame: (liveFrame) =>
        retainedLayerRef.current?.showFrame(liveFrame),
      onStatusChange: setStatus,
    }),
  );

  useEffect(() => {
    if (isRunning) {
      liveRender.resume();
    } else {
      liveRender.pause();
    }
  }, [isRunning, liveRender]);

  useEffect(
    () => () => {
      sceneRef.current = null;
      liveRender.stop();
    },
    [liveRender],
  );

  const showProject = useCallback(
    (project) => {
      const scene = {project, size, liveQuality, isTransparent};
      if (!sceneRef.current || !isSameScene(scene, sceneRef.current)) {
        if (sceneRef.current) {
          isPlaceholderVisible.set(false);
        }
        sceneRef.current = scene;
        setView(createViewAffine(project.camera, viewSize));
        liveRender.start(scene);
      }
    },
    [
      isPlaceholderVisible,
      isTransparent,
      liveQuality,
      liveRender,
      setView,
      size,
      viewSize,
    ],
  );

  return {
    imageProps: {
      viewSize,
      isTransparent,
      displayedView,
      isPlaceholderVisible,
      currentLayerRef,
      retainedLayerRef,
    },
    transitionStyle,
    status,
    showProject,
    retryRender: () => liveRender.start(sceneRef.current),
  };
}
