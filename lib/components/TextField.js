import {useEffect, useState} from 'react';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';

import {
  colors,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '../theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** Android fills a selection with this color as it is, while iOS makes it translucent. */
const SELECTION_COLOR = Platform.select({
  android: `${colors.accent}66`,
  default: colors.accent,
});

const styles = StyleSheet.create({
  field: {gap: 6},
  box: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  focusedBox: {borderColor: colors.accent},
  invalidBox: {borderColor: colors.destructive},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    color: colors.text,
  },
});

/**
 * A text input with its label above and its `error` below. With an `icon`, as for a search, the
 * label becomes the placeholder. `children` follow the input; other props go to `TextInput`.
 */
export default function TextField({
  label,
  error,
  icon,
  style,
  children,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);

  // On a phone, the role `alert` announces nothing.
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  return (
    <View style={[styles.field, style]}>
      {!icon && (
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      )}
      <Row
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error && styles.invalidBox,
        ]}>
        {icon && <Icon icon={icon} color="secondary" size={18} />}
        <TextInput
          aria-label={label}
          placeholder={icon ? label : undefined}
          placeholderTextColor={colors.secondary}
          selectionColor={SELECTION_COLOR}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          keyboardAppearance="dark"
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...props}
        />
        {children}
      </Row>
      {error && (
        <Text role="alert" variant="caption" color="destructive">
          {error}
        </Text>
      )}
    </View>
  );
}
