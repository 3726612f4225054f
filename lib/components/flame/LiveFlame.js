import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {useLayoutSize} from '../hooks/use-layout-size';
import {useServices} from '../services-context';
import RenderFailure from './RenderFailure';
import {useLiveRender} from './use-live-render';

function LivePixels({project, size, isTransparent}) {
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
      {status.phase === 'failed' && <RenderFailure onRetry={retryRender} />}
    </>
  );
}

/** Shows `project` within the bounds that `style` gives, sharpening while it is unchanged. */
export default function LiveFlame({project, isTransparent = false, style}) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={style}>
      {size && (
        <LivePixels
          project={project}
          size={size}
          isTransparent={isTransparent}
        />
      )}
    </View>
  );
}
