import {StyleSheet, View} from 'react-native';

import {useLayoutSize} from '../../hooks';
import {colors, radii} from '../../theme';
import {cardStyles, Checkerboard} from '..';
import {fitSize} from './fit-size';

/** Of the shorter side, so that the corners of a narrow box hide little of the image. */
const MAX_RADIUS_FRACTION = 1 / 8;

const styles = StyleSheet.create({
  bounds: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  // Absolute, so that the box's size cannot feed back into the bounds that it is fitted to.
  box: {
    position: 'absolute',
    boxSizing: 'content-box',
    borderColor: colors.disabled,
  },
});

function getBoxStyle(size, bounds) {
  const {width, height} = fitSize(size, bounds);
  const maxRadius = MAX_RADIUS_FRACTION * Math.min(width, height);
  return {width, height, borderRadius: Math.min(radii.card, maxRadius)};
}

/** Centers the largest box with the aspect ratio of `size` in its bounds, around `children`. */
export default function ImageBox({size, isTransparent, style, children}) {
  const [bounds, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={[styles.bounds, style]}>
      <View
        style={[
          cardStyles.image,
          styles.box,
          bounds && getBoxStyle(size, bounds),
        ]}>
        {isTransparent && <Checkerboard />}
        {children}
      </View>
    </View>
  );
}
