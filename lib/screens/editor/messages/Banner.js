import {StyleSheet, View} from 'react-native';

import {Button, Card, Icon, Row, Text} from '../../../components';
import {useIsNarrowWindow} from '../../../hooks';
import {spacing} from '../../../theme';

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: spacing.xs},
  content: {
    flex: 1,
    gap: spacing.md,
    paddingVertical: 6,
    paddingLeft: spacing.md,
  },
  texts: {flex: 1},
});

/**
 * A short message over the canvas. `actions` are the props of its buttons. `isCompact` omits
 * `message`, and a narrow window omits `icon`.
 */
export default function Banner({
  title,
  message,
  icon,
  color,
  actions,
  isCompact,
}) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Card aria-live="polite" style={styles.card}>
      <Row style={styles.content}>
        {!isNarrow && <Icon icon={icon} color={color} />}
        <View style={styles.texts}>
          <Text variant="captionBold">{title}</Text>
          {!isCompact && (
            <Text variant="caption" color="secondary">
              {message}
            </Text>
          )}
        </View>
      </Row>
      {actions.map((action) => (
        <Button key={action.label} isCompact variant="text" {...action} />
      ))}
    </Card>
  );
}
