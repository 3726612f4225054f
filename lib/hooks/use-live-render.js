import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {shallowEqual} from 'react-redux';

import {createViewAffine} from '../engine/camera';
import {getImageFields} from '../renderer/image-fields';
import {scaleSize} from '../renderer/image-size';
import {INITIAL_LIVE_STATUS} from '../renderer/live';
import {getRenderScale} from './render-scale';
import {useIsScreenVisible} from './use-is-screen-visible';
import {useServices} from './use-services';
import {useSetting} from './use-setting';
import {useViewTransition} from './use-view-transition';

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
export function useLiveRender(viewSize, isTransparent = false) {
  const {renderer} = useServices();
  const [liveQuality] = useSetting('liveQuality');
  const isVisible = useIsScreenVisible();
  const {displayedView, transitionStyle, setView} = useViewTransition();
  const pixelViewRef = useRef(null);
  const currentLayerRef = useRef(null);
  const retainedLayerRef = useRef(null);
  const sceneRef = useRef(null);
  const size = useMemo(() => scaleSize(viewSize, getRenderScale()), [viewSize]);
  const [status, setStatus] = useState(INITIAL_LIVE_STATUS);
  const [liveRender] = useState(() =>
    renderer.createLiveRender({
      onImage(image) {
        pixelViewRef.current?.drawFrame(image.frame);
        currentLayerRef.current?.showImage(image);
      },
      onRetainedImage: (image) => retainedLayerRef.current?.showImage(image),
      onStatusChange: setStatus,
    }),
  );

  useEffect(() => {
    if (isVisible) {
      liveRender.resume();
    } else {
      liveRender.pause();
    }
  }, [isVisible, liveRender]);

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
        sceneRef.current = scene;
        setView(createViewAffine(project.camera, viewSize));
        liveRender.start(scene);
      }
    },
    [isTransparent, liveQuality, liveRender, setView, size, viewSize],
  );

  return {
    imageProps: {
      viewSize,
      isTransparent,
      displayedView,
      currentLayerRef,
      retainedLayerRef,
    },
    pixelViewRef,
    transitionStyle,
    status,
    showProject,
    retryRender: () => liveRender.start(sceneRef.current),
  };
}
