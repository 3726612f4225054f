import Maximize from 'lucide-react-native/icons/maximize-2';
import {StyleSheet, View} from 'react-native';

import {Icon, LabelledPixels, Touchable} from '../../components';
import {ImageBox} from '../../components/output';
import {colors, radii, spacing} from '../../theme';
import ClipPlayer from './ClipPlayer';

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-end',
    margin: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
});

/** The image of `request` as it forms. Once `file` exists, a clip plays, and a tap calls `onOpen`. */
export default function OutputImage({
  request,
  file,
  pixelViewRef,
  isCovered,
  onOpen,
}) {
  const openButton = file && (
    <Touchable
      label="View full screen"
      onPress={onOpen}
      style={StyleSheet.absoluteFill}>
      <View style={styles.badge}>
        <Icon icon={Maximize} size={14} />
      </View>
    </Touchable>
  );
  const isClip = file && file.mimeType !== 'image/png';
  return (
    <ImageBox size={request} isTransparent={request.isTransparent}>
      <LabelledPixels
        ref={pixelViewRef}
        label={`Render of ${request.project.name}`}
      />
      {isClip && !isCovered ? (
        <ClipPlayer file={file}>{openButton}</ClipPlayer>
      ) : (
        openButton
      )}
    </ImageBox>
  );
}
