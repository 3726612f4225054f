import {StyleSheet, View} from 'react-native';

import {Touchable} from '../../components';
import {colors, radii} from '../../theme';

/** The touch target of an edge stop, which is larger than the others'. */
export const EDGE_TARGET_SIZE = 56;

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: EDGE_TARGET_SIZE,
    height: EDGE_TARGET_SIZE,
    marginLeft: -EDGE_TARGET_SIZE / 2,
    padding: 2,
  },
  ring: {
    flex: 1,
    padding: 2,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  selectedRing: {borderColor: colors.accent},
  swatch: {
    flex: 1,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.text,
  },
});

/** The stop at one end of the gradient. It can be selected, but not moved. */
export default function EdgeStop({
  label,
  color,
  centerX,
  isSelected,
  onSelect,
}) {
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      onLongPress={onSelect}
      style={[styles.target, {left: centerX}]}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.swatch, {backgroundColor: color}]} />
      </View>
    </Touchable>
  );
}
