import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createHandleView} from '../../components/handles';
import {useIsScreenVisible} from '../../hooks';
import {spacing} from '../../theme';
import StepCard from './StepCard';
import {createTraceSteps} from './trace-steps';
import TraceCanvas from './TraceCanvas';

const styles = StyleSheet.create({
  card: {position: 'absolute', left: spacing.lg, right: spacing.lg},
});

/** Steps through `trace`: an animation over the image, and a card that explains it. */
export default function TracePlayer({project, trace, size, onFinish}) {
  const insets = useSafeAreaInsets();
  const isVisible = useIsScreenVisible();
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const [stepIndex, setStepIndex] = useState(0);
  const steps = useMemo(
    () => createTraceSteps(project, trace),
    [project, trace],
  );
  const view = useMemo(
    () => createHandleView(project.camera, size),
    [project.camera, size],
  );
  return (
    <>
      <TraceCanvas
        key={stepIndex}
        project={project}
        step={steps[stepIndex]}
        samples={trace.samples}
        view={view}
        isPlaying={isPlaying && isVisible}
      />
      <View
        style={[
          styles.card,
          {bottom: Math.max(insets.bottom + spacing.xs, spacing.lg)},
        ]}>
        <StepCard
          steps={steps}
          stepIndex={stepIndex}
          isPlaying={isPlaying}
          onStepChange={setStepIndex}
          onPlayingChange={setIsPlaying}
          onFinish={onFinish}
        />
      </View>
    </>
  );
}
