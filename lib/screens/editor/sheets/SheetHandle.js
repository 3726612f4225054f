import {Pressable, StyleSheet, View} from 'react-native';

import {useGuardedPress} from '../../../components/gestures/DoubleTapGuard';
import {colors, radii, sizes} from '../../../theme';

const HEIGHT = 20;

const styles = StyleSheet.create({
  handle: {height: HEIGHT, alignItems: 'center', justifyContent: 'center'},
  indicator: {
    width: 36,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.selected,
  },
  expandableIndicator: {width: 48, backgroundColor: colors.disabled},
});

/** The part by which a `Sheet` is dragged. If `isExpandable`, a tap also changes the height. */
export default function SheetHandle({
  isExpandable,
  isExpanded,
  onExpandedChange,
}) {
  const toggleHeight = useGuardedPress(() => onExpandedChange(!isExpanded));
  if (!isExpandable) {
    return (
      <View testID="sheet-handle" style={styles.handle}>
        <View style={styles.indicator} />
      </View>
    );
  }
  return (
    <Pressable
      testID="sheet-handle"
      role="button"
      aria-label={isExpanded ? 'Make the list shorter' : 'Make the list taller'}
      hitSlop={(sizes.touchTarget - HEIGHT) / 2}
      onPress={toggleHeight}
      style={styles.handle}>
      <View style={[styles.indicator, styles.expandableIndicator]} />
    </Pressable>
  );
}
