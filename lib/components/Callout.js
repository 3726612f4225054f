import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md},
  content: {flex: 1},
  action: {alignSelf: 'center'},
});

/** A warning in a card, with an optional `action` beside the text. */
export default function Callout({title, message, action}) {
  return (
    <Card aria-live="polite" style={styles.card}>
      <Icon icon={TriangleAlert} color="warning" />
      <View style={styles.content}>
        <Text variant="bodyBold">{title}</Text>
        <Text variant="caption" color="secondary">
          {message}
        </Text>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}
