import {StyleSheet} from 'react-native';

import {useFontScale} from '../hooks';
import Row from './Row';
import SegmentedControl from './SegmentedControl';
import Text from './Text';

const styles = StyleSheet.create({
  control: {flex: 1},
});

/** A `SegmentedControl` after its visible label. Equal `labelWidth`s line several rows up. */
export default function LabelledChoice({label, labelWidth = 36, ...props}) {
  const minWidth = labelWidth * useFontScale();
  return (
    <Row>
      <Text variant="caption" color="secondary" style={{minWidth}}>
        {label}
      </Text>
      <SegmentedControl label={label} style={styles.control} {...props} />
    </Row>
  );
}
