import Maximize2 from 'lucide-react-native/icons/maximize-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {FlameTile, Gradient, Tile} from '../../components';
import {describeProject, formatCount} from '../../project/describe-project';
import SelectionMark from './SelectionMark';

const styles = StyleSheet.create({
  flame: {width: '100%'},
  compactImage: {aspectRatio: 2},
});

function getPaletteProps({palette}) {
  return {
    title: palette.name,
    caption: `Palette · ${formatCount(palette.stops.length, 'stop')}`,
  };
}

function getEntryProps({entry: {project, warnings}, isStored}, onPreview) {
  const title = project.name;
  const action = {label: `Preview ${title}`, onPress: onPreview};
  if (warnings.length > 0) {
    return {
      title,
      caption: formatCount(warnings.length, 'warning'),
      captionColor: 'warning',
      action: {...action, icon: TriangleAlert},
    };
  }
  return {
    title,
    caption: isStored ? 'Already saved' : describeProject(project),
    action: {...action, icon: Maximize2},
  };
}

/**
 * An `ImportItem` as a checkbox. An entry also has a button for its preview and warnings.
 * `isCompact` halves the image's height, for a grid of palettes only.
 */
function ImportTile({item, isSelected, isCompact, onToggle, onPreview}) {
  const tileProps = item.entry
    ? getEntryProps(item, () => onPreview(item))
    : getPaletteProps(item);
  return (
    <Tile
      role="checkbox"
      aria-checked={isSelected}
      imageStyle={isCompact && styles.compactImage}
      onPress={() => onToggle(item)}
      {...tileProps}>
      {item.entry ? (
        <FlameTile project={item.entry.project} style={styles.flame} />
      ) : (
        <Gradient stops={item.palette.stops} style={StyleSheet.absoluteFill} />
      )}
      <SelectionMark isSelected={isSelected} />
    </Tile>
  );
}

export default memo(ImportTile);
