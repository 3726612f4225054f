import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
});

/** A pressable row: an optional icon, a label over an optional description, then `children`. */
export default function ListRow({
  label,
  description,
  icon,
  isDestructive = false,
  disabledReason,
  style,
  children,
  ...props
}) {
  const enabledColor = isDestructive ? 'destructive' : 'text';
  const color = disabledReason ? 'disabled' : enabledColor;
  const caption = disabledReason || description;
  return (
    <Touchable
      label={label}
      accessibilityHint={caption}
      disabledReason={disabledReason}
      style={[styles.row, style]}
      {...props}>
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.texts}>
        <Text color={color}>{label}</Text>
        {caption && (
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        )}
      </View>
      {children}
    </Touchable>
  );
}
