import {StyleSheet} from 'react-native';
import {Button as PaperButton} from 'react-native-paper';

import {useDisabledProps} from '../hooks';
import {
  colors,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '../theme';
import {useGuardedPress} from './gestures/DoubleTapGuard';
import {createIconRenderer} from './icon-renderer';
import Spinner from './Spinner';

const styles = StyleSheet.create({
  button: {borderRadius: radii.button},
  content: {minHeight: sizes.button, paddingHorizontal: spacing.xs},
  label: {...typography.bodyBold, fontSize: 16, flexShrink: 1},
  compactButton: {borderRadius: radii.round},
  compactContent: {minHeight: sizes.touchTarget, paddingHorizontal: 6},
  compactLabel: {...typography.captionBold, flexShrink: 1},
});

const VARIANTS = {
  primary: {buttonColor: colors.text, textColor: colors.background},
  secondary: {buttonColor: colors.raised, textColor: colors.text},
  destructive: {buttonColor: colors.destructive, textColor: colors.background},
  text: {mode: 'text', textColor: colors.accent},
};

// Paper's own `loading` indicator has no accessible name.
const renderSpinner = ({color}) => <Spinner label="Working" color={color} />;

/**
 * A button with a text label. `variant` is `primary` (one for each screen), `secondary`,
 * `destructive` or `text`; `isCompact` makes it a pill of the minimum height. It ignores presses
 * while `isBusy`, and the second tap of a double tap unless `isRepeatable`.
 */
export default function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'secondary',
  isCompact = false,
  isBusy = false,
  isRepeatable,
  disabledReason,
  onPress,
  style,
}) {
  const disabledProps = useDisabledProps(disabledReason);
  const handlePress = useGuardedPress(
    () => (isBusy ? undefined : onPress()),
    isRepeatable,
  );
  const renderIcon =
    icon && createIconRenderer(icon, isCompact ? 18 : sizes.icon);
  return (
    <PaperButton
      compact
      mode="contained"
      {...VARIANTS[variant]}
      {...disabledProps}
      accessibilityLabel={accessibilityLabel}
      icon={isBusy ? renderSpinner : renderIcon}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onPress={handlePress}
      style={[isCompact ? styles.compactButton : styles.button, style]}
      contentStyle={isCompact ? styles.compactContent : styles.content}
      labelStyle={isCompact ? styles.compactLabel : styles.label}>
      {label}
    </PaperButton>
  );
}
