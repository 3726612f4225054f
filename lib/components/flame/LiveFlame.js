import {View} from 'react-native';

import {useLayoutSize} from '../../hooks';
import LivePixels from './LivePixels';

/** Shows `project` within the bounds that `style` gives, sharpening while it is unchanged. */
export default function LiveFlame({project, isTransparent = false, style}) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={style}>
      {size && (
        <LivePixels
          project={project}
          size={size}
          isTransparent={isTransparent}
        />
      )}
    </View>
  );
}
