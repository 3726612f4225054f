import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes} from '../../theme';

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -sizes.touchTarget / 2,
    alignItems: 'center',
  },
  selectedTarget: {zIndex: 1},
  tick: {
    width: 2,
    height: 7,
    borderRadius: 1,
    backgroundColor: colors.disabled,
  },
  selectedTick: {backgroundColor: colors.accent},
  ring: {
    marginTop: 2,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  narrowRing: {paddingHorizontal: 1},
  selectedRing: {marginTop: 0, borderWidth: 2, borderColor: colors.accent},
  swatch: {
    width: 26,
    height: 26,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.text,
  },
  narrowSwatch: {width: 8, borderWidth: 1},
});

/** A stop's marker below the gradient. The bar handles touches; `onSelect` serves screen readers. */
export default function InnerStop({
  label,
  color,
  centerX,
  isSelected,
  isCrowded,
  onSelect,
}) {
  const isNarrow = isCrowded && !isSelected;
  return (
    <View
      accessible
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityActions={[{name: 'activate'}]}
      onAccessibilityAction={onSelect}
      style={[
        styles.target,
        isSelected && styles.selectedTarget,
        {left: centerX},
      ]}>
      <View style={[styles.tick, isSelected && styles.selectedTick]} />
      <View
        style={[
          styles.ring,
          isNarrow && styles.narrowRing,
          isSelected && styles.selectedRing,
        ]}>
        <View
          style={[
            styles.swatch,
            isNarrow && styles.narrowSwatch,
            {backgroundColor: color},
          ]}
        />
      </View>
    </View>
  );
}
