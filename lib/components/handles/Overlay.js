import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';

const styles = StyleSheet.create({
  overlay: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});

/** An SVG layer over its parent, which touches and screen readers pass through. */
export default function Overlay({children}) {
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="100%" height="100%">
        {children}
      </Svg>
    </View>
  );
}
