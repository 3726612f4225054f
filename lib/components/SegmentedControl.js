import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../theme';
import Segment from './Segment';

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
});

/** Chooses one of `options`, each `{value, label, icon?, caption?, disabledReason?}`. */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  style,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => (
        <Segment
          key={option.label}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
