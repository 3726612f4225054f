import {StyleSheet, View} from 'react-native';

import {cardStyles, Text, Touchable} from '../../components';
import {scaleSize} from '../../renderer/image-size';
import {colors, radii, spacing} from '../../theme';

/** Outlines of equal area look equally large. */
const OUTLINE_AREA = 24 ** 2;

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  outlineBounds: {height: 38, justifyContent: 'center'},
  outline: {borderRadius: 4, borderWidth: 1.5, borderColor: colors.secondary},
  label: {fontSize: 12},
  dashed: {borderStyle: 'dashed'},
  selected: {borderColor: colors.accent},
});

/** One choice of size, pictured as an outline with the aspect ratio of `size`. */
export default function SizeTile({label, size, isDashed, isSelected, onPress}) {
  const outlineScale = Math.sqrt(OUTLINE_AREA / (size.width * size.height));
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[cardStyles.card, styles.tile, isSelected && styles.selected]}>
      <View style={styles.outlineBounds}>
        <View
          style={[
            styles.outline,
            scaleSize(size, outlineScale),
            isDashed && styles.dashed,
            isSelected && styles.selected,
          ]}
        />
      </View>
      <Text
        variant="captionBold"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
