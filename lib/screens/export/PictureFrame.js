import {StyleSheet, View} from 'react-native';

import {cardStyles, useLayoutSize} from '../../components';
import Checkerboard from './Checkerboard';
import {fitSize} from './fit-size';

const styles = StyleSheet.create({
  bounds: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  // Absolute, so that the frame's size cannot feed back into the bounds that it is fitted to.
  frame: {position: 'absolute', boxSizing: 'content-box'},
});

/** Centers the largest frame with the aspect ratio of `size` in its bounds, around `children`. */
export default function PictureFrame({size, isTransparent, style, children}) {
  const [bounds, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={[styles.bounds, style]}>
      <View
        style={[
          cardStyles.picture,
          styles.frame,
          bounds && fitSize(size, bounds),
        ]}>
        {isTransparent && <Checkerboard />}
        {children}
      </View>
    </View>
  );
}
