import {useEffect, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {useLiveRender} from '../../hooks';
import {cardStyles, LiveImage, RenderFailure} from '..';
import ImageBox from './ImageBox';

const styles = StyleSheet.create({
  // Also covers the border of the frame.
  failure: {...StyleSheet.absoluteFill, margin: -1},
});

/**
 * A live render of `project` in a frame of `width` × `height` points, under `children`. A failure
 * fills the parent, because a narrow frame has no room for it.
 */
export default function FramedImage({
  project,
  width,
  height,
  isTransparent,
  isPaused,
  children,
}) {
  const size = useMemo(() => ({width, height}), [width, height]);
  const {imageProps, status, showProject, retryRender} = useLiveRender(
    size,
    isTransparent,
    isPaused,
  );
  useEffect(() => showProject(project), [project, showProject]);
  return (
    <>
      <ImageBox size={size} isTransparent={isTransparent}>
        <LiveImage {...imageProps} label={`Preview of ${project.name}`} />
        {children}
      </ImageBox>
      {status.phase === 'failed' && (
        <View style={[cardStyles.image, styles.failure]}>
          <RenderFailure onRetry={retryRender} />
        </View>
      )}
    </>
  );
}
