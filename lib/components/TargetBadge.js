import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../theme';
import {getContrastColor} from './color-contrast';
import Text from './Text';

const styles = StyleSheet.create({
  badge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
});

/** The colored mark of a Move or the Lens. Its props are the result of `getTargetAppearance`. */
export default function TargetBadge({text, color}) {
  return (
    <View style={[styles.badge, {backgroundColor: color}]}>
      <Text
        variant="label"
        allowFontScaling={false}
        style={{color: getContrastColor(color)}}>
        {text}
      </Text>
    </View>
  );
}
