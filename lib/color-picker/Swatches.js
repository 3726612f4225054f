import Check from 'lucide-react-native/icons/check';
import {StyleSheet} from 'react-native';

import {getContrastColor, Row, Touchable} from '../components';
import {colors, radii} from '../theme';

const styles = StyleSheet.create({
  swatch: {
    flex: 1,
    maxWidth: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.selected,
  },
});

/** A row of `swatches`, each `{color, label}`, followed by `children`. */
export default function Swatches({swatches, value, onChange, children}) {
  return (
    <Row>
      {swatches.map(({color, label}) => (
        <Touchable
          key={color}
          role="radio"
          label={label}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.swatch, {backgroundColor: color}]}>
          {color === value && (
            <Check color={getContrastColor(color)} size={18} />
          )}
        </Touchable>
      ))}
      {children}
    </Row>
  );
}
