import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet} from 'react-native';

import {Icon, Tile} from '../../components';
import {colors} from '../../theme';

const LABELS_BY_REASON = {
  invalid: {title: 'Damaged piece', caption: 'Can’t be opened'},
  newerVersion: {title: 'Newer piece', caption: 'Update to open'},
  readFailure: {title: 'Not loaded', caption: 'Tap to try again'},
};

const styles = StyleSheet.create({
  image: {backgroundColor: colors.surface},
});

/** The tile of a project file that did not open. */
export default function CorruptFileTile({file, onPress}) {
  return (
    <Tile
      {...LABELS_BY_REASON[file.reason]}
      imageStyle={styles.image}
      onPress={onPress}>
      <Icon icon={TriangleAlert} color="warning" size={28} />
    </Tile>
  );
}
