import {StyleSheet} from 'react-native';

import {Text, TouchArea} from '../../components';
import {fitSize} from '../../components/output';
import {useCameraListeners, useLayoutSize} from '../../hooks';
import {subtractVectors} from '../../math/vector';
import {spacing} from '../../theme';
import CropImage from './CropImage';

const styles = StyleSheet.create({
  area: {flex: 1},
  hint: {marginTop: spacing.sm, textAlign: 'center'},
});

/** Gives the listeners their points relative to `origin`. */
function translateListeners({onDragStart, onTap}, origin) {
  const translatePoint = (point) => subtractVectors(point, origin);
  return {
    onDragStart() {
      const handleMotion = onDragStart();
      return ({from, to, ...motion}) =>
        handleMotion({
          ...motion,
          from: translatePoint(from),
          to: translatePoint(to),
        });
    },
    onTap: (point) => onTap(translatePoint(point)),
  };
}

/**
 * Shows the exact crop of `request`, and turns touches into camera changes. The space around the
 * crop takes touches too, because two pointers do not fit on a narrow one.
 */
export default function CropPreview({request, onCameraChange}) {
  const [layoutSize, handleLayout] = useLayoutSize();
  const areaSize = layoutSize ?? request;
  const cropSize = fitSize(request, areaSize);
  const cropOrigin = {
    x: (areaSize.width - cropSize.width) / 2,
    y: (areaSize.height - cropSize.height) / 2,
  };
  const listeners = useCameraListeners({
    size: cropSize,
    getCamera: () => request.project.camera,
    onChange: onCameraChange,
  });
  return (
    <>
      <TouchArea
        testID="crop-preview"
        listeners={translateListeners(listeners, cropOrigin)}
        onLayout={handleLayout}
        style={styles.area}>
        {layoutSize && (
          <CropImage
            request={request}
            width={cropSize.width}
            height={cropSize.height}
          />
        )}
      </TouchArea>
      <Text variant="label" color="secondary" style={styles.hint}>
        Drag or pinch to reframe
      </Text>
    </>
  );
}
