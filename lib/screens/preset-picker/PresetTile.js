import {Image, StyleSheet} from 'react-native';

import {PRESET_THUMBNAILS} from '../../../assets/presets';
import {Tile} from '../../components';
import {describeProject} from '../../project/describe-project';

const styles = StyleSheet.create({
  image: {width: '100%', height: '100%'},
});

/** A preset's thumbnail, name and summary. */
export default function PresetTile({preset, onPress}) {
  return (
    <Tile
      title={preset.name}
      caption={describeProject(preset)}
      onPress={onPress}>
      <Image source={PRESET_THUMBNAILS.get(preset.id)} style={styles.image} />
    </Tile>
  );
}
