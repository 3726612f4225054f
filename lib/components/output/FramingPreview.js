import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {useLayoutSize} from '../../hooks';
import {colors} from '../../theme';
import {TouchArea} from '..';
import {fitSize} from './fit-size';
import FramedImage from './FramedImage';
import {useReframingGesture} from './use-reframing-gesture';

const styles = StyleSheet.create({
  area: {flex: 1},
  guide: {position: 'absolute', backgroundColor: colors.accent},
  x: {left: '50%', width: 1, height: '100%'},
  y: {top: '50%', width: '100%', height: 1},
});

/**
 * Shows the exact crop of `project` at the aspect ratio of `size`, and turns each gesture into one
 * call of `onCameraChange`. The space around the crop takes touches too, because two pointers do
 * not fit on a narrow one.
 * @param {object} props Others go to the `FramedImage`.
 * @param {import('../../project/types').Project} props.project
 * @param {import('../../engine/camera').Size} props.size
 * @param {import('../../engine/fit-camera').Bounds} [props.bounds] A drag snaps to their center.
 * @param {(project: object) => object} [props.getStillProject] Selects a frame of a clip.
 * @param {React.ReactNode} [props.player] Covers the live image, except during a gesture.
 * @param {boolean} [props.isPaused] Stops the live render, except during a gesture.
 * @param {(camera: import('../../engine/camera').Camera) => void} props.onCameraChange
 */
export default function FramingPreview({
  project,
  size,
  bounds,
  getStillProject,
  player,
  isPaused = false,
  onCameraChange,
  children,
  ...imageProps
}) {
  const [layoutSize, handleLayout] = useLayoutSize();
  const areaSize = layoutSize ?? size;
  const cropSize = fitSize(size, areaSize);
  const {gesture, listeners} = useReframingGesture({
    areaSize,
    cropSize,
    camera: project.camera,
    bounds,
    onCameraChange,
  });
  const camera = gesture?.camera ?? project.camera;
  const shownProject = useMemo(() => {
    const framedProject = {...project, camera};
    return getStillProject?.(framedProject) ?? framedProject;
  }, [camera, getStillProject, project]);

  return (
    <TouchArea
      testID="crop-preview"
      listeners={listeners}
      onLayout={handleLayout}
      style={styles.area}>
      {layoutSize && (
        <FramedImage
          project={shownProject}
          width={cropSize.width}
          height={cropSize.height}
          isPaused={isPaused && !gesture}
          {...imageProps}>
          {!gesture && player}
          {children}
          {gesture?.snappedAxes.map((axis) => (
            <View
              key={axis}
              testID={`center-guide-${axis}`}
              style={[styles.guide, styles[axis]]}
            />
          ))}
        </FramedImage>
      )}
    </TouchArea>
  );
}
