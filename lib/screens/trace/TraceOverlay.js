import X from 'lucide-react-native/icons/x';
import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Header, RenderFailure, TopScrim} from '../../components';
import {insetViewport} from '../../engine/camera';
import {useFooterInset, useJob, useLayoutSize, useServices} from '../../hooks';
import {sizes, spacing} from '../../theme';
import {requestTraceOrbit} from '../../workers/requests';
import StepCard from './StepCard';
import {createTraceSteps} from './trace-steps';
import TraceImage from './TraceImage';
import TraceProgress from './TraceProgress';

const styles = StyleSheet.create({
  screen: {flex: 1},
  viewport: {flex: 1, justifyContent: 'center', pointerEvents: 'none'},
  footer: {
    maxHeight: '45%',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});

/** Explains how `route.params.project` is built, by tracing real points through it. */
export default function TraceOverlay({navigation, route}) {
  const {project} = route.params;
  const {workerPool} = useServices();
  const insets = useSafeAreaInsets();
  const paddingBottom = useFooterInset();
  const [screenSize, handleLayout] = useLayoutSize();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const [stepIndex, setStepIndex] = useState(0);
  const steps = useMemo(() => createTraceSteps(project), [project]);
  const traceOrbit = useCallback(
    (signal) => requestTraceOrbit(workerPool, {project}, signal),
    [project, workerPool],
  );
  const {result: trace, status, retryJob} = useJob(traceOrbit);
  const hasFailed = status === 'failed';
  const size = useMemo(
    () =>
      screenSize &&
      footerSize &&
      insetViewport(screenSize, insets.top + sizes.header, footerSize.height),
    [footerSize, insets.top, screenSize],
  );

  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.screen,
        {paddingTop: insets.top, backgroundColor: project.background},
      ]}>
      {size && !hasFailed && (
        <TraceImage
          project={project}
          trace={trace}
          step={steps[stepIndex]}
          size={size}
          isPlaying={isPlaying}
        />
      )}
      {hasFailed && <RenderFailure onRetry={retryJob} />}
      <TopScrim background={project.background} />
      <Header title="See how" backIcon={X} backLabel="Close" />
      <View style={styles.viewport}>
        {status === 'pending' && <TraceProgress />}
      </View>
      {!hasFailed && (
        <View
          onLayout={handleFooterLayout}
          style={[styles.footer, {paddingBottom}]}>
          <StepCard
            steps={steps}
            stepIndex={stepIndex}
            isPlaying={isPlaying}
            onStepChange={setStepIndex}
            onPlayingChange={setIsPlaying}
            onFinish={navigation.goBack}
          />
        </View>
      )}
    </View>
  );
}
