import {StyleSheet, View} from 'react-native';

import {useServices} from '../../hooks';

/** Fills its parent with the `PixelView` of `ref`, which a screen reader calls `label`. */
export default function LabelledPixels({ref, label}) {
  const {PixelView} = useServices();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={StyleSheet.absoluteFill}>
      <PixelView ref={ref} style={StyleSheet.absoluteFill} />
    </View>
  );
}
