import {Image, StyleSheet, View} from 'react-native';

import {PRESET_THUMBNAILS} from '../../../assets/presets';
import {cardStyles, Text, Touchable} from '../../components';
import {describeProject} from '../../project/describe-project';
import {spacing} from '../../theme';

const styles = StyleSheet.create({
  picture: {aspectRatio: 1, marginBottom: spacing.sm},
  image: {width: '100%', height: '100%'},
});

/** A preset's thumbnail, name and summary. */
export default function PresetTile({preset, onPress}) {
  const description = describeProject(preset);
  return (
    <Touchable
      label={preset.name}
      accessibilityHint={description}
      onPress={onPress}>
      <View style={[cardStyles.picture, styles.picture]}>
        <Image source={PRESET_THUMBNAILS.get(preset.id)} style={styles.image} />
      </View>
      <Text variant="bodyBold" numberOfLines={1}>
        {preset.name}
      </Text>
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {description}
      </Text>
    </Touchable>
  );
}
