import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet} from 'react-native';

import {Icon, Tile} from '../../components';
import {colors} from '../../theme';

const styles = StyleSheet.create({
  image: {backgroundColor: colors.surface},
});

/** The tile of a project file that could not be read. */
export default function CorruptFileTile({file, onPress}) {
  return (
    <Tile
      title={file.isNewerVersion ? 'Newer piece' : 'Damaged piece'}
      caption={file.isNewerVersion ? 'Update to open' : 'Can’t be opened'}
      imageStyle={styles.image}
      onPress={onPress}>
      <Icon icon={TriangleAlert} color="warning" size={28} />
    </Tile>
  );
}
