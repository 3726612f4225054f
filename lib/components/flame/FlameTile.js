import ImageOff from 'lucide-react-native/icons/image-off';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {useServices, useTileRender} from '../../hooks';
import Icon from '../Icon';

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

/**
 * A small square image of `project`, rendered at background priority. `size` is its side in
 * points.
 */
function FlameTile({project, size, style}) {
  const {PixelView} = useServices();
  const {pixelViewRef, status} = useTileRender(project, size);
  return (
    <View style={[styles.tile, {width: size}, style]}>
      <PixelView ref={pixelViewRef} style={StyleSheet.absoluteFill} />
      {status === 'failed' && <Icon icon={ImageOff} color="secondary" />}
    </View>
  );
}

export default memo(FlameTile);
