import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {useServices} from '../services-context';
import RenderFailure from './RenderFailure';
import {useLiveRender} from './use-live-render';

/** Fills a parent whose `size` is known with a live render of `project`, under `children`. */
export default function LivePixels({project, size, isTransparent, children}) {
  const {PixelView} = useServices();
  const {pixelViewRef, status, showProject, retryRender} = useLiveRender(
    size,
    isTransparent,
  );
  useEffect(() => showProject(project), [project, showProject]);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Preview of ${project.name}`}
        style={StyleSheet.absoluteFill}>
        <PixelView ref={pixelViewRef} style={StyleSheet.absoluteFill} />
      </View>
      {status.phase === 'failed' ? (
        <RenderFailure onRetry={retryRender} />
      ) : (
        children
      )}
    </>
  );
}
