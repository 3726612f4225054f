import {useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {LiveFlame, RenderFailure, Spinner, useServices} from '../../components';
import {colors, radii, sizes, spacing} from '../../theme';
import {PictureFrame, VideoLoop} from '../export';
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
  const {PixelView} = useServices();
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

  return (
    <PictureFrame size={phase === 'failed' ? FAILURE_FRAME_SIZE : size}>
      <PixelView ref={pixelViewRef} style={StyleSheet.absoluteFill} />
      {phase === 'idle' && (
        <LiveFlame project={project} style={StyleSheet.absoluteFill} />
      )}
      {phase === 'rendering' && (
        <Spinner label="Preparing the preview" style={styles.spinner} />
      )}
      {phase === 'ready' && <VideoLoop path={path} onError={reportFailure} />}
      {phase === 'failed' && <RenderFailure onRetry={retryPreview} />}
    </PictureFrame>
  );
}
