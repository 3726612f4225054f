import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md},
  content: {flex: 1},
  action: {alignSelf: 'center'},
  actions: {flexWrap: 'wrap', marginTop: spacing.sm},
});

/** A warning or a hint in a card. `action` goes beside the text, and `children` below it. */
export default function Callout({
  title,
  message,
  icon = TriangleAlert,
  color = 'warning',
  action,
  children,
}) {
  return (
    <Card aria-live="polite" style={styles.card}>
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.content}>
        <Text variant="bodyBold">{title}</Text>
        <Text variant="caption" color="secondary">
          {message}
        </Text>
        {children && <Row style={styles.actions}>{children}</Row>}
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}
