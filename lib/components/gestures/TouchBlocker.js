import {StyleSheet, View} from 'react-native';

const styles = StyleSheet.create({
  // On Android, gestures pass through any view without a color.
  blocker: {position: 'absolute', backgroundColor: '#00000001'},
});

/** Keeps touches from the views under `bounds`, which are by default those of its parent. */
export default function TouchBlocker({
  bounds = StyleSheet.absoluteFill,
  testID,
}) {
  return <View testID={testID} style={[styles.blocker, bounds]} />;
}
