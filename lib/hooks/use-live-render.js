import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {PixelRatio} from 'react-native';
import {shallowEqual} from 'react-redux';

import {scaleSize} from '../renderer/image-size';
import {INITIAL_LIVE_STATUS} from '../renderer/live';
import {useIsScreenVisible} from './use-is-screen-visible';
import {useServices} from './use-services';
import {useSetting} from './use-setting';

/** A change of name or clip leaves the image as it is. */
const omitMetadata = ({name, clip, ...imageFields}) => imageFields;

const isSameScene = (
  {project, ...view},
  {project: otherProject, ...otherView},
) =>
  shallowEqual(view, otherView) &&
  shallowEqual(omitMetadata(project), omitMetadata(otherProject));

/**
 * Runs a live render into a `PixelView` while the screen is visible. Frames bypass React.
 * @param {import('../engine/camera').Size} viewSize The size of the view in points.
 * @param {boolean} [isTransparent]
 * @returns {{
 *   pixelViewRef: React.RefObject,
 *   status: import('../renderer/live').LiveStatus,
 *   showProject: (project: import('../project/types').Project) => void,
 *   retryRender: () => void,
 * }} `showProject` changes identity whenever it must be called again.
 */
export function useLiveRender(viewSize, isTransparent = false) {
  const {renderer} = useServices();
  const [liveQuality] = useSetting('liveQuality');
  const isVisible = useIsScreenVisible();
  const pixelViewRef = useRef(null);
  const sceneRef = useRef(null);
  const size = useMemo(() => scaleSize(viewSize, PixelRatio.get()), [viewSize]);
  const [status, setStatus] = useState(INITIAL_LIVE_STATUS);
  const [liveRender] = useState(() =>
    renderer.createLiveRender({
      onFrame: (frame) => pixelViewRef.current?.drawFrame(frame),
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
        liveRender.start(scene);
      }
    },
    [isTransparent, liveQuality, liveRender, size],
  );

  const retryRender = () => liveRender.start(sceneRef.current);

  return {pixelViewRef, status, showProject, retryRender};
}
