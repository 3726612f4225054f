import {Canvas, Image} from '@shopify/react-native-skia';
import {useEffect, useImperativeHandle, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';

import {MAX_LAYER_COUNT} from '../renderer/cross-fade';
import {createFramePresenter} from './frame-presenter';

/** The cubic B-spline hides the pixel grid of a frame with less than a pixel for each point. */
const SOFT_SAMPLING = {B: 1, C: 0};

/** The Catmull–Rom filter leaves an unscaled frame as it is. */
const SHARP_SAMPLING = {B: 0, C: 0.5};

const LAYER_INDICES = [...Array(MAX_LAYER_COUNT).keys()];

const styles = StyleSheet.create({
  canvas: {flex: 1, pointerEvents: 'none'},
});

function LayerImage({layers, index, bounds}) {
  const image = useDerivedValue(() => layers.value[index]?.image ?? null);
  const weight = useDerivedValue(() => layers.value[index]?.weight ?? 0);
  const sampling = useDerivedValue(() =>
    image.value?.width() < Math.floor(bounds.value.width)
      ? SOFT_SAMPLING
      : SHARP_SAMPLING,
  );
  return (
    <Image
      blendMode="plus"
      fit="cover"
      image={image}
      opacity={weight}
      rect={bounds}
      sampling={sampling}
    />
  );
}

/**
 * Draws RGBA frames with Skia. A new frame redraws the canvas without a React render.
 * @param {import('../service-types').PixelViewProps} props
 */
export default function PixelView({ref, style}) {
  const layers = useSharedValue([]);
  const bounds = useSharedValue({x: 0, y: 0, width: 0, height: 0});
  const presentFrame = useMemo(() => createFramePresenter(layers), [layers]);

  useImperativeHandle(ref, () => ({drawFrame: presentFrame}), [presentFrame]);
  useEffect(() => () => presentFrame(null), [presentFrame]);

  // A render of Canvas records its scene again, which blocks on the UI runtime to read `layers`.
  const canvas = useMemo(
    () => (
      <Canvas colorSpace="srgb" style={styles.canvas}>
        {LAYER_INDICES.map((index) => (
          <LayerImage
            key={index}
            layers={layers}
            index={index}
            bounds={bounds}
          />
        ))}
      </Canvas>
    ),
    [bounds, layers],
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
