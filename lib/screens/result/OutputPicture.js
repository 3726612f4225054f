import {StyleSheet, View} from 'react-native';

import {Text, useLayoutSize, useServices} from '../../components';
import {spacing} from '../../theme';
import {describeFile, PictureFrame} from '../export';

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: spacing.screen,
    marginTop: spacing.xs,
    marginBottom: spacing.lg,
  },
  name: {marginTop: spacing.screen, textAlign: 'center'},
  details: {marginTop: spacing.xs, textAlign: 'center'},
});

const formatFileSize = (byteCount) =>
  byteCount < 1e6
    ? `${Math.ceil(byteCount / 1e3)} KB`
    : `${(byteCount / 1e6).toFixed(1)} MB`;

/** The picture of `request`, covered by `children`, above its name and the file's details. */
export default function OutputPicture({
  request,
  fileSize,
  pixelViewRef,
  children,
}) {
  const {PixelView} = useServices();
  const [bounds, handleLayout] = useLayoutSize();
  const {project, width, height, isTransparent} = request;
  // Keeps the name next to a picture that does not need the whole height.
  const frameStyle = bounds && {maxHeight: (bounds.width * height) / width};
  const details = [describeFile(request), fileSize && formatFileSize(fileSize)];
  return (
    <View onLayout={handleLayout} style={styles.container}>
      <PictureFrame
        size={request}
        isTransparent={isTransparent}
        style={frameStyle}>
        <View
          accessible
          role="img"
          aria-label={`Render of ${project.name}`}
          style={StyleSheet.absoluteFill}>
          <PixelView ref={pixelViewRef} style={StyleSheet.absoluteFill} />
        </View>
        {children}
      </PictureFrame>
      <Text variant="title" numberOfLines={2} style={styles.name}>
        {project.name}
      </Text>
      <Text variant="caption" color="secondary" style={styles.details}>
        {details.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
