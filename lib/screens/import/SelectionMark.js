import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components';
import {colors, radii, spacing} from '../../theme';

const styles = StyleSheet.create({
  outline: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.card - 1,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  mark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.text,
    backgroundColor: colors.scrim,
  },
  selectedMark: {
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
});

/** Shows over a tile's image whether the tile is selected. */
export default function SelectionMark({isSelected}) {
  if (!isSelected) {
    return <View style={styles.mark} />;
  }
  return (
    <>
      <View style={styles.outline} />
      <View style={[styles.mark, styles.selectedMark]}>
        <Icon icon={Check} color="background" size={16} />
      </View>
    </>
  );
}
