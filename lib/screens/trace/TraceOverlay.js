import X from 'lucide-react-native/icons/x';
import {useCallback, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Header, LivePixels, RenderFailure, TopScrim} from '../../components';
import {insetViewport} from '../../engine/camera';
import {useFontScale, useJob, useLayoutSize, useServices} from '../../hooks';
import {sizes} from '../../theme';
import {requestTraceOrbit} from '../../workers/requests';
import TracePlayer from './TracePlayer';
import TraceProgress from './TraceProgress';

/** Reserved for the card. It is constant, so that the image does not move between steps. */
const CARD_HEIGHT = 230;

const styles = StyleSheet.create({
  screen: {flex: 1},
});

/** Explains how `route.params.project` is built, by tracing real points through it. */
export default function TraceOverlay({navigation, route}) {
  const {project} = route.params;
  const insets = useSafeAreaInsets();
  const [screenSize, handleLayout] = useLayoutSize();
  const cardHeight = CARD_HEIGHT * useFontScale();
  const {workerPool} = useServices();
  const traceOrbit = useCallback(
    (signal) => requestTraceOrbit(workerPool, {project}, signal),
    [project, workerPool],
  );
  const {result: trace, status, retryJob} = useJob(traceOrbit);
  const size = useMemo(
    () =>
      screenSize &&
      insetViewport(
        screenSize,
        insets.top + sizes.header,
        insets.bottom + cardHeight,
      ),
    [cardHeight, insets.bottom, insets.top, screenSize],
  );

  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.screen,
        {paddingTop: insets.top, backgroundColor: project.background},
      ]}>
      {size && status !== 'failed' && (
        <LivePixels project={project} size={size}>
          {trace && (
            <TracePlayer
              project={project}
              trace={trace}
              size={size}
              onFinish={navigation.goBack}
            />
          )}
        </LivePixels>
      )}
      {status === 'pending' && <TraceProgress />}
      {status === 'failed' && <RenderFailure onRetry={retryJob} />}
      <TopScrim background={project.background} />
      <Header title="See how" backIcon={X} backLabel="Close" />
    </View>
  );
}
