import {StyleSheet} from 'react-native';

import {Card, Spinner, Text} from '../../components';
import {spacing} from '../../theme';

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.md,
  },
});

/** Shown until the trace is ready. The card keeps it legible on any art. */
export default function TraceProgress() {
  return (
    <Card style={styles.card}>
      <Spinner label="Tracing the piece" />
      <Text aria-hidden color="secondary">
        Tracing the piece…
      </Text>
    </Card>
  );
}
