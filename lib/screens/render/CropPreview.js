import {StyleSheet} from 'react-native';

import {
  LiveFlame,
  Text,
  TouchArea,
  useCameraListeners,
  useLayoutSize,
} from '../../components';
import {spacing} from '../../theme';
import {PictureFrame} from '../export';

const styles = StyleSheet.create({
  hint: {marginTop: spacing.sm, textAlign: 'center'},
});

/** Shows the exact crop of `request`, and turns touches on it into camera changes. */
export default function CropPreview({request, onCameraChange}) {
  const {project, isTransparent} = request;
  const [size, handleLayout] = useLayoutSize();
  const listeners = useCameraListeners({
    size,
    getCamera: () => project.camera,
    onChange: onCameraChange,
  });
  return (
    <>
      <PictureFrame size={request} isTransparent={isTransparent}>
        <TouchArea
          testID="crop-preview"
          listeners={listeners}
          onLayout={handleLayout}
          style={StyleSheet.absoluteFill}>
          <LiveFlame
            project={project}
            isTransparent={isTransparent}
            style={StyleSheet.absoluteFill}
          />
        </TouchArea>
      </PictureFrame>
      <Text variant="label" color="secondary" style={styles.hint}>
        Drag or pinch to reframe
      </Text>
    </>
  );
}
