import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';

import {getContrastColor, Row, Touchable} from '../components';
import {colors, radii, spacing} from '../theme';

const styles = StyleSheet.create({
  row: {gap: 0},
  target: {padding: spacing.xs},
  swatch: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.disabled,
  },
});

/** A row of `swatches`, each `{color, label}`, followed by `children`. */
export default function Swatches({swatches, value, onChange, children}) {
  return (
    <Row style={styles.row}>
      {swatches.map(({color, label}) => (
        <Touchable
          key={color}
          role="radio"
          label={label}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.target}>
          <View style={[styles.swatch, {backgroundColor: color}]}>
            {color === value && (
              <Check color={getContrastColor(color)} size={18} />
            )}
          </View>
        </Touchable>
      ))}
      {children}
    </Row>
  );
}
