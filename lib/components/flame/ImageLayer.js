import {useImperativeHandle, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {createViewAffine} from '../../engine/camera';
import {useServices} from '../../hooks';
import {getViewTransform} from '../../hooks/use-view-transition';

/** Keeps the image that `ref.showImage` receives in register with `displayedView`. */
export default function ImageLayer({ref, viewSize, displayedView, children}) {
  const {PixelView} = useServices();
  const pixelViewRef = useRef(null);
  const imageView = useSharedValue(null);

  useImperativeHandle(ref, () => ({
    showImage({frame, scene}) {
      imageView.set(
        createViewAffine(scene.project.camera, {
          ...viewSize,
          viewport: scene.size.viewport,
        }),
      );
      pixelViewRef.current.drawFrame(frame);
    },
  }));

  const style = useAnimatedStyle(() => ({
    transformOrigin: [0, 0, 0],
    transform: getViewTransform(
      imageView.get() ?? displayedView.get(),
      displayedView.get(),
    ),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      {children}
      <PixelView ref={pixelViewRef} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
