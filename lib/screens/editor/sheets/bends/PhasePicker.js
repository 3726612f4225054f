import {StyleSheet} from 'react-native';

import {SegmentedControl, Text} from '../../../../components';
import {colors} from '../../../../theme';

const PHASE_OPTIONS = [
  {value: 'pre', label: 'Before', hint: 'the other bends work on its result'},
  {value: 'sum', label: 'Together', hint: 'it blends with the other bends'},
  {value: 'post', label: 'After', hint: 'it works on the other bends’ result'},
];

const styles = StyleSheet.create({
  control: {backgroundColor: colors.surface},
});

/** Chooses the phase in which a bend of a Move runs. */
export default function PhasePicker({phase, onChange}) {
  const {hint} = PHASE_OPTIONS.find(({value}) => value === phase);
  return (
    <>
      <Text variant="caption" color="secondary">
        <Text variant="caption">Order</Text> · {hint}
      </Text>
      <SegmentedControl
        label="Order"
        options={PHASE_OPTIONS}
        value={phase}
        onChange={onChange}
        style={styles.control}
      />
    </>
  );
}
