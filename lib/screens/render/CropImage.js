import {useEffect, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {cardStyles, LabelledPixels, RenderFailure} from '../../components';
import {ImageBox} from '../../components/output';
import {useLiveRender} from '../../hooks';

/**
 * A live render of `request` in a frame of `width` × `height` points. A failure fills the parent,
 * because a narrow frame has no room for it.
 */
export default function CropImage({request, width, height}) {
  const {project, isTransparent} = request;
  const size = useMemo(() => ({width, height}), [width, height]);
  const {pixelViewRef, status, showProject, retryRender} = useLiveRender(
    size,
    isTransparent,
  );
  useEffect(() => showProject(project), [project, showProject]);
  return (
    <>
      <ImageBox size={request} isTransparent={isTransparent}>
        <LabelledPixels
          ref={pixelViewRef}
          label={`Preview of ${project.name}`}
        />
      </ImageBox>
      {status.phase === 'failed' && (
        <View style={[cardStyles.image, StyleSheet.absoluteFill]}>
          <RenderFailure onRetry={retryRender} />
        </View>
      )}
    </>
  );
}
