import {StyleSheet, View} from 'react-native';

import {Row} from '../../components';
import {colors, radii} from '../../theme';

/** More dots would not fit between the buttons of a small phone. */
const MAX_DOT_COUNT = 8;

const styles = StyleSheet.create({
  dots: {flex: 1, justifyContent: 'center', gap: 5},
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.disabled,
  },
  currentDot: {width: 16, backgroundColor: colors.accent},
});

/** Shows the position of `stepIndex` among `stepCount` steps, if a dot for each fits. */
export default function StepDots({stepCount, stepIndex}) {
  return (
    <Row style={styles.dots}>
      {stepCount <= MAX_DOT_COUNT &&
        Array.from({length: stepCount}, (_, index) => (
          <View
            key={index}
            style={[styles.dot, index === stepIndex && styles.currentDot]}
          />
        ))}
    </Row>
  );
}
