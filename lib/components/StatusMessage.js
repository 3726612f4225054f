import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../theme';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.screen,
  },
  badge: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  text: {maxWidth: 340, textAlign: 'center'},
});

/** Fills its parent with an empty, busy or error state. `isBusy` shows a spinner instead of `icon`. */
export default function StatusMessage({
  icon,
  color = 'secondary',
  isBusy = false,
  title,
  message,
  style,
  children,
}) {
  return (
    <View aria-live="polite" style={[styles.container, style]}>
      {(icon || isBusy) && (
        <View style={styles.badge}>
          {isBusy ? (
            <Spinner label={title} />
          ) : (
            <Icon icon={icon} color={color} size={28} />
          )}
        </View>
      )}
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      {message && (
        <Text color="secondary" style={styles.text}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}
