import {StyleSheet, View} from 'react-native';

import {cardStyles, Icon, Spinner, Text, Touchable} from '../../components';
import {spacing} from '../../theme';

const styles = StyleSheet.create({
  card: {flex: 1, padding: 14},
  icon: {width: 24, height: 24, marginBottom: spacing.xs},
});

/** A way to start a project that is not a preset. */
export default function StarterCard({
  label,
  description,
  icon,
  isBusy,
  onPress,
}) {
  return (
    <Touchable
      label={label}
      accessibilityHint={description}
      onPress={onPress}
      style={[cardStyles.card, styles.card]}>
      <View style={styles.icon}>
        {isBusy ? (
          <Spinner label="Creating the piece" />
        ) : (
          <Icon icon={icon} color="accent" size={24} />
        )}
      </View>
      <Text variant="bodyBold">{label}</Text>
      <Text variant="caption" color="secondary">
        {description}
      </Text>
    </Touchable>
  );
}
