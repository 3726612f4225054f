import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card, Section} from '../../components';
import {colors, spacing} from '../../theme';

const styles = StyleSheet.create({
  card: {paddingVertical: 0},
  row: {paddingVertical: spacing.sm},
  dividedRow: {borderTopWidth: 1, borderColor: colors.hairline},
});

/** A titled card with a divider between its `children`. */
export default function SettingsGroup({title, children}) {
  return (
    <Section title={title}>
      <Card style={styles.card}>
        {Children.map(children, (child, index) => (
          <View style={[styles.row, index > 0 && styles.dividedRow]}>
            {child}
          </View>
        ))}
      </Card>
    </Section>
  );
}
