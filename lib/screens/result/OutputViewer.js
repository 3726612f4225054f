import X from 'lucide-react-native/icons/x';
import {Image, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';

import {Checkerboard, IconButton} from '../../components';
import {
  useBackButton,
  useIsScreenVisible,
  useLayoutSize,
  useServices,
} from '../../hooks';
import {showNotice} from '../../store/notice-slice';
import {colors, spacing} from '../../theme';
import LargeImage from './LargeImage';
import ZoomArea from './ZoomArea';

/** Android refuses to draw a bitmap above 100 MB. */
const MAX_DECODED_PIXEL_COUNT = 24e6;

const styles = StyleSheet.create({
  viewer: {...StyleSheet.absoluteFill, backgroundColor: colors.canvas},
  closeButton: {position: 'absolute'},
});

/** Covers the screen with `file`, the finished output of `request`. A PNG has `rowGroups`. */
export default function OutputViewer({file, request, rowGroups, onClose}) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const isVisible = useIsScreenVisible();
  const {fileSystem, VideoPlayer} = useServices();
  const [size, handleLayout] = useLayoutSize();
  const isLarge = request.width * request.height > MAX_DECODED_PIXEL_COUNT;
  useBackButton(onClose);

  function handleError() {
    onClose();
    dispatch(
      showNotice(
        'The file can’t be shown here, but you can still share it or save it to Photos.',
      ),
    );
  }

  const mediaProps = {onError: handleError, style: StyleSheet.absoluteFill};
  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Full screen"
      onLayout={handleLayout}
      style={styles.viewer}>
      {request.isTransparent && <Checkerboard />}
      {size && isLarge && (
        <LargeImage
          size={size}
          request={request}
          path={file.path}
          rowGroups={rowGroups}
          onError={handleError}
        />
      )}
      {size && !isLarge && (
        <ZoomArea size={size} pixelSize={request}>
          {file.mimeType === 'video/mp4' ? (
            <VideoPlayer
              path={file.path}
              isPaused={!isVisible}
              {...mediaProps}
            />
          ) : (
            <Image
              accessibilityLabel={request.project.name}
              source={{uri: fileSystem.getFileUri(file.path)}}
              resizeMethod="none"
              {...mediaProps}
            />
          )}
        </ZoomArea>
      )}
      <IconButton
        label="Close"
        icon={X}
        onPress={onClose}
        style={[
          styles.closeButton,
          {top: insets.top + spacing.sm, left: insets.left + spacing.screen},
        ]}
      />
    </View>
  );
}
