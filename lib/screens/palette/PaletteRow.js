import {StyleSheet} from 'react-native';

import {Gradient, Row, Text, Touchable} from '../../components';
import {colors, radii, spacing} from '../../theme';

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedChoice: {borderColor: colors.accent},
  gradient: {width: '42%', height: 28, borderRadius: spacing.sm},
  name: {flex: 1},
});

/** A palette that a tap applies, followed by `children`. */
export default function PaletteRow({palette, isSelected, onPress, children}) {
  return (
    <Row>
      <Touchable
        role="radio"
        label={palette.name}
        aria-checked={isSelected}
        onPress={onPress}
        style={[styles.choice, isSelected && styles.selectedChoice]}>
        <Gradient stops={palette.stops} style={styles.gradient} />
        <Text variant="captionBold" numberOfLines={2} style={styles.name}>
          {palette.name}
        </Text>
      </Touchable>
      {children}
    </Row>
  );
}
