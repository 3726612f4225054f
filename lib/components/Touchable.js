import {Pressable, StyleSheet, View} from 'react-native';

import {useDisabledProps} from '../hooks';
import {sizes} from '../theme';

const styles = StyleSheet.create({
  target: {minWidth: sizes.touchTarget, minHeight: sizes.touchTarget},
  pressed: {opacity: 0.6},
});

/** The base of custom controls: a labelled touch target that dims while it is pressed. */
export default function Touchable({
  label,
  role = 'button',
  disabledReason,
  style,
  children,
  ...props
}) {
  const disabledProps = useDisabledProps(disabledReason);
  return (
    <Pressable
      role={role}
      aria-label={label}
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
