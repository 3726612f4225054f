import {StyleSheet, View} from 'react-native';

import {colors, MAX_ROW_FONT_SCALE, radii, spacing} from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const INSET = 3;

const styles = StyleSheet.create({
  segment: {flexGrow: 1, flexShrink: 1, padding: INSET},
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control - INSET,
  },
  pillFace: {paddingHorizontal: spacing.xs, borderRadius: radii.round},
  selectedFace: {backgroundColor: colors.selected},
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  label: {flexShrink: 1},
});

/** One option of a `SegmentedControl`. */
export default function Segment({option, isSelected, isPill, onPress}) {
  const enabledColor = isSelected ? 'text' : 'secondary';
  const color = option.disabledReason ? 'disabled' : enabledColor;
  return (
    <Touchable
      role="radio"
      label={
        option.caption ? `${option.label}, ${option.caption}` : option.label
      }
      aria-checked={isSelected}
      disabledReason={option.disabledReason}
      onPress={onPress}
      style={styles.segment}>
      <View
        style={[
          styles.face,
          isPill && styles.pillFace,
          isSelected && styles.selectedFace,
        ]}>
        <View style={styles.labelRow}>
          {option.icon && <Icon icon={option.icon} color={color} size={16} />}
          <Text
            variant="captionBold"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
            adjustsFontSizeToFit
            style={styles.label}>
            {option.label}
          </Text>
        </View>
        {option.caption && (
          <Text
            variant="label"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
            adjustsFontSizeToFit>
            {option.caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
