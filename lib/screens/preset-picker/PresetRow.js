import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {PRESET_THUMBNAILS} from '../../../assets/presets';
import {cardStyles, CoverImage, Text, Touchable} from '../../components';
import {spacing} from '../../theme';

const MIN_WHOLE_TILE_COUNT = 3;
const MAX_TILE_WIDTH = 200;
const TILE_GAP = 10;

/** The visible fraction of the first tile that does not fit, which shows that the row scrolls. */
const PARTIAL_TILE_FRACTION = 0.25;

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
  scrollView: {marginHorizontal: -spacing.screen},
  tiles: {gap: TILE_GAP, paddingHorizontal: spacing.screen},
  image: {aspectRatio: 3 / 4, marginBottom: 6},
});

function getTileWidth(windowWidth) {
  const wholeTileCount = Math.max(
    MIN_WHOLE_TILE_COUNT,
    Math.floor(windowWidth / MAX_TILE_WIDTH),
  );
  return (
    (windowWidth - spacing.screen - wholeTileCount * TILE_GAP) /
    (wholeTileCount + PARTIAL_TILE_FRACTION)
  );
}

/** A group's `title` over its `presets`, which scroll horizontally. */
export default function PresetRow({title, presets, onChoose}) {
  const width = getTileWidth(useWindowDimensions().width);
  return (
    <View style={styles.group}>
      <Text role="heading" variant="bodyBold">
        {title}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.tiles}>
        {presets.map((preset) => (
          <Touchable
            key={preset.id}
            label={preset.name}
            onPress={() => onChoose(preset)}
            style={{width}}>
            <View style={[cardStyles.image, styles.image]}>
              <CoverImage source={PRESET_THUMBNAILS.get(preset.id)} />
            </View>
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {preset.name}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
