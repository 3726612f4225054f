import {Pressable, StyleSheet, View} from 'react-native';

import {useDisabledProps} from '../hooks';
import {sizes} from '../theme';
import {useGuardedPress} from './gestures/DoubleTapGuard';

const styles = StyleSheet.create({
  target: {minWidth: sizes.touchTarget, minHeight: sizes.touchTarget},
  pressed: {opacity: 0.6},
});

/**
 * The base of custom controls: a labelled touch target that dims while it is pressed. A double tap
 * calls `onPress` once, unless `isRepeatable`.
 */
export default function Touchable({
  label,
  role = 'button',
  isRepeatable,
  disabledReason,
  onPress,
  style,
  children,
  ...props
}) {
  const disabledProps = useDisabledProps(disabledReason);
  const handlePress = useGuardedPress(onPress, isRepeatable);
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      {...disabledProps}
      {...props}>
      {children}
      {disabledProps.disabled && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Pressable>
  );
}
