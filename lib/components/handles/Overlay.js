import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg from 'react-native-svg';

import {clampToRange} from '../../math/scalar';

/** Bounds are multiples of this many points, so that most moves need no new layout. */
const BOUNDS_STEP = 16;

const styles = StyleSheet.create({
  overlay: {position: 'absolute', pointerEvents: 'none'},
});

/** Returns the start and length of the part of 0 to `max` that holds `values` and their `margin`. */
function getExtent(values, margin, max) {
  const clampSteps = (stepCount) =>
    clampToRange(stepCount * BOUNDS_STEP, {min: 0, max});
  const finiteValues = values.filter(Number.isFinite);
  const start = clampSteps(
    Math.floor((Math.min(...finiteValues) - margin) / BOUNDS_STEP),
  );
  const end = clampSteps(
    Math.ceil((Math.max(...finiteValues) + margin) / BOUNDS_STEP),
  );
  return [start, end - start];
}

/**
 * An SVG layer in its parent's coordinates, which touches and screen readers pass through. It
 * covers only `points` and a `margin` around them, because on Android react-native-svg allocates a
 * bitmap of the layer's size for each change.
 */
export default function Overlay({points, margin = 0, children}) {
  const windowSize = useWindowDimensions();
  const [left, width] = getExtent(
    points.map(({x}) => x),
    margin,
    windowSize.width,
  );
  const [top, height] = getExtent(
    points.map(({y}) => y),
    margin,
    windowSize.height,
  );
  if (width <= 0 || height <= 0) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.overlay, {left, top}]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${left} ${top} ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}
