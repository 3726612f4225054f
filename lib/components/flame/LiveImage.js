import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {TRANSITION_MS} from '../../theme';
import Checkerboard from '../Checkerboard';
import ImageLayer from './ImageLayer';

const styles = StyleSheet.create({
  image: {...StyleSheet.absoluteFill, overflow: 'hidden'},
});

/**
 * Fills its parent with the frames of a `useLiveRender`, whose `imageProps` it takes. After the
 * camera or the viewport changes, the last sharp frame is retained on top, and the frames of the
 * new view fill the area around it. `children` are a placeholder, such as a thumbnail, which covers
 * the first coarse frames. A screen reader calls the image `label`, if there is one.
 */
export default function LiveImage({
  viewSize,
  isTransparent,
  displayedView,
  isPlaceholderVisible,
  currentLayerRef,
  retainedLayerRef,
  label,
  children,
}) {
  const labelProps = label && {
    accessible: true,
    role: 'img',
    'aria-label': label,
  };
  const layerProps = {viewSize, displayedView};
  const placeholderStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isPlaceholderVisible.get() ? 1 : 0, {
      duration: TRANSITION_MS,
    }),
  }));
  return (
    <View {...labelProps} style={styles.image}>
      <ImageLayer
        ref={currentLayerRef}
        testID="current-image"
        {...layerProps}
      />
      <ImageLayer
        ref={retainedLayerRef}
        testID="retained-image"
        {...layerProps}>
        {isTransparent && <Checkerboard />}
      </ImageLayer>
      {children && (
        <Animated.View style={[StyleSheet.absoluteFill, placeholderStyle]}>
          {children}
        </Animated.View>
      )}
    </View>
  );
}
