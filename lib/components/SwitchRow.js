import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../theme';
import ListRow from './ListRow';

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.selected,
  },
  checkedTrack: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: colors.secondary,
  },
  checkedThumb: {backgroundColor: colors.text},
});

/** A switch whose whole row is the touch target. */
export default function SwitchRow({value, onChange, ...props}) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      {...props}>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </ListRow>
  );
}
