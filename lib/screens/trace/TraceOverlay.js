import X from 'lucide-react-native/icons/x';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  Header,
  LivePixels,
  RenderFailure,
  TopScrim,
  useFontScale,
  useLayoutSize,
  useWorkerResult,
} from '../../components';
import {insetViewport} from '../../engine/camera';
import {sizes} from '../../theme';
import TracePlayer from './TracePlayer';
import TraceProgress from './TraceProgress';

/** Reserved for the card. It is constant, so that the picture does not move between steps. */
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
  const request = useMemo(() => ({type: 'traceOrbit', project}), [project]);
  const {
    result: trace,
    isPending,
    hasFailed,
    retryRequest,
  } = useWorkerResult(request);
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
      {size && !hasFailed && (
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
      {isPending && <TraceProgress />}
      {hasFailed && <RenderFailure onRetry={retryRequest} />}
      <TopScrim background={project.background} />
      <Header title="See how" backIcon={X} backLabel="Close" />
    </View>
  );
}
