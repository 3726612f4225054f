import {useEffect} from 'react';
import {View} from 'react-native';

/** Reports the height of `children` to `onHeightChange`, and 0 when it unmounts. */
export default function MeasuredView({onHeightChange, style, children}) {
  useEffect(() => () => onHeightChange(0), [onHeightChange]);
  return (
    <View
      onLayout={({nativeEvent}) => onHeightChange(nativeEvent.layout.height)}
      style={style}>
      {children}
    </View>
  );
}
