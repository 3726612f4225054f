import {StyleSheet, View} from 'react-native';

const styles = StyleSheet.create({
  // On Android, gestures pass through any view without a color.
  blocker: {...StyleSheet.absoluteFill, backgroundColor: 'rgba(0, 0, 0, 0.01)'},
});

/** Keeps touches from the views under it. */
export default function TouchBlocker({testID}) {
  return <View testID={testID} style={styles.blocker} />;
}
