import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../theme';
import Segment from './Segment';

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  pill: {borderRadius: radii.round},
});

/** Chooses one of `options`, each `{value, label, icon?, caption?, disabledReason?}`. */
export default function SegmentedControl({
  label,
  options,
  value,
  isPill = false,
  onChange,
  style,
}) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isPill && styles.pill, style]}>
      {options.map((option) => (
        <Segment
          key={option.label}
          option={option}
          isSelected={option.value === value}
          isPill={isPill}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
