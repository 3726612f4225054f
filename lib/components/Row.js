import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});

/** Lays `children` out side by side, vertically centered. */
export default function Row({style, ...props}) {
  return <View style={[styles.row, style]} {...props} />;
}
