import {StyleSheet} from 'react-native';
import {IconButton as PaperIconButton} from 'react-native-paper';

import {useDisabledProps} from '../hooks';
import {colors, radii, sizes} from '../theme';
import {useGuardedPress} from './gestures/DoubleTapGuard';
import {createIconRenderer} from './icon-renderer';

/** The icon's view fills the button, so that all of a disabled button receives touches. */
const ICON_PADDING = (sizes.touchTarget - sizes.icon) / 2;

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    margin: 0,
  },
});

const VARIANTS = {
  raised: {backgroundColor: colors.raised, iconColor: colors.text},
  plain: {backgroundColor: 'transparent', iconColor: colors.text},
  active: {backgroundColor: colors.accent, iconColor: colors.background},
};

/**
 * A round button whose `label` is read, not shown. `variant` is `raised`, `plain` or `active`. A
 * double tap calls `onPress` once, unless `isRepeatable`.
 */
export default function IconButton({
  label,
  icon,
  variant = 'raised',
  isRepeatable,
  disabledReason,
  onPress,
  style,
  ...props
}) {
  const disabledProps = useDisabledProps(disabledReason);
  const handlePress = useGuardedPress(onPress, isRepeatable);
  const {backgroundColor, iconColor} = VARIANTS[variant];
  return (
    <PaperIconButton
      accessibilityLabel={label}
      icon={createIconRenderer(icon, sizes.icon, ICON_PADDING)}
      iconColor={iconColor}
      onPress={handlePress}
      style={[styles.button, {backgroundColor}, style]}
      {...disabledProps}
      {...props}
    />
  );
}
