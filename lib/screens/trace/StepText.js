import {ScrollView, StyleSheet, View} from 'react-native';

import {Text} from '../../components';
import {spacing} from '../../theme';

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0},
  stack: {flexDirection: 'row'},
  step: {width: '100%', marginRight: '-100%', gap: spacing.xs},
  hiddenStep: {opacity: 0},
});

/**
 * The title and message of `steps[stepIndex]`. The other steps lie invisibly beneath it, so that
 * the height is that of the longest and the image does not move between steps.
 */
export default function StepText({steps, stepIndex}) {
  return (
    <ScrollView
      key={stepIndex}
      tabIndex={0}
      alwaysBounceVertical={false}
      style={styles.scrollView}
      contentContainerStyle={styles.stack}>
      {steps.map(({title, message}, index) => (
        <View
          key={title}
          aria-hidden={index !== stepIndex}
          style={[styles.step, index !== stepIndex && styles.hiddenStep]}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
        </View>
      ))}
    </ScrollView>
  );
}
