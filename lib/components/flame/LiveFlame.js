import {View} from 'react-native';

import {useLayoutSize} from '../../hooks';
import LivePixels from './LivePixels';

/** `LivePixels` within the bounds that `style` gives. */
export default function LiveFlame({style, ...props}) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={style}>
      {size && <LivePixels size={size} {...props} />}
    </View>
  );
}
