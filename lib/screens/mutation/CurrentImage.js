import {useCallback, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {cardStyles, LabelledPixels, RenderFailure} from '../../components';
import {useJob, useLayoutSize, useServices} from '../../hooks';
import {getRenderScale} from '../../hooks/render-scale';
import {TRANSITION_MS} from '../../theme';
import {CANDIDATE_SIZE} from './CandidateTile';

/** In points. It bounds the render time on a tablet. */
const MAX_RENDER_SIZE = 480;

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

/**
 * The largest square image of `project` that its parent holds. It starts from the cached frame of
 * the chosen candidate, so that a choice shows at once, and then sharpens.
 */
export default function CurrentImage({project}) {
  const {renderer} = useServices();
  const pixelViewRef = useRef(null);
  const [bounds, handleLayout] = useLayoutSize();
  const viewSize = bounds ? Math.min(bounds.width, bounds.height) : 0;
  const renderSize = Math.min(viewSize, MAX_RENDER_SIZE);

  const renderStages = useCallback(
    async (signal) => {
      for (const size of [CANDIDATE_SIZE, renderSize / 2, renderSize]) {
        const side = Math.round(size * getRenderScale());
        const frame = await renderer.renderTile(project, {side, signal});
        pixelViewRef.current?.drawFrame(frame, TRANSITION_MS);
      }
    },
    [project, renderSize, renderer],
  );
  const {status, retryJob} = useJob(renderStages, viewSize > 0);

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <View style={[cardStyles.image, {width: viewSize, height: viewSize}]}>
        <LabelledPixels ref={pixelViewRef} label="Current version" />
        {status === 'failed' && <RenderFailure onRetry={retryJob} />}
      </View>
    </View>
  );
}
