import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.md},
  content: {flex: 1},
  actions: {flexWrap: 'wrap', marginTop: spacing.sm},
});

/** A warning or a hint in a card. `children` are its buttons. */
export default function Callout({
  title,
  message,
  icon = TriangleAlert,
  color = 'warning',
  style,
  children,
}) {
  return (
    <Card aria-live="polite" style={[styles.card, style]}>
      <Icon icon={icon} color={color} />
      <View style={styles.content}>
        <Text variant="bodyBold">{title}</Text>
        <Text variant="caption" color="secondary">
          {message}
        </Text>
        {children && <Row style={styles.actions}>{children}</Row>}
      </View>
    </Card>
  );
}
