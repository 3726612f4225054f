import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes} from '../../theme';

/** The touch target of an edge stop, which is larger than the others'. */
export const EDGE_TARGET_SIZE = 56;

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    bottom: 0,
    height: EDGE_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  edgeTarget: {zIndex: 1},
  selectedTarget: {zIndex: 2},
  ring: {
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  narrowRing: {padding: 1},
  selectedRing: {borderWidth: 2, borderColor: colors.accent},
  dot: {
    width: 26,
    height: 26,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.text,
  },
  edgeDot: {width: 34, height: 34},
  narrowDot: {width: 8, height: 22, borderWidth: 1},
});

/** One stop under the gradient. The bar handles touches; `onActivate` serves screen readers. */
export default function StopMarker({
  label,
  color,
  centerX,
  isEdge,
  isSelected,
  isCrowded,
  onActivate,
}) {
  const width = isEdge ? EDGE_TARGET_SIZE : sizes.touchTarget;
  const isNarrow = isCrowded && !isEdge && !isSelected;
  return (
    <View
      accessible
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityActions={[{name: 'activate'}]}
      onAccessibilityAction={onActivate}
      style={[
        styles.target,
        isEdge && styles.edgeTarget,
        isSelected && styles.selectedTarget,
        {left: centerX - width / 2, width},
      ]}>
      <View
        style={[
          styles.ring,
          isNarrow && styles.narrowRing,
          isSelected && styles.selectedRing,
        ]}>
        <View
          style={[
            styles.dot,
            isNarrow && styles.narrowDot,
            isEdge && styles.edgeDot,
            {backgroundColor: color},
          ]}
        />
      </View>
    </View>
  );
}
