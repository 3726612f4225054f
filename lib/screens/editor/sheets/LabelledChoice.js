import {StyleSheet} from 'react-native';

import {Row, SegmentedControl, Text} from '../../../components';
import {useFontScale} from '../../../hooks';

/** Holds the longest label at the default text size, so that the controls of several rows line up. */
const LABEL_WIDTH = 36;

const styles = StyleSheet.create({
  control: {flex: 1},
});

/** A `SegmentedControl` after its visible label. */
export default function LabelledChoice({label, ...props}) {
  const minWidth = LABEL_WIDTH * useFontScale();
  return (
    <Row>
      <Text variant="caption" color="secondary" style={{minWidth}}>
        {label}
      </Text>
      <SegmentedControl label={label} style={styles.control} {...props} />
    </Row>
  );
}
