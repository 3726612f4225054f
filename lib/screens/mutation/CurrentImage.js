import {useCallback, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  cardStyles,
  FlameTile,
  LabelledPixels,
  RenderFailure,
} from '../../components';
import {useJob, useLayoutSize, useServices} from '../../hooks';
import {getRenderSize} from '../../hooks/render-scale';
import {TRANSITION_MS} from '../../theme';
import {CANDIDATE_SIZE} from './CandidateTile';

/** The largest pixel count of each stage. Both use one worker, and leave the rest to the candidates. */
const STAGE_PIXEL_COUNTS = [8e4, 8e5];

const PASSES = 10;

const styles = StyleSheet.create({
  image: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

/**
 * Fills its parent with an image of `project`. The chosen candidate's cached tile shows at once,
 * and sharper frames then cover it.
 */
export default function CurrentImage({project}) {
  const {renderer} = useServices();
  const pixelViewRef = useRef(null);
  const [size, handleLayout] = useLayoutSize();

  const renderStages = useCallback(
    async (signal) => {
      pixelViewRef.current.drawFrame(null, TRANSITION_MS);
      for (const maxPixelCount of STAGE_PIXEL_COUNTS) {
        const frame = await renderer.renderFrame(project, {
          ...getRenderSize(size, maxPixelCount),
          passes: PASSES,
          signal,
        });
        pixelViewRef.current?.drawFrame(frame, TRANSITION_MS);
      }
    },
    [project, renderer, size],
  );
  const {status, retryJob} = useJob(renderStages, size !== null);

  return (
    <View
      onLayout={handleLayout}
      style={[
        cardStyles.image,
        styles.image,
        {backgroundColor: project.background},
      ]}>
      {size && (
        <FlameTile
          project={project}
          size={CANDIDATE_SIZE}
          style={{width: Math.min(size.width, size.height)}}
        />
      )}
      <LabelledPixels ref={pixelViewRef} label="Current version" />
      {status === 'failed' && <RenderFailure onRetry={retryJob} />}
    </View>
  );
}
