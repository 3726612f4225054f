import {Canvas, FilterMode, Image} from '@shopify/react-native-skia';
import {useEffect, useImperativeHandle, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';

import {createFramePresenter} from './frame-presenter';

const SAMPLING = {filter: FilterMode.Linear};

const styles = StyleSheet.create({
  canvas: {flex: 1, pointerEvents: 'none'},
});

/**
 * Draws RGBA frames with Skia. A new frame redraws the canvas without a React render.
 * @param {import('../service-types').PixelViewProps} props
 */
export default function PixelView({ref, style}) {
  const image = useSharedValue(null);
  const bounds = useSharedValue({x: 0, y: 0, width: 0, height: 0});
  const presentFrame = useMemo(() => createFramePresenter(image), [image]);

  useImperativeHandle(ref, () => ({drawFrame: presentFrame}), [presentFrame]);
  useEffect(() => () => presentFrame(null), [presentFrame]);

  // A render of Canvas records its scene again, which blocks on the UI runtime to read `image`.
  const canvas = useMemo(
    () => (
      <Canvas colorSpace="srgb" style={styles.canvas}>
        <Image fit="cover" image={image} rect={bounds} sampling={SAMPLING} />
      </Canvas>
    ),
    [bounds, image],
  );

  const handleLayout = ({nativeEvent: {layout}}) => {
    bounds.set({x: 0, y: 0, width: layout.width, height: layout.height});
  };

  return (
    <View onLayout={handleLayout} style={style}>
      {canvas}
    </View>
  );
}
