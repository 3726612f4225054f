import {useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {LiveFlame, RenderFailure, Spinner} from '../../components';
import {ImageBox, PlaybackButton} from '../../components/output';
import {usePlayback, useServices} from '../../hooks';
import {colors, radii, sizes, spacing} from '../../theme';
import {createPreviewRequests} from './clip-requests';
import {useClipPreview} from './use-clip-preview';

/** A tall frame would be too narrow for the message. */
const FAILURE_FRAME_SIZE = {width: 1, height: 1};

const styles = StyleSheet.create({
  spinner: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
});

/** A low-resolution loop of `clip` with the aspect ratio of `size`; without changes, a still. */
export default function ClipPreview({project, clip, size}) {
  const {PixelView, VideoPlayer} = useServices();
  const {isPaused, togglePlayback} = usePlayback();
  const {changes, durationSec, loopMode} = clip;
  const aspectRatio = size.width / size.height;
  const requests = useMemo(() => {
    const motion = {changes, durationSec, loopMode};
    return changes.length > 0
      ? createPreviewRequests(project, motion, aspectRatio)
      : [];
  }, [aspectRatio, changes, durationSec, loopMode, project]);
  const {phase, path, pixelViewRef, reportFailure, retryPreview} =
    useClipPreview(requests);
  const isBusy =
    phase === 'rendering' || (phase === 'idle' && requests.length > 0);

  return (
    <ImageBox size={phase === 'failed' ? FAILURE_FRAME_SIZE : size}>
      <PixelView ref={pixelViewRef} style={StyleSheet.absoluteFill} />
      {phase === 'idle' && (
        <LiveFlame project={project} style={StyleSheet.absoluteFill} />
      )}
      {isBusy && (
        <Spinner label="Preparing the preview" style={styles.spinner} />
      )}
      {phase === 'ready' && (
        <>
          <VideoPlayer
            path={path}
            isPaused={isPaused}
            onError={reportFailure}
            style={StyleSheet.absoluteFill}
          />
          <PlaybackButton isPaused={isPaused} onPress={togglePlayback} />
        </>
      )}
      {phase === 'failed' && <RenderFailure onRetry={retryPreview} />}
    </ImageBox>
  );
}
