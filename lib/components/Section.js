import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import Row from './Row';
import Text from './Text';

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  title: {flex: 1},
});

/** A group of controls under a small heading, with an optional `action` beside the heading. */
export default function Section({title, action, style, children}) {
  return (
    <View style={[styles.section, style]}>
      <Row>
        <Text
          role="heading"
          variant="overline"
          color="secondary"
          style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </View>
  );
}
