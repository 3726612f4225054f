import Maximize2 from 'lucide-react-native/icons/maximize-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {FlameTile, Gradient, Icon, Tile, Touchable} from '../../components';
import {useLayoutSize} from '../../hooks';
import {describeProject, formatCount} from '../../project/describe-project';
import {spacing} from '../../theme';
import SelectionMark from './SelectionMark';

const styles = StyleSheet.create({
  flame: {width: '100%'},
  compactImage: {aspectRatio: 2},
  // Covers the tile's caption.
  previewButton: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

function describeItem({entry, palette, isStored}) {
  if (isStored) {
    return 'Already saved';
  }
  if (palette) {
    return `Palette · ${formatCount(palette.stops.length, 'stop')}`;
  }
  return entry.warnings.length > 0
    ? formatCount(entry.warnings.length, 'warning')
    : describeProject(entry.project);
}

/**
 * An `ImportItem` as a checkbox. The caption of an entry opens its preview and warnings.
 * `isCompact` halves the image's height, for a grid of palettes only.
 */
function ImportTile({item, isSelected, isCompact, onToggle, onPreview}) {
  const [size, handleLayout] = useLayoutSize();
  const {entry, palette} = item;
  const {name} = palette ?? entry.project;
  const hasWarnings = entry?.warnings.length > 0;
  const color = hasWarnings ? 'warning' : 'secondary';
  return (
    <View onLayout={handleLayout}>
      <Tile
        role="checkbox"
        aria-checked={isSelected}
        title={name}
        caption={describeItem(item)}
        captionColor={color}
        imageStyle={isCompact && styles.compactImage}
        onPress={() => onToggle(item)}>
        {entry ? (
          <FlameTile
            project={size && entry.project}
            size={size?.width}
            style={styles.flame}
          />
        ) : (
          <Gradient stops={palette.stops} style={StyleSheet.absoluteFill} />
        )}
        <SelectionMark isSelected={isSelected} />
      </Tile>
      {entry && (
        <Touchable
          label={`Preview ${name}`}
          onPress={() => onPreview(item)}
          style={styles.previewButton}>
          <Icon icon={hasWarnings ? TriangleAlert : Maximize2} color={color} />
        </Touchable>
      )}
    </View>
  );
}

export default memo(ImportTile);
