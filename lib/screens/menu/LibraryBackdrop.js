import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {CoverImage, Gradient} from '../../components';
import {useServices} from '../../hooks';
import {selectLibraryEntries} from '../../store/library';
import {colors} from '../../theme';

const FADE_STOPS = [
  {pos: 0, color: colors.background, opacity: 0.55},
  {pos: 0.45, color: colors.background, opacity: 0.84},
  {pos: 1, color: colors.background, opacity: 1},
];

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    width: '100%',
    height: '50%',
    overflow: 'hidden',
  },
});

const selectLatestThumbnailPath = (state) =>
  selectLibraryEntries(state)[0]?.thumbnail?.path;

/** Tints the top of the Menu with a blurred thumbnail of the project that was edited last. */
export default function LibraryBackdrop() {
  const {fileSystem} = useServices();
  const path = useSelector(selectLatestThumbnailPath);
  if (!path) {
    return null;
  }
  return (
    <View style={styles.backdrop}>
      <CoverImage source={{uri: fileSystem.getFileUri(path)}} blurRadius={40} />
      <Gradient isVertical stops={FADE_STOPS} style={StyleSheet.absoluteFill} />
    </View>
  );
}
