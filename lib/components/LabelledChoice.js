import {StyleSheet} from 'react-native';

import Row from './Row';
import SegmentedControl from './SegmentedControl';
import Text from './Text';

const styles = StyleSheet.create({
  control: {flex: 1},
});

/** A `SegmentedControl` after its visible label. Equal `labelWidth`s line several rows up. */
export default function LabelledChoice({label, labelWidth = 42, ...props}) {
  return (
    <Row>
      <Text variant="caption" color="secondary" style={{minWidth: labelWidth}}>
        {label}
      </Text>
      <SegmentedControl label={label} style={styles.control} {...props} />
    </Row>
  );
}
