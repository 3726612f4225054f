import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../theme';
import Icon from './Icon';
import Text from './Text';

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  badge: {
    padding: spacing.screen,
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  text: {maxWidth: 340, textAlign: 'center'},
});

/** Fills its parent with an empty or error state. */
export default function StatusMessage({
  icon,
  color = 'secondary',
  title,
  message,
  style,
  children,
}) {
  return (
    <View aria-live="polite" style={[styles.container, style]}>
      {icon && (
        <View style={styles.badge}>
          <Icon icon={icon} color={color} size={28} />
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
