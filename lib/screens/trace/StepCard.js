import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {StyleSheet, View} from 'react-native';

import {
  Button,
  Card,
  IconButton,
  PlaybackButton,
  Row,
  Text,
} from '../../components';
import {useIsNarrowWindow} from '../../hooks';
import {radii, spacing} from '../../theme';
import StepDots from './StepDots';
import StepText from './StepText';

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    gap: spacing.md,
  },
  texts: {flexShrink: 1, gap: spacing.xs},
  stepNumber: {flex: 1, textAlign: 'center'},
  nextButton: {minWidth: 76, borderRadius: radii.button},
});

/** Explains `steps[stepIndex]`, with the controls that move between the steps. */
export default function StepCard({
  steps,
  stepIndex,
  isPlaying,
  onStepChange,
  onPlayingChange,
  onFinish,
}) {
  const isLast = stepIndex === steps.length - 1;
  const isNarrow = useIsNarrowWindow();
  const stepNumberText = `${stepIndex + 1} of ${steps.length}`;
  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.texts}>
        {!isNarrow && (
          <Text variant="overline" color="secondary">
            Step {stepNumberText}
          </Text>
        )}
        <StepText steps={steps} stepIndex={stepIndex} />
      </View>
      <Row>
        <IconButton
          isRepeatable
          label="Previous step"
          icon={ChevronLeft}
          disabledReason={stepIndex === 0 && 'This is the first step.'}
          onPress={() => onStepChange(stepIndex - 1)}
        />
        <PlaybackButton
          isPaused={!isPlaying}
          onPress={() => onPlayingChange(!isPlaying)}
        />
        {isNarrow ? (
          <Text variant="caption" color="secondary" style={styles.stepNumber}>
            {stepNumberText}
          </Text>
        ) : (
          <StepDots stepCount={steps.length} stepIndex={stepIndex} />
        )}
        <Button
          isCompact
          variant="primary"
          isRepeatable={stepIndex < steps.length - 2}
          label={isLast ? 'Done' : 'Next'}
          onPress={isLast ? onFinish : () => onStepChange(stepIndex + 1)}
          style={styles.nextButton}
        />
      </Row>
    </Card>
  );
}
