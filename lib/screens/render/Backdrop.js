import {useCallback, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {Gradient} from '../../components';
import {useJob, useServices} from '../../hooks';
import {colors} from '../../theme';
import {createBackdropFrame} from './backdrop-frame';

const FRAME_OPTIONS = {width: 32, height: 32, passes: 8};

const FADE_STOPS = [
  {pos: 0.35, color: colors.background, opacity: 0},
  {pos: 0.75, color: colors.background},
];

const styles = StyleSheet.create({
  container: {flex: 1},
});

/** Shows a dim blur of `project` behind the screen in `children`, so that a black image has an edge. */
export default function Backdrop({project, children}) {
  const {PixelView, renderer} = useServices();
  const pixelViewRef = useRef(null);
  useJob(
    useCallback(
      async (signal) => {
        const frame = await renderer.renderFrame(project, {
          ...FRAME_OPTIONS,
          signal,
        });
        pixelViewRef.current?.drawFrame(createBackdropFrame(frame));
      },
      [project, renderer],
    ),
  );
  return (
    <View style={styles.container}>
      <PixelView ref={pixelViewRef} style={StyleSheet.absoluteFill} />
      <Gradient isVertical stops={FADE_STOPS} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}
