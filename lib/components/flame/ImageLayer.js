import {useImperativeHandle, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {shallowEqual} from 'react-redux';

import {createViewAffine} from '../../engine/camera';
import {useServices} from '../../hooks';
import {getViewTransform} from '../../hooks/use-view-transition';
import {TRANSITION_MS} from '../../theme';

/** A new transform and its frame can reach the screen a display frame apart. The fade hides that. */
const FADE_IN_MS = 100;

/** Returns the map from world to view coordinates of an image that is scaled to cover `viewSize`. */
function getCoveringView({a, c, d, f, width, height}, viewSize) {
  'worklet';

  const scale = Math.max(viewSize.width / width, viewSize.height / height);
  return {
    a: a * scale,
    c: (c - width / 2) * scale + viewSize.width / 2,
    d: d * scale,
    f: (f - height / 2) * scale + viewSize.height / 2,
  };
}

/**
 * Shows the `LiveFrame` that `ref.showFrame` receives, transformed from the camera and viewport of
 * its scene to `displayedView`. `null` fades the layer out. `children` lie behind the frame.
 */
export default function ImageLayer({
  ref,
  viewSize,
  displayedView,
  testID,
  children,
}) {
  const {PixelView} = useServices();
  const pixelViewRef = useRef(null);
  const lastFrameViewRef = useRef(null);
  const frameView = useSharedValue(null);
  const opacity = useSharedValue(0);

  function hideFrame() {
    lastFrameViewRef.current = null;
    opacity.set(withTiming(0, {duration: TRANSITION_MS}));
    pixelViewRef.current.drawFrame(null, TRANSITION_MS);
  }

  function showFrame({frame, scene: {project, size}, blendMs}) {
    const {width, height} = size;
    const view = {...createViewAffine(project.camera, size), width, height};
    const isSameView = shallowEqual(view, lastFrameViewRef.current);
    if (!isSameView) {
      lastFrameViewRef.current = view;
      frameView.set(view);
      opacity.set(0);
      opacity.set(withTiming(1, {duration: FADE_IN_MS}));
    }
    pixelViewRef.current.drawFrame(frame, isSameView ? blendMs : 0);
  }

  useImperativeHandle(ref, () => ({
    showFrame: (liveFrame) => (liveFrame ? showFrame(liveFrame) : hideFrame()),
  }));

  const style = useAnimatedStyle(() => {
    const to = displayedView.get();
    const from = frameView.get()
      ? getCoveringView(frameView.get(), viewSize)
      : to;
    return {...getViewTransform(from, to), opacity: opacity.get()};
  });

  return (
    <Animated.View testID={testID} style={[StyleSheet.absoluteFill, style]}>
      {children}
      <PixelView ref={pixelViewRef} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
